import type {Book} from '@field/core/records/book';
import type {ReviewItem} from '@field/core/review/reviewItem';
import {cashRowsIn} from '@field/core/review/cashInReview';
import {postedCashOf} from '@field/core/review/cashDecision';
import {
  cashOf,
  type Payer,
  rowsCreatedBy,
  rowsOfPayer,
  sumCash,
} from '@field/core/collections/rowCash';
import {LATE_CASH_DAYS} from '@field/core/collections/sheetPosting';
import {bookAfterDecisions} from '@field/offline/review/preview';
import {contextOn} from '@field/offline/store/replay';
import {AwaitingOlder, useLedgerFrom, useOlderRecords} from '../../../components/api/olderRecords';
import {useBook, useStore} from '../../../components/context/storeHooks';
import {Column} from '../../../components/layout';
import {FieldComparison} from '../../../components/records/FieldComparison';
import {useWording} from '../../../components/records/useWording';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {ledgerPathOf} from '../../officer/accounts/useWholeLedger';
import {cashLines, cashPhrase} from '../../officer/collections/cashText';
import {cashOptionsOf} from './cashOptions';
import {ReviewFrame} from './ReviewFrame';

type Props = {item: ReviewItem; payer: Payer; book: Book};

function TwoSheets({item, payer, book}: Props) {
  const {t} = useTranslation();
  const {formats} = useWording();
  const [first, posted] = [sumCash(rowsOfPayer(book, payer)), postedCashOf(book, payer)];
  const [left, right] = [
    cashLines(posted, formats),
    cashLines(sumCash(rowsCreatedBy(item.work)), formats),
  ];
  return (
    <Column gap="xs">
      <FieldComparison
        differences={[{field: 'cash', label: t('cash.atMeeting'), left, right}]}
        titles={[t('cash.postedNow'), t('cash.secondSheet')]}
      />
      {cashOf(first) !== cashOf(posted) && (
        <Text variant="detail" tone="warning">
          {t('cash.firstSheetHad', {cash: cashPhrase(first, formats)})}
        </Text>
      )}
    </Column>
  );
}

function CashCard({item, payer, book}: Props) {
  const {t} = useTranslation();
  const [store, {formats}] = [useStore(), useWording()];
  const options = cashOptionsOf(item, payer, contextOn(book, store.owner, store.now()), formats);
  const lacksAccount = options.some(({problem}) => problem?.code === 'noAccountForCash');
  return (
    <ReviewFrame
      items={[item]}
      why={t(`reviews.kind.${item.kind}`, {days: LATE_CASH_DAYS})}
      choices={options.filter(({problem}) => !problem).map(({choice}) => choice)}
      clientId={lacksAccount ? payer.clientId : undefined}>
      {item.kind === 'differingRow' && <TwoSheets item={item} payer={payer} book={book} />}
      {options.map(({title, detail, problem}) => (
        <Column key={title} gap="none" accessible>
          <Text variant="label">{title}</Text>
          <Text variant="detail" tone={problem && 'warning'}>
            {detail}
          </Text>
        </Column>
      ))}
    </ReviewFrame>
  );
}

/** The phone no longer keeps the meeting's rows and lines, so they are read online. */
function OlderCashCard({item, payer, book}: Props) {
  const {t} = useTranslation();
  const rows = useOlderRecords(`/reports/sheets/${payer.sheetId}/entries`);
  const ledger = useOlderRecords(ledgerPathOf(payer.clientId));
  if (!rows.data || !ledger.data) {
    return (
      <ReviewFrame
        items={[item]}
        why={t(`reviews.kind.${item.kind}`, {days: LATE_CASH_DAYS})}
        choices={[]}>
        <AwaitingOlder read={rows.data ? ledger : rows} />
      </ReviewFrame>
    );
  }
  return <CashCard item={item} payer={payer} book={book} />;
}

/** An item that only this phone has, for a sheet that it has yet to send, needs no history. */
function needsOlder(item: ReviewItem, confirmed: Book, ledgerFrom: string) {
  const [row] = rowsCreatedBy(item.work);
  if (!row || !confirmed.get('reviewItem', item.id)) return false;
  const sheet = confirmed.get('collectionSheet', row.sheetId);
  if (!sheet) return true;
  const hasRow = item.kind !== 'differingRow' && confirmed.get('collectionEntry', row.id);
  return sheet.meetingDate < ledgerFrom && !hasRow;
}

/** One client's cash from a sheet, with the balances that each choice leaves. */
export function HeldRowCard({item}: {item: ReviewItem}) {
  const {t} = useTranslation();
  const store = useStore();
  const ledgerFrom = useLedgerFrom();
  const book = useBook(() => bookAfterDecisions(store), []);
  const [payer] = cashRowsIn(item.work);
  if (!payer || !book.get('client', payer.clientId)) {
    return (
      <ReviewFrame
        items={[item]}
        why={t('reviews.kind.unknownClient')}
        choices={[{label: t('reviews.dismiss'), status: 'dismissed'}]}>
        <Text tone="warning">{t('reviews.advice.unknownClient')}</Text>
      </ReviewFrame>
    );
  }
  const Shown = needsOlder(item, store.confirmedBook, ledgerFrom) ? OlderCashCard : CashCard;
  return <Shown item={item} payer={payer} book={book} />;
}
