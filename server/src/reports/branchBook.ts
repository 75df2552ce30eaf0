import {calendarOf} from '@field/core/centers/calendar';
import {sheetOn} from '@field/core/collections/pastMeetings';
import {emptyBook} from '@field/core/entities';
import type {LoanBalances} from '@field/core/lending/balances';
import type {PlacedLoan} from '@field/core/lending/lateness';
import type {Book, IndexName} from '@field/core/records/book';
import type {EntityName} from '@field/core/records/record';
import {loanStandings} from '@field/core/reports/loanStandings';
import type {IsoDate} from '@field/core/values/dates';
import {fromColumns} from '../store/columns';
import {LoadedBook} from '../store/loadedBook';
import type {Db, RecordRow} from '../store/tables';

const LOADED_AT_ONCE: readonly EntityName[] = ['center', 'client', 'loanAccount', 'savingsAccount'];
const OPEN_STATUS: {[Name in EntityName]?: string} = {
  loanAccount: 'disbursed',
  savingsAccount: 'active',
};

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

/** All that lateness and balances read of a loan. The compiler demands any that they come to need. */
const LOAN_FIELDS: Record<keyof (PlacedLoan & LoanBalances), true> = {
  clientId: true,
  principal: true,
  termCount: true,
  annualRatePct: true,
  frequency: true,
  roundingStep: true,
  totalInterest: true,
  agreedInstallment: true,
  disbursedOn: true,
  formerCollections: true,
  outstanding: true,
  waived: true,
  writtenOff: true,
  recovered: true,
};

type Fields = {[Name in EntityName]?: string[]};

/** Reading a row takes time for each column, and figures name nobody. */
export const FIELDS_FOR_FIGURES: Fields = {
  client: ['id', 'centerId', 'cashInReview'],
  loanAccount: ['id', 'status', ...Object.keys(LOAN_FIELDS)],
  savingsAccount: ['id', 'clientId', 'status', 'balance'],
};

/** Records are whole, but for the entities whose `fields` are listed. */
export async function loadBranchBook(
  db: Db,
  branchId: string,
  today: IsoDate,
  fields: Fields = {},
) {
  const whole = emptyBook();
  for (const entity of LOADED_AT_ONCE) {
    const [columns, status] = [fields[entity], OPEN_STATUS[entity]];
    let query = db.selectFrom(entity).where('branchId', '=', branchId).where('deleted', '=', 0);
    if (status) query = query.where('status', '=', status);
    const rows = await (columns ? query.select(columns) : query.selectAll()).execute();
    for (const row of rows) whole.put(entity, fromColumns(entity, row as RecordRow));
  }
  const centers = whole.all('center');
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
