import {useLedgerFrom, useOlderRecords} from '../../../components/api/olderRecords';
import {useBook, useStore} from '../../../components/context/storeHooks';

export const ledgerPathOf = (clientId: string) => `/reports/clients/${clientId}/ledger`;

/** Balances are worked back from the present, so lines from before a gap in the ledger are left out. */
export function useLines(clientId: string, isWhole: boolean) {
  const [store, ledgerFrom] = [useStore(), useLedgerFrom()];
  const from = isWhole ? '' : ledgerFrom;
  return useBook(
    book =>
      book
        .find('ledgerLine', 'clientId', clientId)
        .filter(({id, postedOn}) => postedOn >= from || !store.serverBook.get('ledgerLine', id)),
    [clientId, from],
  );
}

/** A client's lines on this phone, together with the older ones once they are read online. */
export function useWholeLedger(clientId: string) {
  const read = useOlderRecords(ledgerPathOf(clientId), clientId);
  return {read, lines: useLines(clientId, !!read.data)};
}
