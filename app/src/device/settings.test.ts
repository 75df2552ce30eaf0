import {Linking, Platform} from 'react-native';
import {openSettings} from './settings';

test("Android opens the page asked for, and says when it can't", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(Linking.sendIntent).mockResolvedValueOnce().mockRejectedValueOnce(new Error('none'));
  expect(await openSettings('location')).toBe(true);
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  expect(await openSettings('battery')).toBe(false);
});

test("iOS opens the app's own page", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(Linking.openSettings).mockResolvedValueOnce();
  expect(await openSettings('location')).toBe(true);
  expect(Linking.openSettings).toHaveBeenCalled();
});
