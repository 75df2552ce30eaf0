import {type Cell, type Table, textOf} from '@field/core/register/sheet';
import type {SpreadsheetFormat} from '@field/core/register/wire';
import {stringify} from 'csv-stringify/sync';
import type {Cell as ExcelCell} from 'write-excel-file/universal';

/** Text that a spreadsheet would alter: 0101, a number of 12 digits, 1-2, 12E3, or a leading mark. */
const NEEDS_GUARD = /^(?:0\d+|\d{12,}|\d+(?:[-/.,]\d+)+|\d+e\d+)$|^'(?!\p{L})/iu;
const WIDTH = {min: 12, max: 60, rowsMeasured: 200};

const csvCell = (cell: Cell) =>
  typeof cell === 'string' && NEEDS_GUARD.test(cell)
    ? `'${cell}`
    : typeof cell === 'object'
      ? cell.date
      : cell;

const writeCsv = ({headers, rows}: Table) =>
  Buffer.from(
    stringify([headers, ...rows.map(row => row.map(csvCell))], {
      // Excel takes a file without the mark to be in the computer's own code page.
      bom: true,
      escape_formulas: true,
      record_delimiter: 'windows',
      quoted_match: /[\r\n;\t]/,
    }),
  );

function excelCell(cell: Cell): ExcelCell {
  if (cell === undefined) return null;
  if (typeof cell === 'number') return cell;
  if (typeof cell === 'object')
    return {type: Date, value: new Date(cell.date), format: 'yyyy-mm-dd'};
  // A format is slow to write, and a word stays text without one when it is edited.
  return /^\p{L}\D*$/u.test(cell) ? cell : {type: String, value: cell, format: '@'};
}

async function writeXlsx({name, headers, rows}: Table): Promise<Buffer> {
  const measured = [headers, ...rows.slice(0, WIDTH.rowsMeasured)];
  const columns = headers.map((_, index) => {
    const lengths = measured.map(row => textOf(row[index]).length + 2);
    return {width: Math.min(WIDTH.max, Math.max(WIDTH.min, ...lengths))};
  });
  const heading = headers.map((value): ExcelCell => ({type: String, value, fontWeight: 'bold'}));
  const cells = [heading, ...rows.map(row => row.map(excelCell))];
  const {default: writeExcelFile} = await import('write-excel-file/universal');
  const file = await writeExcelFile(cells, {sheet: name, columns, stickyRowsCount: 1}).toBlob();
  return Buffer.from(await file.arrayBuffer());
}

export const writeSpreadsheet = async (table: Table, format: SpreadsheetFormat): Promise<Buffer> =>
  format === 'csv' ? writeCsv(table) : writeXlsx(table);
