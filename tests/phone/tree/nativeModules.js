// Stand-ins for the native modules that app/jest.setup.js leaves out.
const {writeFileSync} = require('node:fs');
const {gzipSync} = require('node:zlib');
const {AppState, NativeModules, Platform} = require('react-native');
const {signInForm} = require('@field/server/testing/signInForm');
const {hardware, listen} = require('./hardware');

require('react-native-gesture-handler/jestSetup');

const networkState = () => ({type: 'cellular', isConnected: hardware.isOnline});

function newPhoto() {
  const path = `${require('@dr.pogodin/react-native-fs').CachesDirectoryPath}/shot.jpg`;
  writeFileSync(path, Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9]));
  return {uri: `file://${path}`, name: 'shot.jpg'};
}

const STAND_INS = {
  'react-native-worklets': () => require('react-native-worklets/src/mock'),
  'react-native-reanimated': () => require('react-native-reanimated/mock'),
  'react-native-safe-area-context': () =>
    require('react-native-safe-area-context/jest/mock').default,
  'react-native-quick-crypto': () => require('../../../app/__mocks__/react-native-quick-crypto'),
  'react-native-blob-util': () => ({}),
  '@react-native-community/datetimepicker': () => 'DatePicker',
  'react-native-image-crop-picker': () => ({}),
  '@react-native-community/image-editor': () => ({}),
  '@react-native-documents/picker': () => ({errorCodes: {}, types: {}}),
  '@sentry/react-native': () => ({addBreadcrumb() {}, captureException() {}, setUser() {}}),
  'react-native-maps': () => ({__esModule: true, default: 'Map', Marker: 'Pin', Polyline: 'Line'}),

  '@dr.pogodin/react-native-fs': () => ({
    ...require('../../../app/__mocks__/@dr.pogodin/react-native-fs'),
    getFSInfo: async () => ({freeSpace: hardware.freeBytes}),
  }),

  'react-native-camera-kit': () => ({
    CameraType: {Back: 'back'},
    Camera({ref, ...props}) {
      ref.current = {capture: async () => newPhoto()};
      return require('react').createElement('Camera', props);
    },
  }),

  'react-native-keychain': () => ({
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({service}) =>
      hardware.keychain.has(service) && {password: hardware.keychain.get(service)},
    setGenericPassword: async (_name, secret, {service}) => hardware.keychain.set(service, secret),
    resetGenericPassword: async ({service}) => hardware.keychain.delete(service),
  }),

  'react-native-app-auth': () => ({
    async authorize({serviceConfiguration, redirectUrl}) {
      const {origin, pathname} = new URL(serviceConfiguration.authorizationEndpoint);
      const form = signInForm(origin, redirectUrl);
      const {authorization} = await form.submit(hardware.credentials, pathname);
      return {authorizationCode: authorization.code, codeVerifier: authorization.codeVerifier};
    },
  }),

  '@react-native-community/netinfo': () => ({
    configure() {},
    refresh: async () => hardware.events.emit('network'),
    addEventListener(listener) {
      listener(networkState());
      return listen('network', () => listener(networkState()));
    },
  }),

  '@react-native-community/geolocation': () => ({
    setRNConfiguration() {},
    watchPosition(onFix) {
      setTimeout(() => hardware.events.emit('fix'));
      return listen('fix', () => onFix({coords: hardware.position, timestamp: Date.now()}));
    },
    clearWatch: stop => stop(),
  }),
};

for (const [name, standIn] of Object.entries(STAND_INS)) jest.doMock(name, standIn);

const constants = {
  ...NativeModules.PlatformConstants.getConstants(),
  ...(Platform.OS === 'android'
    ? {Version: 30, Release: '11', Manufacturer: 'Acme', Model: 'A1'}
    : {osVersion: '18.0'}),
};
NativeModules.PlatformConstants.getConstants = () => constants;

AppState.currentState = 'active';
AppState.addEventListener = (type, listener) => ({
  remove: listen(type === 'change' ? 'appState' : type, listener),
});

// The phone's networking: it fails in airplane mode, and compresses a body that is marked so.
const send = global.fetch;
global.fetch = async (...args) => {
  if (!hardware.isOnline) throw new TypeError('Failed to fetch');
  const request = new Request(...args);
  const isMarked = request.headers.get('content-encoding') === 'gzip';
  return send(request, isMarked ? {body: gzipSync(await request.clone().text())} : undefined);
};

// The app runs for as long as its process does, so its timers are ended with the test file.
const timers = [];
for (const name of ['setTimeout', 'setInterval']) {
  const start = global[name];
  global[name] = (...args) => {
    timers.push(start(...args));
    return timers.at(-1);
  };
}
afterAll(() => {
  timers.forEach(clearTimeout);
  global.setTimeout = global.setInterval = () => {};
});
