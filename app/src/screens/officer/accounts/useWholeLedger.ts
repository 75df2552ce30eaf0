import {useMemo} from 'react';
import type {ClientLedger} from '@field/core/collections/totals';
import {olderLinesOf} from '@field/offline/lending/corrections';
import {useOnlineRead} from '../../../components/api/OnlineReads';
import {useBook, useStore} from '../../../components/context/storeHooks';

export const useRecentLines = (clientId: string) =>
  useBook(book => book.find('ledgerLine', 'clientId', clientId), [clientId]);

/** A client's lines on this phone, together with the older ones once they are read online. */
export function useWholeLedger(clientId: string) {
  const store = useStore();
  const recent = useRecentLines(clientId);
  const read = useOnlineRead<ClientLedger>(`/reports/clients/${clientId}/ledger`);
  const online = read.data?.lines;
  const ledger = useMemo(() => {
    const older = olderLinesOf(store, online ?? []);
    return {older, lines: [...older, ...recent]};
  }, [store, online, recent]);
  return {read, ...ledger};
}
