import {leftOutSheets} from '@field/offline/lending/leftOutSheets';
import {savesLeftOut} from '@field/offline/store/leftOut';
import {useActions, useBook, useStore} from '../../../components/context/storeHooks';

/** The saves that the records on screen do not count. */
export function useLeftOut() {
  const store = useStore();
  return useBook(() => savesLeftOut(store), [useActions()]);
}

export function useLeftOutSheets() {
  const saves = useLeftOut();
  return useBook(book => leftOutSheets(saves, book), [saves]);
}
