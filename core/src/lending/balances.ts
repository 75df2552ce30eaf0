import type {LedgerLine} from './ledgerLine';
import {sumAmounts} from '../values/money';
import {type LoanTerms, principalShareOf, totalRepayable} from './terms';

/** A loan's running totals, which only its ledger lines change. */
export type LoanBalances = {
  outstanding: number;
  waived?: number;
  writtenOff?: number;
  /** Cash taken since the write-off. */
  recovered?: number;
};

type Movement = Pick<LedgerLine, 'kind' | 'reversesKind' | 'loanAmount' | 'recoveredAmount'>;

export const NON_CASH_KINDS = ['opening', 'writeOff', 'waiver'] as const;

/** A reversal counts as the kind of line that it reverses. */
export const countedKindOf = ({kind, reversesKind}: Movement) => reversesKind ?? kind;

export const isNonCash = (line: Movement) =>
  NON_CASH_KINDS.some(kind => kind === countedKindOf(line));

/** The most cash that a loan can take: what it owes, or what is written off and not recovered. */
export const payableOn = ({outstanding, writtenOff = 0, recovered = 0}: LoanBalances) =>
  sumAmounts([outstanding, writtenOff, -recovered]);

/** Cash for a written-off loan is a recovery. Reversing the write-off makes it a repayment. */
export function recoveryIn(line: Movement, {writtenOff, recovered}: LoanBalances) {
  if (!writtenOff) return undefined;
  if (line.reversesKind === 'writeOff') return recovered && -recovered;
  return isNonCash(line) ? undefined : line.loanAmount;
}

function moved(loan: LoanBalances, line: Movement, sign: 1 | -1): LoanBalances {
  const amount = sign * (line.loanAmount ?? 0);
  const recovery = sign * (line.recoveredAmount ?? 0);
  const kind = countedKindOf(line);
  const added = (more: number, total = 0) => sumAmounts([total, more]) || undefined;
  return {
    outstanding: sumAmounts([loan.outstanding, -amount, recovery]),
    waived: added(kind === 'waiver' ? amount : 0, loan.waived),
    writtenOff: added(kind === 'writeOff' ? amount : 0, loan.writtenOff),
    recovered: added(recovery, loan.recovered),
  };
}

export const balancesAfter = (loan: LoanBalances, line: Movement) => moved(loan, line, 1);

export const balancesBefore = (loan: LoanBalances, line: Movement) => moved(loan, line, -1);

/** What a disbursed loan has had repaid, its opening line included and recoveries left out. */
export function repaidOn(loan: LoanTerms & LoanBalances): number {
  const {outstanding, waived = 0, writtenOff = 0} = loan;
  return sumAmounts([totalRepayable(loan), -outstanding, -waived, -writtenOff]);
}

/**
 * Repayments are principal in the loan's own proportion, rounded on their running total. A waiver
 * comes off interest first, so it lowers the principal only once nothing else is owed.
 */
export const principalOutstanding = (loan: LoanTerms & LoanBalances): number =>
  loan.outstanding > 0
    ? Math.min(
        loan.outstanding,
        sumAmounts([loan.principal, -principalShareOf(repaidOn(loan), loan)]),
      )
    : 0;

export const interestOutstanding = (loan: LoanTerms & LoanBalances): number =>
  sumAmounts([loan.outstanding, -principalOutstanding(loan)]);
