import {z} from 'zod';
import type {Branch} from '@field/core/branch/branch';
import type {LoanProduct} from '@field/core/lending/loanProduct';
import {checkRounding, checkWithinLimits} from '@field/core/lending/loanChecks';
import {pricingOf} from '@field/core/lending/terms';
import {typedAmount, typedInteger} from '@field/core/values/typed';
import {useFormats} from '../../../components/context/workspace';
import {TextField} from '../../../components/form/TextField';
import {AmountField} from '../../../components/form/typedFields';
import {useTranslation} from '../../../locales/useTranslation';
import {productText} from '../products/productText';

export const sizeSchema = (branch: Branch) =>
  z.object({principal: typedAmount(branch), termCount: typedInteger()});

/** The loan that a typed amount and term would make, or why the product cannot lend that. */
export function typedTerms(typed: unknown, product: LoanProduct | undefined, branch: Branch) {
  const size = sizeSchema(branch).safeParse(typed).data;
  if (!size || !product) return {};
  const terms = {...pricingOf(product), ...size};
  const problem = checkWithinLimits(size, product) ?? checkRounding(terms);
  return problem ? {problem} : {terms};
}

export function SizeFields({product, required}: {product?: LoanProduct; required?: boolean}) {
  const {t} = useTranslation();
  const formats = useFormats();
  const limits = product && productText(product, formats);
  return (
    <>
      <AmountField
        name="principal"
        label={t('accounts.amount')}
        hint={limits?.amounts}
        required={required}
      />
      <TextField
        name="termCount"
        label={t('accounts.loan.termField')}
        icon="calendar-range"
        inputMode="numeric"
        hint={limits?.terms}
        required={required}
      />
    </>
  );
}
