import {calendarOf} from '@field/core/centers/calendar';
import {sheetOn} from '@field/core/collections/pastMeetings';
import {emptyBook} from '@field/core/entities';
import type {Book, IndexName} from '@field/core/records/book';
import type {EntityName} from '@field/core/records/record';
import {loanStandings} from '@field/core/reports/loanStandings';
import type {IsoDate} from '@field/core/values/dates';
import {LoadedBook} from '../store/loadedBook';
import {selectRecords} from '../store/records';
import type {Db} from '../store/tables';

const LOADED_AT_ONCE: readonly EntityName[] = ['center', 'client', 'loanAccount', 'savingsAccount'];

/** Has a branch's centers, clients and open accounts, and no closed account. It loads the rest. */
class BranchBook extends LoadedBook {
  constructor(
    db: Db,
    branchId: string,
    private readonly whole: Book,
  ) {
    super(db, branchId);
  }

  override peek<Name extends EntityName>(entity: Name, id: string) {
    return LOADED_AT_ONCE.includes(entity) ? this.whole.peek(entity, id) : super.peek(entity, id);
  }

  override find<Name extends EntityName>(entity: Name, index: IndexName<Name>, key: string) {
    return LOADED_AT_ONCE.includes(entity)
      ? this.whole.find(entity, index, key)
      : super.find(entity, index, key);
  }
}

export async function loadBranchBook(db: Db, branchId: string, today: IsoDate) {
  const whole = emptyBook();
  const centers = await selectRecords(db, branchId, 'center', 'branchId', [branchId]);
  const centerIds = centers.map(({id}) => id);
  for (const center of centers) whole.put('center', center);
  for (const client of await selectRecords(db, branchId, 'client', 'centerId', centerIds)) {
    whole.put('client', client);
  }
  for (const loan of await selectRecords(db, branchId, 'loanAccount', 'status', ['disbursed'])) {
    whole.put('loanAccount', loan);
  }
  for (const account of await selectRecords(db, branchId, 'savingsAccount', 'status', ['active'])) {
    whole.put('savingsAccount', account);
  }
  const book = new BranchBook(db, branchId, whole);
  // Asked for now, or every loan would be worked out again after each load.
  await book.readFully(() =>
    centers.map(center => [calendarOf(book, center), sheetOn(book, center.id, today)]),
  );
  return {book, centers};
}

export async function selectLoanStandings(db: Db, branchId: string, today: IsoDate) {
  const {book, centers} = await loadBranchBook(db, branchId, today);
  return {book, standings: await book.readFully(() => loanStandings(book, centers, today))};
}
