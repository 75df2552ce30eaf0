import {DeviceEventEmitter} from 'react-native';
import {watchConnectivity} from './connectivity';

// The library itself runs here, on a stand-in for its native module.
let mockNetwork: object;
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  __esModule: true,
  default: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => mockNetwork,
  },
}));

const server = jest.spyOn(global, 'fetch');
const answers = (status: number) => server.mockResolvedValue(new Response(null, {status}));
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function setConnected(isConnected: boolean) {
  mockNetwork = {...mockNetwork, isConnected};
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', mockNetwork);
  await pass();
}

beforeEach(() => {
  jest.useFakeTimers();
  server.mockClear();
  answers(204);
  mockNetwork = {type: 'wifi', isConnected: true, isInternetReachable: true};
});

test('reports each change once, and probes only our own server', async () => {
  const listener = jest.fn();
  const stop = watchConnectivity('https://branch.test/', listener);
  await pass();
  await setConnected(false);
  await setConnected(true);
  stop();

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(new Set(server.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://branch.test/health']),
  );
});

test('a signal with no way to the server is offline until the server answers', async () => {
  server.mockRejectedValue(new TypeError('Network request failed'));
  const listener = jest.fn();
  const stop = watchConnectivity('https://branch.test', listener);
  await pass();
  expect(listener).toHaveBeenLastCalledWith(false);

  answers(204);
  await pass(10_000);
  expect(listener).toHaveBeenLastCalledWith(true);
  stop();
});

test('a captive portal is offline', async () => {
  answers(200);
  const listener = jest.fn();
  const stop = watchConnectivity('https://branch.test', listener);
  await pass();
  stop();
  expect(listener.mock.calls.flat()).toEqual([false]);
});

test('a server that answers is online, whatever Android thinks of the internet', async () => {
  const listener = jest.fn();
  const stop = watchConnectivity('https://branch.test', listener);
  await pass();
  mockNetwork = {...mockNetwork, isInternetReachable: false};
  await setConnected(true);
  stop();
  expect(listener.mock.calls.flat()).toEqual([true]);
});

test('stopping ends the probes, even in the middle of one', async () => {
  const listener = jest.fn();
  watchConnectivity('https://branch.test', listener)();
  server.mockClear();
  await pass(300_000);
  expect(server).not.toHaveBeenCalled();
  expect(listener).not.toHaveBeenCalled();
});
