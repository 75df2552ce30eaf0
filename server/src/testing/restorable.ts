import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {backUp} from '../backup/backUp';
import {restore} from '../backup/restore';
import {type FakeOptions, startFakeServer} from './fakeServer';

type Fake = Awaited<ReturnType<typeof startFakeServer>>;

async function withScratchFile<T>(use: (path: string) => Promise<T>) {
  const folder = await mkdtemp(join(tmpdir(), 'field-'));
  return use(join(folder, 'backup')).finally(() => rm(folder, {recursive: true}));
}

/** Backs a fake up. The function that it returns serves that backup at the same address. */
export async function takeBackup(fake: Fake, options: FakeOptions) {
  const bytes = await withScratchFile(async path => {
    await backUp({...fake, now: Date.now}, path);
    return readFile(path);
  });
  return async function restoreBackup() {
    const port = Number(new URL(fake.url).port);
    const fill = (empty: Pick<Fake, 'database' | 'files'>) =>
      withScratchFile(path => writeFile(path, bytes).then(() => restore(empty, path)));
    await fake.close();
    Object.assign(fake, await startFakeServer({...options, port, fill}));
  };
}
