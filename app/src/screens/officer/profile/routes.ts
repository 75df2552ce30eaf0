import type {Feature} from '../../../navigation/feature';
import {ClientScreen} from './ClientScreen';
import {EditAddressScreen} from './EditAddressScreen';
import {EditClientScreen} from './EditClientScreen';
import {EditIdentifierScreen} from './EditIdentifierScreen';
import {MoveClientScreen} from './MoveClientScreen';

declare module '../../../navigation/params' {
  interface RouteParams {
    EditClient: {clientId: string};
    MoveClient: {clientId: string};
    EditIdentifier: {clientId: string; identifierId?: string};
    EditAddress: {clientId: string; addressId?: string};
  }
}

export const profile: Feature = {
  screens: {
    Client: ClientScreen,
    EditClient: EditClientScreen,
    MoveClient: MoveClientScreen,
    EditIdentifier: EditIdentifierScreen,
    EditAddress: EditAddressScreen,
  },
};
