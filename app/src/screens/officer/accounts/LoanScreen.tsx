import {useState} from 'react';
import {collectionScheduleOf, latenessOf} from '@field/core/lending/lateness';
import {isLoanOpen, type LoanAccount} from '@field/core/lending/loanAccount';
import {type DisbursedLoan, wasDisbursed} from '@field/core/lending/dues';
import {Card, Divider} from '../../../components/Card';
import {useBook, useRecord} from '../../../components/context/storeHooks';
import {useFormats, useIsAdmin, useToday} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {GoneScreen} from '../../../components/GoneScreen';
import {Column, Row} from '../../../components/layout';
import {Pill, StatusPill} from '../../../components/Pill';
import {ListRow} from '../../../components/rows';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {RadioChips} from '../../../components/RadioChips';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {LoanDecisions} from '../../admin/loanApplications/LoanDecisions';
import {UndoDisbursement} from '../../admin/loanApplications/UndoDisbursement';
import {LeftOutNotices} from '../sync/LeftOutNotices';
import {AccountHeading} from './AccountHeading';
import {ChangedTerms} from './ChangedTerms';
import {Ledger} from './Ledger';
import {LoanCost} from './LoanCost';

function Owed({loan}: {loan: DisbursedLoan}) {
  const {t} = useTranslation();
  const [{money}, today] = [useFormats(), useToday()];
  const {arrears} = useBook(book => latenessOf(book, loan, today), [loan, today]);
  return (
    <>
      <FigureLine
        isTotal
        tone="primary"
        label={t('accounts.loan.outstanding')}
        value={money(loan.outstanding)}
      />
      {arrears > 0 && (
        <FigureLine tone="danger" label={t('accounts.loan.arrears')} value={money(arrears)} />
      )}
      <Divider />
    </>
  );
}

function Summary({loan}: {loan: LoanAccount}) {
  const {t} = useTranslation();
  const {money, date} = useFormats();
  const product = useRecord('loanProduct', loan.productId);
  const {disbursedOn, purpose, rejectReason, undoReason} = loan;
  return (
    <Card>
      <AccountHeading
        clientId={loan.clientId}
        detail={product?.name}
        pill={<StatusPill status={loan.status} />}
      />
      <Column gap="sm">
        {wasDisbursed(loan) && <Owed loan={loan} />}
        <FigureLine label={t('accounts.loan.principal')} value={money(loan.principal)} />
        <LoanCost terms={loan} />
        <FigureLine
          label={t(disbursedOn ? 'accounts.loan.disbursedOn' : 'accounts.loan.appliedOn')}
          value={date(disbursedOn ?? loan.appliedOn)}
        />
        {!!purpose && <FigureLine label={t('accounts.loan.purpose')} value={purpose} />}
        {!!undoReason && <FigureLine label={t('accounts.loan.undoReason')} value={undoReason} />}
        {!!rejectReason && (
          <FigureLine tone="danger" label={t('accounts.loan.rejectReason')} value={rejectReason} />
        )}
      </Column>
    </Card>
  );
}

function Schedule({loan}: {loan: DisbursedLoan}) {
  const {t} = useTranslation();
  const [{money, date}, today] = [useFormats(), useToday()];
  const schedule = useBook(book => collectionScheduleOf(book, loan, today), [loan, today]);
  return (
    <Card divided>
      {schedule.map(({number, collectedOn, amount, unpaid, isOverdue}) => (
        <ListRow
          key={number}
          title={t('accounts.loan.installmentOn', {number, date: date(collectedOn)})}
          detail={
            unpaid > 0 && unpaid < amount
              ? t('accounts.loan.partlyPaid', {amount: money(unpaid)})
              : undefined
          }
          trailing={
            <Row gap="sm">
              {unpaid === 0 && <Pill tone="success" label={t('accounts.loan.paid')} />}
              {isOverdue && <Pill tone="danger" label={t('accounts.loan.overdue')} />}
              <Text>{money(amount)}</Text>
            </Row>
          }
        />
      ))}
    </Card>
  );
}

const VIEWS = ['schedule', 'history'] as const;

export function LoanScreen({route: {params}}: ScreenProps<'Loan'>) {
  const {t} = useTranslation();
  const isAdmin = useIsAdmin();
  const loan = useRecord('loanAccount', params.loanId);
  const [view, setView] = useState<(typeof VIEWS)[number]>('schedule');
  const title = t('accounts.loan.title');
  if (!loan) return <GoneScreen entity="client" />;
  return (
    <Screen
      title={title}
      actions={isAdmin && loan.status === 'disbursed' && <UndoDisbursement loan={loan} />}
      footer={isAdmin && isLoanOpen(loan) && <LoanDecisions loan={loan} />}>
      <LeftOutNotices about={loan.id} />
      <ChangedTerms loan={loan} />
      <Summary loan={loan} />
      {wasDisbursed(loan) && (
        <>
          <RadioChips
            label={title}
            options={VIEWS.map(value => ({value, label: t(`accounts.loan.${value}`)}))}
            value={view}
            onChange={setView}
          />
          {view === 'schedule' ? <Schedule loan={loan} /> : <Ledger side="loan" account={loan} />}
        </>
      )}
    </Screen>
  );
}
