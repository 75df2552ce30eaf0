import type {Feature} from '../../../navigation/feature';
import {OfficerScreen} from './OfficerScreen';
import {OfficersScreen} from './OfficersScreen';

declare module '../../../navigation/params' {
  interface RouteParams {
    Officers: undefined;
    Officer: {officerId: string};
  }
}

export const officers: Feature = {
  adminScreens: {Officers: OfficersScreen, Officer: OfficerScreen},
  drawerEntries: [
    {order: 10, role: 'admin', label: 'officers.title', icon: 'account-tie', route: 'Officers'},
  ],
};
