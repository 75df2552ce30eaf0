import {randomUUID} from 'node:crypto';
import {createWriteStream, openSync, rmSync} from 'node:fs';
import {readdir, rename, rm, stat} from 'node:fs/promises';
import {hostname} from 'node:os';
import {dirname, join} from 'node:path';
import type {Writable} from 'node:stream';
import {onExit} from 'signal-exit';
import {flushFolder} from '../files/diskFileStore';

/** The names of release 0.1.0 lack the process and host. */
const PARTIAL_NAME = /(?:\.(?<pid>\d+)@(?<host>[^@]+))?\.[0-9a-f-]{36}\.partial$/;

/** A running backup writes far more often than this. */
const ABANDONED_AFTER_MS = 60 * 60_000;

const thisHost = () => encodeURIComponent(hostname());

function hasEnded(pid: number) {
  try {
    return !process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'ESRCH';
  }
}

/** Other backups, from other hosts too, may be writing to the same folder. */
async function removeIfAbandoned(folder: string, name: string) {
  const writer = PARTIAL_NAME.exec(name)?.groups;
  if (!writer) return;
  const path = join(folder, name);
  const isStale = (await stat(path)).mtimeMs < Date.now() - ABANDONED_AFTER_MS;
  if (isStale || (writer.host === thisHost() && hasEnded(Number(writer.pid)))) await rm(path);
}

/** Clears what a kill or a power cut left. What cannot be listed or removed stops no backup. */
async function removeAbandoned(folder: string) {
  const names = await readdir(folder).catch(() => []);
  await Promise.allSettled(names.map(name => removeIfAbandoned(folder, name)));
}

/** The file has its name only once it is whole and on the disk. Only its owner can read it. */
export async function writeWhole(path: string, write: (file: Writable) => Promise<void>) {
  await removeAbandoned(dirname(path));
  const partial = `${path}.${process.pid}@${thisHost()}.${randomUUID()}.partial`;
  const removePartial = () => rmSync(partial, {force: true});
  const stopWatching = onExit(removePartial);
  try {
    await write(createWriteStream(partial, {fd: openSync(partial, 'wx', 0o600), flush: true}));
    await rename(partial, path);
    await flushFolder(dirname(path));
  } finally {
    stopWatching();
    removePartial();
  }
}
