import {sql} from 'kysely';
import pg from 'pg';
import {newSecret} from '../auth/secrets';
import {
  connectDatabase,
  type Database,
  type DatabaseLocation,
  openDatabase,
} from '../store/database';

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

const IN_MEMORY = {file: ':memory:'};

/** The statements that make what the migrations leave, in a tenth of their time. */
async function dumpMigrated() {
  const {db} = await openDatabase(IN_MEMORY);
  const schema = await sql<{type: string; name: string; definition: string}>`
    select type, name, sql as definition from sqlite_schema
    where name not like 'sqlite%' order by rowid`.execute(db);
  const statements = schema.rows.map(({definition}) => sql.raw(definition));
  for (const {name} of schema.rows.filter(({type}) => type === 'table')) {
    const table = sql.table(name);
    for (const row of (await sql<object>`select * from ${table}`.execute(db)).rows) {
      statements.push(sql`insert into ${table} values (${sql.join(Object.values(row))})`);
    }
  }
  await db.destroy();
  return statements;
}

let migrated: ReturnType<typeof dumpMigrated> | undefined;

async function openInMemory() {
  const database = await connectDatabase(IN_MEMORY);
  for (const statement of await (migrated ??= dumpMigrated())) await statement.execute(database.db);
  return database;
}

/** An empty database: in memory, or on PostgreSQL. */
export async function openTestDatabase(): Promise<TestDatabase> {
  const postgres = await createTestPostgres();
  const location = postgres ? {url: postgres.url} : IN_MEMORY;
  const database = await (postgres ? openDatabase(location) : openInMemory());
  async function drop() {
    await database.db.destroy();
    await postgres?.drop();
  }
  return {database, location, drop};
}
