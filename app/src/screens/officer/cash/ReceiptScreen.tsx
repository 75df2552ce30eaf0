import {useState} from 'react';
import {receiptOf} from '@field/core/cash/receipt';
import {linesOfEntry} from '@field/core/lending/ledger';
import {useLedgerFrom, useOlderRecords} from '../../../components/api/olderRecords';
import {Unread} from '../../../components/api/ReadState';
import {useBook, useStore, useSyncState} from '../../../components/context/storeHooks';
import {EmptyState} from '../../../components/EmptyState';
import {SyncLink} from '../../../components/records/SyncBadge';
import {Row} from '../../../components/layout';
import {Screen} from '../../../components/Screen';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {ledgerPathOf} from '../accounts/useWholeLedger';
import {ReceiptButtons, ReceiptCard} from './ReceiptCard';

function Receipt({route, navigation}: ScreenProps<'Receipt'>) {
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

/** What was still owed follows from every later line, so an older receipt waits for the ledger. */
export function ReceiptScreen(props: ScreenProps<'Receipt'>) {
  const {t} = useTranslation();
  const {id} = props.route.params;
  const [store, ledgerFrom] = [useStore(), useLedgerFrom()];
  const posted = useBook(() => {
    const {serverBook: book} = store;
    return (
      book.get('collectionEntry', id) ?? book.get('ledgerLine', id) ?? linesOfEntry(book, id)[0]
    );
  }, [id]);
  const isOlder = posted && posted.postedOn < ledgerFrom;
  const older = useOlderRecords(isOlder && `${ledgerPathOf(posted.clientId)}?entryId=${id}`);
  if (!isOlder || older.data) return <Receipt {...props} />;
  return (
    <Screen title={t('receipt.title')}>
      <Unread read={older} />
    </Screen>
  );
}
