import {applyChange} from '@field/core/records/apply';
import {Book} from '@field/core/records/book';
import type {Change} from '@field/core/records/change';
import {paymentsCreatedBy} from '@field/core/lending/payment';
import {cashRowsIn} from '@field/core/review/cashInReview';
import type {ReviewItem} from '@field/core/review/reviewItem';
import {type HeldChange, holdsUnit, outlineOf} from '@field/core/review/heldChanges';
import type {Formats} from '@field/core/values/formats';
import {noteOn, type ReviewNote} from '@field/offline/review/notes';
import {bookWithHeldRecords} from '@field/offline/review/preview';
import {subjectOf} from '@field/offline/store/prepare';
import {contextOn} from '@field/offline/store/replay';
import type {Store} from '@field/offline/store/store';
import type {IconName} from '../../../components/Icon';
import {t} from '../../../locales/i18n';
import {describe, paidText, payerOf} from './describe';

type Description = {
  title: string;
  icon: IconName;
  /** Cash that the title does not state. */
  amount?: string;
  meeting?: string;
  /** What an edit changes. */
  fields?: string;
};

export const detailLineOf = ({amount, meeting, fields}: Description) =>
  [amount, meeting, fields].filter(Boolean).join(' · ');

/** Its record may not exist yet, or any longer, so the change is tried out. */
function nameIn(change: HeldChange, store: Store): string | undefined {
  const book = new Book(bookWithHeldRecords(store));
  const op = book.peek(change.entity, change.recordId) ? 'update' : change.op;
  const step = applyChange({...change, op}, contextOn(book, store.owner, store.now()));
  return step ? subjectOf(step, book).name : book.get('client', change.clientId)?.displayName;
}

/** An administrator has the work itself, and its officer only a note. */
function factsOf(item: ReviewItem, store: Store): Omit<ReviewNote, 'id'> {
  const [first] = item.work ?? [];
  if (!first) return noteOn(item, store);
  const [row] = cashRowsIn([first]);
  if (!row) return {name: nameIn(first, store), outline: outlineOf(item.work)};
  const book = bookWithHeldRecords(store);
  const sheet = book.get('collectionSheet', row.sheetId);
  return {
    name: payerOf(row, book),
    meetingDate: sheet?.meetingDate,
    outline: outlineOf(item.work),
  };
}

/** A review item, open or decided, in the words of either side. */
export function describeHeld(item: ReviewItem, store: Store, formats: Formats): Description {
  const {name, outline = item.outline, ...facts} = factsOf(item, store);
  const meetingDate = facts.meetingDate ?? outline?.payload.meetingDate;
  const [payment] = paymentsCreatedBy(item.work);
  const meeting = meetingDate
    ? t('reviews.meeting', {date: formats.date(String(meetingDate))})
    : payment && t('payment.on', {date: formats.date(payment.date)});
  const held = item.heldAmount ?? outline?.cash;
  const amount = held === undefined ? undefined : paidText(held, payment ?? {}, formats);
  if (holdsUnit(item)) {
    if (!outline) return {icon: 'inbox-arrow-down', title: t('reviews.work')};
    const {icon, title, detail} = describe([outline as Change], name, formats);
    return {icon, title, meeting, amount, fields: outline.op === 'update' ? detail : undefined};
  }
  const payer = {name: name ?? t('reviews.aClient'), cash: amount ?? ''};
  return item.kind === 'differingRow'
    ? {icon: 'cash-multiple', title: t('reviews.differing', payer), meeting, amount}
    : {icon: 'cash-multiple', title: t('reviews.cash', payer), meeting};
}
