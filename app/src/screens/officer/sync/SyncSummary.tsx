import {useIsOnline} from '../../../components/context/storeHooks';
import {useSyncOverview} from '../../../components/context/useSyncOverview';
import {useFormats, useToday} from '../../../components/context/workspace';
import {StatusPill} from '../../../components/Pill';
import {whenText} from '../../../components/records/whenText';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';

/** The connectivity badge, what is unsent and the last sync. With `onPress`, it also points to what is stuck. */
export function SyncSummary({onPress}: {onPress?(): void}) {
  const {t} = useTranslation();
  const [formats, today] = [useFormats(), useToday()];
  const {pendingChanges, stuckChanges, failedFiles, trackPoints, lastSyncAt} = useSyncOverview();
  const isOnline = useIsOnline();
  return (
    <ListRow
      leading={<StatusPill status={isOnline ? 'online' : 'offline'} />}
      title={t('home.pending', {count: pendingChanges})}
      detail={
        lastSyncAt
          ? t('home.lastSync', {when: whenText(lastSyncAt, today, formats)})
          : t('home.neverSynced')
      }
      onPress={onPress}>
      {trackPoints > 0 && (
        <Text variant="detail">{t('home.unsentPoints', {count: trackPoints})}</Text>
      )}
      {onPress && stuckChanges > 0 && (
        <Text variant="label" tone="danger">
          {t('sync.sections.stuck')}
        </Text>
      )}
      {failedFiles > 0 && (
        <Text variant="label" tone="danger">
          {t('home.failedFiles', {count: failedFiles})}
        </Text>
      )}
    </ListRow>
  );
}
