import {pick} from 'es-toolkit/object/pick';
import {addDaysTo, daysBetween, type IsoDate, laterOf, weekdayOf} from '../values/dates';
import {monthOf, weekdaysIn} from '../values/months';

export const MEETING_INTERVALS = [1, 2, 4] as const;
/** -1 is the last, which is the fourth or the fifth. */
export const WEEKS_OF_MONTH = [1, 2, 3, 4, -1] as const;

/** A center's regular days. Whether it really meets on one is for `calendarOf` to say. */
export type MeetingDays = {
  /** 1 is Monday. */
  meetingWeekday: number;
  /** Absent means weekly. */
  meetingEveryWeeks?: number;
  /** Makes the center monthly: 2 is the month's second `meetingWeekday`. */
  meetingWeekOfMonth?: number;
  /** No meeting falls before this day. The first is on the next `meetingWeekday` from it. */
  firstMeetingOn?: IsoDate;
};

export const SCHEDULE_DAYS = [
  'meetingWeekday',
  'meetingEveryWeeks',
  'meetingWeekOfMonth',
  'firstMeetingOn',
] as const;

/** `meetingTime` is `HH:mm`. */
export type Schedule = MeetingDays & {meetingTime: string};

/** It holds from `since` until the day on which the next one is set. */
export type DatedSchedule = MeetingDays & {since: IsoDate};

type Rescheduled = MeetingDays & {scheduledSince: IsoDate; formerSchedules?: DatedSchedule[]};

/** Every schedule that a center has had, oldest first. */
export const schedulesOf = (center: Rescheduled): DatedSchedule[] => [
  ...(center.formerSchedules ?? []),
  {...pick(center, SCHEDULE_DAYS), since: center.scheduledSince},
];

/** The days on which a schedule was changed. Whether a meeting took place on one goes by its sheet. */
export const changeoverDaysOf = (center: Rescheduled): IsoDate[] =>
  schedulesOf(center)
    .slice(1)
    .map(({since}) => since);

/** Two meetings that start closer together than this cannot both be attended. */
const SHORTEST_MEETING_MINUTES = 30;

/** Days are numbered from this Monday, which is before any center's first meeting. */
const DAY_ZERO = '1900-01-01';

const dayNumber = (date: IsoDate) => daysBetween(DAY_ZERO, date);
const periodOf = (days: MeetingDays) => 7 * (days.meetingEveryWeeks ?? 1);
const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const commonDivisor = (a: number, b: number): number => (b ? commonDivisor(b, a % b) : a);

function firstDay({firstMeetingOn, meetingWeekday}: MeetingDays): number {
  const start = firstMeetingOn ? dayNumber(firstMeetingOn) : 0;
  return start + ((meetingWeekday + 6 - (start % 7)) % 7);
}

export const weekdayFrom = (date: IsoDate, weekday: number): IsoDate =>
  addDaysTo(date, (weekday + 7 - weekdayOf(date)) % 7);

/** Whether the day fits the schedule, were that to reach back before its first meeting. */
export function isInCycle(days: MeetingDays, date: IsoDate): boolean {
  const {meetingWeekday, meetingWeekOfMonth: week} = days;
  if (!week) return (dayNumber(date) - firstDay(days)) % periodOf(days) === 0;
  const weekdays = weekdaysIn(monthOf(date), meetingWeekday);
  return weekdays[(week > 0 ? week : weekdays.length) - 1] === date;
}

export const isRegularDay = (days: MeetingDays, date: IsoDate): boolean =>
  date >= (days.firstMeetingOn ?? date) && isInCycle(days, date);

export function nextRegularDay(days: MeetingDays, onOrAfter: IsoDate): IsoDate {
  let date = weekdayFrom(laterOf(onOrAfter, days.firstMeetingOn), days.meetingWeekday);
  while (!isInCycle(days, date)) date = addDaysTo(date, 7);
  return date;
}

function shareADay(a: MeetingDays, b: MeetingDays): boolean {
  const [weekOfA, weekOfB] = [a, b].map(({meetingWeekOfMonth: week}) => (week === -1 ? 4 : week));
  if (weekOfA && weekOfB && weekOfA !== weekOfB) return false;
  return (firstDay(a) - firstDay(b)) % commonDivisor(periodOf(a), periodOf(b)) === 0;
}

/** Whether one officer would ever have both meetings at once. Alternate weeks do not clash. */
export function schedulesClash(a: Schedule, b: Schedule): boolean {
  const minutesApart = Math.abs(minutesOf(a.meetingTime) - minutesOf(b.meetingTime));
  return shareADay(a, b) && minutesApart < SHORTEST_MEETING_MINUTES;
}
