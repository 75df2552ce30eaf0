import type {IndexName} from '@field/core/records/book';
import type {EntityName, Records} from '@field/core/records/record';
import {selectInChunks} from './chunks';
import {fromColumns} from './columns';
import type {Db, RecordRow} from './tables';

/** The rows, tombstones included, whose `column` holds one of the keys. */
export const selectRows = (
  db: Db,
  branchId: string,
  entity: EntityName,
  column: string,
  keys: Iterable<string>,
): Promise<RecordRow[]> =>
  selectInChunks(keys, chunk =>
    db
      .selectFrom(entity)
      .selectAll()
      .where('branchId', '=', branchId)
      .where(column, 'in', chunk)
      .$castTo<RecordRow>()
      .execute(),
  );

/** The records whose `column` holds one of the keys. */
export async function selectRecords<Name extends EntityName>(
  db: Db,
  branchId: string,
  entity: Name,
  column: IndexName<Name>,
  keys: Iterable<string>,
): Promise<Records[Name][]> {
  const rows = await selectRows(db, branchId, entity, column, keys);
  return rows.filter(row => !row.deleted).map(row => fromColumns(entity, row) as Records[Name]);
}
