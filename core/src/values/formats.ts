import type {Branch} from '../branch/branch';
import type {Translator} from '../locales/translator';
import {countsInLakhs, decimalMarkOf} from './conventions';
import {clockTimeOf, dayOf, partsOf, weekdayOf, type IsoDate} from './dates';
import {memoize} from './memoize';
import {currencySymbol} from './money';
import {formatPhone} from './phones';

type Place = Pick<Branch, 'country' | 'currency' | 'timeZone'>;
type Unit = [size: number, name: 'thousands' | 'lakhs' | 'millions' | 'crores' | 'billions'];

// Hermes has no compact notation.
const THOUSANDS: Unit[] = [
  [1e9, 'billions'],
  [1e6, 'millions'],
  [1e3, 'thousands'],
];
const LAKHS: Unit[] = [
  [1e7, 'crores'],
  [1e5, 'lakhs'],
  [1e3, 'thousands'],
];

function numberLocale(country: string): string {
  if (countsInLakhs(country)) return 'en-IN';
  return decimalMarkOf(country) === ',' ? 'de-DE' : 'en-US';
}

function numberFormats(place: Place, t: Translator) {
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
    return t(`formats.${unit[1]}`, {figure: number(Math.sign(value) * rounded)});
  }

  return {
    symbol,
    /** ₹1,20,000.00 */
    money: (value: number) => withSymbol(amount(value)),
    /** 1,20,000.00 */
    amount: (value: number) => amount(value),
    /** ₹1.2L */
    shortMoney: memoize((value: number) => withSymbol(short(value))),
    /** 1,20,000, with up to two decimals. */
    number: (value: number) => number(value),
  };
}

function dateFormats(t: Translator) {
  const names = t('calendar', {returnObjects: true});
  const nameIn = (list: Record<number, string>) => (number: number) => list[number] ?? '';
  const weekday = nameIn(names.weekdays);
  const format = (pattern: 'date' | 'shortDate' | 'longDate', months: Record<number, string>) =>
    memoize((date: IsoDate): string => {
      const {day, month, year} = partsOf(date);
      return t(`formats.${pattern}`, {
        day,
        month: months[month],
        year,
        weekday: weekday(weekdayOf(date)),
      });
    });
  return {
    /** 5 Jan 2027 */
    date: format('date', names.shortMonths),
    /** 6 Jan */
    shortDate: format('shortDate', names.shortMonths),
    /** Wednesday, 6 January */
    longDate: format('longDate', names.months),
    /** 1 is Monday. */
    weekday,
    shortWeekday: nameIn(names.shortWeekdays),
  };
}

function makeFormats(key: string, t: Translator) {
  const [country = '', currency = '', timeZone = ''] = key.split(' ');
  return {
    /** For words that go with these values. */
    t,
    ...numberFormats({country, currency, timeZone}, t),
    ...dateFormats(t),
    /** The branch's date at an instant. */
    day: (instant: number) => dayOf(instant, timeZone),
    /** 14:30, on the branch's clock. */
    time: (instant: number) => clockTimeOf(instant, timeZone),
    phone: memoize((e164: string) => formatPhone(e164, country)),
  };
}

export type Formats = ReturnType<typeof makeFormats>;

const formatsIn = memoize((t: Translator) => memoize((key: string) => makeFormats(key, t)));

/** How a branch shows values in one language. The same object comes back for the same settings. */
export const formatsFor = ({country, currency, timeZone}: Place, t: Translator): Formats =>
  formatsIn(t)(`${country} ${currency} ${timeZone}`);
