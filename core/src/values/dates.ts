import {UTCDateMini} from '@date-fns/utc/date/mini';
import {addMonths} from 'date-fns/addMonths';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {memoize} from './memoize';

/** A calendar day as `YYYY-MM-DD`. Days compare and sort as strings. */
export type IsoDate = string;

export const DAY_MS = 86_400_000;
export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2200;
export const REMEMBERED_DAYS = 5000;

const QUARTER_HOUR_MS = 900_000;
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;

// Days are counted in UTC, because a local `Date` would depend on the phone's time zone.
const utcMidnight = memoize((date: IsoDate) => Date.parse(date), REMEMBERED_DAYS);

const utcDate = (date: IsoDate) => new UTCDateMini(utcMidnight(date));

const nthUtcDay = memoize(
  (day: number) => new Date(day * DAY_MS).toISOString().slice(0, 10),
  REMEMBERED_DAYS,
);

const utcDay = (instant: number): IsoDate => nthUtcDay(Math.floor(instant / DAY_MS));

export const partsOf = (date: IsoDate) => ({
  year: Number(date.slice(0, 4)),
  month: Number(date.slice(5, 7)),
  day: Number(date.slice(8, 10)),
});

export const daysInMonth = (year: number, month: number): number =>
  getDaysInMonth(new UTCDateMini(year, month - 1));

export function isIsoDate(text: unknown): boolean {
  if (typeof text !== 'string' || !ISO_DATE.test(text)) return false;
  const {year, month, day} = partsOf(text);
  if (year < FIRST_YEAR || year > LAST_YEAR || month < 1 || month > 12) return false;
  return day >= 1 && (day <= 28 || day <= daysInMonth(year, month));
}

// Zones change offset only on a quarter hour, so one slow Intl call serves the whole quarter.
const offsetsIn = memoize((timeZone: string) => {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return memoize((quarter: number) => {
    const instant = quarter * QUARTER_HOUR_MS;
    const shown = clock.format(instant).match(/\d+/g) ?? [];
    const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = shown.map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
  });
});

const offsetAt = (instant: number, timeZone: string): number =>
  offsetsIn(timeZone)(Math.floor(instant / QUARTER_HOUR_MS));

export const dayOf = (instant: number, timeZone: string): IsoDate =>
  utcDay(instant + offsetAt(instant, timeZone));

/** The time on the zone's clocks, as `HH:mm`. */
export const clockTimeOf = (instant: number, timeZone: string): string =>
  new Date(instant + offsetAt(instant, timeZone)).toISOString().slice(11, 16);

/** The day's first instant, also where summer time skips or repeats midnight. */
export function startOfDay(date: IsoDate, timeZone: string): number {
  const midnight = utcMidnight(date);
  const byOldOffset = midnight - offsetAt(midnight - DAY_MS, timeZone);
  const byNewOffset = midnight - offsetAt(midnight + DAY_MS, timeZone);
  const earlier = Math.min(byOldOffset, byNewOffset);
  return dayOf(earlier, timeZone) >= date ? earlier : Math.max(byOldOffset, byNewOffset);
}

export const addDaysTo = (date: IsoDate, days: number): IsoDate =>
  utcDay(utcMidnight(date) + days * DAY_MS);

export const nextMidnight = (instant: number, timeZone: string): number =>
  startOfDay(addDaysTo(dayOf(instant, timeZone), 1), timeZone);

// Every monthly loan asks for its due dates, and most share them.
const monthsFrom = memoize((date: IsoDate) =>
  memoize((months: number) => utcDay(addMonths(utcDate(date), months).getTime())),
);

/** A day that the month lacks becomes its last: 31 January and a month is 28 February. */
export const addMonthsTo = (date: IsoDate, months: number): IsoDate => monthsFrom(date)(months);

export const daysBetween = (from: IsoDate, to: IsoDate): number =>
  (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

export const laterOf = (date: IsoDate, other = date): IsoDate => (other > date ? other : date);

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (date: IsoDate): number => new Date(utcMidnight(date)).getUTCDay() || 7;

const asNumber = (date: IsoDate) => Number(date.replace(/-/g, ''));

/** Whole years. A 29 February birthday falls on 1 March in other years. */
export const ageOn = (birthDate: IsoDate, day: IsoDate): number =>
  Math.trunc((asNumber(day) - asNumber(birthDate)) / 10_000) || 0;

/** The middle of the year in which someone of this age was born, so at most six months out. */
export const birthDateForAge = (age: number, day: IsoDate): IsoDate =>
  addMonthsTo(day, -12 * age - 6);
