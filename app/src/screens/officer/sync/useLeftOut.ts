import {leftOutSheets} from '@field/offline/lending/leftOutSheets';
import {changesLeftOut} from '@field/offline/store/leftOut';
import {usePendingChanges, useBook, useStore} from '../../../components/context/storeHooks';

/** The saves that the records on screen do not count. */
export function useLeftOut() {
  const store = useStore();
  return useBook(() => changesLeftOut(store), [usePendingChanges()]);
}

export function useLeftOutSheets() {
  const saves = useLeftOut();
  return useBook(book => leftOutSheets(saves, book), [saves]);
}
