import type {ComponentProps} from 'react';
import {useTranslation} from '../locales/useTranslation';
import {useStoreValue} from './context/storeHooks';
import {EmptyState} from './EmptyState';

/** Whether the first download has yet to bring all her centers. */
export const useIsDownloading = () =>
  useStoreValue(
    ({pullState: {lastSyncAt, progress}}) =>
      lastSyncAt === undefined || progress?.done !== progress?.total,
  );

/** The `EmptyState` of a list of records. It does not say "none" while they may be on their way. */
export function EmptyRecords(props: ComponentProps<typeof EmptyState>) {
  const {t} = useTranslation();
  if (!useIsDownloading()) return <EmptyState {...props} />;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('home.download.waiting')}
      detail={t('home.download.waitingDetail')}
    />
  );
}
