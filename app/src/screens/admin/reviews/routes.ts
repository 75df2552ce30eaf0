import type {Feature} from '../../../navigation/feature';
import {ReviewListScreen} from './ReviewListScreen';
import {ReviewsWaiting} from './ReviewsWaiting';

declare module '../../../navigation/params' {
  interface RouteParams {
    Reviews: undefined;
  }
}

export const reviews: Feature = {
  adminScreens: {Reviews: ReviewListScreen},
  statusRows: [{order: 1, role: 'admin', Component: ReviewsWaiting}],
  drawerEntries: [
    {order: 30, role: 'admin', label: 'reviews.title', icon: 'inbox-arrow-down', route: 'Reviews'},
  ],
};
