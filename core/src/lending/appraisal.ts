import type {Book} from '../records/book';
import type {Client} from '../clients/client';
import type {LedgerLine} from './ledgerLine';
import {isLoanOpen, type LoanAccount} from './loanAccount';
import {daysBetween, type IsoDate} from '../values/dates';
import {groupBy} from '../values/groupBy';
import {fromCents, sumAmounts, toCents} from '../values/money';
import {compareText} from '../values/order';
import {countedKindOf} from './balances';
import {type DisbursedLoan, runningLoansOf} from './dues';
import {collectionScheduleOf, latenessIn} from './lateness';
import {installmentOf, type LoanTerms, PERIODS_PER_YEAR} from './terms';

export type Proposal = LoanTerms &
  Pick<LoanAccount, 'clientId' | 'householdIncome' | 'otherRepayments'> & {id?: string};

const monthlyRepaymentOf = (terms: LoanTerms) =>
  fromCents(Math.round((toCents(installmentOf(terms)) * PERIODS_PER_YEAR[terms.frequency]) / 12));

/** The client's other loans and applications, the newest first. */
export const otherLoansOf = (book: Book, {id, clientId}: Proposal) =>
  book
    .find('loanAccount', 'clientId', clientId)
    .filter(loan => loan.id !== id)
    .sort((a, b) => compareText(b.appliedOn + b.id, a.appliedOn + a.id));

/** What the household would repay in a month, and the percentage of its income that this takes. */
export function monthlyBurdenOf(book: Book, proposal: Proposal) {
  const {householdIncome, otherRepayments: elsewhere = 0} = proposal;
  const thisLoan = monthlyRepaymentOf(proposal);
  const otherLoans = sumAmounts(
    otherLoansOf(book, proposal).filter(isLoanOpen).map(monthlyRepaymentOf),
  );
  const total = sumAmounts([thisLoan, otherLoans, elsewhere]);
  const incomePct = householdIncome ? Math.round((1000 * total) / householdIncome) / 10 : undefined;
  return {thisLoan, otherLoans, elsewhere, total, incomePct};
}

/** The other members of a client's group who are in arrears, the longest late first. */
export function groupArrearsOf(book: Book, {id, groupId}: Client, today: IsoDate) {
  const latenessOf = latenessIn(book, today);
  const members = groupId ? book.find('client', 'groupId', groupId) : [];
  return members
    .filter(member => member.id !== id)
    .map(client => {
      const loans = runningLoansOf(book, client.id).map(latenessOf);
      return {
        client,
        arrears: sumAmounts(loans.map(loan => loan.arrears)),
        daysLate: Math.max(0, ...loans.map(loan => loan.daysLate)),
      };
    })
    .filter(({arrears}) => arrears > 0)
    .sort((a, b) => b.daysLate - a.daysLate);
}

/** How much of a loan was settled by the end of each day. A reversal has its original's date. */
function settledByDay(loan: DisbursedLoan, lines: readonly LedgerLine[]) {
  const settling = lines.filter(
    line =>
      line.loanAccountId === loan.id && !['disbursement', 'writeOff'].includes(countedKindOf(line)),
  );
  // Nobody knows when an opening line's money was paid, so it is never late.
  const dayOf = (line: LedgerLine) =>
    countedKindOf(line) === 'opening' ? loan.disbursedOn : line.date;
  let settled = 0;
  return [...groupBy(settling, dayOf)]
    .sort(([a], [b]) => compareText(a, b))
    .map(([date, ofDay]) => {
      settled = sumAmounts([settled, ...ofDay.map(line => line.loanAmount ?? 0)]);
      return {date, settled};
    });
}

/** How many installments were, or still are, unpaid after their day. It needs all the loan's lines. */
export function punctualityOf(
  book: Book,
  loan: DisbursedLoan,
  lines: readonly LedgerLine[],
  today: IsoDate,
) {
  const days = settledByDay(loan, lines);
  let due = 0;
  const delays = collectionScheduleOf(book, loan, today).map(({amount, collectedOn}) => {
    due = sumAmounts([due, amount]);
    return daysBetween(collectedOn, days.find(({settled}) => settled >= due)?.date ?? today);
  });
  return {
    lateCount: delays.filter(delay => delay > 0).length,
    mostDaysLate: Math.max(0, ...delays),
  };
}
