import type {Book} from '@field/core/records/book';
import type {LedgerLine} from '@field/core/lending/ledgerLine';
import type {LoanAccount} from '@field/core/lending/loanAccount';
import {aprOf} from '@field/core/lending/apr';
import {installmentsOf} from '@field/core/lending/schedule';
import {
  feeOf,
  installmentOf,
  interestOf,
  type LoanTerms,
  type Pricing,
  totalRepayable,
} from '@field/core/lending/terms';
import type {Formats} from '@field/core/values/formats';

export const loanName = (book: Book, loan: LoanAccount, {t, money, date}: Formats) =>
  t('accounts.ledger.loanName', {
    product: book.get('loanProduct', loan.productId)?.name ?? t('accounts.loan.title'),
    principal: money(loan.principal),
    date: date(loan.disbursedOn ?? loan.appliedOn),
  });

export const lineKindText = ({kind, recoveredAmount = 0}: LedgerLine, {t}: Formats) =>
  t(`accounts.ledger.kind.${recoveredAmount > 0 ? 'recovery' : kind}`);

const COST_FIGURES = [
  'installment',
  'lastInstallment',
  'term',
  'rate',
  'interest',
  'total',
  'fee',
  'apr',
] as const;

/** What a loan costs. One that has its own interest does not show its product's rate. */
export function costFigures(terms: LoanTerms & Pricing, {t, money, number}: Formats) {
  const installment = installmentOf(terms);
  const last = installmentsOf(terms).at(-1) ?? installment;
  const apr = aprOf(terms);
  const values = {
    installment: money(installment),
    lastInstallment: last !== installment && money(last),
    term: t(`accounts.loan.termValue.${terms.frequency}`, {count: terms.termCount}),
    rate:
      terms.totalInterest === undefined &&
      t('products.rateValue', {rate: number(terms.annualRatePct)}),
    interest: money(interestOf(terms)),
    total: money(totalRepayable(terms)),
    fee: money(feeOf(terms)),
    apr: apr !== undefined && t('records.percent', {value: number(apr)}),
  };
  return COST_FIGURES.flatMap(field => {
    const value = values[field];
    return value ? {field, label: t(`accounts.loan.${field}`), value} : [];
  });
}

export const meetingAmountText = (amount: number | undefined, {t, money}: Formats) =>
  amount
    ? t('accounts.savings.perMeeting', {amount: money(amount)})
    : t('accounts.savings.noSetAmount');
