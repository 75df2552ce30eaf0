import {Book, writtenIn} from '../records/book';
import type {NewId} from '../records/ids';
import type {Context} from '../records/entity';
import type {ReviewItem} from './reviewItem';
import type {Problem} from '../problems/problem';
import {sumAmounts} from '../values/money';
import {isOpen, outlineOf} from './heldChanges';
import {release} from './release';

/** `book` is a layer with all that would be written. `refused` is the first item that a rule stops. */
export type Preview = {book: Book; refused?: {item: ReviewItem; problem: Problem}};

/** What applying these items, in this order, would do. */
export function previewOf(items: readonly ReviewItem[], newId: NewId, context: Context): Preview {
  const preview: Preview = {book: new Book(context.book)};
  for (const item of items) {
    const book = new Book(preview.book);
    book.patch('reviewItem', item.id, {status: 'applied'});
    const {problem} = release(item, newId, {...context, book});
    if (problem) preview.refused ??= {item, problem};
    else preview.book.absorb(book);
  }
  return preview;
}

/** Where a held sheet's cash would go, by the preview of that sheet alone. */
export function destinationsOf({work}: ReviewItem, {book}: Preview) {
  const lines = writtenIn(book, 'ledgerLine');
  const heldAgain = writtenIn(book, 'reviewItem').filter(isOpen);
  const loans = sumAmounts(lines.map(line => line.loanAmount ?? 0));
  const savings = sumAmounts(lines.map(line => line.savingsAmount ?? 0));
  const review = sumAmounts(heldAgain.map(item => item.heldAmount ?? 0));
  const alreadyPosted = sumAmounts([outlineOf(work)?.cash ?? 0, -loans, -savings, -review]);
  return {loans, savings, alreadyPosted, review};
}
