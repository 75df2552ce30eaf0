import {useState} from 'react';
import {z} from 'zod';
import type {LoanAccount} from '@field/core/entities/loanAccount';
import {feeOf} from '@field/core/lending/terms';
import {typedDate} from '@field/core/values/typed';
import {toTypedDate} from '@field/core/values/typedDates';
import {type Input, revision} from '@field/offline/store/edits';
import {Button, ButtonRow} from '../../../components/Button';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {useBranch, useFormats, useToday} from '../../../components/context/workspace';
import {FormDialog, ReasonDialog} from '../../../components/form/FormDialog';
import {DateField} from '../../../components/form/typedFields';
import {useTranslation} from '../../../locales/useTranslation';
import {PostingDialog} from '../../officer/accounts/postingDialogs';

/** What the administrator can do next with an open loan. */
export function LoanDecisions({loan}: {loan: LoanAccount}) {
  const {t} = useTranslation();
  const [store, branch, today, {money}] = [useStore(), useBranch(), useToday(), useFormats()];
  const [dialog, setDialog] = useState<'reject' | 'disburse' | 'payment'>();
  const onClose = () => setDialog(undefined);
  const update = (fields: Input<'loanAccount'>) =>
    store.save([revision('loanAccount', loan.id, fields)]);
  const paymentTitle = t('accounts.loan.recordPayment');

  return (
    <>
      {loan.status === 'disbursed' ? (
        <Button tone="success" label={paymentTitle} onPress={() => setDialog('payment')} />
      ) : (
        <ButtonRow>
          <Button
            grow
            variant="outline"
            tone="danger"
            label={t('backOffice.applications.reject')}
            onPress={() => setDialog('reject')}
          />
          {loan.status === 'applied' ? (
            <Button
              grow
              tone="success"
              label={t('backOffice.applications.approve')}
              onPress={() => update({status: 'approved'}).then(isSaved)}
            />
          ) : (
            <Button
              grow
              tone="success"
              label={t('backOffice.applications.disburse')}
              onPress={() => setDialog('disburse')}
            />
          )}
        </ButtonRow>
      )}
      {dialog === 'payment' && (
        <PostingDialog
          title={paymentTitle}
          kind="payment"
          side="loan"
          account={loan}
          onClose={onClose}
        />
      )}
      {dialog === 'reject' && (
        <ReasonDialog
          title={t('backOffice.applications.rejectTitle')}
          confirmLabel={t('backOffice.applications.reject')}
          tone="danger"
          onClose={onClose}
          onSave={rejectReason => update({status: 'rejected', rejectReason})}
        />
      )}
      {dialog === 'disburse' && (
        <FormDialog
          title={t('backOffice.applications.disburseTitle')}
          detail={t('backOffice.applications.disburseDetail', {
            principal: money(loan.principal),
            fee: money(feeOf(loan)),
          })}
          confirmLabel={t('backOffice.applications.disburse')}
          tone="success"
          schema={z.object({disbursedOn: typedDate(branch)})}
          defaults={{disbursedOn: toTypedDate(today, branch.country)}}
          onClose={onClose}
          onSave={fields => update({status: 'disbursed', ...fields})}>
          <DateField name="disbursedOn" label={t('accounts.loan.disbursedOn')} required />
        </FormDialog>
      )}
    </>
  );
}
