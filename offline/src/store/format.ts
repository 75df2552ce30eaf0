import type {Disk} from './disk';

const KEY = 'format';

/** Entry `n` takes a store from format `n + 1` to the next, and must be safe to run twice. */
const MIGRATIONS: ((disk: Disk) => Promise<void>)[] = [];

export const STORE_FORMAT = MIGRATIONS.length + 1;

export class StoreTooNew extends Error {
  constructor() {
    super('A newer version of the app wrote this store.');
  }
}

export async function ensureFormat(disk: Disk): Promise<void> {
  let format: number | undefined;
  await disk.read([KEY], value => (format = typeof value === 'number' ? value : undefined));
  if (format === undefined) return disk.write({[KEY]: String(STORE_FORMAT)});
  if (format > STORE_FORMAT) throw new StoreTooNew();
  for (const migrate of MIGRATIONS.slice(format - 1)) {
    await migrate(disk);
    await disk.write({[KEY]: String(++format)});
  }
}
