import Geolocation from '@react-native-community/geolocation';
import {AppState, Platform} from 'react-native';
import * as permissions from 'react-native-permissions';
import {currentPosition, requestLocation, watchPosition} from './location';

const mockWatches = new Map<number, {success: Function; failure: Function}>();
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration() {},
  watchPosition: jest.fn((success, failure) => {
    const id = 1000 + mockWatches.size;
    mockWatches.set(id, {success, failure});
    return id;
  }),
  clearWatch: (id: number) => mockWatches.delete(id),
}));

const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = permissions.PERMISSIONS.ANDROID;
const SWITCHED_OFF = 'Location not available (FusedLocationProvider/settings).';
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function allow(fine: string, coarse: string) {
  const statuses: any = {[ACCESS_FINE_LOCATION]: fine, [ACCESS_COARSE_LOCATION]: coarse};
  jest.mocked(permissions.checkMultiple).mockResolvedValue(statuses);
  jest.mocked(permissions.requestMultiple).mockResolvedValue(statuses);
}

async function sendFix(accuracy: number, ageMs = 0) {
  await pass();
  const coords = {latitude: 25.3, longitude: 83, accuracy};
  mockWatches.forEach(watch => watch.success({coords, timestamp: Date.now() - ageMs}));
}

async function sendError(code: number, message = '') {
  await pass();
  mockWatches.forEach(watch => watch.failure({code, message}));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  allow('granted', 'granted');
});
afterEach(() => expect(mockWatches.size).toBe(0));

test.each([
  ['blocked', 'blocked', 'denied'],
  ['denied', 'granted', 'approximate'],
])('fine %s and coarse %s is "%s", and nothing starts', async (fine, coarse, access) => {
  allow(fine, coarse);
  const onProblem = jest.fn();
  const stop = watchPosition(() => {}, onProblem);
  expect(await requestLocation()).toBe(access);
  stop();
  expect(onProblem).toHaveBeenCalledWith(access);
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test('reduced accuracy on iOS is approximate', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(permissions.checkLocationAccuracy).mockResolvedValueOnce('reduced');
  expect(await requestLocation()).toBe('approximate');
});

test.each([
  [SWITCHED_OFF, 'switchedOff'],
  ['No location provider available.', 'switchedOff'],
  ['Location not available (FusedLocationProvider).', 'granted'],
])('"%s" means %s', async (message, expected) => {
  const access = requestLocation();
  await sendError(2, message);
  await pass(1000);
  expect(await access).toBe(expected);
});

test('a position waits for a good fix, and does not prompt', async () => {
  const position = currentPosition();
  await sendFix(800);
  await sendFix(12);
  expect(await position).toEqual({
    kind: 'located',
    fix: {lat: 25.3, lng: 83, accuracyM: 12, at: Date.now()},
  });
  expect(permissions.requestMultiple).not.toHaveBeenCalled();
});

test('at the deadline it settles for the best fix, or for none', async () => {
  const rough = currentPosition();
  await sendFix(90);
  await sendFix(400);
  await pass(10_000);
  expect(await rough).toMatchObject({fix: {accuracyM: 90}});

  const none = currentPosition();
  await pass(10_000);
  expect(await none).toEqual({kind: 'noSignal'});
});

test("iOS's remembered and invalid positions are skipped", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const position = currentPosition();
  await sendFix(5, 3_600_000);
  await sendFix(-1);
  await sendFix(20);
  expect(await position).toMatchObject({fix: {accuracyM: 20}});
});

test('while tracking, a position comes from the watch and leaves it running', async () => {
  const onFix = jest.fn();
  const stop = watchPosition(onFix, () => {});
  await sendFix(10);
  expect(await currentPosition()).toMatchObject({fix: {accuracyM: 10}});
  await sendFix(11);
  stop();
  await sendFix(12);
  expect(onFix.mock.calls.map(([fix]) => fix.accuracyM)).toEqual([10, 11]);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

test('a watch begun with location off starts again when she returns from the settings', async () => {
  const onProblem = jest.fn();
  const stop = watchPosition(() => {}, onProblem);
  await sendError(2, SWITCHED_OFF);
  expect(onProblem).toHaveBeenCalledWith('switchedOff');

  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  await pass();
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  expect(mockWatches.size).toBe(1);
  stop();
});

test('a watch stopped at once never starts', async () => {
  watchPosition(jest.fn(), jest.fn())();
  await pass();
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

describe('a search that waits for a slow GPS', () => {
  test('takes the first fix after its deadline, however rough', async () => {
    const search = currentPosition({waitsUntil: new AbortController().signal});
    await pass(45_000);
    await sendFix(80);
    expect(await search).toMatchObject({fix: {accuracyM: 80}});
  });

  test.each([undefined, 45_000])('turns the GPS off when it is ended after %s ms', async ms => {
    const waiting = new AbortController();
    const search = currentPosition({waitsUntil: waiting.signal});
    if (ms) await pass(ms);
    waiting.abort();
    expect(await search).toEqual({kind: 'noSignal'});
  });
});
