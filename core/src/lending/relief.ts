import type {Book} from '../records/book';
import type {LedgerLine} from './ledgerLine';
import type {Problem} from '../problems/problem';
import {sumAmounts} from '../values/money';

/** A write-off need not name its amount, since it takes all that is owed. */
export const withWriteOffAmount = (line: LedgerLine, book: Book): LedgerLine =>
  line.kind === 'writeOff' && line.loanAmount === undefined
    ? {...line, loanAmount: book.get('loanAccount', line.loanAccountId)?.outstanding}
    : line;

/** Judges a write-off or a waiver by what it leaves of its loan. */
export function checkRelief(line: LedgerLine, book: Book): Problem | undefined {
  const {kind, loanAccountId, loanAmount = 0} = line;
  if (kind !== 'writeOff' && kind !== 'waiver') return undefined;
  if (line.savingsAmount) return {code: 'invalid', field: 'savingsAmount'};
  const left = book.get('loanAccount', loanAccountId)?.outstanding ?? 0;
  const about = {field: 'loanAmount', params: {max: sumAmounts([left, loanAmount])}};
  if (kind === 'waiver') return left < 0 ? {code: 'waiverAboveOwed', ...about} : undefined;
  return left === 0 ? undefined : {code: 'writeOffNotWhole', ...about};
}
