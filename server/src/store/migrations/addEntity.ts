import type {Kysely} from 'kysely';
import {type Columns, createTable} from './createTable';

type Options = {
  /** Columns that name a record of another entity. */
  references?: Record<string, string>;
  /** The columns that rules find records by. */
  lookups?: string[];
};

// prettier-ignore
const EVERY_RECORD: Columns = {
  branchId: 'text', id: 'text', version: 'int', deleted: 'flag', changedBy: 'text', changedAt: 'int',
};

/** A migration that adds an entity's table. One with a `uniqueKey` lists that as a `text?` column. */
export const addEntity =
  (name: string, columns: Columns, {references, lookups = []}: Options = {}) =>
  (db: Kysely<unknown>) =>
    createTable(db, name, {
      columns: {...EVERY_RECORD, ...columns},
      key: ['branchId', 'id'],
      references,
      indexes: lookups.map(column => ['branchId', column]),
      unique: 'uniqueKey' in columns ? [['branchId', 'uniqueKey']] : [],
    });
