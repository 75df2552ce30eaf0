import {createRandom} from '@field/core/testing/random';
import {Disk} from '../store/disk';
import {MemoryStorage} from '../testing/memoryStorage';
import {nodeCrypto} from '../testing/memoryVault';
import {createCipher, newKey} from './cipher';
import {SealedStorage, WrongKey} from './sealedStorage';

const KEY = newKey(nodeCrypto);

const open = async (stored: MemoryStorage, key = KEY) =>
  SealedStorage.open(stored, await createCipher(nodeCrypto, key));

const contentsOf = async (storage: SealedStorage) => storage.getMany(await storage.getAllKeys());

async function holding(entries: Record<string, string>) {
  const stored = new MemoryStorage();
  await (await open(stored)).setMany(entries);
  return stored;
}

function refuse() {
  throw new Error('No space left on device');
}

test.each([1, 2, 3])(
  'holds what a map would, through failures and launches: seed %d',
  async seed => {
    const random = createRandom(seed);
    const someKeys = () =>
      Array.from({length: random.int(1, 12)}, () => `गीता\n${random.int(0, 400)}`);
    const expected = Object.fromEntries(someKeys().map(key => [key, 'plain']));
    const stored = new MemoryStorage(new Map(Object.entries(expected)));
    let storage = await open(stored);
    for (let step = 0; step < 80; step++) {
      const [keys, roll] = [someKeys(), random.int(1, 10)];
      const entries = Object.fromEntries(keys.map(key => [key, random.pick(['', `${key} 😀`])]));
      stored.beforeWrite = roll === 1 ? refuse : undefined;
      if (roll === 1) await expect(storage.setMany(entries)).rejects.toThrow('No space');
      else if (roll === 2) storage = await open(stored);
      else if (roll <= 5) await storage.removeMany(keys.filter(key => delete expected[key]));
      else await storage.setMany(entries).then(() => Object.assign(expected, entries));
    }
    stored.beforeWrite = undefined;
    expect(Object.keys(expected).length).toBeGreaterThan(100);
    expect(await contentsOf(storage)).toEqual(expected);
    await storage.sealPlainValues();
    expect(await contentsOf(await open(stored))).toEqual(expected);
    expect([...stored.values].join()).not.toMatch(/गीता|plain/);
  },
);

test('one write is one transaction', async () => {
  const stored = await holding({a: '1'});
  const storage = await open(stored);
  stored.beforeWrite = jest.fn();
  await storage.setMany({a: '2', b: '3'});
  expect(stored.beforeWrite).toHaveBeenCalledTimes(1);
});

test('another key is refused, and changes nothing', async () => {
  const stored = await holding({'action:0': '{}'});
  stored.beforeWrite = refuse;
  await expect(open(stored, newKey(nodeCrypto))).rejects.toBeInstanceOf(WrongKey);
});

test('a damaged index loses nothing', async () => {
  const stored = await holding({a: '1', b: '2'});
  stored.values.set('i0', 'damaged');
  expect(await contentsOf(await open(stored))).toEqual({a: '1', b: '2'});
});

test.each([
  ['altered', 'a', values => values.set('v0', `AAAA${values.get('v0')}`)],
  ['swapped for another', 'a', values => values.set('v0', values.get('v1'))],
  ['damaged with its index', 'v0', values => values.set('v0', '').set('i0', '')],
])('a value that was %s is reported, and the others are read', async (_how, reported, damage) => {
  const stored = await holding({a: '1', b: '2'});
  damage(stored.values);
  const [disk, take] = [await Disk.open(await open(stored)), jest.fn()];
  await disk.read(['a', 'b'], take);
  expect([take.mock.calls, [...disk.unreadable]]).toEqual([[[2, 'b']], [reported]]);
});

test("the longest value of three-byte letters stays under Android's 2 MB", async () => {
  const long = 'ग'.repeat(600_000);
  const stored = await holding({long});
  expect(Math.max(...[...stored.values.values()].map(text => text.length))).toBeLessThan(2e6);
  const storage = await open(stored);
  expect((await contentsOf(storage)).long === long).toBe(true);
  await storage.removeMany(['long']);
  expect(await stored.getAllKeys()).toEqual(['i0']);
});
