import assert from 'node:assert/strict';
import type {Book} from '@field/core/records/book';
import {overviewOf} from '@field/offline/sync/overview';
import type {Phone} from './phone';

/** Holds each claim of "synced" against what the server held when it last answered that phone. */
class SyncedClaims {
  private readonly booksByCursor = new Map<string, Book>();
  private readonly checked = new WeakMap<object, string>();

  notePull(personId: string, cursor: string, serverBook: Book) {
    this.booksByCursor.set(personId + cursor, serverBook);
  }

  /** Gives the server's book that the phone claims to show, unless that claim has been checked. */
  newClaimOf({store, syncer, person}: Phone): Book | undefined {
    // The date decides only which centers are ready.
    if (overviewOf(store, syncer.status, '2027-01-01').verdict !== 'synced') return undefined;
    const {cursor} = store.pullState;
    const unanswered = store.pendingChanges.filter(({results}) => !results);
    assert.deepEqual(unanswered, [], 'Screens tell the truth: "synced" with unanswered work');
    if (this.checked.get(store) === `${store.revision} ${cursor}`) return undefined;
    this.checked.set(store, `${store.revision} ${cursor}`);
    const book = this.booksByCursor.get(person.id + cursor);
    assert(book, 'Screens tell the truth: "synced" without a finished pull');
    return book;
  }
}

const claims = new WeakMap<object, SyncedClaims>();

export function claimsIn(world: object): SyncedClaims {
  if (!claims.has(world)) claims.set(world, new SyncedClaims());
  return claims.get(world)!;
}
