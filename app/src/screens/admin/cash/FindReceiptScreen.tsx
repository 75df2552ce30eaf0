import {useEffect, useState} from 'react';
import {receiptsNumbered} from '@field/core/cash/receipt';
import {readReceiptNumber} from '@field/core/cash/receiptNumber';
import type {ReceiptRecords} from '@field/core/cash/reports';
import {COLLECTION_DAYS} from '@field/core/protocol/recentHistory';
import {useGaplessAnswer, useLedgerFrom} from '../../../components/api/olderRecords';
import {useOnlineRead} from '../../../components/api/OnlineReads';
import {Button} from '../../../components/Button';
import {useBook} from '../../../components/context/storeHooks';
import {useWorkspace} from '../../../components/context/workspace';
import {EmptyState} from '../../../components/EmptyState';
import {Column} from '../../../components/layout';
import {Loading} from '../../../components/progress';
import {Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {ReceiptButtons, ReceiptCard} from '../../officer/cash/ReceiptCard';

function Found({number}: {number: string}) {
  const {t} = useTranslation();
  const stack = useStack();
  const read = useOnlineRead<ReceiptRecords>(`/reports/receipts/${number}`);
  const [data, ledgerFrom, {error}] = [useGaplessAnswer(read), useLedgerFrom(), read];
  // What an older receipt says was still owed follows from lines that only the server has.
  const receipts = useBook(
    book => receiptsNumbered(book, number, data).filter(({date}) => data ?? date >= ledgerFrom),
    [number, data, ledgerFrom],
  );
  if (receipts.length === 0) {
    if (!data && !error) return <Loading />;
    const detail = t(error ? 'receipt.find.offline' : 'receipt.find.noneDetail', {
      days: COLLECTION_DAYS,
    });
    return <EmptyState icon="receipt-text" title={t('receipt.find.none')} detail={detail} />;
  }
  return receipts.map(receipt => (
    <Column key={receipt.id}>
      <ReceiptCard receipt={receipt} />
      <ReceiptButtons receipt={receipt} />
      <Button
        variant="link"
        label={t('reviews.openClient')}
        onPress={() => stack.navigate('Client', {clientId: receipt.clientId})}
      />
    </Column>
  ));
}

export function FindReceiptScreen() {
  const {t} = useTranslation();
  const {syncer} = useWorkspace();
  const [text, setText] = useState('');
  const number = readReceiptNumber(text);
  useEffect(() => void syncer.syncNow(), [syncer]);
  return (
    <Screen
      title={t('receipt.find.title')}
      toolbar={
        <SearchField label={t('receipt.find.label')} value={text} onChange={setText} autoFocus />
      }>
      {number ? (
        <Found number={number} />
      ) : (
        <EmptyState icon="receipt-text" title={t('receipt.find.prompt')} />
      )}
    </Screen>
  );
}
