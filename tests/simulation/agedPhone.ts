import assert from 'node:assert/strict';
import {emptyBook} from '@field/core/entities';
import {agedOutTest, AGING_ENTITIES} from '@field/core/protocol/recentHistory';
import type {Book} from '@field/core/records/book';
import {replay} from '@field/offline/store/replay';
import type {Phone} from './phone';

const balancesIn = (book: Book) =>
  Object.fromEntries([
    ...book.all('loanAccount').map(({id, outstanding}) => [id, outstanding]),
    ...book.all('savingsAccount').map(({id, balance}) => [id, balance]),
    ...book.all('collectionSheet').map(({id, collectedTotal}) => [id, collectedTotal]),
  ]);

/** A seed lasts one day. The administrator's queue must count the same once others' collections are gone. */
export function checkOnceAged({store}: Phone) {
  const {owner, pendingChanges, confirmedBook, pullState} = store;
  if (owner.role !== 'admin' || pendingChanges.length === 0) return;
  const aged = emptyBook();
  aged.absorb(confirmedBook);
  const isAgedOut = agedOutTest(aged, {...pullState, collectionsFrom: '2200-01-01'}, owner);
  for (const entity of AGING_ENTITIES) {
    for (const record of aged.all(entity))
      if (isAgedOut(entity, record)) aged.forget(entity, record.id);
  }
  // Without the first sheet's rows, a phone posts nothing of a second sheet.
  const comparable = pendingChanges.filter(
    ({changes: [{recordId}]}) => !store.book.peek('collectionSheet', recordId)?.mergedInto,
  );
  const [whole, less] = [confirmedBook, aged].map(book => replay(book, comparable, owner).book);
  assert.deepEqual(balancesIn(less), balancesIn(whole), 'Exactly once: with less history');
}
