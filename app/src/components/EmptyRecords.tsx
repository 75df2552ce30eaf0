import type {ComponentProps} from 'react';
import {useTranslation} from '../locales/useTranslation';
import {useSyncOverview} from './context/useSyncOverview';
import {EmptyState} from './EmptyState';

export const useIsDownloading = () => useSyncOverview().download !== undefined;

type Props = ComponentProps<typeof EmptyState> & {isSearch?: boolean};

/** The `EmptyState` of a list of records. It does not say "none" while they may be on their way. */
export function EmptyRecords({isSearch, ...props}: Props) {
  const {t} = useTranslation();
  const {download, centersDone: done, centersTotal: total} = useSyncOverview();
  if (!download) return <EmptyState {...props} />;
  const advice = t(isSearch ? 'home.download.mayMatchLater' : 'home.download.waitingDetail');
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('home.download.waiting')}
      detail={done < total ? t('home.download.withProgress', {done, total, advice}) : advice}
      action={isSearch ? props.action : undefined}
    />
  );
}
