import {maxBy} from 'es-toolkit/array/maxBy';
import type {Center} from '../centers/center';
import {WEEKS_OF_MONTH} from '../centers/meetings';
import {type IsoDate, partsOf, weekdayOf} from '../values/dates';
import {groupBy} from '../values/groupBy';
import {foldForSearch} from '../values/text';
import type {MeetingDay} from './choices';
import type {Column} from './columns';
import {comparable, type Person} from './people';
import type {Values} from './rowValues';
import type {RegisterProblem} from './texts';

const CENTER_COLUMNS = [
  'meetingWeekday',
  'meetingTime',
  'meetsEvery',
  'nextMeeting',
  'officer',
] as const;

/** As a row gives them, but that `officer` is an id. */
type Details = Pick<Values, (typeof CENTER_COLUMNS)[number]>;

export type NewCenter = Pick<Center, 'name' | 'village' | 'officerId' | 'meetingTime'> &
  Pick<Center, 'meetingWeekday' | 'meetingEveryWeeks' | 'firstMeetingOn' | 'meetingWeekOfMonth'>;

export type FileCenter = {
  /** What to make it from, or why it cannot be made. */
  made: NewCenter | RegisterProblem;
  /** Each detail that most of its rows give, and the first row that does. */
  usual: Map<keyof Details, {value: unknown; row: number}>;
};

type OfficerIdOf = (name: string | undefined) => string | undefined;

export const centerKey = (name: string) => foldForSearch(name);

const detailOf = (about: Values, column: keyof Details, officerIdOf: OfficerIdOf) =>
  column === 'officer' ? officerIdOf(about.officer) : about[column];

const weekOfMonthOn = (date: IsoDate) => WEEKS_OF_MONTH[Math.ceil(partsOf(date).day / 7) - 1];

function newCenter(
  name: string,
  village: string | undefined,
  details: Details,
): FileCenter['made'] {
  const {meetingTime, nextMeeting, officer: officerId} = details;
  const {weekday = nextMeeting ? weekdayOf(nextMeeting) : undefined, week}: Partial<MeetingDay> =
    details.meetingWeekday ?? {};
  const {meetsEvery = week ? 'month' : 1} = details;
  const lacks = (column: Column): RegisterProblem => ({code: 'required', column});
  if (!weekday) return lacks('meetingWeekday');
  if (!meetingTime) return lacks('meetingTime');
  if (!officerId) return lacks('officer');
  if (nextMeeting && weekdayOf(nextMeeting) !== weekday) {
    return {code: 'nextMeetingOffDay', column: 'nextMeeting'};
  }
  if (week && meetsEvery !== 'month') return {code: 'notMonthly', column: 'meetsEvery'};

  const center = {name, village, officerId, meetingTime, meetingWeekday: weekday};
  if (week) return {...center, meetingWeekOfMonth: week};
  if (meetsEvery === 1) return center;
  if (!nextMeeting) return lacks('nextMeeting');
  return meetsEvery === 'month'
    ? {...center, meetingWeekOfMonth: weekOfMonthOn(nextMeeting)}
    : {...center, meetingEveryWeeks: meetsEvery, firstMeetingOn: nextMeeting};
}

function grouped(people: Person[], keyOf: (person: Person) => string | undefined) {
  const groups = groupBy(people, keyOf);
  groups.delete(undefined);
  return groups as Map<string, Person[]>;
}

function commonest(people: Person[], valueOf: (about: Values) => unknown): Person | undefined {
  const groups = grouped(people, ({about}) => comparable(valueOf(about)));
  return maxBy([...groups.values()], group => group.length)?.[0];
}

/** The file's centers by `centerKey`. One row's details serve all that leave them empty. */
export function centersIn(people: Person[], officerIdOf: OfficerIdOf): Map<string, FileCenter> {
  const centers = new Map<string, FileCenter>();
  for (const [key, members] of grouped(
    people,
    ({about}) => about.center && centerKey(about.center),
  )) {
    const usual: FileCenter['usual'] = new Map();
    for (const column of CENTER_COLUMNS) {
      const valueOf = (about: Values) => detailOf(about, column, officerIdOf);
      const first = commonest(members, valueOf);
      if (first) usual.set(column, {value: valueOf(first.about), row: first.rows[0].number});
    }
    const details = Object.fromEntries([...usual].map(([column, {value}]) => [column, value]));
    const village = commonest(members, about => about.village)?.about.village;
    centers.set(key, {usual, made: newCenter(members[0]?.about.center ?? key, village, details)});
  }
  return centers;
}

/** The branch's own center decides. For a new one, most of its rows do. */
export function checkCenterDetails(
  about: Values,
  {usual, made}: FileCenter,
  stored: Center | undefined,
  officerIdOf: OfficerIdOf,
): RegisterProblem | undefined {
  if (about.officer && !officerIdOf(about.officer)) {
    return {code: 'unknownOfficer', column: 'officer', params: {name: about.officer}};
  }
  const storedDetails: Details | undefined = stored && {
    meetingWeekday: {
      weekday: stored.meetingWeekday,
      week: about.meetingWeekday?.week && stored.meetingWeekOfMonth,
    },
    meetingTime: stored.meetingTime,
    meetsEvery: stored.meetingWeekOfMonth ? 'month' : (stored.meetingEveryWeeks ?? 1),
    officer: stored.officerId,
  };
  for (const [column, {value, row}] of usual) {
    const own = detailOf(about, column, officerIdOf);
    const expected = storedDetails ? storedDetails[column] : value;
    if (own === undefined || expected === undefined || comparable(own) === comparable(expected))
      continue;
    return {code: stored ? 'centerDiffers' : 'centerDisagrees', column, params: {row}};
  }
  return !stored && 'code' in made ? made : undefined;
}
