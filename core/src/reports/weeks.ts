import {z} from 'zod';
import {addUp, type CollectionTotal, type Period} from '../collections/totals';
import {addDaysTo, type IsoDate, weekdayOf} from '../values/dates';

const WEEK_COUNT = 12;

const weekSchema = z.object({
  from: z.string().describe('A Monday.'),
  collectedTotal: z.number(),
  savingsTotal: z.number(),
});

export const weeklyReportSchema = z.object({
  from: z.string(),
  to: z.string(),
  weeks: z.array(weekSchema).describe('Oldest first. The last is the present week, so far.'),
});

export type Week = z.output<typeof weekSchema>;
export type WeeklyReport = z.output<typeof weeklyReportSchema>;

export const recentWeeks = (today: IsoDate): Period => ({
  from: addDaysTo(today, 1 - weekdayOf(today) - 7 * (WEEK_COUNT - 1)),
  to: today,
});

export const weeklyReportOf = (
  period: Period,
  totals: readonly CollectionTotal[],
): WeeklyReport => ({
  ...period,
  weeks: Array.from({length: WEEK_COUNT}, (_, index) => {
    const from = addDaysTo(period.from, 7 * index);
    const next = addDaysTo(from, 7);
    return {from, ...addUp(totals.filter(({date}) => from <= date && date < next))};
  }),
});
