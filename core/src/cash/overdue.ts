import type {Client} from '../clients/client';
import {wasDisbursed} from '../lending/dues';
import {latenessIn} from '../lending/lateness';
import type {Book} from '../records/book';
import type {IsoDate} from '../values/dates';
import {groupBy} from '../values/groupBy';
import {sumAmounts} from '../values/money';
import {compareNames} from '../values/order';

export type Overdue = {client: Client; arrears: number; daysLate: number};

/** Each client with arrears on any loan, the longest late first. */
export function overdueClients(book: Book, today: IsoDate): Overdue[] {
  const latenessOf = latenessIn(book, today);
  const late = book
    .find('loanAccount', 'status', 'disbursed')
    .filter(wasDisbursed)
    .filter(loan => latenessOf(loan).arrears > 0)
    .map(loan => ({clientId: loan.clientId, ...latenessOf(loan)}));
  return [...groupBy(late, loan => loan.clientId)]
    .flatMap(([clientId, loans]) => {
      const client = book.get('client', clientId);
      const arrears = sumAmounts(loans.map(loan => loan.arrears));
      const daysLate = Math.max(...loans.map(loan => loan.daysLate));
      return client ? {client, arrears, daysLate} : [];
    })
    .sort(
      (a, b) => b.daysLate - a.daysLate || compareNames(a.client.displayName, b.client.displayName),
    );
}
