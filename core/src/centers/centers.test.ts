import fc from 'fast-check';
import {emptyBook} from '../entities';
import {addDaysTo} from '../values/dates';
import {nextRegularDay} from './meetings';
import {clashesWith} from './assignment';
import {filterCenters, listCenters, weekFrom} from './directory';
import {pinForm} from './forms';
import {comingMeetingDays, meetingDaysFor, MONTHLY, rhythmOf} from './rescheduling';

const WEDNESDAY = '2027-03-10';
const NEXT_WEEK = {meetingEveryWeeks: 2, firstMeetingOn: '2027-03-17'};

const book = emptyBook();
for (const [name, fields] of Object.entries({
  Amwa: {closed: true},
  Bela: NEXT_WEEK,
  Chero: {meetingWeekday: 2, village: 'Śerghāṭī', officerId: 'meera'},
  Dobhi: {meetingWeekday: 4, contactName: 'Farida Shaikh'},
  'Ward 10': {meetingTime: '14:00'},
  'Ward 2': {meetingTime: '14:00', officerId: 'meera'},
  Zeta: {meetingTime: '08:00'},
})) {
  const usual = {meetingWeekday: 3, meetingTime: '09:30', officerId: 'ravi'};
  book.put('center', {id: name, version: 1, name, ...usual, ...fields});
}
for (const status of ['pending', 'active', 'closed']) {
  book.put('client', {id: status, version: 1, centerId: 'Zeta', status});
}

const listed = listCenters(book, WEDNESDAY);
const names = entries => entries.map(({center}) => center.name);

test("today's centers come first, then by next meeting, and closed ones last", () => {
  expect(names(listed)).toEqual(['Zeta', 'Ward 2', 'Ward 10', 'Dobhi', 'Chero', 'Bela', 'Amwa']);
  expect(listed[0]).toMatchObject({nextOn: WEDNESDAY, openClients: 2});
});

test.each([
  [{query: ' SERGHATI '}, ['Chero']],
  [{query: 'shaikh far'}, ['Dobhi']],
  [{query: 'ward १०'}, ['Ward 10']],
  [{query: 'undefined'}, []],
  [{weekday: 3, officerId: 'ravi'}, ['Zeta', 'Ward 10', 'Bela']],
])('the filter %j finds %j', (filter, found) => {
  expect(names(filterCenters(listed, filter))).toEqual(found);
});

test('a week holds a fortnightly center only when it meets', () => {
  const week = start => weekFrom(book, listed, start).map(day => names(day.meetings).join());
  expect(week(WEDNESDAY)).toEqual(['Zeta,Ward 2,Ward 10', 'Dobhi', '', '', '', '', 'Chero']);
  expect(week('2027-03-17')[0]).toBe('Zeta,Bela,Ward 2,Ward 10');
});

test("only an officer's own open centers clash, and not in alternate weeks", () => {
  const planned = {meetingWeekday: 3, meetingTime: '09:45', officerId: 'ravi'};
  const clashes = fields => clashesWith(book, {...planned, ...fields}).map(({name}) => name);
  expect(clashes({})).toEqual(['Bela']);
  expect(clashes({id: 'Bela'})).toEqual([]);
  expect(clashes({officerId: 'meera'})).toEqual([]);
  expect(clashes({...NEXT_WEEK, firstMeetingOn: WEDNESDAY})).toEqual([]);
});

test('a center next meets on the day chosen, and keeps that schedule through later edits', () => {
  const upTo = (min, max) => fc.integer({min, max});
  const choices = [upTo(1, 7), fc.constantFrom(1, 2, 4), upTo(0, 3), upTo(0, 400)] as const;
  fc.assert(
    fc.property(...choices, (meetingWeekday, everyWeeks, turn, daysLater) => {
      const rhythm = {meetingWeekday, everyWeeks, turn: turn % everyWeeks};
      const days = meetingDaysFor(rhythm, WEDNESDAY);
      const schedule = {...days, meetingTime: '09:30'};
      expect(nextRegularDay(schedule, WEDNESDAY)).toBe(
        comingMeetingDays(rhythm, WEDNESDAY)[rhythm.turn],
      );
      const later = addDaysTo(WEDNESDAY, daysLater);
      expect(meetingDaysFor(rhythmOf(schedule, later), later, schedule)).toEqual(days);
    }),
    {seed: 1},
  );
});

test.each([
  [1, 2],
  [4, -1],
])("a monthly form's choice %d is week %d of the month, and opens as that", (turn, week) => {
  const rhythm = {meetingWeekday: 2, everyWeeks: MONTHLY, turn};
  const days = meetingDaysFor(rhythm, WEDNESDAY, {meetingWeekday: 3, ...NEXT_WEEK});
  expect(days).toEqual({meetingWeekday: 2, meetingWeekOfMonth: week});
  expect(rhythmOf(days, WEDNESDAY)).toEqual(rhythm);
});

test('a pin is taken, typed or removed, and never saved half done', () => {
  const pin = {lat: 24.8, lng: 85, accuracyM: 9};
  const parse = fields => pinForm.safeParse({pin, coordinates: '1.5, 2', ...fields}).data;
  expect(parse({source: 'here'})).toEqual(pin);
  expect(parse({source: 'typed'})).toEqual({lat: 1.5, lng: 2, accuracyM: null});
  expect(parse({source: 'none'})).toEqual({lat: null, lng: null, accuracyM: null});
  expect(parse({source: 'here', pin: null})).toBeUndefined();
});
