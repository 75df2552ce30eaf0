import {useState} from 'react';
import {countedKindOf, isNonCash} from '@field/core/lending/balances';
import {entryIdOf} from '@field/core/lending/ledger';
import {type AccountSide, type StatementLine, statementOf} from '@field/core/lending/statement';
import {daysBetween} from '@field/core/values/dates';
import {useLedgerFrom, useOlderOnRequest} from '../../../components/api/olderRecords';
import {Card} from '../../../components/Card';
import {useRecord, useStoreValue, useSyncState} from '../../../components/context/storeHooks';
import {useFormats, useIsAdmin, useToday} from '../../../components/context/workspace';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {CorrectionDialog} from './CorrectionDialog';
import {lineKindText} from './loanText';
import {ledgerPathOf, useLines} from './useWholeLedger';

type Side = Pick<AccountSide, 'side'>;

/** The receipt reads an older row online, unless it was replaced or is of a colleague's center. */
function useReceiptId(line: StatementLine['line'], isReversed: boolean) {
  const entryId = entryIdOf(line);
  const [row, center] = [useRecord('collectionEntry', entryId), useRecord('center', line.centerId)];
  const isOnline = line.postedOn < useLedgerFrom() && center && !isReversed;
  if (line.kind === 'payment') return line.id;
  return row || isOnline ? entryId : undefined;
}

function LineRow({line, amount, balance, isReversed, side}: StatementLine & Side) {
  const {t} = useTranslation();
  const [formats, isAdmin] = [useFormats(), useIsAdmin()];
  const [isCorrecting, setCorrecting] = useState(false);
  const stack = useStack();
  const receiptId = useReceiptId(line, isReversed);
  const isUnsynced = useSyncState(line.id) === 'unsynced';
  const isPayout = countedKindOf(line) === 'disbursement';
  const shown = {amount: formats.money(isPayout ? -amount : amount), date: formats.date(line.date)};
  const notes = [
    lineKindText(line, formats),
    line.reference,
    line.reason,
    isReversed && t('accounts.ledger.reversed'),
    isUnsynced && t('accounts.ledger.notSynced'),
  ];
  const canCorrect = isAdmin && !isReversed && !isPayout && line.kind !== 'reversal';
  const tone = amount < 0 ? 'danger' : 'success';
  return (
    <>
      <ListRow
        title={shown.date}
        onPress={receiptId ? () => stack.navigate('Receipt', {id: receiptId}) : undefined}
        detail={notes.filter(Boolean).join(' · ')}
        trailing={
          <Text
            variant="strong"
            tone={isReversed || isPayout || isNonCash(line) ? 'neutral' : tone}>
            {shown.amount}
          </Text>
        }
        action={
          canCorrect && (
            <IconButton
              icon="pencil"
              tone="primary"
              label={t('accounts.ledger.correctLine', shown)}
              onPress={() => setCorrecting(true)}
            />
          )
        }>
        {line.postedOn > line.date && (
          <Text variant="detail">
            {t('accounts.ledger.entered', {date: formats.date(line.postedOn)})}
          </Text>
        )}
        <Text variant="detail" tone="plain">
          {t(`accounts.ledger.balance.${side}`, {amount: formats.money(balance)})}
        </Text>
      </ListRow>
      {isCorrecting && <CorrectionDialog line={line} onClose={() => setCorrecting(false)} />}
    </>
  );
}

function Lines({lines, empty, side}: Side & {lines: StatementLine[]; empty: string}) {
  if (lines.length === 0)
    return (
      <Card>
        <Text tone="neutral">{empty}</Text>
      </Card>
    );
  return (
    <Card divided>
      {lines.map(each => (
        <LineRow key={each.line.id} {...each} side={side} />
      ))}
    </Card>
  );
}

/**
 * An account's lines on this phone, and the older ones from the server: on request or, since an
 * administrator's phone holds so few, at once.
 */
export function Ledger(of: AccountSide) {
  const {t} = useTranslation();
  const {id, clientId} = of.account;
  const [ledgerFrom, today] = [useLedgerFrom(), useToday()];
  const mayHaveOlder = useStoreValue(({confirmedBook: book}) => {
    // A loan's first line, its disbursement, has the loan's id.
    const first = book.get('ledgerLine', id);
    const isRecent = first?.kind === 'disbursement' && first.postedOn >= ledgerFrom;
    return !isRecent && !!book.get(`${of.side}Account`, id);
  });
  const {isWhole, control} = useOlderOnRequest(mayHaveOlder && ledgerPathOf(clientId), {
    atOnce: useIsAdmin(),
    ledgerOf: clientId,
  });
  const lines = statementOf(useLines(clientId, isWhole), of);
  const empty = isWhole
    ? t('accounts.ledger.noneEver')
    : t('older.noneRecent', {days: daysBetween(ledgerFrom, today)});
  return (
    <>
      <Lines side={of.side} lines={lines} empty={empty} />
      {control}
    </>
  );
}
