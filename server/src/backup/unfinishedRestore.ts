// The mark is a table, so that every host of a PostgreSQL deployment sees it, and so that it goes
// in the transaction that brings the rows. No migration makes it: it must be there before them.
import type {Engine} from '../store/database';
import type {Db} from '../store/tables';
import {hasTable} from './everyTable';

const MARK = 'unfinishedRestore';

export const isRestoreUnfinished = (db: Db, engine: Engine) => hasTable(db, engine, MARK);

export const markRestore = (db: Db) =>
  db.schema.createTable(MARK).addColumn('unused', 'smallint').execute();

export const unmarkRestore = (db: Db) => db.schema.dropTable(MARK).ifExists().execute();
