import {useState} from 'react';
import {Card} from '../../../components/Card';
import {useStoreValue} from '../../../components/context/storeHooks';
import {useIsDownloading} from '../../../components/EmptyRecords';
import {Column} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/progress';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';

/** Shows centers arriving, and then that the phone is ready for offline work. */
export function FirstDownload() {
  const {t} = useTranslation();
  const {progress, lastSyncAt} = useStoreValue(store => store.pullState);
  const [wasAwaited, setAwaited] = useState(lastSyncAt === undefined);
  const {done = 0, total = 0, todayReady = false} = progress ?? {};

  if (!useIsDownloading()) {
    const dismiss = {label: t('common.done'), onPress: () => setAwaited(false)};
    return (
      wasAwaited && <Notice tone="success" title={t('home.download.ready')} action={dismiss} />
    );
  }
  const detail = t('home.download.progress', {done, total});
  return (
    <Card role="status">
      <Column gap="sm">
        <Text variant="strong">
          {t(todayReady ? 'home.download.todayReady' : 'home.download.starting')}
        </Text>
        <ProgressBar share={total > 0 ? done / total : 0} label={detail} />
        {total > 0 && <Text variant="detail">{detail}</Text>}
      </Column>
    </Card>
  );
}
