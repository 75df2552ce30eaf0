import {z} from 'zod';
import {dateField, idField} from '../records/fields';
import {raise} from '../problems/problem';
import {daysBetween} from '../values/dates';
import {groupBy} from '../values/groupBy';
import {sumAmounts} from '../values/money';
import {cashInHand} from './sheet';

const MAX_REPORT_DAYS = 366;

export const periodSchema = z
  .object({from: dateField, to: dateField})
  .superRefine((period, context) => {
    const days = daysBetween(period.from, period.to) + 1;
    if (days < 1 || days > MAX_REPORT_DAYS) {
      raise(context, {code: 'periodOutOfRange', field: 'to', params: {max: MAX_REPORT_DAYS}});
    }
  });

export type Period = z.output<typeof periodSchema>;

/** What one officer took at one center on one day, less what was reversed. */
const collectionTotalSchema = z.object({
  date: z.string(),
  officerId: idField,
  centerId: idField,
  collectedTotal: z.number(),
  savingsTotal: z.number(),
});

export type CollectionTotal = z.output<typeof collectionTotalSchema>;

export const collectionReportSchema = z.object({
  totals: z.array(collectionTotalSchema),
  /** Cash that arrived after the day that it is dated, where either day is in the period. */
  late: z.array(collectionTotalSchema.extend({postedOn: z.string()})),
});

export type CollectionReport = z.output<typeof collectionReportSchema>;

export const GROUPINGS = ['date', 'officerId', 'centerId'] as const;
export type Grouping = (typeof GROUPINGS)[number];

export const addUp = (
  totals: readonly Pick<CollectionTotal, 'collectedTotal' | 'savingsTotal'>[],
) => ({
  collectedTotal: sumAmounts(totals.map(total => total.collectedTotal)),
  savingsTotal: sumAmounts(totals.map(total => total.savingsTotal)),
});

/** Days come newest first, and officers and centers largest first. */
export function totalsBy(totals: readonly CollectionTotal[], grouping: Grouping) {
  return [...groupBy(totals, total => total[grouping])]
    .map(([key, group]) => ({key, ...addUp(group)}))
    .sort((a, b) =>
      grouping === 'date' ? daysBetween(a.key, b.key) : cashInHand(b) - cashInHand(a),
    );
}
