import type {Book} from '../records/book';
import type {Change} from '../records/change';
import type {CollectionEntry} from './collectionEntry';
import {sumAmounts} from '../values/money';

export type Cash = Pick<CollectionEntry, 'collectedAmount' | 'savingsAmount'>;

export const cashOf = (row: Cash) => sumAmounts([row.collectedAmount, row.savingsAmount]);

export const sumCash = (rows: readonly Cash[]): Cash => ({
  collectedAmount: sumAmounts(rows.map(row => row.collectedAmount)),
  savingsAmount: sumAmounts(rows.map(row => row.savingsAmount)),
});

export const totalCashOf = (rows: readonly Cash[]) => cashOf(sumCash(rows));

/** One client at one meeting. */
export type Payer = Pick<CollectionEntry, 'sheetId' | 'clientId'>;

export const rowsOfPayer = (book: Book, {sheetId, clientId}: Payer) =>
  book.find('collectionEntry', 'sheetId', sheetId).filter(row => row.clientId === clientId);

/** The rows that these changes create, without their derived fields. */
export const rowsCreatedBy = (changes: readonly Change[] = []) =>
  changes.flatMap(({entity, recordId, payload}) =>
    entity === 'collectionEntry' ? ({...payload, id: recordId, version: 1} as CollectionEntry) : [],
  );

/** Whether a phone holds a sheet without some of its rows, or not even the sheet. */
export function lacksRowsOf(book: Book, sheetId: string): boolean {
  const payers = new Set(book.find('collectionEntry', 'sheetId', sheetId).map(row => row.clientId));
  return payers.size < (book.get('collectionSheet', sheetId)?.rowCount ?? Infinity);
}
