import {limitAsync} from 'es-toolkit/promise/limitAsync';
import {inRuns, type KeyValueStorage, SET_ASIDE} from '../store/disk';
import {FORMAT_KEY} from '../store/format';
import type {Cipher} from './cipher';

/** The stored keys that are read before there is a cipher. */
export const WRAPPED_KEY = 'wrappedKey';
const isNeverSealed = (key: string) => key === FORMAT_KEY || key === WRAPPED_KEY;

const SLOTS_PER_INDEX = 100;
/** Android reads at most 2 MB in one value, and sealing adds a third. The rest has its own key. */
const MAX_STORED_LENGTH = 1_500_000;
const HAS_REST = '~';
/** Few, so that converting needs little free space. */
const KEYS_PER_CONVERSION = 10;
/** Each value that is being opened is in memory several times over. */
const OPENED_AT_ONCE = 4;

const valueKey = (slot: number) => `v${slot}`;
const restKey = (slot: number) => `r${slot}`;
const indexKey = (index: number) => `i${index}`;
const indexOf = (slot: number) => Math.floor(slot / SLOTS_PER_INDEX);
const slotsAmong = (storedKeys: string[]) =>
  storedKeys.filter(key => /^v\d+$/.test(key)).map(key => Number(key.slice(1)));

export const holdsSealedValues = (storedKeys: string[]) => slotsAmong(storedKeys).length > 0;

export class WrongKey extends Error {}

/**
 * A storage whose keys and values are both sealed. Each value sits in a numbered slot, together with
 * its key. An index repeats the keys of 100 slots, so that listing them opens no value.
 * Plain values, as 0.1.0 stored them, stay readable until they are sealed.
 */
export class SealedStorage implements KeyValueStorage {
  /** By slot. A free slot has none. */
  private readonly keys: (string | undefined)[] = [];
  private readonly slots = new Map<string, number>();
  private readonly inTurn = limitAsync(<Result>(call: () => Promise<Result>) => call(), 1);

  private constructor(
    private readonly stored: KeyValueStorage,
    private readonly cipher: Cipher,
    private readonly plainKeys: Set<string>,
  ) {}

  /** Writes nothing. Rejects with `WrongKey` if there are sealed values and none opens. */
  static async open(stored: KeyValueStorage, cipher: Cipher): Promise<SealedStorage> {
    const storedKeys = await stored.getAllKeys();
    const plainKeys = storedKeys.filter(key => !/^[vri]\d+$/.test(key) && !isNeverSealed(key));
    const storage = new SealedStorage(stored, cipher, new Set(plainKeys));
    await storage.findKeys(slotsAmong(storedKeys));
    return storage;
  }

  getAllKeys = () =>
    this.inTurn(async () => [...new Set([...this.slots.keys(), ...this.plainKeys])]);

  /** Rejects if one of the values is damaged. */
  getMany = (keys: string[]) =>
    this.inTurn(async () => {
      const storedKeyOf = (key: string) => {
        const slot = this.slots.get(key);
        return slot === undefined ? key : valueKey(slot);
      };
      const texts = await this.stored.getMany(keys.map(storedKeyOf));
      const entryOf = limitAsync(async (key: string) => {
        const [slot, text = null] = [this.slots.get(key), texts[storedKeyOf(key)]];
        if (slot === undefined || text === null) return [key, text] as const;
        const entry = await this.openSlot(slot, text);
        if (entry[0] !== key) throw new Error('A slot holds the value of another key.');
        return entry;
      }, OPENED_AT_ONCE);
      return Object.fromEntries(await Promise.all(keys.map(key => entryOf(key))));
    });

  setMany = (entries: Record<string, string>) =>
    this.inTurn(async () => {
      const toSeal = Object.keys(entries).filter(key => !isNeverSealed(key));
      const newKeys = toSeal.filter(key => !this.slots.has(key));
      const indexes = new Set(newKeys.map(key => indexOf(this.assign(key, this.freeSlot()))));
      try {
        const parts = await Promise.all([
          ...Object.entries(entries).map(([key, value]) => this.sealEntry(key, value)),
          ...[...indexes].map(index => this.sealIndex(index)),
        ]);
        await this.stored.setMany(Object.assign({}, ...parts));
      } catch (error) {
        this.release(newKeys);
        throw error;
      }
      // The sealed value now counts. A plain one that stays is removed at the next launch.
      await this.removePlain(toSeal).catch(() => {});
    });

