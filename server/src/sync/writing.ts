import type {Book} from '@field/core/changes/book';
import type {AnyRecord, EntityName} from '@field/core/entities/records';
import type {Author} from '../store/columns';
import type {BranchRow, Db} from '../store/tables';
import type {LoadedBook} from './loadedBook';

export type Writing = {
  db: Db;
  /** As `withBranchLock` gave it. */
  branch: BranchRow;
  loaded: LoadedBook;
  /** The layer over `loaded` that holds what is to be written. */
  written: Book;
  authorOf(entity: EntityName, id: string): Author;
};

export const ownRecordsOf = (book: Book, name: EntityName): AnyRecord[] => [
  ...(book
    .ownRecords()
    .find(([entity]) => entity === name)?.[1]
    .values() ?? []),
];
