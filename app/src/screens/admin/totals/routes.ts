import type {Feature} from '../../../navigation/feature';
import {TotalsScreen} from './TotalsScreen';

declare module '../../../navigation/params' {
  interface RouteParams {
    Totals: undefined;
  }
}

export const totals: Feature = {
  adminScreens: {Totals: TotalsScreen},
  drawerEntries: [
    {
      order: 40,
      role: 'admin',
      label: 'backOffice.totals.title',
      icon: 'chart-bar',
      route: 'Totals',
    },
  ],
};
