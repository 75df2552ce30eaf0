import type {TransferRequest} from '@field/core/clients/transferRequest';
import {mattersToReview, type ReviewGroup} from '@field/core/review/groups';
import {holdsUnit} from '@field/core/review/heldChanges';
import {isStuck} from '@field/offline/store/pendingChange';
import {usePendingChanges, useBook} from '../../../components/context/storeHooks';
import {useWorkspace} from '../../../components/context/workspace';
import {EmptyRecords} from '../../../components/EmptyRecords';
import {List} from '../../../components/List';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {DecisionsLink} from '../../officer/decisions/DecisionsLink';
import {HeldRowCard} from './HeldRowCard';
import {HeldUnitsCard} from './HeldUnitsCard';
import {TransferCard} from './TransferCard';

const renderGroup = (group: ReviewGroup) =>
  holdsUnit(group[0]) ? <HeldUnitsCard group={group} /> : <HeldRowCard item={group[0]} />;

const renderCard = (matter: ReviewGroup | TransferRequest) =>
  Array.isArray(matter) ? renderGroup(matter) : <TransferCard request={matter} />;

export function ReviewListScreen() {
  const {t} = useTranslation();
  const {syncer} = useWorkspace();
  const stack = useStack();
  const matters = useBook(mattersToReview, []);
  const isRefused = usePendingChanges().some(
    pending => isStuck(pending) && pending.changes[0]?.entity === 'reviewItem',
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
        items={matters}
        keyOf={matter => (Array.isArray(matter) ? matter[0] : matter).id}
        renderItem={renderCard}
        footer={<DecisionsLink />}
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
