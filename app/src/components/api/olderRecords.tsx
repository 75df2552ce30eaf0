import {noop} from 'es-toolkit/function/noop';
import {useEffect, useState} from 'react';
import {ledgerFromOf, type OlderRecords} from '@field/core/protocol/recentHistory';
import {dayOf} from '@field/core/values/dates';
import {errorText} from '../../locales/errorText';
import {useTranslation} from '../../locales/useTranslation';
import {Button} from '../Button';
import {useCorrectedTime, useStore, useStoreValue} from '../context/storeHooks';
import {useBranch} from '../context/workspace';
import {Notice} from '../Notice';
import {Loading} from '../progress';
import {useReadAfterSync} from './useReadAfterSync';

/** The day from which the phone holds every sheet and visit. */
export const useHistoryFrom = () => useStoreValue(({pullState}) => pullState.historyFrom ?? '');

/** The day from which the phone holds every sheet row and ledger line. */
export const useLedgerFrom = () => useStoreValue(({pullState}) => ledgerFromOf(pullState));

/** Gives no answer that was kept for so long that a gap lies between it and the phone's records. */
export function useGaplessAnswer<Reply>(read: {data?: Reply; dataUpdatedAt: number}) {
  const readOn = dayOf(useCorrectedTime(read.dataUpdatedAt), useBranch().timeZone);
  return readOn >= useLedgerFrom() ? read.data : undefined;
}

/**
 * Reads online the records that are too old for the phone, and has them in the store's book for as
 * long as the caller is mounted. `data` says that they are there. Without a path it reads nothing.
 */
export function useOlderRecords(path: string | false | undefined, ledgerOf?: string) {
  const store = useStore();
  const read = useReadAfterSync<OlderRecords>(path || '', {enabled: !!path});
  const records = useGaplessAnswer(read);
  const [includedPath, setIncludedPath] = useState<typeof path>();
  useEffect(() => {
    if (!records) return undefined;
    const older = {records, ledgerOf};
    // The store refuses only once it is closed, when no screen is left to show the records.
    const including = store.includeOlder(older).then(() => setIncludedPath(path), noop);
    // A newer answer is included before this one goes, so that nothing vanishes in between.
    return () => void including.then(() => store.excludeOlder(older)).catch(noop);
  }, [store, records, ledgerOf, path]);
  const {error, refetch, dataUpdatedAt} = read;
  return {data: includedPath === path ? records : undefined, error, refetch, dataUpdatedAt};
}

export type OlderRecordsRead = ReturnType<typeof useOlderRecords>;

/** Stands under a list of recent records until the older ones have joined it. */
export function AwaitingOlder({read: {data, error, refetch}}: {read: OlderRecordsRead}) {
  const {t} = useTranslation();
  if (data) return null;
  if (!error) return <Loading />;
  return (
    <Notice
      icon="cloud-off-outline"
      title={t('older.notLoaded')}
      detail={errorText(error)}
      action={{label: t('common.retry'), onPress: () => refetch()}}
    />
  );
}

/** For a list that reads its older records when asked. `control` goes under the list. */
export function useOlderOnRequest(
  path: string | false | undefined,
  {atOnce = false, ledgerOf}: {atOnce?: boolean; ledgerOf?: string} = {},
) {
  const {t} = useTranslation();
  const [askedPath, setAskedPath] = useState<typeof path>();
  const isAsked = atOnce || askedPath === path;
  const read = useOlderRecords(isAsked && path, ledgerOf);
  const control = isAsked ? (
    <AwaitingOlder read={read} />
  ) : (
    <Button variant="link" label={t('older.show')} onPress={() => setAskedPath(path)} />
  );
  return {isWhole: !path || !!read.data, control: path ? control : undefined};
}
