import {accept, refuse, type Parsed} from '../problems/problem';
import {monthNamed, weekdayNamed} from './calendarNames';
import {dateOrderOf, type DateOrder} from './conventions';
import {FIRST_YEAR, LAST_YEAR, daysInMonth, type IsoDate} from './dates';
import {hasLetter, plainText} from './text';

export {dateOrderOf, type DateOrder};

const WIDTHS: Record<DateOrder, number[]> = {dmy: [2, 2, 4], mdy: [2, 2, 4], ymd: [4, 2, 2]};
const EXAMPLE_DATE = '1990-03-25';
/** Where POSIX ends the century of two-digit years. */
const LAST_SHORT_YEAR = 2068;
/** A year typed first is taken for a day and a month, until a fourth part shows what it is. */
const SPLIT_YEAR = /^(19|20)\/(?=\d\d\/\d\d?\/)/;
const TIME = /^(\d{1,2}?)(?: ?[:.,h -] ?(\d\d)(?::00)?|(\d\d))? ?(?:([ap])\.? ?(?:m\.?)?|h|hrs)?$/;

const twoDigits = (value: number | string) => String(value).padStart(2, '0');

type DateParts = {year: string; month: number; day: number};

function partsFrom([first = '', second = '', third = '']: string[], order: DateOrder): DateParts {
  if (order === 'ymd') return {year: first, month: Number(second), day: Number(third)};
  const [day, month] = order === 'dmy' ? [first, second] : [second, first];
  return {year: third, month: Number(month), day: Number(day)};
}

function checkedDate({year: digits, month, day}: DateParts, lastYear: number): Parsed<IsoDate> {
  const isShort = digits.length === 2;
  if (digits.length < 4 && !isShort) return refuse('shortYear');
  const year = isShort ? lastYear - ((lastYear - Number(digits)) % 100) : Number(digits);
  if (year < FIRST_YEAR || year > LAST_YEAR) return refuse('noSuchYear', {year: digits});
  if (month < 1 || month > 12) return refuse('noSuchMonth', {month});
  const days = daysInMonth(year, month);
  if (day < 1 || day > days) return refuse('noSuchDay', {day, month, year, days});
  return accept(`${year}-${twoDigits(month)}-${twoDigits(day)}`);
}

function fromDigits(digits: string, order: DateOrder): DateParts[] {
  if (digits.length === 6) return [partsFrom(splitDigits(digits, [2, 2, 2]), order)];
  const orders: DateOrder[] = digits.length === 8 ? [order, 'ymd'] : [];
  return orders.map(each => partsFrom(splitDigits(digits, WIDTHS[each]), each));
}

/** The ways to read them, the likeliest first. */
function fromNumbers(numbers: string[], order: DateOrder): DateParts[] {
  const [first = '', , third = ''] = numbers;
  if (numbers.length === 1) return fromDigits(first, order);
  if (numbers.length !== 3) return [];
  if (first.length === 4) return [partsFrom(numbers, 'ymd')];
  // Where the year comes first, nothing says whether 05/01/1990 is in May or January.
  return order === 'ymd' && third.length === 4 ? [] : [partsFrom(numbers, order)];
}

function fromMonthName(words: string[], numbers: string[]): DateParts[] {
  const [first = '', second = ''] = numbers;
  const month = monthNamed(words[0] ?? '');
  if (!month || words.length !== 1 || numbers.length !== 2) return [];
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return [{year, month, day: Number(day)}];
}

/** A two-digit year is the latest up to `lastYear`, which for a date of birth is this year. */
export function parseTypedDate(
  text: string,
  country: string,
  lastYear = LAST_SHORT_YEAR,
): Parsed<IsoDate> {
  const plain = plainText(text).toLowerCase();
  if (!plain) return refuse('required');
  const numbers = plain.match(/\d+/g) ?? [];
  const words = (plain.match(/\p{L}[\p{L}\p{M}]*/gu) ?? []).filter(
    word =>
      !/^(st|nd|rd|th|of|tarehe|[年月日])$/.test(word) && (monthNamed(word) ?? !weekdayNamed(word)),
  );
  const readings = (
    words.length > 0 ? fromMonthName(words, numbers) : fromNumbers(numbers, dateOrderOf(country))
  ).map(parts => checkedDate(parts, lastYear));
  return (
    readings.find(reading => reading.ok) ??
    readings[0] ??
    refuse('unreadableDate', {example: toTypedDate(EXAMPLE_DATE, country)})
  );
}

/** The last part takes all that remains, so that a stray digit is refused and not dropped. */
function splitDigits(digits: string, [width, ...later]: number[]): string[] {
  if (!width || later.length === 0 || digits.length <= width) return [digits];
  return [digits.slice(0, width), ...splitDigits(digits.slice(width), later)];
}

/**
 * Adds a slash only once a digit follows it, so backspace never meets one that comes back.
 * Once there are three parts they stay as typed, so that mending one moves no digit.
 */
export function maskTypedDate(text: string, country: string): string {
  if (hasLetter(text)) return text;
  const parts = plainText(text.replace(/(\d) $/, '$1/')).split(/ ?[^\d ] ?| /);
  const widths = WIDTHS[dateOrderOf(country)];
  if (parts.length >= widths.length) return parts.join('/').replace(SPLIT_YEAR, '$1');
  const masked: string[] = [];
  for (const part of parts) masked.push(...splitDigits(part, widths.slice(masked.length)));
  return masked.join('/');
}

export function toTypedDate(date: IsoDate, country: string): string {
  const [year, month, day] = date.split('-');
  const orders = {dmy: [day, month, year], mdy: [month, day, year], ymd: [year, month, day]};
  return orders[dateOrderOf(country)].join('/');
}

/** A time of day as `HH:mm`. Without am or pm it is read on the 24-hour clock. */
export function parseTime(text: string): Parsed<string> {
  const plain = plainText(text).toLowerCase();
  if (!plain) return refuse('required');
  const match = TIME.exec(plain);
  if (!match) return refuse('notATime');
  const [, hourDigits, separated, joined, half] = match;
  const minutes = separated ?? joined ?? '00';
  const hour = Number(hourDigits);
  const contradictsHalf = (half === 'a' && hour > 12) || (half === 'p' && hour === 0);
  if (hour > 23 || Number(minutes) > 59 || contradictsHalf) {
    return refuse('noSuchTime', {time: plain});
  }
  if (!half && /^[1-5]$/.test(hourDigits ?? '')) {
    return refuse('ambiguousTime', {night: `0${hour}:${minutes}`, day: `${hour + 12}:${minutes}`});
  }
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return accept(`${twoDigits(hourOfDay)}:${minutes}`);
}
