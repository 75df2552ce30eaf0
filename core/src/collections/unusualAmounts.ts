import type {Book} from '../records/book';
import type {RowFigures, SheetRow} from './sheet';
import type {AmountColumn} from './sheetDraft';

/** Half of what one digit too many gives, and more than a client who catches up pays. */
const UNUSUAL_FACTOR = 5;

type EnteredRow = SheetRow & RowFigures;

/** `usual` is 0 where the account has no usual amount. */
export type EnteredAmount = {name: string; column: AmountColumn; amount: number; usual: number};

function amountsOn(book: Book, row: EnteredRow): EnteredAmount[] {
  const {clientName: name} = row;
  const installment = book.get('loanAccount', row.loanAccountId)?.installment ?? 0;
  const deposit = book.get('savingsAccount', row.savingsAccountId)?.meetingAmount ?? 0;
  return [
    {
      name,
      column: 'collected',
      amount: row.collectedAmount,
      usual: Math.max(row.dueAmount, installment),
    },
    {name, column: 'savings', amount: row.savingsAmount, usual: Math.max(row.savingsDue, deposit)},
  ];
}

/**
 * The amounts that look like slips of the thumb. One for an account with no usual amount is held
 * against the largest usual amount on the sheet, or else against the account's balance.
 */
export function unusualAmounts(book: Book, rows: readonly EnteredRow[]): EnteredAmount[] {
  const largest = Math.max(...rows.flatMap(row => amountsOn(book, row)).map(({usual}) => usual));
  return rows.flatMap(row => {
    const balance = book.get('savingsAccount', row.savingsAccountId)?.balance ?? 0;
    return amountsOn(book, row).filter(
      ({amount, usual}) => amount > UNUSUAL_FACTOR * (usual || largest || balance),
    );
  });
}
