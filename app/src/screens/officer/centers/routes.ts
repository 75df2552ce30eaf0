import type {Feature} from '../../../navigation/feature';
import {GroupScreen} from '../groups/GroupScreen';
import {CenterFormScreen} from './CenterFormScreen';
import {CenterScreen} from './CenterScreen';
import {CentersScreen} from './CentersScreen';
import {CentersTile, MyCenters} from './homeParts';

declare module '../../../navigation/params' {
  interface RouteParams {
    CenterForm: {centerId?: string};
  }
}

export const centers: Feature = {
  screens: {
    Centers: CentersScreen,
    Center: CenterScreen,
    CenterForm: CenterFormScreen,
    Group: GroupScreen,
  },
  tiles: [{order: 20, Component: CentersTile}],
  sections: [{order: 20, Component: MyCenters}],
};
