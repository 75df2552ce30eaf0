import {
  feeOf,
  installmentOf,
  type LoanTerms,
  type Pricing,
  totalRepayable,
} from '@field/core/lending/terms';
import type {Formats} from '@field/core/values/formats';
import {useFormats} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {t} from '../../../locales/i18n';

const FIGURES = ['installment', 'term', 'rate', 'total', 'fee'] as const;

export function costFigures(terms: LoanTerms & Pricing, {money, number}: Formats) {
  const values = {
    installment: money(installmentOf(terms)),
    term: t(`accounts.loan.termValue.${terms.frequency}`, {count: terms.termCount}),
    rate: t('products.rateValue', {rate: number(terms.annualRatePct)}),
    total: money(totalRepayable(terms)),
    fee: money(feeOf(terms)),
  };
  return FIGURES.map(field => ({field, label: t(`accounts.loan.${field}`), value: values[field]}));
}

type Props = {terms: LoanTerms & Pricing; stressInstallment?: boolean};

export function LoanCost({terms, stressInstallment}: Props) {
  return costFigures(terms, useFormats()).map(({field, ...figure}) => (
    <FigureLine key={field} {...figure} isTotal={stressInstallment && field === 'installment'} />
  ));
}
