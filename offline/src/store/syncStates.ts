import {memoizeByObject} from '@field/core/values/memoize';
import {type PendingChange, blockersOf} from './pendingChange';

/** How a record's own changes stand, from least to most in need of attention. */
const SYNC_STATES = ['unsynced', 'review', 'failed', 'conflict'] as const;

export type SyncState = (typeof SYNC_STATES)[number];

function syncStateOf({state, results}: PendingChange): SyncState | undefined {
  if (state === 'queued') return 'unsynced';
  if (state !== 'accepted') return state;
  return results?.some(result => result.status === 'ok' && result.review) ? 'review' : undefined;
}

const affectedIds = ({subject, changes}: PendingChange) => [
  subject.clientId,
  ...changes.map(change => change.recordId),
];

/**
 * Marks by record id. A client also carries the marks of identifiers, addresses and so on, and a
 * save that waits behind a stuck one carries that one's mark.
 */
export const syncStatesOf = memoizeByObject(
  (pendingChanges: readonly PendingChange[]): ReadonlyMap<string, SyncState> => {
    const syncStates = new Map<string, SyncState>();
    for (const pending of pendingChanges) {
      const syncState = syncStateOf(blockersOf(pendingChanges).get(pending) ?? pending);
      for (const id of affectedIds(pending)) {
        if (!id || !syncState) continue;
        const present = syncStates.get(id);
        if (!present || SYNC_STATES.indexOf(syncState) > SYNC_STATES.indexOf(present))
          syncStates.set(id, syncState);
      }
    }
    return syncStates;
  },
);

/** The stuck save behind a record's mark, if there is one. */
export const blockerOfRecord = (pendingChanges: readonly PendingChange[], id: string) =>
  [...blockersOf(pendingChanges)].find(([pending]) => affectedIds(pending).includes(id))?.[1];
