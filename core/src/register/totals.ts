import {mapValues} from 'es-toolkit/object/mapValues';
import {wasDisbursed} from '../lending/dues';
import type {Lateness, PlacedLoan} from '../lending/lateness';
import type {Book} from '../records/book';
import {sumAmounts} from '../values/money';
import type {Step} from './plan';
import type {ImportTotals} from './wire';

const NO_TOTALS: ImportTotals = {
  centers: 0,
  groups: 0,
  clients: 0,
  loans: 0,
  loansInArrears: 0,
  savingsAccounts: 0,
  outstanding: 0,
  arrears: 0,
  savings: 0,
};

export const addTotals = (all: ImportTotals[]): ImportTotals =>
  mapValues(NO_TOTALS, (_, key) => sumAmounts(all.map(totals => totals[key])));

/** What some steps have added, read from the records as the rules left them. */
export function totalsOf(
  steps: Step[],
  book: Book,
  latenessOf: (loan: PlacedLoan) => Lateness,
): ImportTotals {
  const idsOf = (entity: Step['entity']) =>
    steps.filter(step => step.entity === entity && step.op === 'create').map(step => step.recordId);
  const loans = idsOf('loanAccount').flatMap(id => book.get('loanAccount', id) ?? []);
  const arrears = loans.filter(wasDisbursed).map(loan => latenessOf(loan).arrears);
  const balances = idsOf('savingsAccount').map(id => book.get('savingsAccount', id)?.balance ?? 0);
  return {
    centers: idsOf('center').length,
    groups: idsOf('group').length,
    clients: idsOf('client').length,
    loans: loans.length,
    loansInArrears: arrears.filter(Boolean).length,
    savingsAccounts: balances.length,
    outstanding: sumAmounts(loans.map(loan => loan.outstanding)),
    arrears: sumAmounts(arrears),
    savings: sumAmounts(balances),
  };
}
