import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {openStorage} from './storage';

const entries = (count: number) =>
  Object.fromEntries(Array.from({length: count}, (_, index) => [`key${index}`, `${index}`]));

test('stores with different names do not see each other', async () => {
  await openStorage('asha').setItem('client', 'Meena');
  expect(await openStorage('asha').getMany(['client', 'none'])).toEqual({
    client: 'Meena',
    none: null,
  });
  expect(await openStorage('ravi').getAllKeys()).toEqual([]);
});

test('a slow write is not overtaken by a later one', async () => {
  const native = createAsyncStorage('order');
  const write = native.setItem;
  jest.spyOn(native, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve));
    await write(key, value);
  });
  const storage = openStorage('order');
  await Promise.all([storage.setItem('phone', 'old'), storage.setItem('phone', 'new')]);
  expect(await storage.getItem('phone')).toBe('new');
});

test('a failed write is reported, and later ones still run', async () => {
  jest.spyOn(createAsyncStorage('full'), 'setMany').mockRejectedValueOnce(new Error('disk full'));
  const storage = openStorage('full');
  await expect(storage.setMany({a: '1'})).rejects.toThrow('disk full');
  await storage.setMany({b: '2'});
  expect(await storage.getAllKeys()).toEqual(['b']);
});

test('reads and removals stay within the variables that an old SQLite allows', async () => {
  const native = createAsyncStorage('many');
  await native.setMany(entries(2500));
  const calls = [jest.spyOn(native, 'getMany'), jest.spyOn(native, 'removeMany')];
  const storage = openStorage('many');
  const keys = await storage.getAllKeys();

  expect(await storage.getMany(keys)).toEqual(entries(2500));
  await storage.removeMany(keys);
  expect(await storage.getAllKeys()).toEqual([]);
  for (const call of calls) {
    expect(call.mock.calls.map(([batch]) => batch.length)).toEqual([999, 999, 502]);
  }
});

test('a write too large for one transaction is refused whole', async () => {
  await expect(openStorage('large').setMany(entries(1000))).rejects.toThrow('at most 999');
  expect(await openStorage('large').getAllKeys()).toEqual([]);
});
