import type {Book} from '@field/core/records/book';
import type {NewId} from '@field/core/records/ids';
import type {LedgerLine} from '@field/core/lending/ledgerLine';
import {isNonCash} from '@field/core/lending/balances';
import {runningLoansOf} from '@field/core/lending/dues';
import {activeSavingsOf} from '@field/core/lending/savings';
import {compareText} from '@field/core/values/order';
import {creation, type Edit} from '../store/edits';
import type {Outcome, Store} from '../store/store';

/** The right amounts for the accounts that `accountsFor` gives. `otherLoans` goes by loan id. */
export type Correction = {
  loanAmount: number;
  savingsAmount: number;
  otherLoans?: Record<string, number>;
  reason: string;
};

/** Where a line's amounts can go: its own accounts and, for cash, the client's other open ones. */
export function accountsFor(book: Book, line: LedgerLine) {
  const loan = book.get('loanAccount', line.loanAccountId);
  const ownSavings = book.get('savingsAccount', line.savingsAccountId);
  if (isNonCash(line)) return {loan, otherLoans: [], savings: ownSavings};
  const otherLoans = runningLoansOf(book, line.clientId)
    .filter(each => line.kind !== 'withdrawal' && each !== loan && each.disbursedOn <= line.date)
    .sort((a, b) => compareText(a.disbursedOn + a.id, b.disbursedOn + b.id));
  return {loan, otherLoans, savings: ownSavings ?? activeSavingsOf(book, line.clientId)[0]};
}

/** They describe the line, so that the queue can be replayed once the phone no longer has it. */
export const reversalFieldsOf = (line: LedgerLine) => ({
  kind: 'reversal' as const,
  reversesId: line.id,
  reversesKind: line.kind,
  loanAccountId: line.loanAccountId,
  loanAmount: line.loanAmount,
  savingsAccountId: line.savingsAccountId,
  savingsAmount: line.savingsAmount && Math.abs(line.savingsAmount),
});

/** Reverses a line and posts in its place the right amounts that are not 0. */
function correctionOf(book: Book, line: LedgerLine, right: Correction, newId: NewId): Edit[] {
  const {id, clientId, date, loanAccountId} = line;
  const {loanAmount, savingsAmount, otherLoans = {}, reason} = right;
  const {savings} = accountsFor(book, line);
  const kind = line.kind === 'collection' ? 'payment' : line.kind;
  const postings = [
    {
      ...(loanAmount > 0 && {loanAccountId, loanAmount}),
      ...(savingsAmount > 0 && {savingsAccountId: savings?.id, savingsAmount}),
    },
    ...Object.entries(otherLoans).map(([to, amount]) => ({loanAccountId: to, loanAmount: amount})),
  ].filter(posting => posting.loanAmount || 'savingsAmount' in posting);
  const common = {clientId, date, reason};
  return [
    creation('ledgerLine', newId(), {...common, ...reversalFieldsOf(line)}),
    ...postings.map(posting =>
      creation('ledgerLine', newId(), {...common, kind, correctsId: id, ...posting}),
    ),
  ];
}

/** Queues a correction. A problem with another loan's amount has the field `otherLoans.ID`. */
export async function correctLine(
  {store}: {store: Store},
  line: LedgerLine,
  right: Correction,
): Promise<Outcome> {
  const edits = correctionOf(store.book, line, right, store.newIds());
  const outcome = await store.save(edits);
  if (outcome.ok) return outcome;
  const problems = outcome.problems.map(problem => {
    const to = edits.find(edit => edit.recordId === problem.recordId)?.fields?.loanAccountId;
    return to && to !== line.loanAccountId ? {...problem, field: `otherLoans.${to}`} : problem;
  });
  return {ok: false, problems};
}
