import {type LoanTerms, type Pricing} from '@field/core/lending/terms';
import {useFormats} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {costFigures} from './loanText';

type Props = {terms: LoanTerms & Pricing; stressInstallment?: boolean};

export function LoanCost({terms, stressInstallment}: Props) {
  return costFigures(terms, useFormats()).map(({field, ...figure}) => (
    <FigureLine key={field} {...figure} isTotal={stressInstallment && field === 'installment'} />
  ));
}
