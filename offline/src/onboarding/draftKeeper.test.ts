import {randomBytes} from 'node:crypto';
import {BLANK_PERSONAL} from '@field/core/clients/personalForm';
import {Store} from '../store/store';
import {MemoryStorage} from '../testing/memoryStorage';
import {DraftKeeper} from './draftKeeper';
import {draftTable, firstAnswers} from './drafts';

const branch = {id: 'b', name: 'Gaya', country: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata'};
const owner = {id: 'officer1', role: 'officer', branch} as const;

async function setUp() {
  const storage = new MemoryStorage();
  const open = () => Store.open({storage, owner, now: Date.now, randomBytes});
  const store = await open();
  const answers = firstAnswers(store.book, {});
  const keeper = new DraftKeeper(store, {id: 'd', step: 'personal', savedAt: 0, answers}, () => {});
  return {
    storage,
    store,
    keeper,
    type: (firstName: string) => keeper.answer({personal: {...BLANK_PERSONAL, firstName}}),
    namesAfterKill: async () =>
      (await open()).localTables.all(draftTable).map(draft => draft.answers.personal.firstName),
  };
}

test('a form that was left untouched makes no draft', async () => {
  const {keeper, type, namesAfterKill} = await setUp();
  type('');
  await keeper.flush();
  expect(await namesAfterKill()).toEqual([]);
});

test('a burst of typing is one write, of the latest text', async () => {
  const {storage, keeper, type, namesAfterKill} = await setUp();
  storage.beforeWrite = jest.fn();
  ['A', 'As', 'Asha'].forEach(type);
  await keeper.flush();
  expect(storage.beforeWrite).toHaveBeenCalledTimes(1);
  expect(await namesAfterKill()).toEqual(['Asha']);
});

test('a full disk is reported, and the text is written once there is room', async () => {
  const {storage, keeper, type, namesAfterKill} = await setUp();
  storage.beforeWrite = () => {
    throw new Error('Disk full');
  };
  type('Asha');
  expect(await keeper.flush()).toBe(false);
  storage.beforeWrite = undefined;
  expect(await keeper.flush()).toBe(true);
  expect(await namesAfterKill()).toEqual(['Asha']);
});

test('a late change does not bring back a submitted draft', async () => {
  const {store, keeper, type, namesAfterKill} = await setUp();
  type('Asha');
  await keeper.flush();
  const submitting = store.save([draftTable.consume('d')]);
  type('Asha D');
  await Promise.all([submitting, keeper.flush()]);
  expect(await namesAfterKill()).toEqual([]);
});

test('a draft that is discarded during its first write stays discarded', async () => {
  const {storage, store, keeper, type, namesAfterKill} = await setUp();
  storage.beforeWrite = () => {
    storage.beforeWrite = undefined;
    void store.save([draftTable.remove('d')]);
    type('Asha D');
  };
  type('Asha');
  await keeper.flush();
  await store.close();
  expect(await namesAfterKill()).toEqual([]);
});

test('a space, a gender or the switch to an age makes no draft', async () => {
  const {keeper, namesAfterKill} = await setUp();
  keeper.answer({
    personal: {...BLANK_PERSONAL, firstName: ' ', gender: 'female', birthDateEstimated: true},
  });
  await keeper.flush();
  expect(await namesAfterKill()).toEqual([]);
});

test.each([
  ['', []],
  ['A', ['A']],
])('closing a draft that was cut back to "%s" leaves %j', async (rest, names) => {
  const {keeper, type, namesAfterKill} = await setUp();
  type('Asha');
  await keeper.flush();
  type(rest);
  await keeper.dropIfBlank();
  expect(await namesAfterKill()).toEqual(names);
});

test('a late pin joins a resumed draft, and undoes nothing that was typed there', async () => {
  const {store, keeper, type} = await setUp();
  const stored = () => store.localTables.get(draftTable, 'd')!;
  type('Asha');
  await keeper.flush();
  new DraftKeeper(store, stored(), () => {}).answer({
    personal: {...BLANK_PERSONAL, firstName: 'Usha'},
  });
  const pin = {lat: 24.8, lng: 85};
  await keeper.pinStored(pin);
  expect(stored().answers).toMatchObject({personal: {firstName: 'Usha'}, address: {pin}});
});
