import {sheetDrafts, unpostedCashOn} from '@field/offline/lending/sheets';
import {
  useBook,
  useLocalTable,
  usePendingChanges,
  useStore,
} from '../../../components/context/storeHooks';

export function useUnpostedCash() {
  const store = useStore();
  return useBook(() => unpostedCashOn(store), [useLocalTable(sheetDrafts), usePendingChanges()]);
}
