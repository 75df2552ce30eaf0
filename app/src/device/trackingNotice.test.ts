import notifee, {AndroidForegroundServiceType} from '@notifee/react-native';
import {AppState, Platform} from 'react-native';
import {checkMultiple, requestNotifications} from 'react-native-permissions';
import {hideTrackingNotice, showTrackingNotice} from './trackingNotice';

jest.mock('@react-native-community/geolocation', () => ({}));

const TEXT = {title: 'Recording your path', body: 'Until Stop Day', channelName: 'Path'};

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'active';
});

test('runs as a location service, even when notifications are refused', async () => {
  jest.mocked(requestNotifications).mockResolvedValueOnce({status: 'blocked', settings: {}});
  expect(await showTrackingNotice(TEXT)).toBe('shown');
  expect(jest.mocked(notifee.displayNotification).mock.lastCall![0]).toMatchObject({
    title: TEXT.title,
    android: {
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
    },
  });
  await hideTrackingNotice();
  expect(notifee.stopForegroundService).toHaveBeenCalled();
});

test.each([
  ['in the background', () => (AppState.currentState = 'background')],
  ['without location', () => jest.mocked(checkMultiple).mockResolvedValueOnce({})],
])('does not start %s, where Android would kill the app', async (_title, arrange) => {
  arrange();
  expect(await showTrackingNotice(TEXT)).toBe('failed');
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('does not appear after the day was stopped', async () => {
  await Promise.all([showTrackingNotice(TEXT), hideTrackingNotice()]);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test("reports the library's failure", async () => {
  jest.mocked(notifee.displayNotification).mockRejectedValueOnce(new Error('no channel'));
  expect(await showTrackingNotice(TEXT)).toBe('failed');
});

test('iOS needs none', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(await showTrackingNotice(TEXT)).toBe('notNeeded');
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
