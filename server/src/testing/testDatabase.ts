import pg from 'pg';
import {newSecret} from '../auth/secrets';
import {type Database, type DatabaseLocation, openDatabase} from '../store/database';

export type TestDatabase = {database: Database; location: DatabaseLocation; drop(): Promise<void>};

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates an empty database on the server of `TEST_DATABASE_URL`, if that is set. */
export async function createTestPostgres() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return undefined;
  const name = `test_${newSecret()}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), {pathname: name}).href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}

/** An empty database: in memory, or on PostgreSQL. */
export async function openTestDatabase(): Promise<TestDatabase> {
  const postgres = await createTestPostgres();
  const location = postgres ? {url: postgres.url} : {file: ':memory:'};
  const database = await openDatabase(location);
  async function drop() {
    await database.db.destroy();
    await postgres?.drop();
  }
  return {database, location, drop};
}
