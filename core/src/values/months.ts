import {daysInMonth, type IsoDate, partsOf, weekdayOf} from './dates';
import {memoize} from './memoize';

/** A calendar month, numbered so that the next is one more. */
export type Month = number;

export function monthOf(date: IsoDate): Month {
  const {year, month} = partsOf(date);
  return year * 12 + month - 1;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

const layoutOf = memoize((number: Month) => {
  const [year, month] = [Math.floor(number / 12), (number % 12) + 1];
  const dateOf = (day: number): IsoDate => `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  const length = daysInMonth(year, month);
  return {
    days: Array.from({length}, (_, index) => dateOf(index + 1)),
    firstWeekday: weekdayOf(dateOf(1)),
    lastDay: dateOf(length),
  };
});

export const lastDayOf = (month: Month): IsoDate => layoutOf(month).lastDay;

/** The month's four or five days of this weekday, where 1 is Monday. */
export function weekdaysIn(month: Month, weekday: number): IsoDate[] {
  const {days, firstWeekday} = layoutOf(month);
  return days.filter((_, index) => (firstWeekday + index) % 7 === weekday % 7);
}
