import {applyChange} from '@field/core/records/apply';
import {Book} from '@field/core/records/book';
import type {ReviewItem} from '@field/core/review/reviewItem';
import {holdsCash} from '@field/core/review/heldChanges';
import {previewOf} from '@field/core/review/preview';
import {contextOn} from '../store/replay';
import type {Store} from '../store/store';

/** Keeps a layer until the store's records change. */
function perRevision(build: (store: Store) => Book) {
  const built = new WeakMap<Store, {revision: number; book: Book}>();
  return (store: Store) => {
    const {revision} = store;
    const last = built.get(store);
    const book = last?.revision === revision ? last.book : build(store);
    built.set(store, {revision, book});
    return book;
  };
}

const previewOn = (book: Book, items: readonly ReviewItem[], store: Store) =>
  previewOf(items, store.newIds(), contextOn(book, store.owner, store.now()));

/** The records once the server has carried out the decisions that this phone has yet to send. */
export const bookAfterDecisions = perRevision(store => {
  const {pendingChanges, book, confirmedBook} = store;
  const applied = pendingChanges
    .flatMap(({changes}) => changes.filter(({entity}) => entity === 'reviewItem'))
    .filter(({recordId}) => confirmedBook.get('reviewItem', recordId)?.status === 'open')
    .flatMap(({recordId}) => book.get('reviewItem', recordId) ?? [])
    .filter(({status}) => status === 'applied');
  return previewOn(book, [...new Set(applied)], store).book;
});

/** For names: it also has the records that exist only in open or dismissed work. */
export const bookWithHeldRecords = perRevision(store => {
  const context = contextOn(new Book(bookAfterDecisions(store)), store.owner, store.now());
  const creates = store.book
    .all('reviewItem')
    .flatMap(item => (item.status === 'applied' || holdsCash(item) ? [] : (item.work ?? [])))
    .filter(({op}) => op === 'create');
  for (const change of creates) applyChange(change, context);
  return context.book;
});

export const previewApplying = (items: readonly ReviewItem[], store: Store) =>
  previewOn(bookAfterDecisions(store), items, store);
