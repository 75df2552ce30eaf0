import type {ReviewItem} from '@field/core/review/reviewItem';
import {isOpen} from '@field/core/review/heldChanges';
import {latestDecisionFirst} from '@field/offline/review/ownReviews';
import {Card} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {useWorkspace} from '../../../components/context/workspace';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {List} from '../../../components/List';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import {DecisionRow} from './DecisionRow';

const renderItem = (item: ReviewItem) => (
  <Card dense>
    <DecisionRow item={item} />
  </Card>
);

/** An officer's phone has only that officer's items, and an administrator's has the branch's. */
export function DecisionsScreen() {
  const {t} = useTranslation();
  const {syncer} = useWorkspace();
  const items = useBook(
    book =>
      book
        .all('reviewItem')
        .filter(item => !isOpen(item))
        .sort(latestDecisionFirst),
    [],
  );
  return (
    <Screen title={t('decisions.title')} scroll={false}>
      <List
        items={items}
        keyOf={item => item.id}
        renderItem={renderItem}
        onRefresh={syncer.sync}
        empty={
          <EmptyRecords
            icon="history"
            title={t('decisions.empty.title')}
            detail={t('decisions.empty.detail')}
          />
        }
      />
    </Screen>
  );
}
