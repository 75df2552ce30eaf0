import {existsSync, mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {diskFileStore} from '../files/diskFileStore';
import type {FileStore} from '../files/fileStore';
import {type Database, openDatabase} from '../store/database';

export const databaseFileOf = (folder: string) => join(folder, 'field.sqlite');

/** A folder that holds this file has the demo's well-known passwords. */
export const demoMarkerOf = (folder: string) => join(folder, 'DEMO');

export const isDemoFolder = (folder: string) => existsSync(demoMarkerOf(folder));

/** Opens the folder's SQLite file, or the PostgreSQL of `DATABASE_URL`, which a demo never uses. */
export function openData(folder: string): Promise<Database> {
  mkdirSync(folder, {recursive: true, mode: 0o700});
  const url = isDemoFolder(folder) ? undefined : process.env.DATABASE_URL;
  return openDatabase(url ? {url} : {file: databaseFileOf(folder)});
}

export const openFileStore = (folder: string): FileStore => diskFileStore(join(folder, 'files'));

export async function withData<T>(folder: string, use: (database: Database) => Promise<T>) {
  const database = await openData(folder);
  return use(database).finally(() => database.db.destroy());
}

/** Keeps a mistyped folder from becoming a new, empty database. */
export function requireData(folder: string) {
  if (process.env.DATABASE_URL || existsSync(databaseFileOf(folder))) return;
  throw new Error(`${folder} holds no data. Check --data, or run "branch add" first.`);
}
