import type {Book} from '../changes/book';
import type {CollectionEntry} from '../entities/collectionEntry';
import type {IsoDate} from '../values/dates';
import {sumAmounts} from '../values/money';
import {compareNames} from '../values/order';
import {activeSavingsOf, arrearsAfter, runningLoansOf} from './dues';
import {lastMeetingBefore} from './meetingHistory';
import {unpaidBy} from './schedule';

/** What a sheet asks of one client, for a loan, a savings account or one of each. */
export type SheetRow = Pick<
  CollectionEntry,
  'clientId' | 'loanAccountId' | 'savingsAccountId' | 'dueAmount'
> & {clientName: string; arrearsAmount: number; outstanding: number; savingsDue: number};

const byId = (a: {id: string}, b: {id: string}) => (a.id < b.id ? -1 : 1);

/**
 * A row for each disbursed loan and active savings account of the center, but those to `skip`.
 * Accounts are paired in the order of their ids, so that two phones make the same rows.
 */
export function generateRows(
  book: Book,
  centerId: string,
  date: IsoDate,
  skip?: ReadonlySet<string | undefined>,
): SheetRow[] {
  const center = book.get('center', centerId);
  const previous = center && lastMeetingBefore(book, center, date);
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
        dueAmount: loan ? unpaidBy(loan, date) : 0,
        arrearsAmount: loan ? arrearsAfter(loan, previous) : 0,
        outstanding: loan?.outstanding ?? 0,
        savingsDue: savings?.meetingAmount ?? 0,
      });
    }
  }
  return rows;
}

export type RowFigures = Pick<
  CollectionEntry,
  'dueAmount' | 'collectedAmount' | 'savingsAmount' | 'attended'
>;

export const cashInHand = (totals: {collectedTotal: number; savingsTotal: number}) =>
  sumAmounts([totals.collectedTotal, totals.savingsTotal]);

export const shortfallOf = ({dueAmount, collectedAmount}: RowFigures) =>
  Math.max(0, sumAmounts([dueAmount, -collectedAmount]));

export const totalsOf = (rows: readonly RowFigures[]) => ({
  dueTotal: sumAmounts(rows.map(row => row.dueAmount)),
  collectedTotal: sumAmounts(rows.map(row => row.collectedAmount)),
  savingsTotal: sumAmounts(rows.map(row => row.savingsAmount)),
  rowCount: rows.length,
  presentCount: rows.filter(row => row.attended).length,
});

export type SheetTotals = ReturnType<typeof totalsOf>;

/** A group or client that this phone no longer has comes without its name. */
export type RowGroup<Row> = {id: string; name?: string; rows: {row: Row; name?: string}[]};

/** Names in order, and the nameless last. */
function byName(a: {name?: string}, b: {name?: string}): number {
  if (!a.name || !b.name) return Number(!a.name) - Number(!b.name);
  return compareNames(a.name, b.name);
}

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
    group.rows.push({row, name: client?.displayName ?? row.clientName});
  }
  for (const group of groups.values()) group.rows.sort(byName);
  return [...groups.values()].sort(byName);
}
