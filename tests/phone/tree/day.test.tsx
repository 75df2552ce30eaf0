// One phone through one day. Each test goes on from where the one before it ended.
import notifee from '@notifee/react-native';
import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native/pure';
import {Linking, Platform, View} from 'react-native';
import * as permissions from 'react-native-permissions';
import Share from 'react-native-share';
import {secureCode} from '@field/core/testing/aadhaarCodes';
import {madeUpAadhaar} from '@field/server/sample/people';
import {hardware} from './hardware';
import {
  backToHome,
  expectNoStrayText,
  fill,
  open,
  openApp,
  returnToApp,
  see,
  setOnline,
  signOut,
  tap,
  workspace,
} from './phone';
import {declaredRoutes, openEveryRoute} from './routes';
import {startServer} from './server';

const isAndroid = Platform.OS === 'android';
const errors = jest.spyOn(console, 'error');
const opened: string[] = [];
let server: Awaited<ReturnType<typeof startServer>>;

beforeAll(async () => {
  server = await startServer();
});
afterEach(() => expect(errors.mock.calls.splice(0)).toEqual([]));
afterAll(async () => {
  screen.unmount();
  await server.close();
});

const clientNamed = async (name: string) =>
  (await server.records('client')).find(({displayName}) => displayName === name);

/** Leaves a conflict in the queue. */
async function editAgainst(username: string, lastName: string) {
  const {id, version} = (await server.records('client')).find(
    ({firstName}) => firstName === 'Zoya',
  );
  const payload = {lastName};
  setOnline(false);
  await server.push(username, {
    entity: 'client',
    op: 'update',
    recordId: id,
    baseVersion: version,
    payload,
  });
  await open('EditClient', {clientId: id});
  await fill('Last name', 'Tirkey');
  await tap('Save');
  await see('1 pending change');
  setOnline(true);
  const {store} = await workspace();
  await waitFor(() => expect(store.pendingChanges).toMatchObject([{state: 'conflict'}]));
}

test('a string outside Text is a failure', () => {
  render(<View> </View>);
  expect(expectNoStrayText).toThrow();
  screen.unmount();
});

test("an officer types the server's address and signs in", async () => {
  hardware.credentials = {username: 'ravi', password: server.password};
  openApp();
  await tap('Sign in');
  await fill(/server/i, server.url);
  await tap('Save');
  await tap('Sign in');
  await see(/Last sync/);
});

test('a client is onboarded offline, and reaches the server on reconnecting', async () => {
  setOnline(false);
  await see(/^Offline/);
  await tap('New client');
  await fill('First name', 'Zoya');
  await fill('Last name', 'Oraon');
  await fill('Date of birth', '05031990');
  await tap('Female', 'radio');
  await tap('Next');
  await fill('Aadhaar number', madeUpAadhaar(900_000));
  await tap('Next');
  await fill('Village', 'Rampur');
  await fill('District', 'Gaya');
  await tap('Next');
  await tap('Submit');
  await see('Add another');
  await backToHome();
  await see('1 pending change');
  expect(await clientNamed('Zoya Oraon')).toBeUndefined();

  setOnline(true);
  await see(/^(0|No) pending changes/);
  expect(await clientNamed('Zoya Oraon')).toMatchObject({status: 'pending'});
});

test("today's sheet is submitted, and its cash is posted", async () => {
  const {store, today} = await workspace();
  const [{id: centerId}] = store.book.find('center', 'name', 'Rampur East');
  await open('Sheet', {centerId, date: today.get()});
  await tap('Submit sheet');
  await tap('Confirm');
  await see(/^Synced$/);
  const sheets = await server.records('collectionSheet');
  const sheet = sheets.find(each => each.centerId === centerId && each.meetingDate === today.get());
  expect(sheet.collectedTotal).toBeGreaterThan(0);
  await backToHome();
});

