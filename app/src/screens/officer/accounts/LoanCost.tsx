import {feeOf, installmentOf, type LoanTerms, totalRepayable} from '@field/core/lending/terms';
import {useFormats} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {useTranslation} from '../../../locales/useTranslation';

type Props = {terms: LoanTerms & {feePct: number}; stressInstallment?: boolean};

export function LoanCost({terms, stressInstallment}: Props) {
  const {t} = useTranslation();
  const {money, number} = useFormats();
  return (
    <>
      <FigureLine
        label={t('accounts.loan.installment')}
        value={money(installmentOf(terms))}
        isTotal={stressInstallment}
      />
      <FigureLine
        label={t('accounts.loan.term')}
        value={t(`accounts.loan.termValue.${terms.frequency}`, {count: terms.termCount})}
      />
      <FigureLine
        label={t('accounts.loan.rate')}
        value={t('products.rateValue', {rate: number(terms.annualRatePct)})}
      />
      <FigureLine label={t('accounts.loan.total')} value={money(totalRepayable(terms))} />
      <FigureLine label={t('accounts.loan.fee')} value={money(feeOf(terms))} />
    </>
  );
}
