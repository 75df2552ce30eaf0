import {Linking, Platform} from 'react-native';
import type {OpenSettings} from './settings.types';

const ANDROID_PAGES = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

export const openSettings: OpenSettings = (page = 'app') => {
  // iOS lets an app open only its own page.
  const opening =
    Platform.OS === 'android' && page !== 'app'
      ? Linking.sendIntent(ANDROID_PAGES[page])
      : Linking.openSettings();
  return opening.then(
    () => true,
    () => false,
  );
};
