import type {LoanToBringOver} from '../lending/broughtOver';
import type {LoanProduct} from '../lending/loanProduct';
import {type LoanTerms, MAX_TERM, totalRepayable, withInterest} from '../lending/terms';
import type {IsoDate} from '../values/dates';
import {sumAmounts} from '../values/money';
import type {Column} from './columns';
import type {ReadRow, Values} from './rowValues';
import type {Note, RegisterProblem} from './texts';

export type RowLoan = {
  row: number;
  product: LoanProduct;
  terms: Omit<LoanToBringOver, 'clientId' | 'asOf'>;
};

type Outcome = {loan?: RowLoan; problem?: RegisterProblem; note?: Note};
type Balance = {outstanding?: number} & Omit<Outcome, 'loan'>;

/** Registers round to whole units of money. */
const differ = (a: number, b: number) => Math.abs(a - b) >= 1;

function balanceOf(values: Values, terms: LoanTerms): Balance {
  const [{principal}, total] = [terms, totalRepayable(terms)];
  const {paid, principalOutstanding} = values;
  for (const column of ['outstanding', 'paid'] as const) {
    if ((values[column] ?? 0) > total)
      return {problem: {code: 'aboveLoan', column, params: {max: total}}};
  }
  if ((principalOutstanding ?? 0) > principal) {
    return {
      problem: {code: 'abovePrincipal', column: 'principalOutstanding', params: {max: principal}},
    };
  }
  const byPaid = paid === undefined ? undefined : sumAmounts([total, -paid]);
  const byPrincipal =
    principalOutstanding === undefined ? undefined : withInterest(principalOutstanding, terms);
  const outstanding = values.outstanding ?? byPaid ?? byPrincipal;
  if (outstanding === undefined) return {};
  // What was paid may be principal alone, so it stands only if the other balance bears it out.
  const other = values.outstanding ?? byPrincipal ?? outstanding;
  if (paid !== undefined && differ(paid + other, total)) {
    const params = {sum: sumAmounts([paid, other]), total};
    return {problem: {code: 'balancesDisagree', column: 'paid', params}};
  }
  const isPrincipalUnused = differ(byPrincipal ?? outstanding, outstanding);
  return {outstanding, note: isPrincipalUnused ? {code: 'principalDiffers'} : undefined};
}

export type LoanSetting = {
  asOf: IsoDate;
  productNamed(name: string): LoanProduct | undefined;
  /** Where a missing balance is reported. */
  balanceColumn: Column;
};

/** The running loan of a row that has one. */
export function loanOf({number: row, values}: ReadRow, setting: LoanSetting): Outcome {
  const {asOf, productNamed, balanceColumn} = setting;
  const {principal, termCount: term, disbursedOn, loanNumber, totalInterest} = values;
  const refused = (column: Column, code: RegisterProblem['code'], params?: Note['params']) => ({
    problem: {row, column, code, params},
  });
  if (!values.product) return refused('product', 'required');
  if (!principal) return refused('principal', 'required');
  if (!term) return refused('termCount', 'required');
  if (!disbursedOn) return refused('disbursedOn', 'required');
  const product = productNamed(values.product);
  if (!product) return refused('product', 'unknownProduct', {name: values.product});
  const {annualRatePct, frequency} = product;
  const {count: termCount, unit = frequency} = term;
  if (unit !== frequency) return refused('termCount', 'termInOtherUnit', {frequency});
  if (termCount < 1 || termCount > MAX_TERM) {
    return refused('termCount', 'termOutOfRange', {min: 1, max: MAX_TERM});
  }
  if (disbursedOn > asOf) return refused('disbursedOn', 'afterAsOf', {asOf});

  const terms = {principal, termCount, totalInterest};
  const {outstanding, problem, note} = balanceOf(values, {annualRatePct, frequency, ...terms});
  if (problem) return {problem: {...problem, row}};
  if (outstanding === undefined) return refused(balanceColumn, 'noBalance');
  if (outstanding === 0) return {note: {code: 'repaidLoan', row}};
  const agreedInstallment = values.installment || undefined;
  return {
    loan: {
      row,
      product,
      terms: {disbursedOn, outstanding, loanNumber, agreedInstallment, ...terms},
    },
    note: note && {...note, row},
  };
}
