import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {chmod} from 'node:fs/promises';
import {join} from 'node:path';
import {diskFileStore} from '../files/diskFileStore';
import type {FileStore} from '../files/fileStore';
import {s3FileStore} from '../files/s3FileStore';
import {type Database, openDatabase} from '../store/database';

export const databaseFileOf = (folder: string) => join(folder, 'field.sqlite');

/** With the two that SQLite keeps beside it. */
export const databaseFilesOf = (folder: string) =>
  ['', '-wal', '-shm'].map(suffix => databaseFileOf(folder) + suffix);

/** A folder that holds this file has the demo's well-known passwords. */
const demoMarkerOf = (folder: string) => join(folder, 'DEMO');

export const isDemoFolder = (folder: string) => existsSync(demoMarkerOf(folder));

export const demoAccountsIn = (folder: string) =>
  isDemoFolder(folder) ? readFileSync(demoMarkerOf(folder), 'utf8') : undefined;

export function markAsDemo(folder: string, accounts: string) {
  mkdirSync(folder, {recursive: true, mode: 0o700});
  writeFileSync(demoMarkerOf(folder), accounts);
}

/** A demo never touches the real database or bucket. */
const settingsFor = (folder: string): NodeJS.ProcessEnv =>
  isDemoFolder(folder) ? {} : process.env;

const blame = (setting: string) => (error: NodeJS.ErrnoException) => {
  const {message, code} = (error.cause ?? error) as NodeJS.ErrnoException;
  throw new Error(`${setting} cannot be used: ${message || code}`);
};

/** Opens the folder's SQLite file, or the PostgreSQL of `DATABASE_URL`. */
export async function openData(folder: string, open = openDatabase): Promise<Database> {
  mkdirSync(folder, {recursive: true, mode: 0o700});
  // Release 0.1.0, or a copy by hand, may have left them open to every local user.
  await Promise.allSettled(databaseFilesOf(folder).map(file => chmod(file, 0o600)));
  const url = settingsFor(folder).DATABASE_URL;
  if (url) return open({url}).catch(blame('DATABASE_URL'));
  return open({file: databaseFileOf(folder)}).catch(blame(databaseFileOf(folder)));
}

/** The folder's `files`, or the bucket of `S3_URL`. */
export async function openFileStore(folder: string): Promise<FileStore> {
  const {
    S3_URL: url,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
    S3_REGION: region,
  } = settingsFor(folder);
  if (!url) return diskFileStore(join(folder, 'files'));
  if (!accessKeyId || !secretAccessKey) {
    throw new Error('S3_URL needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }
  const files = s3FileStore({url, accessKeyId, secretAccessKey, region: region || undefined});
  // A wrong bucket or key shows now, and not at an officer's first upload.
  await files.get('0'.repeat(64)).catch(blame('S3_URL'));
  return files;
}

export async function withData<T>(
  folder: string,
  use: (database: Database) => Promise<T>,
  open = openDatabase,
) {
  const database = await openData(folder, open);
  return use(database).finally(() => database.db.destroy());
}

/** Keeps a mistyped folder from becoming a new, empty database. */
export function requireData(folder: string) {
  if (process.env.DATABASE_URL || existsSync(databaseFileOf(folder))) return;
  throw new Error(`${folder} holds no data. Check --data, or run "branch add" first.`);
}
