import type {Branch} from '../branch/branch';
import {accept} from '../problems/problem';
import {labelField, lineField, nameField} from '../records/fields';
import {type IsoDate, partsOf} from '../values/dates';
import {memoize} from '../values/memoize';
import {parsePhone, parseTypedPhone} from '../values/phones';
import {
  amountReader,
  digitsReader,
  fieldReader,
  orNil,
  readAge,
  readCell,
  type Reader,
  readTerm,
  readTime,
} from './cells';
import {readGender, readMeetingDay, readMeetsEvery, readStatus, readYesOrNo} from './choices';
import {BALANCE_COLUMNS, type Column, COLUMNS, DATE_COLUMNS} from './columns';
import {type DateColumn, dateColumn} from './dateColumn';
import {cardReader, otherCardsReader} from './identifierCells';
import type {Layout} from './layout';
import {type Cell, type SheetRow, textOf} from './sheet';
import type {Note, RegisterProblem} from './texts';
import type {ImportChoices} from './wire';

type DateColumns = Record<(typeof DATE_COLUMNS)[number], DateColumn>;

/** Many cards give only the year of birth. */
const birthReader =
  ({read}: DateColumn): Reader<{date: IsoDate; isEstimated?: true}> =>
  cell => {
    const text = textOf(cell);
    if (/^(?:19|20)\d\d$/.test(text)) return accept({date: `${text}-07-01`, isEstimated: true});
    const date = read(cell);
    return date.ok ? accept(date.value ? {date: date.value} : undefined) : date;
  };

/** As an export writes it. What a branch has stored is taken whatever its length. */
const STORED_PHONE = /^\+\d+$/;

function readersFor(branch: Branch, dates: DateColumns) {
  const {country} = branch;
  const [name, label, amount] = [
    fieldReader(nameField),
    fieldReader(labelField),
    amountReader(branch),
  ];
  const code = digitsReader(label);
  return {
    memberNumber: code,
    firstName: name,
    lastName: name,
    name,
    relativeName: name,
    gender: readGender,
    dateOfBirth: birthReader(dates.dateOfBirth),
    age: readAge,
    birthDateEstimated: readYesOrNo,
    joinedOn: dates.joinedOn.read,
    status: readStatus,
    phone: digitsReader(text =>
      (STORED_PHONE.test(text) ? parsePhone : parseTypedPhone)(text, country),
    ),
    nationalId: cardReader('nationalId', country),
    voterId: cardReader('voterId', country),
    passport: cardReader('passport', country),
    otherIds: otherCardsReader(country),
    line: fieldReader(lineField),
    village: label,
    district: label,
    postalCode: code,
    center: label,
    meetingWeekday: readMeetingDay,
    meetingTime: readTime,
    meetsEvery: readMeetsEvery,
    nextMeeting: dates.nextMeeting.read,
    officer: label,
    group: label,
    loanNumber: code,
    product: label,
    principal: amount,
    termCount: readTerm,
    installment: amount,
    totalInterest: amount,
    disbursedOn: dates.disbursedOn.read,
    outstanding: amount,
    principalOutstanding: amount,
    paid: amount,
    savingsBalance: orNil(amount),
    meetingAmount: orNil(amount),
  } satisfies Record<Column, Reader<unknown>>;
}

type Readers = ReturnType<typeof readersFor>;

export type Values = {[Name in Column]?: Readers[Name] extends Reader<infer T> ? T : never};

export type ReadRow = {
  number: number;
  values: Values;
  hasLoan: boolean;
  problems: RegisterProblem[];
};

/** A product or a term by itself may only have been filled down the column. */
const SIGNS_OF_A_LOAN: Column[] = ['loanNumber', 'principal', 'disbursedOn', ...BALANCE_COLUMNS];

type Setting = {branch: Branch; today: IsoDate; set?: ImportChoices['set']};

function dateColumnsOf(rows: SheetRow[], {sources}: Layout, {branch, today}: Setting) {
  const columnOf = (column: Column) => {
    const source = sources.get(column);
    const cells =
      source === undefined ? [] : rows.map(row => ({row: row.number, cell: row.cells[source]}));
    const lastYear = partsOf(today).year + (column === 'dateOfBirth' ? 0 : 10);
    return [column, dateColumn(cells, branch.country, lastYear)];
  };
  return Object.fromEntries(DATE_COLUMNS.map(columnOf)) as DateColumns;
}

function notesOnOrder(dates: DateColumns, {header, sources}: Layout): Note[] {
  if (!DATE_COLUMNS.some(column => dates[column].overruled)) return [];
  return DATE_COLUMNS.flatMap((column): Note[] => {
    const {overruled, isAssumed} = dates[column];
    const name = header.labels[sources.get(column) ?? -1] ?? '';
    if (!overruled) return isAssumed ? [{code: 'orderAssumed', params: {name}}] : [];
    const code = overruled.order === 'mdy' ? 'monthFirst' : 'dayFirst';
    return [{code, params: {name, row: overruled.row}}];
  });
}

/** Reads every cell. The file's own `problems` are those of the values given for every row. */
export function readRows(rows: SheetRow[], layout: Layout, setting: Setting) {
  const dates = dateColumnsOf(rows, layout, setting);
  const readers = readersFor(setting.branch, dates);
  const columns = [...layout.sources].map(([column, source]) => {
    return {
      column,
      source,
      read: memoize((cell: Cell) => readCell<unknown>(cell, readers[column])),
    };
  });

  const problems: RegisterProblem[] = [];
  const given: Partial<Record<Column, unknown>> = {};
  const typedReaders = readersFor(setting.branch, dateColumnsOf([], layout, setting));
  for (const column of COLUMNS) {
    const read = readCell<unknown>(setting.set?.[column], typedReaders[column]);
    if (!read.ok) problems.push({...read.problem, column});
    else if (read.value !== undefined) given[column] = read.value;
  }

  // Some programs end every line but the header with a delimiter.
  const shortest = rows.reduce((least, row) => Math.min(least, row.cells.length), Infinity);
  const headed = layout.header.labels.length;
  const isTooWide = (cells: Cell[]) =>
    cells.length > headed && (cells.length > shortest || cells.slice(headed).some(Boolean));

  function readRow({number, cells}: SheetRow): ReadRow {
    const values = Object.assign({}, given);
    const row: ReadRow = {number, values: values as Values, hasLoan: false, problems: []};
    for (const {column, source, read} of columns) {
      const cell = read(cells[source]);
      if (!cell.ok) row.problems.push({...cell.problem, row: number, column});
      else if (cell.value !== undefined) values[column] = cell.value;
      if (cell.ok && cell.value && SIGNS_OF_A_LOAN.includes(column)) row.hasLoan = true;
    }
    return isTooWide(cells) ? {...row, problems: [{code: 'tooManyCells', row: number}]} : row;
  }

  return {rows: rows.map(readRow), problems, notes: notesOnOrder(dates, layout), dates};
}