  removeMany = (keys: string[]) =>
    this.inTurn(async () => {
      await this.removePlain(keys);
      const slots = keys.flatMap(key => this.slots.get(key) ?? []);
      await this.stored.removeMany([...slots.map(valueKey), ...slots.map(restKey)]);
      this.release(keys);
    });

  /** It can be cut off anywhere. What cannot be read or written now waits for the next launch. */
  async sealPlainValues(): Promise<void> {
    const seal = async (keys: string[]) => {
      const values = await this.getMany(keys);
      await this.setMany(Object.fromEntries(keys.map(key => [key, values[key] ?? ''])));
    };
    for (const run of inRuns([...this.plainKeys], KEYS_PER_CONVERSION)) {
      await seal(run).catch(() => Promise.allSettled(run.map(key => seal([key]))));
    }
  }

  private async findKeys(slots: number[]) {
    const indexes = new Map<number, (string | null)[]>();
    await Promise.allSettled(
      [...new Set(slots.map(indexOf))].map(async index => {
        const text = await this.cipher.openText(await this.readStored(indexKey(index)));
        indexes.set(index, JSON.parse(text));
      }),
    );
    let isKeyProved = slots.length === 0;
    for (const slot of slots) {
      const key = indexes.get(indexOf(slot))?.[slot % SLOTS_PER_INDEX] ?? (await this.keyIn(slot));
      isKeyProved ||= key !== undefined;
      this.assign(key ?? SET_ASIDE + valueKey(slot), slot);
    }
    if (!isKeyProved) throw new WrongKey();
  }

  /** For a slot whose index is damaged. */
  private async keyIn(slot: number) {
    const text = await this.readStored(valueKey(slot));
    const entry = await this.openSlot(slot, text).catch(() => undefined);
    return entry?.[0];
  }

  private readStored = async (key: string) => (await this.stored.getMany([key]))[key] ?? '';

  private async openSlot(slot: number, text: string): Promise<[key: string, value: string]> {
    const plain = await this.cipher.openText(
      text.endsWith(HAS_REST) ? text.slice(0, -1) + (await this.readStored(restKey(slot))) : text,
    );
    const keyEnd = plain.indexOf('\n');
    return [JSON.parse(plain.slice(0, keyEnd)), plain.slice(keyEnd + 1)];
  }

  private async sealEntry(key: string, value: string) {
    const slot = this.slots.get(key);
    if (slot === undefined) return {[key]: value};
    const text = await this.cipher.sealText(`${JSON.stringify(key)}\n${value}`);
    if (text.length <= MAX_STORED_LENGTH) return {[valueKey(slot)]: text};
    return {
      [valueKey(slot)]: text.slice(0, MAX_STORED_LENGTH) + HAS_REST,
      [restKey(slot)]: text.slice(MAX_STORED_LENGTH),
    };
  }

  private async sealIndex(index: number) {
    const keys = this.keys.slice(index * SLOTS_PER_INDEX, (index + 1) * SLOTS_PER_INDEX);
    return {[indexKey(index)]: await this.cipher.sealText(JSON.stringify(keys))};
  }

  private async removePlain(keys: string[]) {
    const plain = keys.filter(key => this.plainKeys.has(key));
    if (plain.length > 0) await this.stored.removeMany(plain);
    for (const key of plain) this.plainKeys.delete(key);
  }

  private freeSlot() {
    const {keys, slots} = this;
    return slots.size === keys.length ? keys.length : [...keys, undefined].indexOf(undefined);
  }

  private assign(key: string, slot: number) {
    this.keys[slot] = key;
    this.slots.set(key, slot);
    return slot;
  }

  private release(keys: string[]) {
    for (const key of keys) {
      const slot = this.slots.get(key);
      if (slot !== undefined) this.keys[slot] = undefined;
      this.slots.delete(key);
    }
  }
}
