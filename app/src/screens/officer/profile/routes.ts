import type {Feature} from '../../../navigation/feature';
import {ClientScreen} from './ClientScreen';

declare module '../../../navigation/params' {
  interface RouteParams {
    EditClient: {clientId: string};
    MoveClient: {clientId: string};
    EditIdentifier: {clientId: string; identifierId?: string};
    EditAddress: {clientId: string; addressId?: string};
  }
}

export const profile: Feature = {
  screens: {Client: ClientScreen},
};
