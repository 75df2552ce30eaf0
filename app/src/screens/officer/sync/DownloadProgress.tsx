import {useState} from 'react';
import {Card} from '../../../components/Card';
import {useIsOnline} from '../../../components/context/storeHooks';
import {useSyncOverview} from '../../../components/context/useSyncOverview';
import {Column} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/progress';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';

/** Shows centers arriving, and then that the phone is ready for offline work. */
export function DownloadProgress() {
  const {t} = useTranslation();
  const {
    download,
    readyCenters,
    centersDone: done,
    centersTotal: total,
    lastSyncAt,
  } = useSyncOverview();
  const isOnline = useIsOnline();
  const [wasAwaited, setAwaited] = useState(lastSyncAt === undefined);

  if (!download) {
    if (!wasAwaited || readyCenters !== 'all') return null;
    const dismiss = {label: t('common.done'), onPress: () => setAwaited(false)};
    return <Notice tone="success" title={t('home.download.ready')} action={dismiss} />;
  }
  const hasTodays = download === 'centers' && readyCenters === 'today';
  const detail = t('home.download.progress', {done, total});
  return (
    <Card role="status">
      <Column gap="sm">
        <Text variant="strong">{t(`home.download.${hasTodays ? 'todayReady' : download}`)}</Text>
        {done < total && (
          <>
            <ProgressBar share={done / total} label={detail} />
            <Text variant="detail">{detail}</Text>
          </>
        )}
        {!isOnline && <Text variant="detail">{t('home.download.paused')}</Text>}
      </Column>
    </Card>
  );
}
