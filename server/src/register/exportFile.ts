import {emptyBook} from '@field/core/entities';
import type {LedgerLine} from '@field/core/lending/ledgerLine';
import type {EntityName} from '@field/core/records/record';
import {arrearsTable, ledgerTable} from '@field/core/register/exportMoney';
import {registerTable, templateTable} from '@field/core/register/exportRegister';
import type {Table} from '@field/core/register/sheet';
import type {ExportKind, SpreadsheetFormat} from '@field/core/register/wire';
import {dayOf, FIRST_YEAR, type IsoDate} from '@field/core/values/dates';
import {ApiError} from '../http/errors';
import {textOfCode} from '../problemText';
import {selectLoanStandings} from '../reports/branchBook';
import {writeSpreadsheet} from '../spreadsheet/writeSpreadsheet';
import {fromColumns} from '../store/columns';
import type {Database} from '../store/database';
import type {BranchRow, Db, RecordRow} from '../store/tables';
import {selectAll, selectBranch, usernamesIn} from './branchRecords';

/** A workbook takes several times the memory of a CSV file. */
const LEDGER_LINES = {xlsx: 100_000, csv: 500_000};

export type ExportRequest = {
  branchId: string;
  now: number;
  kind: ExportKind;
  format: SpreadsheetFormat;
  wholeIds?: boolean;
  /** The ledger's period. Without it, all to this day. */
  from?: IsoDate;
  to?: IsoDate;
};

type Export = ExportRequest & {db: Db; branch: BranchRow; today: IsoDate};

async function loadBook({db, branchId}: Export, ...more: EntityName[]) {
  const book = emptyBook();
  const always = ['officer', 'loanProduct', 'center', 'group', 'client', 'loanAccount'] as const;
  for (const entity of [...always, ...more]) {
    for (const record of await selectAll(db, branchId, entity)) book.put(entity, record);
  }
  return book;
}

async function register(request: Export): Promise<Table> {
  const {db, branch, today, wholeIds = false} = request;
  const onboardings = await db
    .selectFrom('change')
    .select(['recordId', 'at'])
    .where('branchId', '=', branch.id)
    .where('entity', '=', 'client')
    .where('op', '=', 'create')
    .execute();
  return registerTable({
    book: await loadBook(request, 'identifier', 'address', 'savingsAccount'),
    country: branch.country,
    today,
    hasWholeIds: wholeIds,
    usernames: await usernamesIn(db, branch.id),
    onboardingDays: new Map(
      onboardings.map(({recordId, at}) => [`${recordId}`, dayOf(at, branch.timeZone)]),
    ),
  });
}

async function ledger(request: Export): Promise<Table> {
  const {db, branchId, today, from = `${FIRST_YEAR}-01-01`, to = today} = request;
  if (from > to) throw new ApiError(400, 'periodBackwards', textOfCode('periodBackwards'));
  const lines = db.selectFrom('ledgerLine').where('branchId', '=', branchId);
  const {count, firstPostedOn} = await lines
    .where('date', '>=', from)
    .where('date', '<=', to)
    .select(eb => [eb.fn.countAll<number>().as('count'), eb.fn.min('postedOn').as('firstPostedOn')])
    .executeTakeFirstOrThrow();
  const max = LEDGER_LINES[request.format];
  if (count > max) {
    const params = {lines: count, max};
    throw new ApiError(400, 'ledgerTooLong', textOfCode('ledgerTooLong', params), params);
  }

  const rows = count
    ? await lines.selectAll().where('postedOn', '>=', firstPostedOn).$castTo<RecordRow>().execute()
    : [];
  const since = rows.map(row => fromColumns('ledgerLine', row) as LedgerLine);
  return ledgerTable(await loadBook(request), since, ({date}) => date >= from && date <= to);
}

async function arrears({db, branchId, today}: Export): Promise<Table> {
  const {book, standings} = await selectLoanStandings(db, branchId, today);
  return book.readFully(() => arrearsTable(book, standings));
}

const TABLES = {
  register,
  ledger,
  arrears,
  template: ({format}: Export) => templateTable(format === 'xlsx'),
};

export async function exportFile({snapshot}: Database, request: ExportRequest): Promise<Buffer> {
  const table = await snapshot(async db => {
    const branch = await selectBranch(db, request.branchId);
    return TABLES[request.kind]({
      ...request,
      db,
      branch,
      today: dayOf(request.now, branch.timeZone),
    });
  });
  return writeSpreadsheet(table, request.format);
}
