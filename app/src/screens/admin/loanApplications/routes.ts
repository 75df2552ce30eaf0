import type {Feature} from '../../../navigation/feature';
import {LoanApplicationsScreen} from './LoanApplicationsScreen';

declare module '../../../navigation/params' {
  interface RouteParams {
    LoanApplications: undefined;
  }
}

export const loanApplications: Feature = {
  adminScreens: {LoanApplications: LoanApplicationsScreen},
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
