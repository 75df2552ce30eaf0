import {z} from 'zod';
import {lineField} from '@field/core/records/fields';
import type {AccountSide} from '@field/core/lending/statement';
import type {IsoDate} from '@field/core/values/dates';
import {blankOr, typedAmount, typedDate} from '@field/core/values/typed';
import {toTypedDate} from '@field/core/values/typedDates';
import {creation} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {useBranch, useFormats, useToday} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {AmountField, DateField} from '../../../components/form/typedFields';
import {useTranslation} from '../../../locales/useTranslation';

type PostingProps = AccountSide & {
  title: string;
  kind: 'payment' | 'withdrawal' | 'opening';
  onClose(): void;
};

/** The administrator posts money that moved outside a sheet. */
export function PostingDialog({title, kind, side, account, onClose}: PostingProps) {
  const {t} = useTranslation();
  const [store, branch, today, formats] = [useStore(), useBranch(), useToday(), useFormats()];
  const amount = blankOr(typedAmount(branch));
  const accounts = {clientId: account.clientId, [`${side}AccountId`]: account.id};
  const openedAt = side === 'savings' && kind === 'payment' ? account.openedAt : undefined;

  /** A deposit before its account suits savings brought over from paper, but is more often a slip. */
  async function isMeant(date: IsoDate) {
    if (!openedAt || date >= formats.day(openedAt)) return true;
    return confirm({
      title: t('accounts.savings.backdated.title'),
      detail: t('accounts.savings.backdated.detail', {
        date: formats.date(date),
        opened: formats.date(formats.day(openedAt)),
      }),
      confirmLabel: t('accounts.dateIsRight'),
      cancelLabel: t('common.unsaved.keep'),
      tone: 'warning',
    });
  }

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
      onSave={async fields =>
        (await isMeant(fields.date))
          ? store.save(newId => [creation('ledgerLine', newId(), {kind, ...accounts, ...fields})])
          : {ok: false, problems: []}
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
