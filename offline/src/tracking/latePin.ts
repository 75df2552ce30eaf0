import {type Pin, pinColumns} from '@field/core/clients/addressForm';
import {revision} from '../store/edits';
import type {Store} from '../store/store';

/**
 * Call it just after a save. It returns the way to give that save's address and visit a position
 * that came later. A record that has since been deleted, or pinned in another way, is left alone.
 */
export function awaitingPin(store: Store, recordIds: readonly string[]) {
  const awaiting = recordIds.map(id => ({id, saved: store.book.get('address', id)}));
  return (pin: Pin) =>
    store.save(() =>
      awaiting.flatMap(({id, saved}) => {
        const entity = saved ? 'address' : 'visit';
        const record = store.book.get(entity, id);
        const isAwaiting = record && record.lat === saved?.lat && record.lng === saved?.lng;
        return isAwaiting ? revision(entity, id, pinColumns(pin)) : [];
      }),
    );
}
