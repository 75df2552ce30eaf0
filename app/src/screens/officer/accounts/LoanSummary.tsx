import type {LoanAccount} from '@field/core/lending/loanAccount';
import {type DisbursedLoan, wasDisbursed} from '@field/core/lending/dues';
import {latenessOf} from '@field/core/lending/lateness';
import {Card, Divider} from '../../../components/Card';
import {useBook, useRecord} from '../../../components/context/storeHooks';
import {useFormats, useToday} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {Column} from '../../../components/layout';
import {factsIn} from '../../../components/records/fieldText';
import {useWording} from '../../../components/records/useWording';
import {useTranslation} from '../../../locales/useTranslation';
import {AccountHeading} from './AccountHeading';
import {LoanCost} from './LoanCost';
import {LoanPill} from './LoanPill';

function Facts({loan, fields}: {loan: LoanAccount; fields: (keyof LoanAccount)[]}) {
  return factsIn('loanAccount', loan, fields, useWording()).map(fact => (
    <FigureLine key={fact.label} {...fact} />
  ));
}

function Owed({loan}: {loan: DisbursedLoan}) {
  const {t} = useTranslation();
  const {money} = useFormats();
  const today = useToday();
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
      <Facts loan={loan} fields={['waived', 'writtenOff', 'recovered']} />
      <Divider />
    </>
  );
}

export function LoanSummary({loan}: {loan: LoanAccount}) {
  const {t} = useTranslation();
  const {money} = useFormats();
  const product = useRecord('loanProduct', loan.productId);
  const {disbursedOn, rejectReason, undoReason} = loan;
  const since = disbursedOn ? 'disbursedOn' : 'appliedOn';
  return (
    <Card>
      <AccountHeading
        clientId={loan.clientId}
        detail={product?.name}
        pill={<LoanPill loan={loan} />}
      />
      <Column gap="sm">
        {wasDisbursed(loan) && <Owed loan={loan} />}
        <FigureLine label={t('accounts.loan.principal')} value={money(loan.principal)} />
        <LoanCost terms={loan} />
        <Divider />
        <Facts
          loan={loan}
          fields={['loanNumber', 'purpose', since, 'broughtOverOn', 'approvedBy', 'disbursedBy']}
        />
        {!!undoReason && <FigureLine label={t('accounts.loan.undoReason')} value={undoReason} />}
        {!!rejectReason && (
          <FigureLine tone="danger" label={t('accounts.loan.rejectReason')} value={rejectReason} />
        )}
      </Column>
    </Card>
  );
}
