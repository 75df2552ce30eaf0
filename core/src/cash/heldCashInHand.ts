import {sheetOn} from '../collections/pastMeetings';
import {rowsCreatedBy, rowsOfPayer, totalCashOf} from '../collections/rowCash';
import {cashPartOf, paymentsCreatedBy} from '../lending/payment';
import type {Book} from '../records/book';
import {mayRepeatSheet, sheetOfHeld} from '../review/cashInReview';
import type {ReviewItem} from '../review/reviewItem';
import {groupBy} from '../values/groupBy';
import {sumAmounts} from '../values/money';

/** One client's held cash. `first` is what an earlier sheet of the meeting has for that client. */
type Part = {cash: number; first?: {cash: number; officerId: string}};

function partsOf(item: ReviewItem, book: Book): Part[] {
  const byPayer = groupBy(rowsCreatedBy(item.work), row => `${row.sheetId} ${row.clientId}`);
  const ofRows = [...byPayer.values()].map((rows): Part => {
    const [payer] = rows;
    const own = payer && mayRepeatSheet(item) && sheetOfHeld(item, payer.sheetId, book);
    const first = own && sheetOn(book, own.centerId, own.meetingDate);
    const entered = first && payer ? rowsOfPayer(book, {...payer, sheetId: first.id}) : [];
    const cash = totalCashOf(rows);
    return first && entered.length > 0
      ? {cash, first: {cash: totalCashOf(entered), officerId: first.officerId}}
      : {cash};
  });
  return [...ofRows, ...paymentsCreatedBy(item.work).map(each => ({cash: cashPartOf(each)}))];
}

/** What an open item adds to its officer's cash in hand. A row that may be a copy adds nothing. */
export const cashWhileOpen = (item: ReviewItem, book: Book) =>
  sumAmounts(partsOf(item, book).map(({cash, first}) => (first ? 0 : cash)));

/** What a dismissal can leave the officer owing: the held cash, less what her own first sheet has. */
export function cashAtStake(item: ReviewItem, book: Book): number {
  const parts = partsOf(item, book).map(({cash, first}) =>
    first?.officerId === item.officerId ? Math.max(0, sumAmounts([cash, -first.cash])) : cash,
  );
  return Math.max(sumAmounts(parts), item.countedCash ?? 0);
}
