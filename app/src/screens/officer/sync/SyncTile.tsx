import {useStore} from '../../../components/context/storeHooks';
import {useSyncOverview} from '../../../components/context/useSyncOverview';
import {HomeTile} from '../../../components/tiles';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

export function SyncTile() {
  const {t} = useTranslation();
  const stack = useStack();
  const {pendingChanges, stuckChanges: count, failedFiles} = useSyncOverview();
  const needsOfficer = useStore().unreadable.size + count + failedFiles > 0;
  return (
    <HomeTile
      icon={needsOfficer ? 'sync-alert' : 'sync'}
      label={t('sync.title')}
      value={count > 0 ? t('sync.toDecide', {count}) : pendingChanges}
      tone={needsOfficer ? 'danger' : 'primary'}
      onPress={() => stack.navigate('Sync')}
    />
  );
}
