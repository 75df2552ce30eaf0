import type {Book} from '../records/book';
import type {SavingsAccount} from './savingsAccount';

export const activeSavingsOf = (book: Book, clientId: string) =>
  book.find('savingsAccount', 'clientId', clientId).filter(({status}) => status === 'active');

/** Where a client has two, the order of ids makes every device choose the same one. */
export const openSavingsOf = (book: Book, clientId: string, exceptId?: string) =>
  activeSavingsOf(book, clientId)
    .filter(({id}) => id !== exceptId)
    .sort((a, b) => (a.id < b.id ? -1 : 1))[0];

/** The account that takes money meant for this one, which may be merged away or closed. */
export function savingsAccountFor(book: Book, id: string | undefined): SavingsAccount | undefined {
  const account = book.get(
    'savingsAccount',
    id && (book.peek('savingsAccount', id)?.mergedInto ?? id),
  );
  return (account?.status === 'closed' && openSavingsOf(book, account.clientId)) || account;
}
