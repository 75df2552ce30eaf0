import {useState} from 'react';
import {z} from 'zod';
import type {LoanAccount} from '@field/core/lending/loanAccount';
import {differingQuoteOf} from '@field/core/lending/quote';
import {unpaidBy} from '@field/core/lending/schedule';
import {feeOf, totalRepayable} from '@field/core/lending/terms';
import {daysBetween, type IsoDate} from '@field/core/values/dates';
import {typedDate} from '@field/core/values/typed';
import {toTypedDate} from '@field/core/values/typedDates';
import {type Input, revision} from '@field/offline/store/edits';
import {Button, ButtonRow} from '../../../components/Button';
import {isSaved, useStore} from '../../../components/context/storeHooks';
import {useBranch, useFormats, useToday} from '../../../components/context/workspace';
import {confirm} from '../../../components/dialog/confirm';
import {FormDialog, ReasonDialog} from '../../../components/form/FormDialog';
import {DateField} from '../../../components/form/typedFields';
import {useTranslation} from '../../../locales/useTranslation';
import {PostingDialog} from '../../officer/accounts/PostingDialog';
import {ApprovalDialog} from './ApprovalDialog';

/** What the administrator can do next with a loan that is open or written off. */
export function LoanDecisions({loan}: {loan: LoanAccount}) {
  const {t} = useTranslation();
  const [store, branch, today, {money, date}] = [useStore(), useBranch(), useToday(), useFormats()];
  const [dialog, setDialog] = useState<'approve' | 'reject' | 'disburse' | 'payment'>();
  const onClose = () => setDialog(undefined);
  const update = (fields: Input<'loanAccount'>) =>
    store.save([revision('loanAccount', loan.id, fields)]);
  const paymentTitle = t(
    loan.writtenOff ? 'loans.writeOff.recover' : 'accounts.loan.recordPayment',
  );

  const approve = () =>
    differingQuoteOf(loan) ? setDialog('approve') : update({status: 'approved'}).then(isSaved);

  /** A date before the application suits a loan brought over from paper, but is more often a slip. */
  async function disburse({disbursedOn}: {disbursedOn: IsoDate}) {
    const count = daysBetween(disbursedOn, loan.appliedOn);
    const due = unpaidBy({...loan, disbursedOn, outstanding: totalRepayable(loan)}, today);
    const isMeant =
      count <= 0 ||
      (await confirm({
        title: t('backOffice.applications.backdated.title', {count}),
        detail: t('backOffice.applications.backdated.detail', {
          date: date(disbursedOn),
          due: money(due),
        }),
        confirmLabel: t('accounts.dateIsRight'),
        cancelLabel: t('common.unsaved.keep'),
        tone: 'warning',
      }));
    return isMeant ? update({status: 'disbursed', disbursedOn}) : {ok: false, problems: []};
  }

  return (
    <>
      {loan.disbursedOn ? (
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
              onPress={approve}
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
      {dialog === 'approve' && <ApprovalDialog loan={loan} onClose={onClose} />}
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
          onSave={disburse}>
          <DateField name="disbursedOn" label={t('accounts.loan.disbursedOn')} required />
        </FormDialog>
      )}
    </>
  );
}
