import type {Feature} from '../../../navigation/feature';
import {RecoveryScreen} from './RecoveryScreen';
import {RecoveryWaiting} from './RecoveryWaiting';

declare module '../../../navigation/params' {
  interface RouteParams {
    Recovery: undefined;
  }
}

export const recovery: Feature = {
  adminScreens: {Recovery: RecoveryScreen},
  statusRows: [{order: 0, role: 'admin', Component: RecoveryWaiting}],
};
