import type {CollectionTotal, Period} from '@field/core/lending/reports';
import {fromCents} from '@field/core/values/money';
import type {Db} from './tables';

/** A reversal counts as the kind of line that it reverses, so a withdrawal's stays out. */
export async function selectCollectionTotals(
  db: Db,
  branchId: string,
  {from, to}: Period,
): Promise<CollectionTotal[]> {
  const rows = await db
    .selectFrom('ledgerLine as line')
    .leftJoin('ledgerLine as reversed', join =>
      join
        .onRef('reversed.branchId', '=', 'line.branchId')
        .onRef('reversed.id', '=', 'line.reversesId'),
    )
    .where('line.branchId', '=', branchId)
    .where('line.date', '>=', from)
    .where('line.date', '<=', to)
    .where(eb => eb(eb.fn.coalesce('reversed.kind', 'line.kind'), 'in', ['collection', 'payment']))
    .groupBy(['line.date', 'line.officerId', 'line.centerId'])
    .select(({fn}) => [
      'line.date as date',
      'line.officerId as officerId',
      'line.centerId as centerId',
      fn.sum('line.loanAmount').as('loanCents'),
      fn.sum('line.savingsAmount').as('savingsCents'),
    ])
    .orderBy('line.date')
    .execute();
  return rows.map(row => ({
    date: String(row.date),
    officerId: String(row.officerId),
    centerId: String(row.centerId),
    collectedTotal: fromCents(Number(row.loanCents)),
    savingsTotal: fromCents(Number(row.savingsCents)),
  }));
}
