import type {KeyValueStorage} from '../store/disk';

/** A phone's storage for tests and benchmarks. `beforeWrite` may throw, as a full disk would. */
export class MemoryStorage implements KeyValueStorage {
  beforeWrite?: () => void;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    this.beforeWrite?.();
    for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
  }

  async removeMany(keys: string[]) {
    this.beforeWrite?.();
    for (const key of keys) this.values.delete(key);
  }
}
