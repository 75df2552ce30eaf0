import type {Disk, KeyValueStorage} from './disk';

/** Its value is never sealed, so that every release can tell a store that it must leave alone. */
export const FORMAT_KEY = 'format';

const FIRST_SEALED_FORMAT = 2;

/** Entry `n` takes a store from format `n + 1` to the next, and must be safe to run twice. */
const MIGRATIONS: ((disk: Disk) => Promise<void>)[] = [
  // Format 2 reads the same values, and also packed postings. The vault seals them, beneath the disk.
  async () => {},
];

export const STORE_FORMAT = MIGRATIONS.length + 1;

export class StoreTooNew extends Error {
  constructor() {
    super('A newer version of the app wrote this store.');
  }
}

export async function ensureFormat(disk: Disk): Promise<void> {
  let format: number | undefined;
  await disk.read([FORMAT_KEY], value => (format = typeof value === 'number' ? value : undefined));
  if (format === undefined) return disk.write({[FORMAT_KEY]: String(STORE_FORMAT)});
  if (format > STORE_FORMAT) throw new StoreTooNew();
  for (const migrate of MIGRATIONS.slice(format - 1)) {
    await migrate(disk);
    await disk.write({[FORMAT_KEY]: String(++format)});
  }
}

const formatOf = async (storage: KeyValueStorage) =>
  Number((await storage.getMany([FORMAT_KEY]))[FORMAT_KEY]) || STORE_FORMAT;

export async function requireKnownFormat(storage: KeyValueStorage): Promise<void> {
  if ((await formatOf(storage)) > STORE_FORMAT) throw new StoreTooNew();
}

/** Release 0.1.0 would take a sealed store for an empty one. From now on it asks for the update. */
export async function markAsSealed(storage: KeyValueStorage): Promise<void> {
  const format = Math.max(FIRST_SEALED_FORMAT, await formatOf(storage));
  await storage.setMany({[FORMAT_KEY]: String(format)});
}
