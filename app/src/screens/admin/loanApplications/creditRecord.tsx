import type {Client} from '@field/core/clients/client';
import type {LedgerLine} from '@field/core/lending/ledgerLine';
import type {LoanAccount} from '@field/core/lending/loanAccount';
import {groupArrearsOf, otherLoansOf, punctualityOf} from '@field/core/lending/appraisal';
import {type DisbursedLoan, owedBy, wasDisbursed} from '@field/core/lending/dues';
import {latenessOf} from '@field/core/lending/lateness';
import {sumAmounts} from '@field/core/values/money';
import {Card} from '../../../components/Card';
import {useBook, useRecord} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {factsIn} from '../../../components/records/fieldText';
import {useClientName} from '../../../components/records/useClientName';
import {useWording} from '../../../components/records/useWording';
import {IconLine, ListRow} from '../../../components/rows';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {LoanPill} from '../../officer/accounts/LoanPill';
import {loanName} from '../../officer/accounts/loanText';
import {useWholeLedger} from '../../officer/accounts/useWholeLedger';

const OUTCOME_FIELDS = ['outstanding', 'waived', 'writtenOff', 'recovered', 'rejectReason'];

/** `lines` are all of the client's, where they have been read. */
function Conduct({loan, lines}: {loan: DisbursedLoan; lines?: LedgerLine[]}) {
  const {t} = useTranslation();
  const {money} = useFormats();
  const today = useToday();
  const {arrears, daysLate} = useBook(book => latenessOf(book, loan, today), [loan, today]);
  const past = useBook(
    book => lines && punctualityOf(book, loan, lines, today),
    [loan, lines, today],
  );
  return (
    <>
      {arrears > 0 && (
        <IconLine
          icon="alert"
          tone="danger"
          text={t('loans.applicant.late', {amount: money(arrears), count: daysLate})}
        />
      )}
      {past?.lateCount === 0 && (
        <IconLine
          icon="check"
          tone="success"
          text={t(
            loan.broughtOverOn ? 'loans.applicant.neverLateSince' : 'loans.applicant.neverLate',
          )}
        />
      )}
      {!!past?.lateCount && (
        <IconLine
          icon="history"
          tone="warning"
          text={t('loans.applicant.wasLate', {
            late: past.lateCount,
            term: loan.termCount,
            count: past.mostDaysLate,
          })}
        />
      )}
    </>
  );
}

/** What the applicant owes now, and how each of her other loans was repaid. */
export function OtherLoans({loan}: {loan: LoanAccount}) {
  const {t} = useTranslation();
  const stack = useStack();
  const wording = useWording();
  const others = useBook(book => otherLoansOf(book, loan), [loan]);
  const owed = useBook(book => owedBy(book, loan.clientId), [loan]);
  const {read, lines} = useWholeLedger(loan.clientId);
  const lacksLines = !read.data && read.error && others.some(wasDisbursed);
  return (
    <Section title={t('loans.applicant.loans')}>
      <Card divided>
        <ListRow
          title={t('loans.applicant.owes')}
          detail={others.length === 0 ? t('loans.applicant.noLoans') : undefined}
          trailing={<Text variant="title">{wording.formats.money(owed)}</Text>}
        />
        {others.map(other => (
          <ListRow
            key={other.id}
            title={loanName(wording.book, other, wording.formats)}
            trailing={<LoanPill loan={other} />}
            onPress={() => stack.push('Loan', {loanId: other.id})}>
            {factsIn('loanAccount', other, OUTCOME_FIELDS, wording).map(({label, value}) => (
              <Text key={label} variant="detail">
                {t('records.fact', {label}) + value}
              </Text>
            ))}
            {wasDisbursed(other) && <Conduct loan={other} lines={read.data && lines} />}
          </ListRow>
        ))}
      </Card>
      {lacksLines && <Text variant="detail">{t('loans.applicant.needsSignal')}</Text>}
    </Section>
  );
}

export function GroupArrears({client}: {client: Client}) {
  const {t} = useTranslation();
  const stack = useStack();
  const {money} = useFormats();
  const today = useToday();
  const group = useRecord('group', client.groupId);
  const nameOf = useClientName();
  const late = useBook(book => groupArrearsOf(book, client, today), [client, today]);
  if (!group) return null;
  const total = sumAmounts(late.map(member => member.arrears));
  return (
    <Section title={t('loans.applicant.group', {name: group.name})}>
      <Card divided>
        <ListRow
          title={t('loans.applicant.groupArrears')}
          trailing={
            <Text variant="title" tone={total > 0 ? 'danger' : undefined}>
              {money(total)}
            </Text>
          }
        />
        {late.map(({client: member, arrears, daysLate}) => (
          <ListRow
            key={member.id}
            title={nameOf(member)}
            tone="danger"
            detail={t('loans.applicant.late', {amount: money(arrears), count: daysLate})}
            onPress={() => stack.push('Client', {clientId: member.id})}
          />
        ))}
      </Card>
    </Section>
  );
}
