import type {EntityName, Records} from '@field/core/records/record';
import {fromColumns} from '../store/columns';
import {selectRows} from '../store/records';
import type {Db} from '../store/tables';

export async function selectAll<Name extends EntityName>(db: Db, branchId: string, entity: Name) {
  const rows = await selectRows(db, branchId, entity, 'branchId', [branchId]);
  return rows.filter(row => !row.deleted).map(row => fromColumns(entity, row) as Records[Name]);
}

/** By officer id. */
export async function usernamesIn(db: Db, branchId: string): Promise<Map<string, string>> {
  const accounts = await db
    .selectFrom('account')
    .select(['id', 'username'])
    .where('branchId', '=', branchId)
    .execute();
  return new Map(accounts.map(({id, username}) => [id, username]));
}

export const selectBranch = (db: Db, id: string) =>
  db.selectFrom('branch').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
