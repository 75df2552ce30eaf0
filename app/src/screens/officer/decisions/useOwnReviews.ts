import {reviewNotes} from '@field/offline/review/notes';
import {ownReviews} from '@field/offline/review/ownReviews';
import {
  usePendingChanges,
  useBook,
  useLocalTable,
  useStore,
} from '../../../components/context/storeHooks';

export function useOwnReviews() {
  const store = useStore();
  return useBook(() => ownReviews(store), [usePendingChanges(), useLocalTable(reviewNotes)]);
}
