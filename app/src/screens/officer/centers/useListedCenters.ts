import {listCenters} from '@field/core/centers/directory';
import {useBook} from '../../../components/context/storeHooks';
import {useToday} from '../../../components/context/workspace';

export function useListedCenters() {
  const today = useToday();
  return useBook(book => listCenters(book, today), [today]);
}
