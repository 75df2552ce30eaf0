import {useState} from 'react';
import {countedKindOf, isNonCash} from '@field/core/lending/balances';
import {POSTING_DAYS} from '@field/core/protocol/sync';
import {entryIdOf} from '@field/core/lending/ledger';
import type {LedgerLine} from '@field/core/lending/ledgerLine';
import {type AccountSide, type StatementLine, statementOf} from '@field/core/lending/statement';
import {ReadState} from '../../../components/api/ReadState';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useRecord, useSyncState} from '../../../components/context/storeHooks';
import {useFormats, useIsAdmin} from '../../../components/context/workspace';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {CorrectionDialog} from './CorrectionDialog';
import {lineKindText} from './loanText';
import {useRecentLines, useWholeLedger} from './useWholeLedger';

type Source = {side: AccountSide['side']; readOnline?: LedgerLine[]};

function LineRow({line, amount, balance, isReversed, side, readOnline}: StatementLine & Source) {
  const {t} = useTranslation();
  const [formats, isAdmin] = [useFormats(), useIsAdmin()];
  const [isCorrecting, setCorrecting] = useState(false);
  const stack = useStack();
  const payment = useRecord('ledgerLine', line.kind === 'payment' ? line.id : undefined);
  const row = useRecord('collectionEntry', entryIdOf(line));
  const receipted = payment ?? row;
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
        onPress={receipted && (() => stack.navigate('Receipt', {id: receipted.id}))}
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
      {isCorrecting && (
        <CorrectionDialog
          line={line}
          readOnline={readOnline}
          onClose={() => setCorrecting(false)}
        />
      )}
    </>
  );
}

function Lines({lines, empty, ...source}: Source & {lines: StatementLine[]; empty: string}) {
  if (lines.length === 0)
    return (
      <Card>
        <Text tone="neutral">{empty}</Text>
      </Card>
    );
  return (
    <Card divided>
      {lines.map(each => (
        <LineRow key={each.line.id} {...each} {...source} />
      ))}
    </Card>
  );
}

function WholeLedger({of}: {of: AccountSide}) {
  const {t} = useTranslation();
  const {read, older, lines: whole} = useWholeLedger(of.account.clientId);
  const lines = statementOf(whole, of);
  return (
    <>
      {(lines.length > 0 || read.data) && (
        <Lines
          side={of.side}
          readOnline={older}
          lines={lines}
          empty={t('accounts.ledger.noneEver')}
        />
      )}
      <ReadState read={read}>{() => null}</ReadState>
    </>
  );
}

/** An account's lines on this phone, and on request the older ones from the server. */
export function Ledger(of: AccountSide) {
  const {t} = useTranslation();
  const {id, clientId} = of.account;
  const [wantsOlder, setWantsOlder] = useState(false);
  const recent = useRecentLines(clientId);
  if (wantsOlder) return <WholeLedger of={of} />;
  // A loan's first line, its disbursement, has the loan's id.
  const isWhole = recent.some(line => line.id === id && line.kind === 'disbursement');
  const empty = isWhole
    ? t('accounts.ledger.noneEver')
    : t('accounts.ledger.none', {days: POSTING_DAYS});
  return (
    <>
      <Lines side={of.side} lines={statementOf(recent, of)} empty={empty} />
      {!isWhole && (
        <Button
          variant="link"
          label={t('accounts.ledger.older')}
          onPress={() => setWantsOlder(true)}
        />
      )}
    </>
  );
}
