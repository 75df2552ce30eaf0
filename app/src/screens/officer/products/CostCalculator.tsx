import {useWatch} from 'react-hook-form';
import type {LoanProduct} from '@field/core/lending/loanProduct';
import {toTypedAmount} from '@field/core/values/money';
import {Card, Divider} from '../../../components/Card';
import {useBranch} from '../../../components/context/workspace';
import {Form} from '../../../components/form/Form';
import {useSchemaForm} from '../../../components/form/useSchemaForm';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {problemText} from '../../../locales/problemText';
import {useTranslation} from '../../../locales/useTranslation';
import {LoanCost} from '../accounts/LoanCost';
import {SizeFields, sizeSchema, typedTerms} from '../accounts/loanSize';

/** A product's installment, total and APR for any amount and term that it lends. */
export function CostCalculator({product}: {product: LoanProduct}) {
  const {t} = useTranslation();
  const branch = useBranch();
  const form = useSchemaForm(sizeSchema(branch), {
    principal: toTypedAmount(product.minAmount, branch),
    termCount: String(product.minTerm),
  });
  const {terms, problem} = typedTerms(useWatch({control: form.control}), product, branch);
  return (
    <Section title={t('loans.calculator.title')}>
      <Card>
        <Form form={form}>
          <SizeFields product={product} />
        </Form>
        <Divider />
        {terms ? (
          <LoanCost terms={terms} stressInstallment />
        ) : (
          <Text variant="detail" tone={problem && 'danger'}>
            {problem ? problemText(problem) : t('loans.calculator.pickFirst')}
          </Text>
        )}
      </Card>
    </Section>
  );
}
