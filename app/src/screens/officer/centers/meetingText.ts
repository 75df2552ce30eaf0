import type {ListedCenter} from '@field/core/centers/directory';
import type {Center} from '@field/core/centers/center';
import {daysBetween, type IsoDate, weekdayOf} from '@field/core/values/dates';
import type {Formats} from '@field/core/values/formats';
import {t} from '../../../locales/i18n';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const dotted = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

const nearDay = (date: IsoDate, today: IsoDate) =>
  (['today', 'tomorrow'] as const)[daysBetween(today, date)];

const DAYS_WITHOUT_YEAR = 180;

/** "Today", "Tomorrow" or "Fri 8 Jan", with its year if it is long past. */
export function dayText(date: IsoDate, today: IsoDate, formats: Formats): string {
  const near = nearDay(date, today);
  if (near) return t(`common.${near}`);
  const format = daysBetween(date, today) > DAYS_WITHOUT_YEAR ? formats.date : formats.shortDate;
  return `${formats.shortWeekday(weekdayOf(date))} ${format(date)}`;
}

/** "Today 09:30", or "Closed". */
export const nextSlotText = ({center, nextOn}: ListedCenter, today: IsoDate, formats: Formats) =>
  nextOn
    ? t('centers.dayAndTime', {day: dayText(nextOn, today, formats), time: center.meetingTime})
    : t('words.status.closed');

/** "Next: today" or "Next: Friday, 8 January". */
export const nextMeetingText = (date: IsoDate, today: IsoDate, formats: Formats) =>
  t(`centers.next.${nearDay(date, today) ?? 'later'}`, {date: formats.longDate(date)});

export function scheduleText(center: Center, formats: Formats): string {
  const {meetingWeekOfMonth: week, meetingEveryWeeks: count = 1, meetingTime: time} = center;
  const weekday = formats.weekday(center.meetingWeekday);
  return week
    ? t(`centers.meetsMonthly.${week}`, {weekday, time})
    : t('centers.meets', {count, weekday, time});
}

export const clashText = (officer: string, others: readonly Center[]) =>
  t('centers.clash.detail', {
    officer,
    others: others
      .map(({name, meetingTime: time}) => t('centers.clash.other', {name, time}))
      .join(', '),
  });