test('tracking and sync go on when the system destroys the screens', async () => {
  const before = await workspace();
  await tap('Start Day');
  await see('Stop Day');
  setOnline(false);
  screen.unmount();

  const {id, version} = await clientNamed('Zoya Oraon');
  const payload = {lastName: 'Munda'};
  await server.push('priya', {
    entity: 'client',
    op: 'update',
    recordId: id,
    baseVersion: version,
    payload,
  });
  setOnline(true);
  await waitFor(() => expect(before.store.book.get('client', id)).toMatchObject(payload));
  expect(hardware.events.listenerCount('fix')).toBe(1);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();

  openApp();
  await tap('Stop Day');
  await waitFor(() => expect(hardware.events.listenerCount('fix')).toBe(0));
  expect((await workspace()) === before).toBe(true);
});

test('a blocked camera is asked for once, and scans a card after it has been allowed', async () => {
  const [request, check] = [jest.mocked(permissions.request), jest.mocked(permissions.check)];
  await tap('New client');
  request.mockClear().mockResolvedValueOnce('blocked');
  await tap(/^Scan/);
  await see('Open settings');
  check.mockResolvedValue('denied');
  await returnToApp();
  expect(request).toHaveBeenCalledTimes(1);
  await see('Open settings');

  check.mockResolvedValue('granted');
  await returnToApp();
  const camera = await waitFor(() => screen.UNSAFE_getByType('Camera' as any));
  const nativeEvent = {codeStringValue: secureCode()};
  await act(async () => fireEvent(camera, 'readCode', {nativeEvent}));
  await screen.findByDisplayValue(/^Phulmani/);
  await backToHome();
});

test('"Check this phone" says what to mend, and shares a report that names nobody', async () => {
  hardware.freeBytes = 50e6;
  jest.mocked(notifee.isBatteryOptimizationEnabled).mockResolvedValue(true);
  jest.spyOn(hardware.keychain, 'set').mockImplementationOnce(() => {
    throw new Error('Keystore locked');
  });
  await open('About');
  await tap(/Check this phone/);
  await see(`${isAndroid ? 3 : 2} things need attention`);
  await see(/^Only 50 MB are free/);
  if (isAndroid) {
    jest.mocked(Linking.sendIntent).mockResolvedValue();
    await tap('Open settings for Battery');
    expect(Linking.sendIntent).toHaveBeenCalledWith(expect.stringContaining('BATTERY'));
  }
  await tap('Share report');
  const [{message}] = jest.mocked(Share.open).mock.lastCall;
  expect(message).toContain(isAndroid ? 'Acme A1, Android 11' : 'iPhone, iOS 18.0');
  expect(message).toMatch(/Keychain: Failed.*Keystore locked[^]*Server: Works[^]*within 12 m/);
  expect(message).not.toMatch(/Zoya|Ravi|24\.79|84\.99/);

  hardware.freeBytes = 4e9;
  jest.mocked(notifee.isBatteryOptimizationEnabled).mockResolvedValue(false);
  await tap('Check again');
  await tap('Take a test photo');
  await tap('Take photo');
  await see('Everything works');
  await backToHome();
});

test("each of the officer's routes opens", async () => {
  await editAgainst('priya', 'Kujur');
  opened.push(...(await openEveryRoute()));
});

test("each of the administrator's routes opens, which leaves none unopened", async () => {
  await signOut();
  hardware.credentials.username = 'priya';
  await tap('Sign in');
  await see(/Last sync/);
  await editAgainst('ravi', 'Ekka');
  opened.push(...(await openEveryRoute()));
  expect(new Set(opened)).toEqual(new Set(declaredRoutes()));
});

test('a PIN hides the screens until it has been chosen', async () => {
  const [{id, version}] = await server.records('branchSettings');
  const payload = {requiresPin: true};
  await server.push('priya', {
    entity: 'branchSettings',
    op: 'update',
    recordId: id,
    baseVersion: version,
    payload,
  });
  await returnToApp();
  for (const title of ['Choose a PIN', 'Enter it once more']) {
    await see(title);
    expect(screen.queryByText(/Last sync/)).toBeNull();
    for (const digit of '402817') await tap(digit);
  }
  await see(/Last sync/);
});
