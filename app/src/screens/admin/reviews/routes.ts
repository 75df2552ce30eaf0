import type {Feature} from '../../../navigation/feature';
import {ReviewListScreen} from './ReviewListScreen';

declare module '../../../navigation/params' {
  interface RouteParams {
    Reviews: undefined;
  }
}

export const reviews: Feature = {
  adminScreens: {Reviews: ReviewListScreen},
  drawerEntries: [
    {order: 30, role: 'admin', label: 'reviews.title', icon: 'inbox-arrow-down', route: 'Reviews'},
  ],
};
