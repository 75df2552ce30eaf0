import {isStuck} from '@field/offline/store/action';
import {wasDismissed} from '@field/offline/store/settle';
import {useIsOnline, useStoreValue} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {StatusPill} from '../../../components/Pill';
import {whenText} from '../../../components/records/whenText';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {usePendingCount} from './usePendingCount';

/** The connectivity badge, the pending count and the last sync. With `onPress`, it also calls her to what is stuck or dismissed. */
export function SyncSummary({onPress}: {onPress?(): void}) {
  const {t} = useTranslation();
  const [formats, today] = [useFormats(), useToday()];
  const count = usePendingCount();
  const isOnline = useIsOnline();
  const lastSyncAt = useStoreValue(({pullState}) => pullState.lastSyncAt);
  const needsHer = useStoreValue(({actions}) => actions.some(isStuck));
  const hasDismissal = useStoreValue(({actions, book}) =>
    actions.some(action => action.state === 'review' && wasDismissed(action, book)),
  );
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
      {onPress && (needsHer || hasDismissal) && (
        <Text variant="label" tone="danger">
          {t(needsHer ? 'sync.sections.stuck' : 'sync.review.someDismissed')}
        </Text>
      )}
    </ListRow>
  );
}
