import type {Feature} from '../../../navigation/feature';
import {ApplicationScreen} from './ApplicationScreen';
import {ChangedTermsRows} from './ChangedTerms';
import {LoanScreen} from './LoanScreen';
import {SavingsScreen} from './SavingsScreen';

declare module '../../../navigation/params' {
  interface RouteParams {
    LoanApplication: {clientId: string};
    Loan: {loanId: string};
    Savings: {accountId: string};
  }
}

export const accounts: Feature = {
  screens: {LoanApplication: ApplicationScreen, Loan: LoanScreen, Savings: SavingsScreen},
  statusRows: [{order: 3, role: 'officer', Component: ChangedTermsRows}],
};
