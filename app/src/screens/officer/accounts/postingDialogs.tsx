import {z} from 'zod';
import {lineField} from '@field/core/entities/fields';
import type {LedgerLine} from '@field/core/entities/ledgerLine';
import type {AccountSide} from '@field/core/lending/statement';
import {toTypedAmount} from '@field/core/values/money';
import {blankOr, typedAmount, typedDate} from '@field/core/values/typed';
import {toTypedDate} from '@field/core/values/typedDates';
import {correctLine} from '@field/offline/lending/corrections';
import {creation} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {useBranch, useToday, useWorkspace} from '../../../components/context/workspace';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {AmountField, DateField} from '../../../components/form/typedFields';
import {useTranslation} from '../../../locales/useTranslation';

type PostingProps = AccountSide & {title: string; kind: 'payment' | 'withdrawal'; onClose(): void};

/** The administrator posts money that moved outside a sheet. */
export function PostingDialog({title, kind, side, account, onClose}: PostingProps) {
  const {t} = useTranslation();
  const [store, branch, today] = [useStore(), useBranch(), useToday()];
  const amount = blankOr(typedAmount(branch));
  const accounts = {clientId: account.clientId, [`${side}AccountId`]: account.id};
  return (
    <FormDialog
      title={title}
      tone="success"
      schema={z.object({
        loanAmount: amount,
        savingsAmount: amount,
        date: typedDate(branch),
        reason: blankOr(lineField),
      })}
      defaults={{
        loanAmount: '',
        savingsAmount: '',
        date: toTypedDate(today, branch.country),
        reason: '',
      }}
      onClose={onClose}
      onSave={fields =>
        store.save(newId => [creation('ledgerLine', newId(), {kind, ...accounts, ...fields})])
      }>
      <AmountField name={`${side}Amount`} label={t('accounts.amount')} required autoFocus />
      <DateField name="date" label={t('accounts.date')} required />
      <TextField
        name="reason"
        label={t('common.reason')}
        icon="text"
        required={kind === 'payment'}
      />
    </FormDialog>
  );
}

export function CorrectionDialog({line, onClose}: {line: LedgerLine; onClose(): void}) {
  const {t} = useTranslation();
  const [workspace, branch] = [useWorkspace(), useBranch()];
  const typed = (amount = 0) => toTypedAmount(Math.abs(amount), branch);
  return (
    <FormDialog
      title={t('accounts.ledger.correctTitle')}
      detail={t('accounts.ledger.correctDetail')}
      tone="success"
      schema={z.object({
        loanAmount: typedAmount(branch),
        savingsAmount: typedAmount(branch),
        reason: lineField,
      })}
      defaults={{
        loanAmount: typed(line.loanAmount),
        savingsAmount: typed(line.savingsAmount),
        reason: '',
      }}
      onClose={onClose}
      onSave={async right => {
        const outcome = await correctLine(workspace, line, right);
        void workspace.syncer.sync();
        return outcome;
      }}>
      {!!line.loanAccountId && (
        <AmountField name="loanAmount" label={t('accounts.ledger.rightLoan')} required />
      )}
      {!!line.savingsAccountId && (
        <AmountField name="savingsAmount" label={t('accounts.ledger.rightSavings')} required />
      )}
      <TextField name="reason" label={t('common.reason')} icon="text" required />
    </FormDialog>
  );
}
