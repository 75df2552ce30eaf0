import {useEffect} from 'react';
import {handoversOf} from '@field/core/cash/cashDay';
import type {CashReport} from '@field/core/cash/reports';
import {useOnlineRead} from '../../../components/api/OnlineReads';
import {useStoreValue} from '../../../components/context/storeHooks';
import {useFormats, useToday, useWorkspace} from '../../../components/context/workspace';
import {whenText} from '../../../components/records/whenText';
import {useTranslation} from '../../../locales/useTranslation';

/** A phone that is open and in reach syncs every two minutes. */
const FRESH_MS = 5 * 60_000;

export type PhoneSync = {text: string; isBehind: boolean};

/** Brings the figures up to date, and says of each officer's phone whether they may still lack cash. */
export function usePhoneSync(): (officerId: string) => PhoneSync | undefined {
  const {t} = useTranslation();
  const [{store, syncer}, today, formats] = [useWorkspace(), useToday(), useFormats()];
  const {data, error, refetch} = useOnlineRead<CashReport>('/reports/cash');
  const ownSyncAt = useStoreValue(({pullState}) => pullState.lastSyncAt);
  useEffect(() => void syncer.syncNow(), [syncer]);
  useEffect(() => void refetch(), [refetch, ownSyncAt]);

  return officerId => {
    if (error) return {text: t('handover.sync.unknown'), isBehind: true};
    if (!data) return undefined;
    const {lastSyncAt} = data.officers.find(each => each.officerId === officerId) ?? {};
    if (!lastSyncAt) return {text: t('handover.sync.never'), isBehind: true};
    const [last] = handoversOf(store.book, officerId);
    const byAge = store.now() - lastSyncAt > FRESH_MS ? 'stale' : 'fresh';
    const state = last && lastSyncAt < last.at ? 'notSince' : byAge;
    const when = whenText(lastSyncAt, today, formats);
    return {text: t(`handover.sync.${state}`, {when}), isBehind: state !== 'fresh'};
  };
}
