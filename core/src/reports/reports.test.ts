import {ageOf} from './loanStandings';
import {percentOf} from './portfolio';
import {recentWeeks, weeklyReportOf} from './weeks';

test('an age of arrears ends on its last day', () => {
  expect([0, 1, 30, 31, 60, 61, 90, 91].map(ageOf)).toEqual([undefined, 0, 0, 30, 30, 60, 60, 90]);
});

test.each([
  [0, 0, 0],
  [0, 100, 0],
  [1, 1_000_000, 0.1],
  [125, 1000, 12.5],
  [999_999, 1_000_000, 99.9],
  [100, 100, 100],
])('%d of %d is %d percent', (part, whole, percent) => {
  expect(percentOf(part, whole)).toBe(percent);
});

test('weeks run from Monday to Sunday, and end with the present one', () => {
  expect(recentWeeks('2027-03-14').from).toBe('2026-12-21');
  const totals = ['2027-03-07', '2027-03-08', '2027-03-14', '2027-03-15'].map(date => ({
    date,
    officerId: 'officer-1',
    centerId: 'center-1',
    collectedTotal: 10,
    savingsTotal: 1,
  }));
  expect(weeklyReportOf(recentWeeks('2027-03-15'), totals).weeks.slice(-4)).toEqual([
    {from: '2027-02-22', collectedTotal: 0, savingsTotal: 0},
    {from: '2027-03-01', collectedTotal: 10, savingsTotal: 1},
    {from: '2027-03-08', collectedTotal: 20, savingsTotal: 2},
    {from: '2027-03-15', collectedTotal: 10, savingsTotal: 1},
  ]);
});
