import {useState} from 'react';
import {receiptOf} from '@field/core/cash/receipt';
import {useBook, useSyncState} from '../../../components/context/storeHooks';
import {EmptyState} from '../../../components/EmptyState';
import {SyncLink} from '../../../components/records/SyncBadge';
import {Row} from '../../../components/layout';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {ReceiptButtons, ReceiptCard} from './ReceiptCard';

export function ReceiptScreen({route, navigation}: ScreenProps<'Receipt'>) {
  const {t} = useTranslation();
  const {id} = route.params;
  const current = useBook(book => receiptOf(book, id), [id]);
  const [first] = useState(current);
  // A payment that goes to review leaves the records, and the client still needs her receipt.
  const isHeld = useSyncState(id) === 'review';
  const receipt = current ?? (isHeld && first && {...first, standing: 'inReview' as const});
  if (!receipt) {
    return (
      <Screen title={t('receipt.title')}>
        <EmptyState
          icon="cash-remove"
          title={t('receipt.gone.title')}
          detail={t('receipt.gone.detail')}
          action={{label: t('sync.title'), onPress: () => navigation.navigate('Sync')}}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('receipt.title')} footer={<ReceiptButtons receipt={receipt} />}>
      <ReceiptCard receipt={receipt} />
      <Row>
        <SyncLink id={id} />
      </Row>
    </Screen>
  );
}
