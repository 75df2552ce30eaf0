import {z} from 'zod';
import type {Book} from '../records/book';
import type {CollectionEntry} from './collectionEntry';
import type {IsoDate} from '../values/dates';
import {sumAmounts} from '../values/money';
import {compareNames} from '../values/order';
import {runningLoansOf} from '../lending/dues';
import {activeSavingsOf} from '../lending/savings';
import {loanDueAt, type PhoneFacts, savingsDueAt} from './sheetDues';

/** What a sheet asks of one client, for a loan, a savings account or one of each. */
export const sheetRowSchema = z.object({
  clientId: z.string(),
  clientName: z.string(),
  loanAccountId: z.string().optional(),
  savingsAccountId: z.string().optional(),
  dueAmount: z.number(),
  arrearsAmount: z.number(),
  outstanding: z.number(),
  savingsDue: z.number(),
});

export type SheetRow = z.output<typeof sheetRowSchema>;

const byId = (a: {id: string}, b: {id: string}) => (a.id < b.id ? -1 : 1);

/**
 * A row for each disbursed loan and active savings account of the center, but those to `skip`.
 * Accounts are paired in the order of their ids, so that two phones make the same rows.
 */
export function generateRows(
  book: Book,
  centerId: string,
  date: IsoDate,
  facts?: PhoneFacts,
  skip?: ReadonlySet<string | undefined>,
): SheetRow[] {
  const setting = {...facts, book, date};
  const wanted = <Account extends {id: string}>(accounts: Account[]) =>
    accounts.filter(({id}) => !skip?.has(id)).sort(byId);
  const rows: SheetRow[] = [];
  for (const {id: clientId, displayName: clientName, status} of book.find(
    'client',
    'centerId',
    centerId,
  )) {
    if (status === 'closed') continue;
    const loans = wanted(runningLoansOf(book, clientId).filter(loan => loan.disbursedOn <= date));
    const accounts = wanted(activeSavingsOf(book, clientId));
    for (let index = 0; index < Math.max(loans.length, accounts.length); index++) {
      const [loan, savings] = [loans[index], accounts[index]];
      rows.push({
        clientId,
        clientName,
        loanAccountId: loan?.id,
        savingsAccountId: savings?.id,
        ...(loan ? loanDueAt(loan, setting) : {dueAmount: 0, arrearsAmount: 0}),
        outstanding: loan?.outstanding ?? 0,
        savingsDue: savings ? savingsDueAt(savings, setting) : 0,
      });
    }
  }
  return rows;
}

export type RowFigures = Pick<
  CollectionEntry,
  'clientId' | 'dueAmount' | 'collectedAmount' | 'savingsAmount' | 'attended'
>;

export const cashInHand = (totals: {collectedTotal: number; savingsTotal: number}) =>
  sumAmounts([totals.collectedTotal, totals.savingsTotal]);

export const shortfallOf = ({dueAmount, collectedAmount}: RowFigures) =>
  Math.max(0, sumAmounts([dueAmount, -collectedAmount]));

type Attendance = Pick<RowFigures, 'clientId' | 'attended'>;

/** Rows start as present, so one that says absent speaks for the client's others. */
export const absentClients = (rows: readonly Attendance[]) =>
  new Set(rows.filter(row => !row.attended).map(row => row.clientId));

export function attendanceOf(rows: readonly Attendance[]) {
  const clientCount = new Set(rows.map(row => row.clientId)).size;
  return {clientCount, presentCount: clientCount - absentClients(rows).size};
}

export function totalsOf(rows: readonly RowFigures[]) {
  const {clientCount, presentCount} = attendanceOf(rows);
  return {
    dueTotal: sumAmounts(rows.map(row => row.dueAmount)),
    collectedTotal: sumAmounts(rows.map(row => row.collectedAmount)),
    savingsTotal: sumAmounts(rows.map(row => row.savingsAmount)),
    rowCount: clientCount,
    presentCount,
  };
}

export type SheetTotals = ReturnType<typeof totalsOf>;

/** `position` counts a client's rows from 1. */
type NamedRow<Row> = {row: Row; name?: string; relativeName?: string; position: number};

/** A group or client that this phone no longer has comes without its name. */
export type RowGroup<Row> = {id: string; name?: string; rows: NamedRow<Row>[]};

/** Names in order, and the nameless last. */
function byName(a: {name?: string}, b: {name?: string}): number {
  if (!a.name || !b.name) return Number(!a.name) - Number(!b.name);
  return compareNames(a.name, b.name);
}

/** A client's rows stay together, also beside a namesake's. */
export function groupRows<Row extends {clientId: string; clientName?: string}>(
  book: Book,
  rows: readonly Row[],
) {
  const groups = new Map<string, RowGroup<Row>>();
  for (const row of rows) {
    const client = book.get('client', row.clientId);
    const {id = '', name} = book.get('group', client?.groupId) ?? {};
    const group = groups.get(id) ?? {id, name, rows: []};
    groups.set(id, group);
    const earlier = group.rows.filter(each => each.row.clientId === row.clientId);
    const last = earlier[earlier.length - 1];
    const named = {
      row,
      name: client?.displayName ?? row.clientName,
      relativeName: client?.relativeName,
      position: earlier.length + 1,
    };
    group.rows.splice(last ? group.rows.indexOf(last) + 1 : group.rows.length, 0, named);
  }
  for (const group of groups.values()) group.rows.sort(byName);
  return [...groups.values()].sort(byName);
}
