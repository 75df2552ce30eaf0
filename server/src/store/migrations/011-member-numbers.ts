import type {Kysely} from 'kysely';
import {addColumns} from './addColumns';

export async function indexMemberNumbers(db: Kysely<unknown>) {
  await addColumns({client: {uniqueKey: 'text'}})(db);
  await db.schema
    .createIndex('client_branchId_uniqueKey')
    .on('client')
    .columns(['branchId', 'uniqueKey'])
    .unique()
    .execute();
}
