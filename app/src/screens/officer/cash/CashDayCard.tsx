import type {CashDay, CashLine} from '@field/core/cash/cashDay';
import type {Book} from '@field/core/records/book';
import {cashToday} from '@field/offline/cash/cashInHand';
import {isStuck} from '@field/offline/store/pendingChange';
import {Card} from '../../../components/Card';
import {
  useBook,
  usePendingChanges,
  useStore,
  useSyncState,
} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {Row} from '../../../components/layout';
import {StatusPill} from '../../../components/Pill';
import {distinctName, subjectName} from '../../../components/records/clientName';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';

export function useCashDay(officerId?: string): CashDay {
  const [store, today, pendingChanges] = [useStore(), useToday(), usePendingChanges()];
  return useBook(() => cashToday(store, officerId), [officerId, today, pendingChanges]);
}

/** What a line is about, as far as this phone still holds those records. */
function sourceOf({kind, sourceId}: CashLine, book: Book) {
  if (kind === 'sheet') {
    const sheet = book.get('collectionSheet', sourceId);
    return {sheet, name: book.get('center', sheet?.centerId)?.name};
  }
  if (kind === 'handover') return {note: book.get('cashHandover', sourceId)?.note};
  if (kind === 'decision') return {note: book.get('reviewItem', sourceId)?.reason};
  const line = book.get('ledgerLine', sourceId);
  return {
    name: distinctName(line?.clientId, book),
    note: line?.reason,
    hasReceipt: line?.kind === 'payment',
  };
}

function CashRow({line}: {line: CashLine}) {
  const {t} = useTranslation();
  const [{money, time}, stack, store] = [useFormats(), useStack(), useStore()];
  const {kind, sourceId, amount, uncountedAmount} = line;
  const stuck = usePendingChanges().find(
    pending => isStuck(pending) && pending.changes[0]?.recordId === sourceId,
  );
  const {
    name = stuck && subjectName(stuck, store.book),
    note,
    sheet,
    hasReceipt,
  } = useBook(book => sourceOf(line, book), [line]);
  const syncState = useSyncState(sourceId);
  const label = t(`cashToday.kind.${kind}`);
  const details = [
    name && label,
    time(line.at),
    note,
    syncState === 'unsynced' && t('records.unsynced'),
  ];

  function open() {
    if (stuck) stack.navigate('StuckChange', {seq: stuck.seq});
    else if (sheet) stack.navigate('Sheet', {centerId: sheet.centerId, date: sheet.meetingDate});
    else stack.navigate('Receipt', {id: sourceId});
  }

  return (
    <ListRow
      title={name ?? label}
      detail={details.filter(Boolean).join(' · ')}
      onPress={stuck || sheet || hasReceipt ? open : undefined}
      trailing={<Text variant="strong">{money(amount)}</Text>}>
      {!!uncountedAmount && (
        <Text variant="detail">
          {t(kind === 'sheet' ? 'cashToday.onOtherSheet' : 'cashToday.notCash', {
            amount: money(uncountedAmount),
          })}
        </Text>
      )}
      {syncState && syncState !== 'unsynced' && (
        <Row>
          <StatusPill status={syncState} />
        </Row>
      )}
    </ListRow>
  );
}

export function CashDayCard({carriedOver, lines, inHand}: CashDay) {
  const {t} = useTranslation();
  const {money} = useFormats();
  return (
    <>
      <Card divided>
        <ListRow
          title={t('cashToday.kind.carriedOver')}
          trailing={<Text variant="strong">{money(carriedOver)}</Text>}
        />
        {lines.map(line => (
          <CashRow key={line.id} line={line} />
        ))}
      </Card>
      {lines.length === 0 && <Text tone="neutral">{t('cashToday.nothing')}</Text>}
      {inHand < 0 && <Text tone="warning">{t('cashToday.surplus', {amount: money(-inHand)})}</Text>}
    </>
  );
}
