export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: readonly string[]): Promise<Record<string, string | null>>;
  /** One transaction of at most 999 keys: all are stored, or none. */
  setMany(entries: Readonly<Record<string, string>>): Promise<void>;
  /** Not atomic. */
  removeMany(keys: readonly string[]): Promise<void>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
