import {useState} from 'react';
import {HISTORY_DAYS} from '@field/core/changes/change';
import type {LedgerLine} from '@field/core/entities/ledgerLine';
import {type AccountSide, type StatementLine, statementOf} from '@field/core/lending/statement';
import {useOnlineRead} from '../../../components/api/OnlineReads';
import {ReadState} from '../../../components/api/ReadState';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useBook, useMark} from '../../../components/context/storeHooks';
import {useFormats, useIsAdmin} from '../../../components/context/workspace';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/rows';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {CorrectionDialog} from './postingDialogs';

function LineRow({line, amount, isReversed}: StatementLine) {
  const {t} = useTranslation();
  const [formats, isAdmin] = [useFormats(), useIsAdmin()];
  const [isCorrecting, setCorrecting] = useState(false);
  const isUnsynced = useMark(line.id) === 'unsynced';
  const shown = {amount: formats.money(amount), date: formats.date(line.date)};
  const notes = [
    t(`accounts.ledger.kind.${line.kind}`),
    line.reason,
    isReversed && t('accounts.ledger.reversed'),
    isUnsynced && t('accounts.ledger.notSynced'),
  ];
  const canCorrect = isAdmin && !isReversed && line.kind !== 'reversal';
  const tone = amount < 0 ? 'danger' : 'success';
  return (
    <>
      <ListRow
        title={shown.date}
        detail={notes.filter(Boolean).join(' · ')}
        trailing={
          <Text variant="strong" tone={isReversed ? 'neutral' : tone}>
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
        }
      />
      {isCorrecting && <CorrectionDialog line={line} onClose={() => setCorrecting(false)} />}
    </>
  );
}

function Lines({lines, empty}: {lines: StatementLine[]; empty: string}) {
  if (lines.length === 0)
    return (
      <Card>
        <Text tone="neutral">{empty}</Text>
      </Card>
    );
  return (
    <Card divided>
      {lines.map(each => (
        <LineRow key={each.line.id} {...each} />
      ))}
    </Card>
  );
}

function WholeLedger({recent, ...of}: AccountSide & {recent: LedgerLine[]}) {
  const {t} = useTranslation();
  const read = useOnlineRead<{lines: LedgerLine[]}>(
    `/reports/clients/${of.account.clientId}/ledger`,
  );
  const lines = statementOf([...(read.data?.lines ?? []), ...recent], of);
  return (
    <>
      {(lines.length > 0 || read.data) && (
        <Lines lines={lines} empty={t('accounts.ledger.noneEver')} />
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
  const recent = useBook(book => book.find('ledgerLine', 'clientId', clientId), [clientId]);
  if (wantsOlder) return <WholeLedger {...of} recent={recent} />;
  // A loan's first line, its disbursement, has the loan's id.
  const isWhole = recent.some(line => line.id === id);
  const empty = isWhole
    ? t('accounts.ledger.noneEver')
    : t('accounts.ledger.none', {days: HISTORY_DAYS});
  return (
    <>
      <Lines lines={statementOf(recent, of)} empty={empty} />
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
