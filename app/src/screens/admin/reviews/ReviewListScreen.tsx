import {isStuck} from '@field/offline/store/action';
import {useActions, useBook} from '../../../components/context/storeHooks';
import {useWorkspace} from '../../../components/context/workspace';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {List} from '../../../components/List';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {ReviewCard} from './ReviewCard';

export function ReviewListScreen() {
  const {t} = useTranslation();
  const {syncer} = useWorkspace();
  const stack = useStack();
  // Oldest first, since later work may build on earlier work.
  const items = useBook(
    book => book.find('reviewItem', 'status', 'open').sort((a, b) => a.at - b.at),
    [],
  );
  const isRefused = useActions().some(
    action => isStuck(action) && action.changes[0]?.entity === 'reviewItem',
  );
  const openSync = {label: t('common.open'), onPress: () => stack.navigate('Sync')};
  return (
    <Screen
      title={t('reviews.title')}
      scroll={false}
      toolbar={
        isRefused && (
          <Notice
            tone="danger"
            title={t('reviews.refused')}
            detail={t('reviews.refusedDetail')}
            action={openSync}
          />
        )
      }>
      <List
        items={items}
        keyOf={item => item.id}
        renderItem={item => <ReviewCard item={item} />}
        onRefresh={syncer.sync}
        empty={
          <EmptyRecords
            icon="inbox-outline"
            title={t(isRefused ? 'reviews.empty.besidesRefused' : 'reviews.empty.title')}
            detail={t('reviews.empty.detail')}
          />
        }
      />
    </Screen>
  );
}
