import {portfolioOf, type PortfolioReport} from '@field/core/reports/portfolio';
import type {IsoDate} from '@field/core/values/dates';
import {memoize, memoizeByObject} from '@field/core/values/memoize';
import type {Store} from '@field/offline/store/store';
import {useReadAfterSync} from '../../components/api/useReadAfterSync';
import {useStore, useStoreValue} from '../../components/context/storeHooks';
import {useSyncOverview} from '../../components/context/useSyncOverview';
import {useIsAdmin, useToday} from '../../components/context/workspace';

/** Worked out once for each change of the records, however many screens show it. */
const portfolioIn = memoizeByObject((store: Store) =>
  memoize(
    (today: IsoDate) =>
      memoize((_revision: number) => portfolioOf(store.book, store.book.all('center'), today), 1),
    1,
  ),
);

/** From the phone's records, like the lists behind it. During a download the server stands in. */
export function usePortfolio() {
  const [store, today, isAdmin] = [useStore(), useToday(), useIsAdmin()];
  const revision = useStoreValue(each => each.revision);
  const {download, lastSyncAt} = useSyncOverview();
  const enabled = isAdmin && !!download;
  const read = useReadAfterSync<PortfolioReport>('/reports/portfolio', {enabled});
  const isFromServer = enabled && (lastSyncAt === undefined || lastSyncAt < (read.data?.at ?? 0));
  const portfolio = isFromServer
    ? read.data
    : {...portfolioIn(store)(today)(revision), at: lastSyncAt ?? store.now()};
  return {portfolio, isFromServer, read};
}
