import {REGISTER_LIMITS, type SheetRow} from '@field/core/register/sheet';
import {UnreadableRegister} from '@field/core/register/texts';
import {CsvError, parse} from 'csv-parse/sync';
import {maxBy} from 'es-toolkit/array/maxBy';
import {checkColumnCount, checkRowCount} from './limits';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const QUOTED = /"[^"]*"/g;
/** Tells Excel the delimiter, and is not shown as a row. */
const DELIMITER_LINE = /^"?sep=(.)"?(?:\r\n|\r|\n)/i;
const ROWS_IN_A_SPREADSHEET = 1_048_576;

const countOf = (delimiter: string, text: string) => text.split(delimiter).length - 1;

function likeliestDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH).replace(QUOTED, '');
  return maxBy(DELIMITERS, delimiter => countOf(delimiter, sample)) ?? ',';
}

/** Refuses too long a file before the slow work of decoding and parsing it. */
export function checkLineCount(bytes: Buffer) {
  const unquoted = bytes.toString('latin1').replace(QUOTED, text => (text.length > 2 ? 'x' : ''));
  const filledLine = /\w[^\r\n]*/g;
  for (let count = 1; filledLine.test(unquoted); count++) checkRowCount(count);
}

/** The filled rows. Each has as many cells as its line, so that a stray delimiter can be seen. */
export function readCsv(text: string): SheetRow[] {
  const delimiter = DELIMITER_LINE.exec(text)?.[1] ?? likeliestDelimiter(text);
  const rows: SheetRow[] = [];
  let number = 0;

  function take(values: string[]) {
    if (++number > ROWS_IN_A_SPREADSHEET) checkRowCount(number);
    const cells = values.map(value => value.trim() || undefined);
    if (!cells.some(Boolean)) return null;
    if (cells.splice(REGISTER_LIMITS.columns).some(Boolean)) checkColumnCount(values.length);
    const holdsARow = (value: string) =>
      /[\r\n]/.test(value) && countOf(delimiter, value) >= Math.max(1, values.length - 1);
    if (values.some(holdsARow)) throw new UnreadableRegister({code: 'strayQuote', row: number});
    checkRowCount(rows.push({number, cells}));
    return null;
  }

  try {
    parse(text.replace(DELIMITER_LINE, '').trimEnd(), {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: delimiter !== '\t',
      on_record: take,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UnreadableRegister({code: 'strayQuote', row: number + 1});
  }
  return rows;
}
