import {type CellObject, type Range, read, SSF, type WorkSheet} from '@e965/xlsx';
import {timeOfFraction} from '@field/core/register/cells';
import {type Cell, type SheetRow, UNCALCULATED} from '@field/core/register/sheet';
import {addDaysTo} from '@field/core/values/dates';
import {memoize} from '@field/core/values/memoize';
import {sortedIndexBy} from 'es-toolkit/compat';
import {checkColumnCount, checkRowCount} from './limits';

export type Sheet = {name: string; rows: SheetRow[]};

const LAST_SERIAL = 2_958_465;

const isDateFormat = memoize((format: string): boolean => SSF.is_date(format));

/** Dates are worked out from their serial numbers, so that no time zone can shift them. */
function numberCell(value: number, format: string, dayZero: string): Cell {
  // Such a format is how a spreadsheet shows the member number 0101.
  if (/^00+$/.test(format) && value < 1e15) return SSF.format(format, value);
  if (!isDateFormat(format) || value < 0 || value > LAST_SERIAL) return value;
  return value < 1 ? timeOfFraction(value) : {date: addDaysTo(dayZero, Math.floor(value))};
}

function cellOf({t: type, v: value, f: formula, z: format}: CellObject, dayZero: string): Cell {
  if (type === 'e') return ERRORS[Number(value)] ?? '#VALUE!';
  if (type === 'z' || value === undefined || Number.isNaN(value)) {
    return formula ? UNCALCULATED : undefined;
  }
  if (typeof value === 'number') return numberCell(value, String(format ?? ''), dayZero);
  return String(value).trim() || undefined;
}

const ERRORS: Record<number, string> = {7: '#DIV/0!', 23: '#REF!', 29: '#NAME?', 42: '#N/A'};

/** A merged cell applies to all its rows. */
function spreadMerge(rows: SheetRow[], {s: start, e: end}: Range) {
  const first = sortedIndexBy(rows, {number: start.r + 1, cells: []}, row => row.number);
  const top = rows[first];
  const value = top?.number === start.r + 1 ? top.cells[start.c] : undefined;
  if (value === undefined) return;
  for (let index = first + 1; index < rows.length; index++) {
    const row = rows[index];
    if (!row || row.number > end.r + 1) return;
    row.cells[start.c] = value;
  }
}

function rowsOf(sheet: WorkSheet, dayZero: string): SheetRow[] {
  const rows: SheetRow[] = [];
  let width = 0;
  (sheet['!data'] as CellObject[][] | undefined)?.forEach((stored, index) => {
    const cells: Cell[] = [];
    stored.forEach((each, column) => {
      const cell = cellOf(each, dayZero);
      if (cell !== undefined) cells[column] = cell;
    });
    if (cells.length === 0) return;
    checkColumnCount((width = Math.max(width, cells.length)));
    checkRowCount(rows.push({number: index + 1, cells}));
  });
  for (const row of rows) row.cells = Array.from({length: width}, (_, index) => row.cells[index]);
  for (const merge of sheet['!merges'] ?? []) spreadMerge(rows, merge);
  return rows;
}

/** Takes a workbook's bytes, or the HTML or XML that some programs save under the name `.xls`. */
export function readWorkbook(content: Buffer | string): Sheet[] {
  const {SheetNames, Sheets, Workbook} = read(content, {
    type: typeof content === 'string' ? 'string' : 'buffer',
    dense: true,
    raw: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    sheetStubs: true,
  });
  const dayZero = Workbook?.WBProps?.date1904 ? '1904-01-01' : '1899-12-30';
  return SheetNames.map(name => {
    const sheet = Sheets[name];
    if (!sheet) throw new Error(`The sheet ${name} is damaged.`);
    return {name, rows: rowsOf(sheet, dayZero)};
  });
}
