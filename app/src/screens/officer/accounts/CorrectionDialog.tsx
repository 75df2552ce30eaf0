import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import type {Branch} from '@field/core/branch/branch';
import {lineField} from '@field/core/records/fields';
import type {LedgerLine} from '@field/core/lending/ledgerLine';
import {sumAmounts, toTypedAmount} from '@field/core/values/money';
import {typedAmount} from '@field/core/values/typed';
import {accountsFor, correctLine} from '@field/offline/lending/corrections';
import {useStore} from '../../../components/context/storeHooks';
import {useBranch, useFormats} from '../../../components/context/workspace';
import {FormDialog, ReasonDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {AmountField} from '../../../components/form/typedFields';
import {Text} from '../../../components/Text';
import {useTranslation} from '../../../locales/useTranslation';
import {loanName} from './loanText';

function amountsSchema(branch: Branch) {
  const amount = typedAmount(branch);
  return z.object({
    loanAmount: amount,
    savingsAmount: amount,
    otherLoans: z.record(z.string(), amount),
  });
}

/** Shows whether the cash is only being moved between accounts, or changed. */
function CashCompared({line}: {line: LedgerLine}) {
  const {t} = useTranslation();
  const {money} = useFormats();
  const right = amountsSchema(useBranch()).safeParse(useWatch()).data;
  if (!right) return null;
  const before = sumAmounts([line.loanAmount ?? 0, Math.abs(line.savingsAmount ?? 0)]);
  const after = sumAmounts([
    right.loanAmount,
    right.savingsAmount,
    ...Object.values(right.otherLoans),
  ]);
  return (
    <Text variant="detail" tone={before === after ? 'neutral' : 'warning'}>
      {t('accounts.ledger.sum', {before: money(before), after: money(after)})}
    </Text>
  );
}

type Props = {line: LedgerLine; onClose(): void};

export function CorrectionDialog({line, onClose}: Props) {
  const {t} = useTranslation();
  const [store, branch, formats] = [useStore(), useBranch(), useFormats()];
  // A sync must not move a field from under what is typed in it.
  const [{loan, otherLoans, savings}] = useState(() => accountsFor(store.book, line));
  const typed = (amount = 0) => toTypedAmount(Math.abs(amount), branch);
  if (line.kind === 'writeOff') {
    return (
      <ReasonDialog
        title={t('loans.writeOff.reverseTitle')}
        detail={t('loans.writeOff.reverseDetail')}
        confirmLabel={t('loans.writeOff.reverse')}
        tone="warning"
        onClose={onClose}
        onSave={reason => correctLine({store}, line, {loanAmount: 0, savingsAmount: 0, reason})}
      />
    );
  }
  const loanLabel = t(line.kind === 'waiver' ? 'loans.waive.amount' : 'accounts.ledger.rightLoan');
  return (
    <FormDialog
      title={t('accounts.ledger.correctTitle')}
      detail={t('accounts.ledger.correctDetail')}
      tone="success"
      schema={amountsSchema(branch).extend({reason: lineField})}
      defaults={{
        loanAmount: typed(line.loanAmount),
        savingsAmount: typed(line.savingsAmount),
        otherLoans: Object.fromEntries(otherLoans.map(({id}) => [id, typed()])),
        reason: '',
      }}
      onClose={onClose}
      onSave={right => correctLine({store}, line, right)}>
      {loan && <AmountField name="loanAmount" label={loanLabel} required />}
      {savings && (
        <AmountField name="savingsAmount" label={t('accounts.ledger.rightSavings')} required />
      )}
      {otherLoans.map(other => (
        <AmountField
          key={other.id}
          name={`otherLoans.${other.id}`}
          label={t('accounts.ledger.otherLoan', {loan: loanName(store.book, other, formats)})}
          hint={t('accounts.loan.owes', {outstanding: formats.money(other.outstanding)})}
          required
        />
      ))}
      <CashCompared line={line} />
      <TextField name="reason" label={t('common.reason')} icon="text" required />
    </FormDialog>
  );
}
