import type {Center} from '../centers/center';
import type {Client} from '../clients/client';
import {principalOutstanding} from '../lending/balances';
import {type DisbursedLoan, runningLoansOf} from '../lending/dues';
import {type Lateness, latenessIn} from '../lending/lateness';
import type {Book} from '../records/book';
import type {IsoDate} from '../values/dates';

export type LoanStanding = Lateness & {
  loan: DisbursedLoan;
  client: Client;
  center: Center;
  principalOutstanding: number;
};

/** Every running loan of these centers. */
export function loanStandings(book: Book, centers: readonly Center[], today: IsoDate) {
  const latenessOf = latenessIn(book, today);
  const standings: LoanStanding[] = [];
  for (const center of centers) {
    for (const client of book.find('client', 'centerId', center.id)) {
      for (const loan of runningLoansOf(book, client.id)) {
        const principal = principalOutstanding(loan);
        standings.push({
          loan,
          client,
          center,
          principalOutstanding: principal,
          ...latenessOf(loan),
        });
      }
    }
  }
  return standings;
}

/** A loan's whole unpaid principal is at risk once an installment is more than `days` late. */
export const atRiskOver = (days: number, standing: LoanStanding) =>
  standing.daysLate > days ? standing.principalOutstanding : 0;

/** An age of arrears is named by the days that it exceeds: 30 is 31 to 60 days. */
export const AGES = [0, 30, 60, 90] as const;
export type Age = (typeof AGES)[number];

export const ageOf = (daysLate: number): Age | undefined =>
  AGES.filter(age => daysLate > age).at(-1);
