import {cashInHand} from '@field/core/collections/sheet';
import {addUp, type CollectionReport, type Period} from '@field/core/collections/totals';
import {recentWeeks, weeklyReportOf} from '@field/core/reports/weeks';
import {groupBy} from '@field/core/values/groupBy';
import {fromCents} from '@field/core/values/money';
import {compareText} from '@field/core/values/order';
import type {Database} from '../store/database';
import type {Db} from '../store/tables';
import {type BranchMoment, todayAt} from './branchMoment';

const CASH_KINDS = ['collection', 'payment'];

/** Grouped in the order of the ledger's index by date, which holds all these columns. */
const sumsOfLines = (db: Db, branchId: string) =>
  db
    .selectFrom('ledgerLine as line')
    .where('line.branchId', '=', branchId)
    // A reversal counts as the kind of line that it reverses, so a withdrawal's stays out.
    .where(eb =>
      eb('line.kind', 'in', CASH_KINDS).or(
        eb('line.kind', '=', 'reversal').and(
          eb.exists(
            eb
              .selectFrom('ledgerLine as reversed')
              .select('reversed.id')
              .whereRef('reversed.branchId', '=', 'line.branchId')
              .whereRef('reversed.id', '=', 'line.reversesId')
              .where('reversed.kind', 'in', CASH_KINDS),
          ),
        ),
      ),
    )
    .groupBy(['line.date', 'line.postedOn', 'line.officerId', 'line.centerId'])
    .select(({fn}) => [
      'line.date as date',
      'line.postedOn as postedOn',
      'line.officerId as officerId',
      'line.centerId as centerId',
      fn.sum('line.loanAmount').as('loanCents'),
      fn.sum('line.savingsAmount').as('savingsCents'),
    ]);

const postedTotalOf = (row: Record<string, unknown>) => ({
  date: String(row.date),
  postedOn: String(row.postedOn),
  officerId: String(row.officerId),
  centerId: String(row.centerId),
  collectedTotal: fromCents(Number(row.loanCents)),
  savingsTotal: fromCents(Number(row.savingsCents)),
});

async function selectDatedIn(db: Db, branchId: string, {from, to}: Period) {
  const sums = sumsOfLines(db, branchId).where(eb => eb.between('line.date', from, to));
  return (await sums.execute()).map(postedTotalOf);
}

/** Cash that is dated before the period, and was posted in it. */
async function selectDatedEarlier(db: Db, branchId: string, {from, to}: Period) {
  const days = db
    .selectFrom('ledgerLine')
    .select('date')
    .where('branchId', '=', branchId)
    .where(eb => eb.between('postedOn', from, to))
    .whereRef('postedOn', '>', 'date')
    .where('date', '<', from);
  const sums = sumsOfLines(db, branchId)
    .where('line.date', 'in', days)
    .where(eb => eb.between('line.postedOn', from, to));
  return (await sums.execute()).map(postedTotalOf);
}

export const collectionReport = (
  database: Database,
  {branchId, ...period}: Period & {branchId: string},
) =>
  database.snapshot(async db => {
    const posted = [
      ...(await selectDatedEarlier(db, branchId, period)),
      ...(await selectDatedIn(db, branchId, period)),
    ].sort((a, b) => compareText(a.date, b.date) || compareText(a.postedOn, b.postedOn));
    const byDay = groupBy(
      posted.filter(({date}) => date >= period.from),
      ({date, officerId, centerId}) => `${date} ${officerId} ${centerId}`,
    );
    return JSON.stringify({
      totals: [...byDay.values()].flatMap(group =>
        group
          .slice(0, 1)
          .map(({date, officerId, centerId}) => ({date, officerId, centerId, ...addUp(group)})),
      ),
      late: posted.filter(total => total.postedOn > total.date && cashInHand(total) !== 0),
    } satisfies CollectionReport);
  });

export const weeklyReport = (database: Database, moment: BranchMoment) =>
  database.snapshot(async db => {
    const period = recentWeeks(await todayAt(db, moment));
    return JSON.stringify(weeklyReportOf(period, await selectDatedIn(db, moment.branchId, period)));
  });
