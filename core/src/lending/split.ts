import type {LedgerLine} from './ledgerLine';
import type {LoanAccount} from './loanAccount';
import {sumAmounts} from '../values/money';
import {balancesBefore, interestOutstanding, principalOutstanding} from './balances';
import {statementOf} from './statement';

/** The three add up to the line's `loanAmount`, so a disbursement's are negative. */
export type Split = {principal: number; interest: number; recovery: number};

/**
 * Each of a loan's lines, by id, as principal and interest. It works back from the loan's record,
 * so `lines` may leave out the oldest, but must have every line posted since.
 */
export function splitsOf(loan: LoanAccount, lines: readonly LedgerLine[]): Map<string, Split> {
  const splits = new Map<string, Split>();
  let after = loan;
  for (const {line} of statementOf(lines, {side: 'loan', account: loan})) {
    const before = {...loan, ...balancesBefore(after, line)};
    splits.set(line.id, {
      principal: sumAmounts([principalOutstanding(before), -principalOutstanding(after)]),
      interest: sumAmounts([interestOutstanding(before), -interestOutstanding(after)]),
      recovery: line.recoveredAmount ?? 0,
    });
    after = before;
  }
  return splits;
}
