// Tables, not Intl: phones ship different locale data, and all must read an amount alike.
const countries = (codes: string) => new Set(codes.split(/\s+/));

const MONTH_FIRST = countries('US PH PR PA FM MH PW GU AS');
const YEAR_FIRST = countries('CN JP KR KP TW MN HU LT IR BT');
const COUNTS_IN_LAKHS = countries('IN NP BD BT');
const DECIMAL_COMMA = countries(`AD AL AM AO AR AT AZ BA BE BF BG BI BJ BO BR BY CD CF CG CI CL CM
  CO CR CV CZ DE DJ DK DZ EC EE ES FI FR GA GE GN GQ GR GW HR HT HU ID IS IT KG KM KZ LA LT LU LV
  MA MD ME MG MK ML MR MZ NE NL NO PL PT PY RO RS RU SE SI SK SN SR ST TD TG TJ TL TM TN TR UA UY
  UZ VE VN XK`);

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export function dateOrderOf(country: string): DateOrder {
  if (MONTH_FIRST.has(country)) return 'mdy';
  return YEAR_FIRST.has(country) ? 'ymd' : 'dmy';
}

export const decimalMarkOf = (country: string): ',' | '.' =>
  DECIMAL_COMMA.has(country) ? ',' : '.';

export const countsInLakhs = (country: string): boolean => COUNTS_IN_LAKHS.has(country);
