import type {Feature} from '../../../navigation/feature';
import {LoanApplicationsScreen} from './LoanApplicationsScreen';
import {LoansWaiting} from './LoansWaiting';

declare module '../../../navigation/params' {
  interface RouteParams {
    LoanApplications: undefined;
  }
}

export const loanApplications: Feature = {
  adminScreens: {LoanApplications: LoanApplicationsScreen},
  statusRows: [{order: 2, role: 'admin', Component: LoansWaiting}],
  drawerEntries: [
    {
      order: 20,
      role: 'admin',
      label: 'backOffice.applications.title',
      icon: 'clipboard-check',
      route: 'LoanApplications',
    },
  ],
};
