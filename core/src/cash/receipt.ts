import type {CollectionEntry} from '../collections/collectionEntry';
import {rowsCreatedBy} from '../collections/rowCash';
import {isReversed, linesOfEntry} from '../lending/ledger';
import type {LedgerLine} from '../lending/ledgerLine';
import {paymentsCreatedBy} from '../lending/payment';
import {Book} from '../records/book';
import {sheetOfHeld} from '../review/cashInReview';
import type {ReviewItem} from '../review/reviewItem';
import {payableOn} from '../lending/balances';
import {statementOf} from '../lending/statement';
import {sumAmounts} from '../values/money';
import {idPrefixOf, receiptNumberOf} from './receiptNumber';
import type {ReceiptRecords} from './reports';

type Paid = Pick<
  LedgerLine,
  | 'id'
  | 'clientId'
  | 'officerId'
  | 'date'
  | 'loanAccountId'
  | 'loanAmount'
  | 'savingsAmount'
  | 'method'
  | 'reference'
> & {
  /** The part of a payment that went to review, beside the part that was posted at once. */
  heldAmount?: number;
};

export type Receipt = Paid & {
  number: string;
  total: number;
  /** What the loan owed once this was posted. Until then, and with no loan named, what is owed now. */
  stillOwed: number;
  /** `setAside` is a row that another sheet of its meeting stands in for. */
  standing: 'posted' | 'inReview' | 'dismissed' | 'corrected' | 'setAside';
};

function owedAfter({clientId, loanAccountId}: Paid, lines: LedgerLine[], book: Book) {
  const account = book.get('loanAccount', loanAccountId);
  if (!account) return sumAmounts(book.find('loanAccount', 'clientId', clientId).map(payableOn));
  const statement = statementOf(book.find('ledgerLine', 'clientId', clientId), {
    side: 'loan',
    account,
  });
  const posted = statement.find(({line}) => lines.includes(line) && !line.recoveredAmount);
  return posted?.balance ?? payableOn(account);
}

function standingOf(lines: LedgerLine[], items: ReviewItem[], book: Book): Receipt['standing'] {
  if (items.some(({status}) => status === 'open')) return 'inReview';
  if (items.some(({status}) => status === 'dismissed')) return 'dismissed';
  return lines.some(line => isReversed(book, line)) ? 'corrected' : 'posted';
}

const receiptFor = (paid: Paid, lines: LedgerLine[], items: ReviewItem[], book: Book): Receipt => ({
  ...paid,
  number: receiptNumberOf(paid.id),
  total: sumAmounts([paid.loanAmount ?? 0, paid.savingsAmount ?? 0, paid.heldAmount ?? 0]),
  stillOwed: owedAfter(paid, lines, book),
  standing: standingOf(lines, items, book),
});

const paidOn = (row: CollectionEntry, date: string, officerId: string): Paid => ({
  ...row,
  loanAmount: row.collectedAmount,
  date,
  officerId,
});

function ofRow(id: string, book: Book): Receipt | undefined {
  const row = book.peek('collectionEntry', id);
  const sheet = book.get('collectionSheet', row?.sheetId);
  if (!row || !sheet) return undefined;
  const [lines, items] = [linesOfEntry(book, id), book.find('reviewItem', 'entryId', id)];
  const {officerId} = lines[0] ?? items[0] ?? sheet;
  const receipt = receiptFor(paidOn(row, sheet.meetingDate, officerId), lines, items, book);
  return row.deleted && receipt.standing === 'posted'
    ? {...receipt, standing: 'setAside'}
    : receipt;
}

function ofPayment(id: string, book: Book): Receipt | undefined {
  const line = book.get('ledgerLine', id);
  if (line?.kind !== 'payment') return undefined;
  // A payment that was held whole is posted with the reason of the decision.
  const items = line.reason ? [] : book.find('reviewItem', 'entryId', id);
  const heldAmount = sumAmounts(items.map(item => item.heldAmount ?? 0));
  return receiptFor({...line, heldAmount}, [line], items, book);
}

/** The receipt of a sheet's row or of a payment. */
export const receiptOf = (book: Book, id: string) => ofRow(id, book) ?? ofPayment(id, book);

/** The rows and payments in an item's work, which only an administrator has. */
const paidIn = (item: ReviewItem, book: Book): Paid[] => [
  ...paymentsCreatedBy(item.work).map(payment => ({...payment, officerId: item.officerId})),
  ...rowsCreatedBy(item.work).flatMap(row => {
    const sheet = sheetOfHeld(item, row.sheetId, book);
    return sheet ? paidOn(row, sheet.meetingDate, item.officerId) : [];
  }),
];

/** Nearly always one or none. It also finds cash that was held and never posted. */
export function receiptsNumbered(recent: Book, number: string, online?: ReceiptRecords): Receipt[] {
  const {sheets = [], entries = [], setAsideIds = [], lines = []} = online ?? {};
  const book = new Book(recent);
  for (const sheet of sheets) book.put('collectionSheet', sheet);
  for (const line of lines) book.put('ledgerLine', line);
  for (const row of entries) {
    book.put('collectionEntry', setAsideIds.includes(row.id) ? {...row, deleted: true} : row);
  }
  const prefix = idPrefixOf(number);
  const hasNumber = ({id}: {id: string}) => id.startsWith(prefix) && receiptNumberOf(id) === number;
  const recorded = [...entries, ...book.all('collectionEntry'), ...book.all('ledgerLine')];
  const found = new Map<string, Receipt | undefined>();
  for (const item of book.all('reviewItem').filter(({status}) => status !== 'applied')) {
    for (const paid of paidIn(item, book).filter(hasNumber)) {
      found.set(paid.id, receiptFor(paid, [], [item], book));
    }
  }
  for (const {id} of recorded.filter(hasNumber)) found.set(id, receiptOf(book, id));
  return [...found.values()].flatMap(receipt => (receipt?.total ? receipt : []));
}
