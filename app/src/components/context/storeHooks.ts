import {NavigationContext} from '@react-navigation/native';
import {type DependencyList, useCallback, useContext, useMemo, useSyncExternalStore} from 'react';
import type {Book} from '@field/core/records/book';
import type {EntityName} from '@field/core/records/record';
import {syncStatesOf} from '@field/offline/store/syncStates';
import type {LocalTable} from '@field/offline/store/localTables';
import type {Outcome, Store} from '@field/offline/store/store';
import type {SyncStatus} from '@field/offline/sync/syncer';
import {problemText} from '../../locales/problemText';
import {useSignal} from '../signal';
import {toast} from '../toast/toast';
import {useWorkspace} from './workspace';

type Subscribe = (listener: () => void) => () => void;

/** Follows a value outside React. A covered screen skips changes, and catches up when it is shown. */
export function useWhileShown<Value>(subscribe: Subscribe, read: () => Value): Value {
  const navigation = useContext(NavigationContext);
  const subscribeWhileShown = useCallback<Subscribe>(
    listener => {
      const stop = subscribe(() => (navigation?.isFocused() ?? true) && listener());
      const stopFocus = navigation?.addListener('focus', listener);
      return () => {
        stop();
        stopFocus?.();
      };
    },
    [subscribe, navigation],
  );
  return useSyncExternalStore(subscribeWhileShown, read);
}

export const useStore = () => useWorkspace().store;

/** An instant of the phone's own clock, as the corrected clock would have had it. */
export const useCorrectedTime = (instant: number) => instant + useStore().now() - Date.now();

/** `read` must give the same value until something has changed. */
export function useStoreValue<Value>(read: (store: Store) => Value): Value {
  const store = useStore();
  return useWhileShown(store.subscribe, () => read(store));
}

/** Derives a value from the records, again whenever they or `deps` change. */
export function useBook<Value>(select: (book: Book) => Value, deps: DependencyList): Value {
  const store = useStore();
  const revision = useStoreValue(each => each.revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what `select` uses
  return useMemo(() => select(store.book), [store, revision, ...deps]);
}

export const useRecord = <Name extends EntityName>(entity: Name, id: string | undefined) =>
  useStoreValue(({book}) => book.get(entity, id));

export const useRecords = <Name extends EntityName>(entity: Name) =>
  useStoreValue(({book}) => book.all(entity));

export const useLocalTable = <Value extends {id: string}>(table: LocalTable<Value>) =>
  useStoreValue(({localTables}) => localTables.all(table));

export const usePendingChanges = () => useStoreValue(store => store.pendingChanges);

export const useSyncState = (id: string) =>
  useStoreValue(({pendingChanges}) => syncStatesOf(pendingChanges).get(id));

export function useSyncStatus<Value>(read: (status: SyncStatus) => Value): Value {
  const {syncer} = useWorkspace();
  return useWhileShown(syncer.subscribe, () => read(syncer.status));
}

export function useIsOnline(): boolean {
  const hasNetwork = useSignal(useWorkspace().hasNetwork);
  const isUnreachable = useSyncStatus(({trouble}) => trouble === 'unreachable');
  return hasNetwork && !isUnreachable;
}

/** Shows a refusal as a toast, for a save that has no form. Returns whether it was saved. */
export function isSaved(outcome: Outcome): boolean {
  if (!outcome.ok) toast.error(outcome.problems.map(problemText).join(' '));
  return outcome.ok;
}
