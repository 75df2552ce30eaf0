import pg from 'pg';
import {newSecret} from '../auth/secrets';
import {type Database, type DatabaseLocation, openDatabase} from '../store/database';

export type TestDatabase = {database: Database; location: DatabaseLocation; drop(): Promise<void>};

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: in memory, or on the PostgreSQL server that `TEST_DATABASE_URL` names. */
export async function openTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  const name = `test_${newSecret()}`;
  let location: DatabaseLocation = {file: ':memory:'};
  if (serverUrl) {
    await administer(serverUrl, `create database ${name}`);
    location = {url: Object.assign(new URL(serverUrl), {pathname: name}).href};
  }
  const database = await openDatabase(location);
  async function drop() {
    await database.db.destroy();
    if (serverUrl) await administer(serverUrl, `drop database ${name} with (force)`);
  }
  return {database, location, drop};
}
