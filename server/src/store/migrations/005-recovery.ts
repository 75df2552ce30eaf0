import {randomBytes} from 'node:crypto';
import {type Kysely, sql} from 'kysely';
import {createTable, type TableShape} from './createTable';

// prettier-ignore
const TABLES: Record<string, TableShape> = {
  undeliveredProof: {
    columns: {branchId: 'text', id: 'text', officerId: 'text', seq: 'int', proof: 'text'},
    key: ['branchId', 'id'],
  },
  // Its officer is no foreign key: the backup may be older than the account.
  awaitedPush: {
    columns: {
      branchId: 'text', epoch: 'text', number: 'int', officerId: 'text', push: 'text?',
      returnedUnits: 'text', isWhole: 'flag',
    },
    key: ['branchId', 'epoch', 'number'],
  },
  awaitedFile: {
    columns: {branchId: 'text', documentId: 'text', officerId: 'text'},
    key: ['branchId', 'documentId'],
  },
};

export async function createRecovery(db: Kysely<unknown>) {
  for (const [name, shape] of Object.entries(TABLES)) await createTable(db, name, shape);
  const branch = db.schema.alterTable('branch');
  await branch.addColumn('secret', 'text', column => column.notNull().defaultTo('')).execute();
  await branch.addColumn('heads', 'text', column => column.notNull().defaultTo('{}')).execute();
  await branch.addColumn('isRecovering', 'smallint', it => it.notNull().defaultTo(0)).execute();
  const {rows} = await sql<{id: string}>`select id from branch`.execute(db);
  for (const {id} of rows) {
    const secret = randomBytes(32).toString('base64url');
    await sql`update branch set secret = ${secret} where id = ${id}`.execute(db);
  }
}
