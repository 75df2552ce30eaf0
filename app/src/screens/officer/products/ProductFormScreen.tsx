import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import type {Branch} from '@field/core/branch/branch';
import {type LoanProduct, loanProductSchema} from '@field/core/lending/loanProduct';
import {FREQUENCIES} from '@field/core/lending/terms';
import {hasCents, toTypedAmount} from '@field/core/values/money';
import {blankOr, typedAmount, typedDecimal, typedInteger} from '@field/core/values/typed';
import {creation, revision} from '@field/offline/store/edits';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useStore} from '../../../components/context/storeHooks';
import {useBranch} from '../../../components/context/workspace';
import {ChoiceChips} from '../../../components/form/choiceFields';
import {Form} from '../../../components/form/Form';
import {TextField} from '../../../components/form/TextField';
import {AmountField} from '../../../components/form/typedFields';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {useTranslation} from '../../../locales/useTranslation';
import type {ScreenProps} from '../../../navigation/SignedInStack';
import {MustUpdateNotice} from '../../admin/officers/MustUpdateNotice';

const {shape} = loanProductSchema;

const schemaFor = (branch: Branch) =>
  z.object({
    name: shape.name,
    annualRatePct: typedDecimal(branch).pipe(shape.annualRatePct),
    frequency: shape.frequency,
    minAmount: typedAmount(branch),
    maxAmount: typedAmount(branch),
    minTerm: typedInteger().pipe(shape.minTerm),
    maxTerm: typedInteger().pipe(shape.maxTerm),
    feePct: typedDecimal(branch).pipe(shape.feePct.unwrap()),
    roundingStep: blankOr(typedAmount(branch)).transform(step => step || undefined),
  });

function typedValuesOf(product: LoanProduct | undefined, branch: Branch) {
  const typed = (value?: number) => (value === undefined ? '' : toTypedAmount(value, branch));
  return {
    name: product?.name ?? '',
    annualRatePct: typed(product?.annualRatePct),
    frequency: product?.frequency ?? 'weekly',
    minAmount: typed(product?.minAmount),
    maxAmount: typed(product?.maxAmount),
    minTerm: typed(product?.minTerm),
    maxTerm: typed(product?.maxTerm),
    feePct: typed(product?.feePct ?? 0),
    roundingStep: typed(product || hasCents(branch) ? product?.roundingStep : 1),
  };
}

export function ProductFormScreen({route: {params}}: ScreenProps<'ProductForm'>) {
  const {t} = useTranslation();
  const [store, branch] = [useStore(), useBranch()];
  const [opened] = useState(() => store.book.get('loanProduct', params.productId));
  const form = useSchemaForm(schemaFor(branch), typedValuesOf(opened, branch));
  const leave = useLeaveGuard(form.formState.isDirty);
  const rounds = useWatch({control: form.control, name: 'roundingStep'}) !== '';
  const save = form.submit(async fields => {
    const outcome = await store.save(newId => [
      opened
        ? revision('loanProduct', opened.id, fields, {opened})
        : creation('loanProduct', newId(), fields),
    ]);
    if (outcome.ok) leave();
    else form.showProblems(outcome.problems);
  });
  const field = (name: Exclude<keyof ReturnType<typeof typedValuesOf>, 'frequency'>) => ({
    name,
    label: t(`products.fields.${name}`),
    required: true,
  });

  return (
    <Screen
      title={t(opened ? 'products.edit' : 'products.add')}
      footer={<Button tone="success" label={t('common.save')} onPress={save} />}>
      {opened && <Text variant="detail">{t('products.keptTerms')}</Text>}
      <Card>
        <Form form={form} onSubmit={save}>
          <TextField {...field('name')} icon="tag" />
          <AmountField {...field('annualRatePct')} icon="percent" />
          <ChoiceChips
            name="frequency"
            label={t('products.frequency')}
            options={FREQUENCIES.map(value => ({value, label: t(`words.frequency.${value}`)}))}
          />
          <AmountField {...field('minAmount')} />
          <AmountField {...field('maxAmount')} />
          <TextField {...field('minTerm')} icon="calendar-range" inputMode="numeric" />
          <TextField {...field('maxTerm')} icon="calendar-range" inputMode="numeric" />
          <AmountField {...field('feePct')} icon="cash-minus" />
          <AmountField
            {...field('roundingStep')}
            required={false}
            hint={t('loans.rounding.hint')}
          />
        </Form>
      </Card>
      {rounds && <MustUpdateNotice />}
    </Screen>
  );
}
