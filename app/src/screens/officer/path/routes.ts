import type {Feature} from '../../../navigation/feature';
import {DayToggle, PathTile} from './homeParts';
import {PathScreen} from './PathScreen';
import {TrackingService} from './TrackingService';

export const path: Feature = {
  screens: {Path: PathScreen},
  tiles: [{order: 50, Component: PathTile}],
  statusRows: [{order: 50, Component: DayToggle}],
  services: [TrackingService],
};
