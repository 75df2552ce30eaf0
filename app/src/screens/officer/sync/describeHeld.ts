import {applyChange} from '@field/core/changes/apply';
import {Book} from '@field/core/changes/book';
import type {ReviewItem} from '@field/core/entities/reviewItem';
import type {Formats} from '@field/core/values/formats';
import {subjectOf} from '@field/offline/store/prepare';
import {contextOn} from '@field/offline/store/replay';
import type {Store} from '@field/offline/store/store';
import {t} from '../../../locales/i18n';
import {cashIn, describe, payerOf, rowsIn} from './describe';

/** The book, on a layer that is thrown away, with the held records that this item builds on. */
export function bookBefore(
  {id, at, work = []}: ReviewItem,
  {book, confirmedBook, owner}: Store,
): Book {
  const context = contextOn(new Book(book), owner, at);
  const wanted = work.flatMap(({recordId, payload}) => [recordId, payload?.clientId]);
  const earlier = confirmedBook
    .find('reviewItem', 'status', 'open')
    .flatMap(other => (other.id === id ? [] : (other.work ?? [])));
  for (const change of earlier)
    if (change.op === 'create' && wanted.includes(change.recordId)) applyChange(change, context);
  return context.book;
}

/** A review item in an administrator's words. `row` is its row of a sheet, if it holds just that. */
export function describeHeld(item: ReviewItem, store: Store, formats: Formats) {
  const {at, work = []} = item;
  const [first] = work;
  const [row] = first?.entity === 'collectionEntry' ? rowsIn(work) : [];
  if (row) {
    const name = payerOf(row, store.book);
    const sheet = store.book.get('collectionSheet', row.sheetId);
    return {
      row,
      title:
        item.kind === 'differingRow'
          ? t('reviews.differing', {name})
          : t('reviews.cash', {cash: formats.money(cashIn(work)), name}),
      detail: sheet && t('reviews.meeting', {date: formats.date(sheet.meetingDate)}),
    };
  }
  // Its record may not exist yet, so the first change is tried out.
  const context = contextOn(bookBefore(item, store), store.owner, at);
  const step = first && applyChange(first, context);
  const {title, detail} = describe(work, step && subjectOf(step, context.book).name, formats);
  return {title, detail: first?.entity === 'collectionSheet' ? detail : undefined};
}
