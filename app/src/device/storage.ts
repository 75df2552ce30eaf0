import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {memoize} from '@field/core/values/memoize';
import {chunk} from 'es-toolkit/array/chunk';
import {limitAsync} from 'es-toolkit/promise/limitAsync';
import {askForDurableStorage} from './durableStorage';
import type {KeyValueStorage} from './storage.types';

/** AsyncStorage binds one SQL variable per key, and the SQLite of older phones allows this many. */
const MAX_KEYS_PER_CALL = 999;

/** A named store: SQLite on a phone, IndexedDB in a browser. Calls take effect in the order made. */
export const openStorage = memoize(createOrderedStorage, Infinity);

const inBatches = (keys: readonly string[]) => chunk(keys, MAX_KEYS_PER_CALL);

function createOrderedStorage(name: string): KeyValueStorage {
  askForDurableStorage();
  const store = createAsyncStorage(name);

  // The native module starts each call on its own, so a later one could overtake an earlier one.
  const inTurn = limitAsync(<Result>(call: () => Promise<Result>) => call(), 1);

  return {
    getAllKeys: () => inTurn(() => store.getAllKeys()),
    getItem: key => inTurn(() => store.getItem(key)),
    setItem: (key, value) => inTurn(() => store.setItem(key, value)),
    removeItem: key => inTurn(() => store.removeItem(key)),
    getMany: keys =>
      inTurn(async () => {
        const batches = await Promise.all(inBatches(keys).map(batch => store.getMany(batch)));
        return Object.assign({}, ...batches);
      }),
    setMany: entries =>
      inTurn(async () => {
        // Splitting would break the transaction. Browsers refuse too, so that tests notice.
        if (Object.keys(entries).length > MAX_KEYS_PER_CALL) {
          throw new RangeError(`One write holds at most ${MAX_KEYS_PER_CALL} keys.`);
        }
        await store.setMany(entries);
      }),
    removeMany: keys =>
      inTurn(async () => {
        await Promise.all(inBatches(keys).map(batch => store.removeMany(batch)));
      }),
  };
}
