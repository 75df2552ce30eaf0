import {addDaysTo, daysBetween, type IsoDate, weekdayOf} from '../values/dates';
import {nextMeeting, type Schedule} from './meetings';

/** A schedule as a form holds it. `turn` picks one of `comingMeetingDays`. */
export type Rhythm = {meetingWeekday: number; everyWeeks: number; turn: number};

/** The days on which the next meeting can fall: one for each week of the cycle. */
export function comingMeetingDays(rhythm: Omit<Rhythm, 'turn'>, today: IsoDate): IsoDate[] {
  const daysAway = (rhythm.meetingWeekday + 7 - weekdayOf(today)) % 7;
  return Array.from({length: rhythm.everyWeeks}, (_, turn) =>
    addDaysTo(today, daysAway + 7 * turn),
  );
}

export function rhythmOf(schedule: Schedule, today: IsoDate): Rhythm {
  const {meetingWeekday, meetingEveryWeeks: everyWeeks = 1} = schedule;
  const weeksAway = Math.floor(daysBetween(today, nextMeeting(schedule, today)) / 7);
  return {meetingWeekday, everyWeeks, turn: weeksAway % everyWeeks};
}

type MeetingDays = Omit<Schedule, 'meetingTime'>;

/** An unchanged rhythm keeps its first meeting, from which past meetings are counted. */
export function meetingDaysFor(rhythm: Rhythm, today: IsoDate, former?: Schedule): MeetingDays {
  const {meetingWeekday, everyWeeks} = rhythm;
  const turn = rhythm.turn % everyWeeks;
  const was = former && rhythmOf(former, today);
  if (
    was?.meetingWeekday === meetingWeekday &&
    was.everyWeeks === everyWeeks &&
    was.turn === turn
  ) {
    const {meetingEveryWeeks, firstMeetingOn} = former ?? {};
    return {meetingWeekday, meetingEveryWeeks, firstMeetingOn};
  }
  if (everyWeeks === 1) return {meetingWeekday};
  const firstMeetingOn = comingMeetingDays(rhythm, today)[turn];
  return {meetingWeekday, meetingEveryWeeks: everyWeeks, firstMeetingOn};
}
