import fc from 'fast-check';
import {addDaysTo, weekdayOf} from '../values/dates';
import {isRegularDay, nextRegularDay, schedulesClash} from './meetings';

fc.configureGlobal({seed: 1, numRuns: 200});

const weekly = {meetingWeekday: 3, meetingTime: '09:30'};
const fortnightly = {...weekly, meetingEveryWeeks: 2, firstMeetingOn: '2027-01-06'};

const days = Array.from({length: 200}, (_, index) => addDaysTo('2026-12-01', index));
const anyDay = fc.constantFrom(...days.slice(0, 100));
const anySchedule = fc.record({
  meetingWeekday: fc.integer({min: 1, max: 7}),
  meetingTime: fc.constant('09:30'),
  meetingEveryWeeks: fc.constantFrom(1, 2, 4),
  firstMeetingOn: anyDay,
});

const walkCalendar = schedule =>
  days
    .filter(day => day >= schedule.firstMeetingOn && weekdayOf(day) === schedule.meetingWeekday)
    .filter((_, week) => week % schedule.meetingEveryWeeks === 0);

it('meets weekly by default', () => {
  expect(isRegularDay(weekly, '2027-01-06')).toBe(true);
  expect(nextRegularDay(weekly, '2027-01-07')).toBe('2027-01-13');
});

it('counts fortnights from the first meeting, and has none before it', () => {
  expect(
    ['2026-12-01', '2027-01-07', '2027-01-21'].map(day => nextRegularDay(fortnightly, day)),
  ).toEqual(['2027-01-06', '2027-01-20', '2027-02-03']);
});

it('follows a meeting moved from Friday to Wednesday', () => {
  expect(nextRegularDay({...fortnightly, firstMeetingOn: '2027-01-01'}, '2027-01-01')).toBe(
    '2027-01-06',
  );
});

it('agrees with a walk through the calendar', () => {
  fc.assert(
    fc.property(anySchedule, anyDay, (schedule, from) => {
      const all = walkCalendar(schedule);
      expect(isRegularDay(schedule, from)).toBe(all.includes(from));
      expect(nextRegularDay(schedule, from)).toBe(all.find(day => day >= from));
    }),
  );
});

describe('schedulesClash', () => {
  it.each([
    [{}, true],
    [{meetingTime: '09:45'}, true],
    [{meetingTime: '10:00'}, false],
    [{meetingWeekday: 4}, false],
    [{firstMeetingOn: '2027-01-13'}, false],
    [{firstMeetingOn: '2027-01-13', meetingEveryWeeks: 1}, true],
    [{meetingEveryWeeks: 1, meetingWeekOfMonth: 2}, true],
  ])('with %j changed is %s', (change, clashes) => {
    expect(schedulesClash(fortnightly, {...fortnightly, ...change})).toBe(clashes);
  });

  it.each([
    [2, 2, true],
    [2, 3, false],
    [4, -1, true],
    [3, -1, false],
  ])('between weeks %d and %d of the month is %s', (a, b, clashes) => {
    const monthly = meetingWeekOfMonth => ({...weekly, meetingWeekOfMonth});
    expect(schedulesClash(monthly(a), monthly(b))).toBe(clashes);
  });

  it('holds exactly when the calendars share a day', () => {
    fc.assert(
      fc.property(anySchedule, anySchedule, (a, b) => {
        expect(schedulesClash(a, b)).toBe(walkCalendar(a).some(day => isRegularDay(b, day)));
      }),
    );
  });
});
