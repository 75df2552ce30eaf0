import {HISTORY_OF, type HistoryEntry, type HistorySubject} from '@field/core/protocol/history';
import type {PendingChange} from '@field/offline/store/pendingChange';
import type {Store} from '@field/offline/store/store';

export type UnsentEntry = HistoryEntry & {state: Exclude<PendingChange['state'], 'accepted'>};

/** This phone's changes to a client or center that the server has not applied, newest first. */
export function unsentEntries(store: Store, subject: HistorySubject, id: string): UnsentEntry[] {
  const entries = store.pendingChanges.flatMap(({changes, former, state}) =>
    changes.flatMap((change, index): UnsentEntry[] => {
      const entity = HISTORY_OF[subject].find(name => name === change.entity);
      if (!entity || state === 'accepted') return [];
      const {op, recordId, payload, at = store.now()} = change;
      const present = op === 'update' ? store.book.peek(entity, recordId) : undefined;
      const record = {...present, ...(payload ?? former[index])};
      const ownerId = entity === subject ? recordId : Reflect.get(record, `${subject}Id`);
      if (ownerId !== id && former[index]?.[`${subject}Id`] !== id) return [];
      const replaced = (op === 'update' && former[index]) || undefined;
      const officerId = store.owner.id;
      return [{id: change.id, entity, op, officerId, at, record, former: replaced, state}];
    }),
  );
  return entries.reverse();
}
