import {pick} from 'es-toolkit/object/pick';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {addDaysTo, daysBetween, type IsoDate} from '../values/dates';
import {
  type MeetingDays,
  nextRegularDay,
  SCHEDULE_DAYS,
  weekdayFrom,
  WEEKS_OF_MONTH,
} from './meetings';

/** The `everyWeeks` of a center that meets once a month. */
export const MONTHLY = 0;

/**
 * A schedule as a form holds it. `turn` picks one of `comingMeetingDays` or, at a monthly center,
 * one of `WEEKS_OF_MONTH`.
 */
export type Rhythm = {meetingWeekday: number; everyWeeks: number; turn: number};

/** The days on which the next meeting can fall: one for each week of the cycle. */
export const comingMeetingDays = (rhythm: Omit<Rhythm, 'turn'>, today: IsoDate): IsoDate[] =>
  Array.from({length: rhythm.everyWeeks}, (_, turn) =>
    addDaysTo(weekdayFrom(today, rhythm.meetingWeekday), 7 * turn),
  );

export function rhythmOf(days: MeetingDays, today: IsoDate): Rhythm {
  const {meetingWeekday, meetingEveryWeeks: everyWeeks = 1, meetingWeekOfMonth} = days;
  if (meetingWeekOfMonth) {
    const turn = WEEKS_OF_MONTH.findIndex(week => week === meetingWeekOfMonth);
    return {meetingWeekday, everyWeeks: MONTHLY, turn};
  }
  const weeksAway = Math.floor(daysBetween(today, nextRegularDay(days, today)) / 7);
  return {meetingWeekday, everyWeeks, turn: weeksAway % everyWeeks};
}

/** An unchanged rhythm keeps its fields as they are, so that saving it reschedules nothing. */
export function meetingDaysFor(rhythm: Rhythm, today: IsoDate, former?: MeetingDays): MeetingDays {
  const {meetingWeekday, everyWeeks} = rhythm;
  const turn = everyWeeks === MONTHLY ? rhythm.turn : rhythm.turn % everyWeeks;
  if (former && isEqual(rhythmOf(former, today), {meetingWeekday, everyWeeks, turn})) {
    return pick(former, SCHEDULE_DAYS);
  }
  if (everyWeeks === MONTHLY) return {meetingWeekday, meetingWeekOfMonth: WEEKS_OF_MONTH[turn]};
  if (everyWeeks === 1) return {meetingWeekday};
  const firstMeetingOn = comingMeetingDays(rhythm, today)[turn];
  return {meetingWeekday, meetingEveryWeeks: everyWeeks, firstMeetingOn};
}
