import {lookAlikesOf, sharersOfPhone} from '@field/core/clients/lookAlikes';
import {suggestVillages} from '@field/core/clients/villages';
import {formatsFor} from '@field/core/values/formats';
import type {Store} from '@field/offline/store/store';
import {clientSearchOf} from '../clients/useClientList';

const OF_A_CLIENT = [
  'loanAccount',
  'identifier',
  'address',
  'document',
  'savingsAccount',
  'familyMember',
  'visit',
] as const;

/**
 * Builds what is otherwise built at its first use, in the order that she is likely to need it. Each
 * `yield` ends a chore, which is short enough to run between two frames.
 */
export function* choresOf(store: Store) {
  const {confirmedBook: book} = store;
  const [someone] = clientSearchOf(store)(store.book, '');
  if (!someone) return;
  yield formatsFor(store.owner.branch).phone(
    book.all('client').find(({phone}) => phone)?.phone ?? '',
  );
  for (const entity of OF_A_CLIENT) yield book.find(entity, 'clientId', '');
  yield book.find('client', 'groupId', '');
  yield book.find('collectionSheet', 'centerId', '');
  yield book.find('visit', 'centerId', '');
  yield book.find('identifier', 'uniqueKey', '');
  yield sharersOfPhone(book, '');
  yield lookAlikesOf(book, {name: someone.displayName, dateOfBirth: someone.dateOfBirth});
  yield suggestVillages(store.book, {village: '', district: ''});
  while (book.workOnHistory()) yield;
  yield book.find('collectionEntry', 'sheetId', '');
  yield book.find('ledgerLine', 'clientId', '');
  yield book.find('ledgerLine', 'uniqueKey', '');
}
