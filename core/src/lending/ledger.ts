import type {Book} from '../changes/book';
import type {Context} from '../entities/entity';
import type {LedgerLine} from '../entities/ledgerLine';
import type {Problem} from '../problems/problem';
import {sumAmounts} from '../values/money';

export type NewLine = Omit<LedgerLine, 'version' | 'postedOn' | 'officerId'> & {officerId?: string};

/** The only way in which money moves: a line is appended, and its balances follow. */
export function postLine({book, actor, today}: Context, line: NewLine): void {
  book.put('ledgerLine', {
    centerId: book.get('client', line.clientId)?.centerId,
    officerId: actor.id,
    ...line,
    version: 1,
    postedOn: today,
  });
  const loan = book.get('loanAccount', line.loanAccountId);
  if (loan && line.loanAmount) {
    const outstanding = sumAmounts([loan.outstanding, -line.loanAmount]);
    const status = outstanding > 0 ? 'disbursed' : 'closed';
    book.patch('loanAccount', loan.id, {outstanding, status});
  }
  const savings = book.get('savingsAccount', line.savingsAccountId);
  if (savings && line.savingsAmount) {
    const balance = sumAmounts([savings.balance, line.savingsAmount]);
    // A reversed withdrawal must not leave money in a closed account.
    book.patch('savingsAccount', savings.id, {balance, status: 'active'});
  }
}

/** It keeps the original's date, center and officer, so that the day's totals come out right. */
export const reversalOf = (
  original: LedgerLine,
  {id, reason}: Pick<LedgerLine, 'id' | 'reason'>,
): NewLine => ({
  ...original,
  id,
  reason,
  kind: 'reversal',
  reversesId: original.id,
  heldFromId: undefined,
  correctsId: undefined,
  loanAmount: original.loanAmount && -original.loanAmount,
  savingsAmount: original.savingsAmount && -original.savingsAmount,
});

export function checkBalances(
  book: Book,
  {loanAccountId, savingsAccountId}: Pick<LedgerLine, 'loanAccountId' | 'savingsAccountId'>,
): Problem | undefined {
  if ((book.get('loanAccount', loanAccountId)?.outstanding ?? 0) < 0) {
    return {code: 'moreThanOwed', field: 'loanAmount'};
  }
  const isOverdrawn = (book.get('savingsAccount', savingsAccountId)?.balance ?? 0) < 0;
  return isOverdrawn ? {code: 'moreThanSaved', field: 'savingsAmount'} : undefined;
}
