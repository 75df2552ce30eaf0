import type {CollectionReport, CollectionTotal, Period} from '@field/core/collections/totals';
import {cashInHand} from '@field/core/collections/sheet';
import {fromCents} from '@field/core/values/money';
import type {Database} from '../store/database';
import type {Db} from '../store/tables';

/** A reversal counts as the kind of line that it reverses, so a withdrawal's stays out. */
const cashByDay = (db: Db, branchId: string) =>
  db
    .selectFrom('ledgerLine as line')
    .leftJoin('ledgerLine as reversed', join =>
      join
        .onRef('reversed.branchId', '=', 'line.branchId')
        .onRef('reversed.id', '=', 'line.reversesId'),
    )
    .where('line.branchId', '=', branchId)
    .where(eb => eb(eb.fn.coalesce('reversed.kind', 'line.kind'), 'in', ['collection', 'payment']))
    .groupBy(['line.date', 'line.officerId', 'line.centerId'])
    .select(({fn}) => [
      'line.date as date',
      'line.officerId as officerId',
      'line.centerId as centerId',
      fn.sum('line.loanAmount').as('loanCents'),
      fn.sum('line.savingsAmount').as('savingsCents'),
    ])
    .orderBy('line.date');

const totalOf = (row: Record<string, unknown>): CollectionTotal => ({
  date: String(row.date),
  officerId: String(row.officerId),
  centerId: String(row.centerId),
  collectedTotal: fromCents(Number(row.loanCents)),
  savingsTotal: fromCents(Number(row.savingsCents)),
});

export async function selectCollectionReport(
  db: Db,
  branchId: string,
  {from, to}: Period,
): Promise<CollectionReport> {
  const cash = cashByDay(db, branchId);
  const totals = await cash.where(eb => eb.between('line.date', from, to)).execute();
  const late = await cash
    .where(eb => eb.or([eb.between('line.date', from, to), eb.between('line.postedOn', from, to)]))
    .whereRef('line.postedOn', '>', 'line.date')
    .groupBy('line.postedOn')
    .select('line.postedOn as postedOn')
    .orderBy('line.postedOn')
    .execute();
  return {
    totals: totals.map(totalOf),
    late: late
      .map(row => ({...totalOf(row), postedOn: String(row.postedOn)}))
      .filter(total => cashInHand(total) !== 0),
  };
}

export const collectionReport = (database: Database, asked: Period & {branchId: string}) =>
  database.snapshot(async db =>
    JSON.stringify(await selectCollectionReport(db, asked.branchId, asked)),
  );
