import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline, useStoreValue} from '../../../components/context/storeHooks';
import {useBranch, useToday} from '../../../components/context/workspace';
import {StatusPill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {momentText} from '../../../locales/momentText';
import {usePendingCount} from './usePendingCount';

/** The connectivity badge, the pending count and the last sync. */
export function SyncSummary(props: Pick<ComponentProps<typeof ListRow>, 'onPress' | 'action'>) {
  const {t} = useTranslation();
  const [branch, today] = [useBranch(), useToday()];
  const count = usePendingCount();
  const isOnline = useIsOnline();
  const lastSyncAt = useStoreValue(({pullState}) => pullState.lastSyncAt);
  return (
    <ListRow
      leading={<StatusPill status={isOnline ? 'online' : 'offline'} />}
      title={t('home.pending', {count})}
      detail={
        lastSyncAt
          ? t('home.lastSync', {when: momentText(lastSyncAt, branch, today)})
          : t('home.neverSynced')
      }
      {...props}
    />
  );
}
