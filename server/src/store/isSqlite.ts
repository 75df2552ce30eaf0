import {SqliteIntrospector} from 'kysely';
import type {Db} from './tables';

/** For code that is given only a connection or a transaction. A `Database` has its `engine`. */
export const isSqlite = (db: Db) => db.introspection instanceof SqliteIntrospector;
