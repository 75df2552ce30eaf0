import {type Pin, pinColumns} from '@field/core/clients/addressForm';
import {revision} from '../store/edits';
import type {Store} from '../store/store';

const PINNED = ['address', 'visit', 'center'] as const;

/**
 * Call it just after a save. It returns the way to give those of its records that have a pin a
 * position that came later. One that has since been deleted, or pinned in another way, is left alone.
 */
export function awaitingPin(store: Store, recordIds: readonly string[]) {
  const awaiting = PINNED.flatMap(entity =>
    recordIds.flatMap(id => store.book.get(entity, id) ?? []).map(saved => ({entity, saved})),
  );
  return (pin: Pin) =>
    store.save(() =>
      awaiting.flatMap(({entity, saved}) => {
        const record = store.book.get(entity, saved.id);
        // A visit that has a position is never moved.
        const {lat, lng}: Partial<Pin> = entity === 'visit' ? {} : saved;
        const isAwaiting = record && record.lat === lat && record.lng === lng;
        return isAwaiting ? revision(entity, saved.id, pinColumns(pin)) : [];
      }),
    );
}
