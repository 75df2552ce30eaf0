import {addDaysTo, daysBetween, type IsoDate} from '../values/dates';

export type Schedule = {
  /** 1 is Monday. */
  meetingWeekday: number;
  /** `HH:mm`. */
  meetingTime: string;
  /** Absent means weekly. */
  meetingEveryWeeks?: number;
  /** No meeting falls before this day. The first is on the next `meetingWeekday` from it. */
  firstMeetingOn?: IsoDate;
};

/** Two meetings that start closer together than this cannot both be attended. */
const SHORTEST_MEETING_MINUTES = 30;

/** Days are numbered from this Monday, which is before any center's first meeting. */
const DAY_ZERO = '1900-01-01';

const dayNumber = (date: IsoDate) => daysBetween(DAY_ZERO, date);
const periodOf = (schedule: Schedule) => 7 * (schedule.meetingEveryWeeks ?? 1);
const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const commonDivisor = (a: number, b: number): number => (b ? commonDivisor(b, a % b) : a);

function firstDay({firstMeetingOn, meetingWeekday}: Schedule): number {
  const start = firstMeetingOn ? dayNumber(firstMeetingOn) : 0;
  return start + ((meetingWeekday + 6 - (start % 7)) % 7);
}

/** Periods since the first meeting: whole on a meeting day, negative before the first. */
const periodsUntil = (schedule: Schedule, date: IsoDate) =>
  (dayNumber(date) - firstDay(schedule)) / periodOf(schedule);

const nthMeeting = (schedule: Schedule, index: number) =>
  addDaysTo(DAY_ZERO, firstDay(schedule) + index * periodOf(schedule));

const nextIndex = (schedule: Schedule, onOrAfter: IsoDate) =>
  Math.max(0, Math.ceil(periodsUntil(schedule, onOrAfter)));

export function meetsOn(schedule: Schedule, date: IsoDate): boolean {
  const periods = periodsUntil(schedule, date);
  return periods >= 0 && Number.isInteger(periods);
}

export const nextMeeting = (schedule: Schedule, onOrAfter: IsoDate): IsoDate =>
  nthMeeting(schedule, nextIndex(schedule, onOrAfter));

export function lastMeeting(schedule: Schedule, onOrBefore: IsoDate): IsoDate | undefined {
  const periods = periodsUntil(schedule, onOrBefore);
  return periods < 0 ? undefined : nthMeeting(schedule, Math.floor(periods));
}

/** Oldest first, with both ends included. */
/** Whether one officer would ever have both meetings at once. Alternate weeks do not clash. */
export function schedulesClash(a: Schedule, b: Schedule): boolean {
  const minutesApart = Math.abs(minutesOf(a.meetingTime) - minutesOf(b.meetingTime));
  const shareADay = (firstDay(a) - firstDay(b)) % commonDivisor(periodOf(a), periodOf(b)) === 0;
  return shareADay && minutesApart < SHORTEST_MEETING_MINUTES;
}
