import {seenFieldsOf} from '@field/core/review/cashDecision';
import {rowsCreatedBy, rowsOfPayer} from '@field/core/collections/rowCash';
import {addDaysTo} from '@field/core/values/dates';
import {creation, type Edit, revision} from '@field/offline/store/edits';
import type {Desk} from './work';

/** A client's payment, split at random over the accounts that this device knows. */
function entryOf(clientId: string, sheetId: string, meeting: string, desk: Desk): Edit[] {
  const {book, newId, random, cash} = desk;
  const loans = book.find('loanAccount', 'clientId', clientId).filter(each => each.outstanding > 0);
  const savingsAccountId = book.find('savingsAccount', 'clientId', clientId)[0]?.id;
  if (loans.length === 0 && !savingsAccountId) return [];

  const payment = cash.paymentAt(meeting, clientId, random);
  const deposit = savingsAccountId ? Math.min(payment.cents, random.pick([0, 2000, 2000])) : 0;
  const saved = loans.length > 0 ? deposit : payment.cents;
  const repaidLoan = random.int(0, Math.max(0, loans.length - 1));
  const rows = Array.from({length: Math.max(1, loans.length)}, (_, index) =>
    creation('collectionEntry', newId(), {
      sheetId,
      clientId,
      loanAccountId: loans[index]?.id,
      dueAmount: loans[index]?.installment ?? 0,
      collectedAmount: index === repaidLoan ? (payment.cents - saved) / 100 : 0,
      ...(index === 0 && {savingsAccountId, savingsAmount: saved / 100}),
      attended: true,
    }),
  );
  for (const {recordId} of rows) cash.enter(recordId, payment);
  return rows;
}

export const openMissingSavings = ({book, newId}: Desk) =>
  book
    .find('client', 'status', 'active')
    .filter(({id}) => book.find('savingsAccount', 'clientId', id).length === 0)
    .map(({id: clientId}) => creation('savingsAccount', newId(), {clientId}));

export function enterMeeting({id: centerId}: any, desk: Desk) {
  const {book, newId, random, today} = desk;
  const [sheetId, meetingDate] = [newId(), addDaysTo(today, -random.pick([0, 0, 1, 2]))];
  const sheets = book.find('collectionSheet', 'centerId', centerId);
  if (sheets.some(sheet => sheet.meetingDate === meetingDate)) return undefined;
  const entries = book
    .find('client', 'centerId', centerId)
    .flatMap(({id}) => entryOf(id, sheetId, `${centerId}/${meetingDate}`, desk));
  if (entries.length === 0) return undefined;
  return [creation('collectionSheet', sheetId, {centerId, meetingDate}), ...entries];
}

/** The administrator asks the client before posting a second sheet's cash, and may return any cash. */
export function decideItem({id, kind, work}: any, {book, random, cash}: Desk) {
  const decision = {
    status: random.chance(0.75) ? 'applied' : 'dismissed',
    reason: 'Checked',
  } as const;
  // Nobody could say that cash is still owed which may be a copy of another sheet's.
  const mayBeCopy = kind === 'differingRow' || work[0].entity === 'collectionSheet';
  const stillOwed = random.pick([null, false, !mayBeCopy]);
  const deciding = fields => [
    revision('reviewItem', id, {
      ...fields,
      seenKind: kind,
      ...(fields.status === 'dismissed' && {stillOwed}),
    }),
  ];
  if (kind !== 'differingRow') return deciding(decision);
  const [row] = rowsCreatedBy(work);
  const counted = rowsOfPayer(book, row).map(each => each.id);
  if (counted.length === 0) return undefined;
  const trueSheet = cash.askClient(row.id, counted);
  const status = trueSheet === 'first' ? 'dismissed' : decision.status;
  const countBoth = (status === 'applied' && trueSheet === 'both') || undefined;
  return deciding({...decision, status, countBoth, ...seenFieldsOf(book, row)});
}
