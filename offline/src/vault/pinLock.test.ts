import {MemoryStorage} from '../testing/memoryStorage';
import {nodeCrypto} from '../testing/memoryVault';
import {IDLE_MS, IDLE_WHILE_AWAY_MS, isEasyToGuess, PinLock} from './pinLock';

const [PIN, WRONG] = ['402817', '402818'];

let phone: {storage: MemoryStorage; time: number; isRequired?: boolean; passwordAt: number};
let lock: PinLock;

async function launch(crypto = nodeCrypto) {
  lock = await PinLock.open({
    crypto,
    storage: phone.storage,
    phoneTime: () => phone.time,
    isRequired: () => phone.isRequired,
    passwordAt: () => phone.passwordAt,
  });
  return lock.status;
}

function statusAfter(ms: number, event = lock.check) {
  phone.time += ms;
  event();
  return lock.status;
}

beforeEach(async () => {
  phone = {storage: new MemoryStorage(), time: 1e12, isRequired: true, passwordAt: 1};
  expect(await launch()).toBe('unchosen');
  await lock.choose(PIN);
});

test('locks at launch, where only the PIN opens it', async () => {
  expect([lock.status, await launch()]).toEqual(['unlocked', 'locked']);
  await lock.choose(WRONG);
  expect([await lock.unlock(WRONG), await lock.unlock(PIN)]).toEqual([false, true]);
  expect(lock).toMatchObject({status: 'unlocked', triesLeft: 10});
  expect([...phone.storage.values].join()).not.toContain(PIN);
});

test('locks after five idle minutes, also if no timer ran or the clock went back', async () => {
  expect(statusAfter(IDLE_MS - 1, lock.noteActivity)).toBe('unlocked');
  expect([statusAfter(IDLE_MS - 1), statusAfter(1)]).toEqual(['unlocked', 'locked']);
  await lock.unlock(PIN);
  expect(statusAfter(IDLE_MS, lock.noteActivity)).toBe('locked');
  await lock.unlock(PIN);
  expect(statusAfter(-IDLE_MS)).toBe('locked');
});

test.each([
  [IDLE_WHILE_AWAY_MS - 1, 'unlocked'],
  [IDLE_WHILE_AWAY_MS, 'locked'],
])('after %d ms at the camera it is %s, and the photo arrives', async (ms, status) => {
  const trip = lock.whileAway(Promise.resolve('photo'));
  expect([statusAfter(ms), await trip, statusAfter(1000)]).toEqual([status, 'photo', status]);
});

test('five wrong tries bring a growing wait, and ten need the password', async () => {
  const waits: number[] = [];
  while ((await launch()) === 'locked') {
    waits.push(lock.waitMs / 1000);
    if (lock.waitMs > 0) expect(await lock.unlock(PIN)).toBe(false);
    phone.time += lock.waitMs;
    await lock.unlock(WRONG);
  }
  expect(waits).toEqual([0, 0, 0, 0, 0, 30, 60, 120, 240, 480]);
  expect([statusAfter(1e9), await lock.unlock(PIN)]).toEqual(['needsPassword', false]);
  phone.passwordAt++;
  expect(lock.status).toBe('unchosen');
});

test('a try counts although the app is killed during the check', async () => {
  await launch({...nodeCrypto, subtle: {importKey: () => Promise.reject(new Error('Killed'))}});
  await expect(lock.unlock(WRONG)).rejects.toThrow('Killed');
  await launch();
  expect(lock.triesLeft).toBe(9);
});

test('a damaged PIN needs the password', async () => {
  phone.storage.values.set('pin', '{');
  expect(await launch()).toBe('needsPassword');
});

test("follows the branch's setting, and keeps locking while that is unknown", async () => {
  phone.isRequired = undefined;
  expect(await launch()).toBe('locked');
  const statuses = [false, undefined, true].map(isRequired => {
    phone.isRequired = isRequired;
    return statusAfter(0);
  });
  expect(statuses).toEqual(['off', 'off', 'unchosen']);
});

test('runs and repeats are easy to guess', () => {
  const easy = ['000000', '123456', '567890', '654321', '121212', '123123'];
  expect([...easy, PIN, '123457'].filter(isEasyToGuess)).toEqual(easy);
});
