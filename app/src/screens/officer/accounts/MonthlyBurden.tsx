import {monthlyBurdenOf, type Proposal} from '@field/core/lending/appraisal';
import {Divider} from '../../../components/Card';
import {useBook} from '../../../components/context/storeHooks';
import {useFormats} from '../../../components/context/workspace';
import {FigureLine} from '../../../components/FigureLine';
import {Column} from '../../../components/layout';
import {useTranslation} from '../../../locales/useTranslation';

/** All that the household would repay in a month, against its income. */
export function MonthlyBurden({proposal}: {proposal: Proposal}) {
  const {t} = useTranslation();
  const {money, number} = useFormats();
  const burden = useBook(book => monthlyBurdenOf(book, proposal), [proposal]);
  const told = (amount?: number) =>
    amount === undefined ? t('loans.household.notGiven') : money(amount);
  return (
    <Column gap="sm">
      <FigureLine label={t('loans.household.thisLoan')} value={money(burden.thisLoan)} />
      <FigureLine label={t('loans.household.otherLoans')} value={money(burden.otherLoans)} />
      <FigureLine label={t('loans.household.elsewhere')} value={told(proposal.otherRepayments)} />
      <Divider />
      <FigureLine label={t('loans.household.total')} value={money(burden.total)} />
      <FigureLine label={t('loans.household.income')} value={told(proposal.householdIncome)} />
      {burden.incomePct !== undefined && (
        <FigureLine
          isTotal
          label={t('loans.household.share')}
          value={t('records.percent', {value: number(burden.incomePct)})}
        />
      )}
    </Column>
  );
}
