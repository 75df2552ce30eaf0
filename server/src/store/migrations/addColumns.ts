import type {Kysely} from 'kysely';
import {SQL_TYPES, type TypeName} from './createTable';

/** A migration that adds columns, by table. They allow null, which existing rows then hold. */
export const addColumns =
  (tables: Record<string, Record<string, TypeName>>) => async (db: Kysely<unknown>) => {
    for (const [table, columns] of Object.entries(tables)) {
      for (const [column, type] of Object.entries(columns)) {
        await db.schema.alterTable(table).addColumn(column, SQL_TYPES[type]).execute();
      }
    }
  };
