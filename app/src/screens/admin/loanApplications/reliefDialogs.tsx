import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {lineField} from '@field/core/records/fields';
import type {LoanAccount} from '@field/core/lending/loanAccount';
import {interestOutstanding, principalOutstanding} from '@field/core/lending/balances';
import {parseAmount, sumAmounts} from '@field/core/values/money';
import {typedAmount} from '@field/core/values/typed';
import {creation} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {useBranch, useFormats, useToday} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {AmountField} from '../../../components/form/typedFields';
import {Column} from '../../../components/layout';
import {useTranslation} from '../../../locales/useTranslation';

type Props = {loan: LoanAccount; onClose(): void};
type Relief = {kind: 'writeOff' | 'waiver'; loanAmount: number; reason: string};

function useRelief({id: loanAccountId, clientId}: LoanAccount) {
  const store = useStore();
  const date = useToday();
  return (relief: Relief) =>
    store.save(newId => [
      creation('ledgerLine', newId(), {clientId, loanAccountId, date, ...relief}),
    ]);
}

function OwedParts({loan}: Pick<Props, 'loan'>) {
  const {t} = useTranslation();
  const {money} = useFormats();
  return (
    <Column gap="xs">
      <FigureLine label={t('loans.principalOwed')} value={money(principalOutstanding(loan))} />
      <FigureLine label={t('loans.interestOwed')} value={money(interestOutstanding(loan))} />
    </Column>
  );
}

export function WriteOffDialog({loan, onClose}: Props) {
  const {t} = useTranslation();
  const {money} = useFormats();
  const post = useRelief(loan);
  return (
    <FormDialog
      title={t('loans.writeOff.title')}
      detail={t('loans.writeOff.detail')}
      confirmLabel={t('loans.writeOff.action')}
      tone="danger"
      schema={z.object({reason: lineField})}
      defaults={{reason: ''}}
      onClose={onClose}
      onSave={({reason}) => post({kind: 'writeOff', loanAmount: loan.outstanding, reason})}>
      <OwedParts loan={loan} />
      <FigureLine isTotal label={t('loans.writeOff.total')} value={money(loan.outstanding)} />
      <TextField name="reason" label={t('common.reason')} icon="text" required autoFocus />
    </FormDialog>
  );
}

function LeftToPay({loan}: Pick<Props, 'loan'>) {
  const {t} = useTranslation();
  const {money} = useFormats();
  const waived = parseAmount(useWatch({name: 'loanAmount'}), useBranch());
  const left = sumAmounts([loan.outstanding, waived.ok ? -waived.value : 0]);
  return <FigureLine isTotal label={t('loans.waive.left')} value={money(Math.max(0, left))} />;
}

export function WaiverDialog({loan, onClose}: Props) {
  const {t} = useTranslation();
  const branch = useBranch();
  const post = useRelief(loan);
  return (
    <FormDialog
      title={t('loans.waive.title')}
      detail={t('loans.waive.detail')}
      confirmLabel={t('loans.waive.confirm')}
      tone="warning"
      schema={z.object({loanAmount: typedAmount(branch), reason: lineField})}
      defaults={{loanAmount: '', reason: ''}}
      onClose={onClose}
      onSave={fields => post({kind: 'waiver', ...fields})}>
      <OwedParts loan={loan} />
      <AmountField name="loanAmount" label={t('loans.waive.amount')} required autoFocus />
      <LeftToPay loan={loan} />
      <TextField name="reason" label={t('common.reason')} icon="text" required />
    </FormDialog>
  );
}
