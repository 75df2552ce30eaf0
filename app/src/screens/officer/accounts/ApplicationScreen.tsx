import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import type {Branch} from '@field/core/branch/branch';
import {lineField} from '@field/core/records/fields';
import {checkWithinProduct} from '@field/core/lending/loanChecks';
import {quoteOf} from '@field/core/lending/quote';
import {typedAmount, typedInteger} from '@field/core/values/typed';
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
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {productsInOrder, productText} from '../products/productText';
import {LoanCost} from './LoanCost';

const sizeSchema = (branch: Branch) =>
  z.object({principal: typedAmount(branch), termCount: typedInteger()});

export function ApplicationScreen({navigation, route: {params}}: ScreenProps<'LoanApplication'>) {
  const {t} = useTranslation();
  const [store, branch, formats] = [useStore(), useBranch(), useFormats()];
  const client = useRecord('client', params.clientId);
  const offered = useBook(book => productsInOrder(book).filter(each => each.active), []);
  const schema = sizeSchema(branch).extend({productId: z.string().min(1), purpose: lineField});
  const form = useSchemaForm(schema, {productId: '', principal: '', termCount: '', purpose: ''});
  const leave = useLeaveGuard(form.formState.isDirty);

  const typed = useWatch({control: form.control});
  const product = useRecord('loanProduct', typed.productId);
  const limits = product && productText(product, formats);
  const size = sizeSchema(branch).safeParse(typed).data;
  const terms = product && size && !checkWithinProduct(size, product) && {...product, ...size};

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
      <Text variant="heading">{client?.displayName}</Text>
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
          <AmountField
            name="principal"
            label={t('accounts.amount')}
            hint={limits?.amounts}
            required
          />
          <TextField
            name="termCount"
            label={t('accounts.loan.termField')}
            icon="calendar-range"
            inputMode="numeric"
            hint={limits?.terms}
            required
          />
        </Card>
        <Card>
          {terms ? (
            <LoanCost terms={terms} stressInstallment />
          ) : (
            <Text variant="detail">{t('accounts.loan.pickFirst')}</Text>
          )}
        </Card>
        <Card>
          <TextField name="purpose" label={t('accounts.loan.purpose')} icon="text" required />
        </Card>
      </Form>
    </Screen>
  );
}
