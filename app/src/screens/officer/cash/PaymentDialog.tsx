import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import type {Branch} from '@field/core/branch/branch';
import type {Client} from '@field/core/clients/client';
import {PAYMENT_METHODS} from '@field/core/lending/payment';
import {labelField, lineField} from '@field/core/records/fields';
import {parseAmount, sumAmounts, toTypedAmount} from '@field/core/values/money';
import {blankOr, typedAmount} from '@field/core/values/typed';
import {payableAccountsOf, takePayment} from '@field/offline/cash/payments';
import {leftOutCash} from '@field/offline/lending/leftOutCash';
import {sheetDrafts} from '@field/offline/lending/sheets';
import {useSessionState} from '../../../components/context/session';
import {useLocalTable, useStore} from '../../../components/context/storeHooks';
import {useBranch, useFormats, useIsAdmin, useToday} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {FormDialog} from '../../../components/form/FormDialog';
import {TextField} from '../../../components/form/TextField';
import {AmountField} from '../../../components/form/typedFields';
import {useClientName} from '../../../components/records/useClientName';
import {useTranslation} from '../../../locales/useTranslation';
import {useStack} from '../../../navigation/useStack';
import {UnpostedCashNotes} from './UnpostedCashNotes';

const paymentForm = (branch: Branch) =>
  z.object({
    loanAccountId: blankOr(z.string()),
    loanAmount: blankOr(typedAmount(branch)),
    savingsAmount: blankOr(typedAmount(branch)),
    method: z.enum(PAYMENT_METHODS),
    reference: blankOr(labelField),
    reason: blankOr(lineField),
  });

type Typed = z.input<ReturnType<typeof paymentForm>>;

function PaymentFields({loans, savings}: ReturnType<typeof payableAccountsOf>) {
  const {t} = useTranslation();
  const [branch, {money, date}, isAdmin] = [useBranch(), useFormats(), useIsAdmin()];
  const {loanAccountId, loanAmount = '', savingsAmount = '', method} = useWatch<Typed>();
  const chosen = loans.find(({loan}) => loan.id === loanAccountId);
  const amounts = [loanAmount, savingsAmount].map(text => parseAmount(text, branch));
  const {meetingAmount} = savings ?? {};
  return (
    <>
      {loans.length > 1 && (
        <ChoiceChips
          name="loanAccountId"
          label={t('payment.loan')}
          options={loans.map(({loan: {id, principal, disbursedOn}}) => ({
            value: id,
            label: t('payment.loanOf', {principal: money(principal), date: date(disbursedOn)}),
          }))}
        />
      )}
      {chosen && (
        <AmountField
          name="loanAmount"
          label={t('payment.loanAmount')}
          hint={t('payment.dueAndOwed', {due: money(chosen.due), owed: money(chosen.owed)})}
          autoFocus
          selectTextOnFocus
        />
      )}
      {savings && (
        <AmountField
          name="savingsAmount"
          label={t('payment.savingsAmount')}
          hint={meetingAmount ? t('payment.saves', {amount: money(meetingAmount)}) : undefined}
          autoFocus={!chosen}
        />
      )}
      <ChoiceChips
        name="method"
        label={t('payment.method')}
        options={PAYMENT_METHODS.map(value => ({value, label: t(`words.method.${value}`)}))}
      />
      {method === 'mobileMoney' && (
        <TextField
          name="reference"
          label={t('payment.reference')}
          hint={t('payment.referenceHint')}
          icon="cellphone"
          autoCapitalize="characters"
          required
          autoFocus
        />
      )}
      {isAdmin && <TextField name="reason" label={t('common.reason')} icon="text" required />}
      <FigureLine
        isTotal
        label={t('payment.total')}
        value={money(sumAmounts(amounts.map(parsed => (parsed.ok ? parsed.value : 0))))}
      />
    </>
  );
}

/** Takes a payment outside a meeting, and then shows its receipt. */
export function PaymentDialog({client, onClose}: {client: Client; onClose(): void}) {
  const {t} = useTranslation();
  const [store, branch, today, stack] = [useStore(), useBranch(), useToday(), useStack()];
  const {isClockWrong} = useSessionState();
  const nameOf = useClientName();
  const [id] = useState(() => store.newIds()());
  const [accounts] = useState(() =>
    payableAccountsOf(store.book, client.id, today, leftOutCash(store)),
  );
  const [first] = accounts.loans;
  const isOnOpenSheet = useLocalTable(sheetDrafts).some(({rows}) =>
    rows.some(row => row.clientId === client.id),
  );
  const defaults: Typed = {
    loanAccountId: first?.loan.id ?? '',
    loanAmount: first?.due ? toTypedAmount(first.due, branch) : '',
    savingsAmount: '',
    method: 'cash',
    reference: '',
    reason: '',
  };
  return (
    <FormDialog
      title={t('payment.title', {name: nameOf(client)})}
      detail={isOnOpenSheet ? t('payment.onOpenSheet') : undefined}
      tone="success"
      schema={paymentForm(branch)}
      defaults={defaults}
      onClose={onClose}
      onSave={async ({reference, ...fields}) => {
        if (isClockWrong) return {ok: false, problems: [{code: 'clockWrong'}]};
        const outcome = await takePayment(store, id, {
          ...fields,
          clientId: client.id,
          savingsAccountId: accounts.savings?.id,
          reference: fields.method === 'cash' ? undefined : reference,
        });
        if (outcome.ok) stack.navigate('Receipt', {id});
        return outcome;
      }}>
      <UnpostedCashNotes client={client} />
      <PaymentFields {...accounts} />
    </FormDialog>
  );
}
