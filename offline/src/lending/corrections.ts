import type {NewId} from '@field/core/changes/ids';
import type {LedgerLine} from '@field/core/entities/ledgerLine';
import {creation, type Edit} from '../store/edits';

export type Correction = {loanAmount: number; savingsAmount: number; reason: string};

/** Reverses a line and, unless the right amounts are 0, posts them in its place. */
export function correctionOf(line: LedgerLine, right: Correction, newId: NewId): Edit[] {
  const {id, clientId, date} = line;
  const {loanAmount, savingsAmount, reason} = right;
  const common = {clientId, date, reason};
  const reversal = creation('ledgerLine', newId(), {...common, kind: 'reversal', reversesId: id});
  if (!loanAmount && !savingsAmount) return [reversal];
  return [
    reversal,
    creation('ledgerLine', newId(), {
      ...common,
      kind: line.kind === 'withdrawal' ? 'withdrawal' : 'payment',
      correctsId: id,
      ...(loanAmount > 0 && {loanAccountId: line.loanAccountId, loanAmount}),
      ...(savingsAmount > 0 && {savingsAccountId: line.savingsAccountId, savingsAmount}),
    }),
  ];
}
