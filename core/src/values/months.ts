import {daysInMonth, type IsoDate, partsOf, REMEMBERED_DAYS, weekdayOf} from './dates';
import {groupBy} from './groupBy';
import {memoize} from './memoize';

/** A calendar month, numbered so that the next is one more. */
export type Month = number;

export const monthOf = memoize((date: IsoDate): Month => {
  const {year, month} = partsOf(date);
  return year * 12 + month - 1;
}, REMEMBERED_DAYS);

const twoDigits = (value: number) => String(value).padStart(2, '0');

const layoutOf = memoize((number: Month) => {
  const [year, month] = [Math.floor(number / 12), (number % 12) + 1];
  const dateOf = (day: number): IsoDate => `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  const length = daysInMonth(year, month);
  const days = Array.from({length}, (_, index) => dateOf(index + 1));
  return {byWeekday: groupBy(days, weekdayOf), lastDay: dateOf(length)};
});

export const lastDayOf = (month: Month): IsoDate => layoutOf(month).lastDay;

/** The month's four or five days of this weekday, where 1 is Monday. */
export const weekdaysIn = (month: Month, weekday: number): readonly IsoDate[] =>
  layoutOf(month).byWeekday.get(weekday) ?? [];
