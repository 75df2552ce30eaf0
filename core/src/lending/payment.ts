import type {CollectionEntry} from '../collections/collectionEntry';
import type {Change} from '../records/change';
import {sumAmounts} from '../values/money';
import {plainText} from '../values/text';
import type {LedgerLine} from './ledgerLine';

export const PAYMENT_METHODS = ['cash', 'mobileMoney'] as const;

/** References are compared without case, spaces, punctuation and the script of their digits. */
export const referenceKeyOf = (reference = '') =>
  plainText(reference)
    .toUpperCase()
    .replace(/[\s.,:/#_-]/g, '') || undefined;

export const totalOf = (line: Pick<LedgerLine, 'loanAmount' | 'savingsAmount'>) =>
  sumAmounts([line.loanAmount ?? 0, line.savingsAmount ?? 0]);

/** What a line moves in notes and coins. */
export const cashPartOf = (line: LedgerLine) => (line.method === 'mobileMoney' ? 0 : totalOf(line));

/** Whether a change records a payment made outside a meeting, as opposed to correcting one. */
export const isNewPayment = ({entity, payload}: Change) =>
  entity === 'ledgerLine' && payload?.kind === 'payment' && !payload.correctsId;

/** The payments that these changes record, without their derived fields. */
export const paymentsCreatedBy = (changes: readonly Change[] = []) =>
  changes.filter(isNewPayment).map(({recordId: id, payload}) => ({...payload, id}) as LedgerLine);

/** A payment in the shape of a row that is on no sheet, for the rules that the two share. */
export const asRow = (payment: LedgerLine): CollectionEntry => ({
  ...payment,
  sheetId: '',
  dueAmount: 0,
  collectedAmount: payment.loanAmount ?? 0,
  savingsAmount: payment.savingsAmount ?? 0,
  attended: false,
});
