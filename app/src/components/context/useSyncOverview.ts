import {replaceEqualDeep} from '@tanstack/react-query';
import {useCallback, useRef} from 'react';
import {overviewOf, type SyncOverview} from '@field/offline/sync/overview';
import {useSignal} from '../signal';
import {useWhileShown} from './storeHooks';
import {useToday, useWorkspace} from './workspace';

/** What the server lacks and what the phone lacks. "Synced" and "ready" come from this alone. */
export function useSyncOverview(): SyncOverview {
  const {store, syncer, hasNetwork} = useWorkspace();
  const [today, isConnected] = [useToday(), useSignal(hasNetwork)];
  const last = useRef<SyncOverview>(undefined);
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = [store.subscribe(listener), syncer.subscribe(listener)];
      return () => stops.forEach(stop => stop());
    },
    [store, syncer],
  );
  return useWhileShown(subscribe, () => {
    const trouble = isConnected ? syncer.status.trouble : 'unreachable';
    const overview = overviewOf(store, {...syncer.status, trouble}, today);
    return (last.current = replaceEqualDeep(last.current, overview));
  });
}
