import type {Change} from '../records/change';
import type {NewId} from '../records/ids';
import type {EntityName, Fields} from '../records/record';
import type {Problem} from '../problems/problem';
import type {IsoDate} from '../values/dates';
import {sumAmounts} from '../values/money';
import {lastInstallmentOf, type LoanTerms, type Pricing, pricingOf, totalRepayable} from './terms';

type Creation = Pick<Change, 'entity' | 'recordId'> & {op: 'create'; payload: Fields};

/** `asOf` is the day on which the other books gave these balances. */
type Account = {clientId: string; asOf: IsoDate};

export type LoanToBringOver = Account &
  Pick<LoanTerms, 'principal' | 'termCount' | 'agreedInstallment' | 'totalInterest'> & {
    loanNumber?: string;
    disbursedOn: IsoDate;
    /** Principal and interest together. */
    outstanding: number;
  };

export type SavingsToBringOver = Account & {balance: number; meetingAmount?: number};

const creation = (entity: EntityName, recordId: string, payload: Fields): Creation => ({
  op: 'create',
  entity,
  recordId,
  payload,
});

export function checkAgreedInstallment(terms: LoanTerms): Problem | undefined {
  const {agreedInstallment} = terms;
  if (agreedInstallment === undefined) return undefined;
  const last = lastInstallmentOf(terms);
  if (last > 0 && last < 2 * agreedInstallment) return undefined;
  const params = {total: totalRepayable(terms), term: terms.termCount};
  return {code: 'installmentMisfit', field: 'agreedInstallment', params};
}

/** The changes that enter a running loan: the loan, and an opening line for what it has repaid. */
export function bringOverLoan(
  {asOf, outstanding, ...loan}: LoanToBringOver,
  product: Pricing & {id: string},
  newId: NewId,
): Creation[] {
  const fields = {productId: product.id, status: 'disbursed', broughtOverOn: asOf, ...loan};
  const account = creation('loanAccount', newId(), fields);
  const loanAmount = sumAmounts([
    totalRepayable(Object.assign(pricingOf(product), loan)),
    -outstanding,
  ]);
  if (loanAmount === 0) return [account];
  const line = {clientId: loan.clientId, loanAccountId: account.recordId, loanAmount};
  return [account, creation('ledgerLine', newId(), {kind: 'opening', date: asOf, ...line})];
}

/** The changes that enter a savings account, and an opening line for its balance. */
export function bringOverSavings(
  {clientId, asOf, balance, meetingAmount}: SavingsToBringOver,
  newId: NewId,
): Creation[] {
  const account = creation('savingsAccount', newId(), {clientId, meetingAmount});
  if (balance === 0) return [account];
  const line = {clientId, savingsAccountId: account.recordId, savingsAmount: balance};
  return [account, creation('ledgerLine', newId(), {kind: 'opening', date: asOf, ...line})];
}
