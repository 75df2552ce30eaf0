import type {Feature} from '../../navigation/feature';
import {AboutScreen} from './AboutScreen';

export const about: Feature = {
  screens: {About: AboutScreen},
  drawerEntries: [{order: 90, label: 'about.title', icon: 'information', route: 'About'}],
};
