import {tableNames} from '@field/server/backup/everyTable';
import type {Database} from '@field/server/store/database';

/** Each table's rows, in an order that depends only on their content. */
export async function everyRow({db, engine}: Database) {
  const tables: Record<string, any[]> = {};
  for (const table of await tableNames(db, engine)) {
    const rows = await db
      .selectFrom(table as any)
      .selectAll()
      .execute();
    tables[table] = rows
      .map(row => JSON.stringify(row))
      .sort()
      .map(row => JSON.parse(row));
  }
  return tables;
}
