import type {LedgerLine} from './ledgerLine';
import type {LoanAccount} from './loanAccount';
import type {SavingsAccount} from './savingsAccount';
import {sumAmounts} from '../values/money';
import {compareText} from '../values/order';
import {balancesBefore, repaidOn} from './balances';

/** A line can move a loan and a savings account at once. A statement shows one side. */
export type AccountSide =
  {side: 'loan'; account: LoanAccount} | {side: 'savings'; account: SavingsAccount};

export type StatementLine = {
  line: LedgerLine;
  amount: number;
  /** What was owed or saved once this line was posted. */
  balance: number;
  isReversed: boolean;
};

const KIND_RANKS: Partial<Record<LedgerLine['kind'], number>> = {
  disbursement: 0,
  collection: 1,
  payment: 1,
  withdrawal: 2,
  reversal: 3,
};
const CORRECTION_RANK = 4;

/** Lines stored by 0.1.0 have no `sequence`. Those of one day go in their likeliest order. */
const likelyOrderOf = ({postedOn, date, correctsId, kind, id}: LedgerLine) =>
  `${postedOn} ${date} ${correctsId ? CORRECTION_RANK : KIND_RANKS[kind]} ${id}`;

const lastPostedFirst = (a: LedgerLine, b: LedgerLine) =>
  (b.sequence ?? 0) - (a.sequence ?? 0) || compareText(likelyOrderOf(b), likelyOrderOf(a));

/**
 * The account's lines, the last posted first. Balances are worked back from the account's own, so
 * the oldest lines may be left out.
 */
export function statementOf(lines: readonly LedgerLine[], of: AccountSide): StatementLine[] {
  const {side, account} = of;
  const reversed = new Set(lines.map(line => line.reversesId));
  let before = side === 'loan' ? account.outstanding : account.balance;
  return lines
    .filter(line => line[`${side}AccountId`] === account.id && line[`${side}Amount`])
    .sort(lastPostedFirst)
    .map(line => {
      const [amount, balance] = [line[`${side}Amount`] ?? 0, before];
      before =
        side === 'loan'
          ? balancesBefore({outstanding: balance}, line).outstanding
          : sumAmounts([balance, -amount]);
      return {line, amount, balance, isReversed: reversed.has(line.id)};
    });
}

const PAYING_KINDS = ['collection', 'payment', 'opening'];

/** A loan's payments that stand, oldest first, and the sum of the earlier ones that `lines` lacks. */
export function paymentsOf(loan: LoanAccount, lines: readonly LedgerLine[]) {
  const payments = statementOf(lines, {side: 'loan', account: loan})
    .filter(({line, isReversed}) => !isReversed && PAYING_KINDS.includes(line.kind))
    .map(({line}) => line)
    .reverse()
    .sort((a, b) => compareText(a.date, b.date));
  const listed = sumAmounts(payments.map(line => line.loanAmount ?? 0));
  return {payments, earlier: sumAmounts([repaidOn(loan), loan.recovered ?? 0, -listed])};
}
