import {isStuck} from '@field/offline/store/action';
import {useStore, useStoreValue} from '../../../components/context/storeHooks';
import {HomeTile} from '../../../components/tiles';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {usePendingCount} from './usePendingCount';

export function SyncTile() {
  const {t} = useTranslation();
  const stack = useStack();
  const pending = usePendingCount();
  const count = useStoreValue(({actions}) => actions.filter(isStuck).length);
  const needsHer = useStore().unreadable.size + count > 0;
  return (
    <HomeTile
      icon={needsHer ? 'sync-alert' : 'sync'}
      label={t('sync.title')}
      value={count > 0 ? t('sync.toDecide', {count}) : pending}
      tone={needsHer ? 'danger' : 'primary'}
      onPress={() => stack.navigate('Sync')}
    />
  );
}
