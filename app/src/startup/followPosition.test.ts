import notifee from '@notifee/react-native';
import {AppState, Platform} from 'react-native';
import {located} from '../device/location.types';
import {followPosition} from './followPosition';

let mockReport: (outcome: unknown) => void;

jest.mock('../device/locationSource', () => ({
  locationPermission: async () => 'granted',
  startFixes(report: typeof mockReport) {
    mockReport = report;
    return () => {};
  },
}));

const settled = () => new Promise(resolve => setImmediate(resolve));
const move = () => mockReport(located({latitude: 24.79, longitude: 85, accuracy: 10}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'active';
});

test('after Stop Day the notification is gone, and a late position is not passed on', async () => {
  const onFix = jest.fn();
  const stop = followPosition(onFix, jest.fn());
  await settled();
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({title: 'Recording your path'}),
  );
  move();
  stop();
  move();
  expect(onFix).toHaveBeenCalledTimes(1);
  expect(notifee.stopForegroundService).toHaveBeenCalled();
  expect(notifee.cancelNotification).toHaveBeenCalled();
});

test('she is told when the service could not start', async () => {
  jest.mocked(notifee.displayNotification).mockRejectedValueOnce(new Error('Refused'));
  const onProblem = jest.fn();
  const stop = followPosition(jest.fn(), onProblem);
  await settled();
  move();
  expect(onProblem).toHaveBeenLastCalledWith('foregroundOnly');
  stop();
});
