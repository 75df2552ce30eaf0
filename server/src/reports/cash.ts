import {idPrefixOf, RECEIPT_PREFIX_LENGTH, receiptNumberOf} from '@field/core/cash/receiptNumber';
import type {CashReport, ReceiptRecords} from '@field/core/cash/reports';
import type {CollectionEntry} from '@field/core/collections/collectionEntry';
import {fromCents} from '@field/core/values/money';
import {sql} from 'kysely';
import {fromColumns} from '../store/columns';
import type {Database} from '../store/database';
import {selectRecords, selectRows} from '../store/records';
import type {Db} from '../store/tables';

const centsIn = (table: 'cashEntry' | 'cashHandover') => sql<number | null>`(
  select sum(own.amount) from ${sql.table(table)} own
  where own."branchId" = officer."branchId" and own."officerId" = officer.id)`;

export async function selectCashReport(db: Db, branchId: string): Promise<CashReport> {
  const rows = await db
    .selectFrom('officer')
    .leftJoin('account', 'account.id', 'officer.id')
    .where('officer.branchId', '=', branchId)
    .select(['officer.id as id', 'officer.name as name', 'account.lastSyncAt as lastSyncAt'])
    .select([centsIn('cashEntry').as('taken'), centsIn('cashHandover').as('handedOver')])
    .orderBy('officer.name')
    .execute();
  return {
    officers: rows.map(({id, name, lastSyncAt, taken, handedOver}) => ({
      officerId: String(id),
      name: String(name),
      taken: fromCents(Number(taken)),
      handedOver: fromCents(Number(handedOver)),
      cashInHand: fromCents(Number(taken) - Number(handedOver)),
      lastSyncAt: lastSyncAt === null ? undefined : Number(lastSyncAt),
    })),
  };
}

/** The records from which a phone draws the receipts with this number, however old. */
async function selectReceiptRecords(
  db: Db,
  branchId: string,
  number: string,
): Promise<ReceiptRecords> {
  async function numbered(entity: 'collectionEntry' | 'ledgerLine') {
    const candidates = await db
      .selectFrom(entity)
      .select('id')
      .where('branchId', '=', branchId)
      .where(sql`substr(id, 1, ${sql.lit(RECEIPT_PREFIX_LENGTH)})`, '=', idPrefixOf(number))
      .execute();
    const ids = candidates.map(({id}) => id).filter(id => receiptNumberOf(id) === number);
    return selectRows(db, branchId, entity, 'id', ids);
  }
  const [entries, lines] = [await numbered('collectionEntry'), await numbered('ledgerLine')];
  const clientIds = new Set([...entries, ...lines].map(row => String(row.clientId)));
  const sheetIds = new Set(entries.map(row => String(row.sheetId)));
  return {
    sheets: await selectRecords(db, branchId, 'collectionSheet', 'id', sheetIds),
    entries: entries.map(
      row => fromColumns('collectionEntry', {...row, deleted: 0}) as CollectionEntry,
    ),
    setAsideIds: entries.filter(row => row.deleted).map(row => row.id),
    lines: await selectRecords(db, branchId, 'ledgerLine', 'clientId', clientIds),
  };
}

export const receiptRecords = (database: Database, asked: {branchId: string; number: string}) =>
  database.snapshot(async db =>
    JSON.stringify(await selectReceiptRecords(db, asked.branchId, asked.number)),
  );
