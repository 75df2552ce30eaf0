import type {Branch} from '../branch/branch';
import {type CalendarNames, calendarTexts} from './calendarNames';
import {countsInLakhs, decimalMarkOf} from './conventions';
import {clockTimeOf, dayOf, partsOf, weekdayOf, type IsoDate} from './dates';
import {memoize} from './memoize';
import {currencySymbol} from './money';
import {formatPhone} from './phones';

type Place = Pick<Branch, 'country' | 'currency' | 'timeZone'>;
type Unit = [size: number, suffix: string];

// Hermes has no compact notation.
const THOUSANDS: Unit[] = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
];
const LAKHS: Unit[] = [
  [1e7, 'Cr'],
  [1e5, 'L'],
  [1e3, 'K'],
];

function numberLocale(country: string): string {
  if (countsInLakhs(country)) return 'en-IN';
  return decimalMarkOf(country) === ',' ? 'de-DE' : 'en-US';
}

function numberFormats(place: Place) {
  const withDecimals = (minimumFractionDigits: number) => {
    const options = {minimumFractionDigits, maximumFractionDigits: 2};
    const format = new Intl.NumberFormat(numberLocale(place.country), options);
    return memoize((value: number) => format.format(Math.abs(value) < 0.005 ? 0 : value));
  };
  const amount = withDecimals(2);
  const number = withDecimals(0);
  const units = countsInLakhs(place.country) ? LAKHS : THOUSANDS;
  const symbol = currencySymbol(place);
  const prefix = /[A-Za-z]$/.test(symbol) ? `${symbol}\u00a0` : symbol;
  const withSymbol = (figure: string) => figure.replace(/^-?/, sign => sign + prefix);

  function short(value: number): string {
    const size = Math.abs(value);
    // From 99,950 the figure rounds up to the next unit: 1L, not 100K.
    const unit = size < 1000 ? undefined : units.find(([unitSize]) => size >= unitSize * 0.9995);
    if (!unit) return Number.isInteger(value) ? number(value) : amount(value);
    const scaled = size / unit[0];
    const rounded = scaled < 100 ? Math.round(scaled * 10) / 10 : Math.round(scaled);
    return number(Math.sign(value) * rounded) + unit[1];
  }

  return {
    symbol,
    /** ₹1,20,000.00 */
    money: (value: number) => withSymbol(amount(value)),
    /** 1,20,000.00 */
    amount: (value: number) => amount(value),
    /** ₹1.2L */
    shortMoney: (value: number) => withSymbol(short(value)),
    /** 1,20,000, with up to two decimals. */
    number: (value: number) => number(value),
  };
}

function dayAndMonth(date: IsoDate, monthNames: string[]): string {
  const {day, month} = partsOf(date);
  return `${day} ${monthNames[month - 1]}`;
}

function dateFormats({months, shortMonths, weekdays, shortWeekdays}: CalendarNames) {
  const weekday = (day: number): string => weekdays[day - 1] ?? '';
  return {
    /** 5 Jan 2027 */
    date: (date: IsoDate) => `${dayAndMonth(date, shortMonths)} ${partsOf(date).year}`,
    /** 6 Jan */
    shortDate: (date: IsoDate) => dayAndMonth(date, shortMonths),
    /** Wednesday, 6 January */
    longDate: (date: IsoDate) => `${weekday(weekdayOf(date))}, ${dayAndMonth(date, months)}`,
    /** 1 is Monday. */
    weekday,
    shortWeekday: (day: number): string => shortWeekdays[day - 1] ?? '',
  };
}

function makeFormats(key: string, names: CalendarNames) {
  const [country = '', currency = '', timeZone = ''] = key.split(' ');
  return {
    ...numberFormats({country, currency, timeZone}),
    ...dateFormats(names),
    /** The branch's date at an instant. */
    day: (instant: number) => dayOf(instant, timeZone),
    /** 14:30, on the branch's clock. */
    time: (instant: number) => clockTimeOf(instant, timeZone),
    phone: memoize((e164: string) => formatPhone(e164, country)),
  };
}

export type Formats = ReturnType<typeof makeFormats>;

const formatsIn = memoize((names: CalendarNames) =>
  memoize((key: string) => makeFormats(key, names)),
);

/** How a branch shows values. The same object comes back for the same settings. */
export const formatsFor = ({country, currency, timeZone}: Place, names = calendarTexts): Formats =>
  formatsIn(names)(`${country} ${currency} ${timeZone}`);
