import {randomUUID} from 'node:crypto';
import {mkdir, open, readdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {FILE_KEY, type FileStore} from './fileStore';

function noneIfMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** A new name is durable only once its folder is flushed. Windows cannot flush one. */
export async function flushFolder(path: string) {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export function diskFileStore(folder: string): FileStore {
  function pathOf(key: string) {
    if (!FILE_KEY.test(key)) throw new RangeError('Not a file key.');
    return join(folder, key);
  }

  return {
    async put(key, bytes) {
      const partial = `${pathOf(key)}.${randomUUID()}`;
      if (await mkdir(folder, {recursive: true, mode: 0o700})) await flushFolder(dirname(folder));
      try {
        await writeFile(partial, bytes, {mode: 0o600, flush: true});
        await rename(partial, pathOf(key));
      } finally {
        await rm(partial, {force: true});
      }
      await flushFolder(folder);
    },
    get: async key => readFile(pathOf(key)).catch(noneIfMissing),
    remove: async key => rm(pathOf(key), {force: true}),
    async list() {
      const names = await readdir(folder).catch(noneIfMissing);
      return names?.filter(name => FILE_KEY.test(name)) ?? [];
    },
  };
}
