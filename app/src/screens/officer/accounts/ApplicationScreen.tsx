import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import type {Branch} from '@field/core/branch/branch';
import {lineField} from '@field/core/records/fields';
import {quoteOf} from '@field/core/lending/quote';
import {blankOr, typedAmount} from '@field/core/values/typed';
import {creation} from '@field/offline/store/edits';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useBook, useRecord, useStore} from '../../../components/context/storeHooks';
import {useBranch, useFormats} from '../../../components/context/workspace';
import {SelectField} from '../../../components/form/choiceFields';
import {Form} from '../../../components/form/Form';
import {TextField} from '../../../components/form/TextField';
import {AmountField} from '../../../components/form/typedFields';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {useClientName} from '../../../components/records/useClientName';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {problemText} from '../../../locales/problemText';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {productsInOrder, productText} from '../products/productText';
import {LoanCost} from './LoanCost';
import {SizeFields, sizeSchema, typedTerms} from './loanSize';
import {MonthlyBurden} from './MonthlyBurden';

function householdSchema(branch: Branch) {
  const amount = blankOr(typedAmount(branch));
  return z.object({householdIncome: amount, otherRepayments: amount});
}

const BLANK = {
  principal: '',
  termCount: '',
  purpose: '',
  householdIncome: '',
  otherRepayments: '',
};

export function ApplicationScreen({navigation, route: {params}}: ScreenProps<'LoanApplication'>) {
  const {t} = useTranslation();
  const [store, branch, formats] = [useStore(), useBranch(), useFormats()];
  const client = useRecord('client', params.clientId);
  const nameOf = useClientName();
  const offered = useBook(book => productsInOrder(book).filter(each => each.active), []);
  const schema = sizeSchema(branch).extend({
    productId: z.string().min(1, 'notAChoice'),
    purpose: lineField,
    ...householdSchema(branch).shape,
  });
  const [only] = offered.length === 1 ? offered : [];
  const form = useSchemaForm(schema, {...BLANK, productId: only?.id ?? ''});
  const leave = useLeaveGuard(form.formState.isDirty);

  const typed = useWatch({control: form.control});
  const product = useRecord('loanProduct', typed.productId);
  const limits = product && productText(product, formats);
  const {terms, problem} = typedTerms(typed, product, branch);
  const household = householdSchema(branch).safeParse(typed).data;

  const save = form.submit(async fields => {
    const outcome = await store.save(newId => [
      creation('loanAccount', newId(), {...params, ...fields, ...(product && quoteOf(product))}),
    ]);
    if (!outcome.ok) return form.showProblems(outcome.problems);
    const [loanId = ''] = outcome.recordIds;
    leave(() => navigation.replace('Loan', {loanId}));
  });

  return (
    <Screen
      title={t('accounts.loan.application')}
      footer={<Button tone="success" label={t('accounts.loan.submit')} onPress={save} />}>
      <Text variant="heading">{client && nameOf(client)}</Text>
      <Form form={form} onSubmit={save}>
        <Card>
          <SelectField
            name="productId"
            label={t('accounts.loan.product')}
            icon="tag"
            required
            hint={limits?.summary}
            emptyText={t('accounts.loan.noProducts')}
            options={offered.map(each => ({
              value: each.id,
              label: each.name,
              detail: productText(each, formats).amounts,
            }))}
          />
          <SizeFields product={product} required />
        </Card>
        <Card>
          {terms ? (
            <LoanCost terms={terms} stressInstallment />
          ) : (
            <Text variant="detail">
              {problem && !form.formState.isSubmitted
                ? problemText(problem)
                : t('accounts.loan.pickFirst')}
            </Text>
          )}
        </Card>
        <Card>
          <TextField name="purpose" label={t('accounts.loan.purpose')} icon="text" required />
          <AmountField name="householdIncome" label={t('records.field.householdIncome')} />
          <AmountField
            name="otherRepayments"
            label={t('records.field.otherRepayments')}
            hint={t('loans.household.otherHint')}
          />
          {terms && !!household?.householdIncome && (
            <MonthlyBurden proposal={{...params, ...terms, ...household}} />
          )}
        </Card>
      </Form>
    </Screen>
  );
}
