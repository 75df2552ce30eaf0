import type {Book} from '@field/core/records/book';
import type {AnyRecord, EntityName} from '@field/core/records/record';
import type {Author} from './columns';
import type {BranchRow, Db} from './tables';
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
