import type {Feature} from '../../../navigation/feature';
import {ClientsScreen} from './ClientsScreen';
import {ClientsTile} from './ClientsTile';

export const clients: Feature = {
  screens: {Clients: ClientsScreen},
  tiles: [{order: 10, Component: ClientsTile}],
};
