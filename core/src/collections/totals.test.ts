import {periodSchema, totalsBy} from './totals';

const TOTALS = [
  {
    date: '2027-03-03',
    officerId: 'meera',
    centerId: 'konch',
    collectedTotal: 90,
    savingsTotal: 0.1,
  },
  {
    date: '2027-03-03',
    officerId: 'ravi',
    centerId: 'rampur',
    collectedTotal: 50,
    savingsTotal: 0.2,
  },
  {date: '2027-03-10', officerId: 'ravi', centerId: 'rampur', collectedTotal: 30, savingsTotal: 20},
];

test('days come newest first, and officers by their cash', () => {
  expect(totalsBy(TOTALS, 'date')).toEqual([
    {key: '2027-03-10', collectedTotal: 30, savingsTotal: 20},
    {key: '2027-03-03', collectedTotal: 140, savingsTotal: 0.3},
  ]);
  expect(totalsBy(TOTALS, 'officerId').map(({key}) => key)).toEqual(['ravi', 'meera']);
});

test.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
  ['2028-01-01', true],
  ['2028-01-02', false],
])('a period from 1 January 2027 to %s is allowed: %s', (to, isAllowed) => {
  expect(periodSchema.safeParse({from: '2027-01-01', to}).success).toBe(isAllowed);
});
