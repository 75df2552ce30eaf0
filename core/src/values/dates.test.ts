import fc from 'fast-check';
import {
  DAY_MS,
  addDaysTo,
  addMonthsTo,
  ageOn,
  birthDateForAge,
  clockTimeOf,
  dayOf,
  daysBetween,
  isIsoDate,
  nextMidnight,
  startOfDay,
  weekdayOf,
} from './dates';

fc.configureGlobal({seed: 1, numRuns: 300});

const anyDay = fc.integer({min: 0, max: 20_000}).map(days => addDaysTo('2000-01-01', days));

it.each([
  ['2027-01-06', true],
  ['2024-02-29', true],
  ['1900-01-01', true],
  ['2200-12-31', true],
  ['1900-02-29', false],
  ['2027-02-31', false],
  ['2027-13-01', false],
  ['2027-01-00', false],
  ['1899-12-31', false],
  ['2201-01-01', false],
  ['2027-1-6', false],
  ['2027-01-06T00:00', false],
  [20270106, false],
])('isIsoDate(%j) is %s', (text, expected) => expect(isIsoDate(text)).toBe(expected));

describe('a branch’s clock', () => {
  it.each([
    ['2027-01-05T18:29:59Z', 'Asia/Kolkata', '2027-01-05', '23:59'],
    ['2027-01-05T18:30:00Z', 'Asia/Kolkata', '2027-01-06', '00:00'],
    ['2027-01-05T18:15:00Z', 'Asia/Kathmandu', '2027-01-06', '00:00'],
    ['2027-01-01T03:00:00Z', 'America/Lima', '2026-12-31', '22:00'],
    ['1970-01-01T00:00:00Z', 'Africa/Nairobi', '1970-01-01', '03:00'],
  ])('reads %s in %s as %s %s', (instant, zone, day, time) => {
    expect(dayOf(Date.parse(instant), zone)).toBe(day);
    expect(clockTimeOf(Date.parse(instant), zone)).toBe(time);
  });

  it.each([
    ['an ordinary day', '2027-01-06', 'Asia/Kolkata', '2027-01-05T18:30:00Z'],
    ['a skipped midnight', '2023-09-03', 'America/Santiago', '2023-09-03T04:00:00Z'],
    ['a repeated last hour', '2023-04-02', 'America/Santiago', '2023-04-02T04:00:00Z'],
    ['a repeated midnight', '2023-11-05', 'America/Havana', '2023-11-05T04:00:00Z'],
    ['a skipped midnight in the east', '2023-04-28', 'Africa/Cairo', '2023-04-27T22:00:00Z'],
  ])('finds the start of %s', (_, day, zone, start) => {
    expect(startOfDay(day, zone)).toBe(Date.parse(start));
  });

  it.each(['Asia/Kathmandu', 'Africa/Casablanca', 'America/Santiago', 'Pacific/Kiritimati'])(
    'agrees with Intl through a year in %s',
    timeZone => {
      const calendar = new Intl.DateTimeFormat('sv', {timeZone});
      const start = Date.UTC(2023, 0, 1, 7, 7);
      for (let instant = start; instant < start + 365 * DAY_MS; instant += DAY_MS - 60_000) {
        const day = dayOf(instant, timeZone);
        const midnight = nextMidnight(instant, timeZone);
        expect(day).toBe(calendar.format(instant));
        expect(calendar.format(midnight - 1)).toBe(day);
        expect(calendar.format(midnight)).toBe(addDaysTo(day, 1));
      }
    },
  );
});

describe('counting days', () => {
  it.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2027-01-31', 2, '2027-03-31'],
    ['2027-01-06', -1, '2026-12-06'],
    ['2027-11-30', 15, '2029-02-28'],
  ])('%s and %d months is %s', (day, months, expected) => {
    expect(addMonthsTo(day, months)).toBe(expected);
  });

  it('numbers weekdays from Monday', () => {
    expect(['2027-01-04', '2027-01-06', '2027-01-10'].map(weekdayOf)).toEqual([1, 3, 7]);
  });

  it('undoes addDaysTo with daysBetween', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({min: -9000, max: 9000}), (day, days) => {
        expect(daysBetween(day, addDaysTo(day, days))).toBe(days);
      }),
    );
  });
});

describe('age', () => {
  it.each([
    ['2009-01-06', '2027-01-06', 18],
    ['2009-01-07', '2027-01-06', 17],
    ['2008-02-29', '2026-02-28', 17],
    ['2008-02-29', '2026-03-01', 18],
    ['2008-02-29', '2028-02-29', 20],
    ['2027-01-07', '2027-01-06', 0],
  ])('born %s, on %s, is %d', (born, day, age) => expect(ageOn(born, day)).toBe(age));

  it('reads an estimate as that age today, and as one more a year later', () => {
    fc.assert(
      fc.property(anyDay, fc.integer({min: 0, max: 99}), (day, age) => {
        const born = birthDateForAge(age, day);
        expect(isIsoDate(born)).toBe(true);
        expect(ageOn(born, day)).toBe(age);
        expect(ageOn(born, addMonthsTo(day, 12))).toBe(age + 1);
      }),
      {
        examples: [
          ['2027-01-06', 42],
          ['2028-02-29', 42],
          ['2027-08-31', 75],
        ],
      },
    );
  });
});
