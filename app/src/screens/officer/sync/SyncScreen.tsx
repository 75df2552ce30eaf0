import {useMemo} from 'react';
import {dependantsOf, isStuck} from '@field/offline/store/pendingChange';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {usePendingChanges, useSyncStatus} from '../../../components/context/storeHooks';
import {useWorkspace} from '../../../components/context/workspace';
import {UploadRows} from '../../../components/files/UploadRows';
import {Column} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/progress';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {nullAfter} from '../../../device/nullAfter';
import {useTranslation} from '../../../locales/useTranslation';
import {UnsubmittedSheets} from '../collections/UnsubmittedSheets';
import {BranchReviews} from '../decisions/BranchReviews';
import {useOwnReviews} from '../decisions/useOwnReviews';
import {QueuedRow} from './pendingRows';
import {DownloadProgress} from './DownloadProgress';
import {LongSection} from './LongSection';
import {NothingWaiting} from './NothingWaiting';
import {StuckCard} from './StuckCard';
import {SyncSummary} from './SyncSummary';

/** After this the button takes another tap, which cuts short a request that hangs. */
const BUSY_MS = 10_000;

function PushProgress({queued}: {queued: number}) {
  const {t} = useTranslation();
  const {phase, sent} = useSyncStatus(status => status);
  if (phase !== 'pushing' || queued === 0) return null;
  const label = t('sync.sending', {sent, total: sent + queued});
  return (
    <Column gap="xs">
      <ProgressBar share={sent / (sent + queued)} label={label} />
      <Text variant="detail">{label}</Text>
    </Column>
  );
}

export function SyncScreen() {
  const {t} = useTranslation();
  const {store, syncer} = useWorkspace();
  const pendingChanges = usePendingChanges();
  const {stuck, heldUp, queued} = useMemo(() => {
    const needDecision = pendingChanges.filter(isStuck);
    return {
      stuck: needDecision,
      heldUp: new Set(needDecision.flatMap(pending => dependantsOf(pending, pendingChanges))),
      queued: pendingChanges.filter(({state}) => state === 'queued'),
    };
  }, [pendingChanges]);
  const {open, unseen} = useOwnReviews();
  const {size: unreadable} = store.unreadable;
  const syncNow = () => nullAfter(BUSY_MS, syncer.syncNow());

  return (
    <Screen
      title={t('sync.title')}
      onRefresh={syncer.syncNow}
      footer={<Button icon="sync" label={t('sync.now')} onPress={syncNow} />}>
      <Card dense>
        <SyncSummary />
      </Card>
      <PushProgress queued={queued.length} />
      <DownloadProgress />
      <UnsubmittedSheets />
      {unreadable > 0 && (
        <Notice
          tone="danger"
          title={t('sync.unreadable.title', {count: unreadable})}
          detail={t('sync.unreadable.detail')}
        />
      )}
      <LongSection title={t('sync.sections.stuck')} items={stuck}>
        {shown => shown.map(pending => <StuckCard key={pending.seq} pending={pending} />)}
      </LongSection>
      <LongSection title={t('sync.sections.waiting')} items={queued}>
        {shown => (
          <Card divided>
            {shown.map(pending => (
              <QueuedRow key={pending.seq} pending={pending} isHeldUp={heldUp.has(pending)} />
            ))}
          </Card>
        )}
      </LongSection>
      <UploadRows />
      <BranchReviews />
      {open.length + unseen.length === 0 && <NothingWaiting />}
    </Screen>
  );
}
