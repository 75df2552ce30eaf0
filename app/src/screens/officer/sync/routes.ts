import type {Feature} from '../../../navigation/feature';
import {StuckSaveScreen} from './StuckSaveScreen';
import {SyncScreen} from './SyncScreen';
import {SyncTile} from './SyncTile';

export const sync: Feature = {
  screens: {Sync: SyncScreen, StuckSave: StuckSaveScreen},
  tiles: [{order: 60, Component: SyncTile}],
};
