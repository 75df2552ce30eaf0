import {chunk} from 'es-toolkit/array/chunk';

/** The part of AsyncStorage that the store uses. One `setMany` is one transaction. */
export type KeyValueStorage = {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
};

/** JSON by key. `undefined` removes the key. */
export type Writes = Record<string, string | undefined>;

/** Older SQLite versions on Android bind no more than this many keys, with room to spare. */
export const KEYS_PER_CALL = 400;

const TOMBSTONE = '';
export const SET_ASIDE = 'unreadable:';

export class WriteFailed extends Error {}

export const inRuns = <T>(items: readonly T[], size = KEYS_PER_CALL) => chunk(items, size);

/** Atomic writes, and reads that survive a damaged value. Callers make one write at a time. */
export class Disk {
  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly keysAtOpen: string[],
    /** The keys whose values could not be read, now or at an earlier launch. */
    readonly unreadable: Set<string>,
  ) {}

  static async open(storage: KeyValueStorage): Promise<Disk> {
    const keys = await storage.getAllKeys();
    const setAside = keys.filter(key => key.startsWith(SET_ASIDE));
    return new Disk(storage, keys, new Set(setAside.map(key => key.slice(SET_ASIDE.length))));
  }

  /** The keys that were there at launch, readable or not. */
  keysWith(prefix: string): string[] {
    return this.keysAtOpen.filter(key => key.startsWith(prefix));
  }

  /** Hands each value to `take`, in order. If that throws, the value is set aside. */
  read(keys: string[], take: (value: unknown, key: string) => void): Promise<void> {
    return this.readTexts(keys, (text, key) => take(JSON.parse(text), key));
  }

  async readTexts(keys: string[], take: (text: string, key: string) => void): Promise<void> {
    for (const run of inRuns(keys)) {
      const texts = await this.storage.getMany(run).catch(() => this.readOneByOne(run));
      await this.purge(run.filter(key => texts[key] === TOMBSTONE));
      for (const key of run) {
        const text = texts[key];
        try {
          if (text) take(text, key);
        } catch {
          this.unreadable.add(key);
          // On a full disk it stays where it is, and is met again at the next launch.
          await this.write({[SET_ASIDE + key]: text ?? '', [key]: undefined}).catch(() => {});
        }
      }
    }
  }

  /** A set and a remove cannot share a transaction, so a removal is a tombstone, purged after. */
  async write(writes: Writes): Promise<void> {
    const entries = Object.entries(writes);
    if (entries.length === 0) return;
    const texts = Object.fromEntries(entries.map(([key, text]) => [key, text ?? TOMBSTONE]));
    await this.storage.setMany(texts).catch((cause: unknown) => {
      throw new WriteFailed('The storage refused a write.', {cause});
    });
    await this.purge(entries.filter(([, text]) => text === undefined).map(([key]) => key));
  }

  /** Removes keys that no longer count. One that stays behind is purged at a later launch. */
  async purge(keys: string[]): Promise<void> {
    for (const run of inRuns(keys)) await this.storage.removeMany(run).catch(() => {});
  }

  private async readOneByOne(keys: string[]) {
    const texts: Record<string, string | null> = {};
    for (const key of keys) {
      await this.storage.getMany([key]).then(
        found => Object.assign(texts, found),
        () => this.unreadable.add(key),
      );
    }
    return texts;
  }
}
