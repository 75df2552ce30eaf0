import type {Feature} from '../../../navigation/feature';
import {SyncScreen} from './SyncScreen';
import {SyncTile} from './SyncTile';

export const sync: Feature = {
  screens: {Sync: SyncScreen},
  tiles: [{order: 60, Component: SyncTile}],
};
