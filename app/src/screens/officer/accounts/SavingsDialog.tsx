import {z} from 'zod';
import type {SavingsAccount} from '@field/core/lending/savingsAccount';
import {toTypedAmount} from '@field/core/values/money';
import {typedAmount} from '@field/core/values/typed';
import {creation, revision} from '@field/offline/store/edits';
import {useStore} from '../../../components/context/storeHooks';
import {useBranch} from '../../../components/context/workspace';
import {FormDialog} from '../../../components/form/FormDialog';
import {AmountField} from '../../../components/form/typedFields';
import {useTranslation} from '../../../locales/useTranslation';

type Props = {clientId: string; account?: SavingsAccount; onClose(): void};

/** Opens a savings account, or changes what an `account` asks for at each meeting. */
export function SavingsDialog({clientId, account, onClose}: Props) {
  const {t} = useTranslation();
  const [store, branch] = [useStore(), useBranch()];
  return (
    <FormDialog
      title={t(account ? 'accounts.savings.changeAmount' : 'accounts.savings.open')}
      confirmLabel={t(account ? 'common.save' : 'accounts.savings.openAction')}
      tone="success"
      schema={z.object({meetingAmount: typedAmount(branch)})}
      defaults={{meetingAmount: account ? toTypedAmount(account.meetingAmount ?? 0, branch) : ''}}
      onClose={onClose}
      onSave={fields =>
        store.save(newId => [
          account
            ? revision('savingsAccount', account.id, fields)
            : creation('savingsAccount', newId(), {clientId, ...fields}),
        ])
      }>
      <AmountField
        name="meetingAmount"
        label={t('accounts.savings.meetingAmount')}
        required
        autoFocus
      />
    </FormDialog>
  );
}
