import {isStuck} from '@field/offline/store/action';
import {useIsOnline, useStoreValue} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {StatusPill} from '../../../components/Pill';
import {whenText} from '../../../components/records/whenText';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {usePendingCount} from './usePendingCount';

/** The connectivity badge, the pending count and the last sync. With `onPress`, it also points to what is stuck. */
export function SyncSummary({onPress}: {onPress?(): void}) {
  const {t} = useTranslation();
  const [formats, today] = [useFormats(), useToday()];
  const count = usePendingCount();
  const isOnline = useIsOnline();
  const lastSyncAt = useStoreValue(({pullState}) => pullState.lastSyncAt);
  const needsHer = useStoreValue(({actions}) => actions.some(isStuck));
  return (
    <ListRow
      leading={<StatusPill status={isOnline ? 'online' : 'offline'} />}
      title={t('home.pending', {count})}
      detail={
        lastSyncAt
          ? t('home.lastSync', {when: whenText(lastSyncAt, today, formats)})
          : t('home.neverSynced')
      }
      onPress={onPress}>
      {onPress && needsHer && (
        <Text variant="label" tone="danger">
          {t('sync.sections.stuck')}
        </Text>
      )}
    </ListRow>
  );
}
