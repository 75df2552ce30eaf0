import {UnreadableRegister} from '@field/core/register/texts';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import {checkFileSize} from './limits';
import {checkLineCount, readCsv} from './readCsv';
import type {Sheet} from './readWorkbook';
import {unzipWorkbook} from './unzipWorkbook';

const SIGNATURES = {xlsx: '504b0304', xls: 'd0cf11e0'};

/** Its library is large, so only a process that meets a workbook loads it. */
const readWorkbook = async (content: Buffer | string) =>
  (await import('./readWorkbook')).readWorkbook(content);

async function sheetsIn(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === SIGNATURES.xlsx) return readWorkbook(await unzipWorkbook(bytes));
  if (signature === SIGNATURES.xls) return readWorkbook(bytes);
  checkLineCount(bytes);
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8');
  return /^\s*</.test(text) ? readWorkbook(text.trim()) : [{name: '', rows: readCsv(text)}];
}

/** The filled sheets of an .xlsx, .xls or CSV file. Its content says which it is, whatever its name. */
export async function readSpreadsheet(bytes: Buffer): Promise<Sheet[]> {
  checkFileSize(bytes.length);
  const sheets = await sheetsIn(bytes).catch((error: unknown) => {
    throw error instanceof UnreadableRegister
      ? error
      : new UnreadableRegister({code: 'notASpreadsheet'});
  });
  return sheets.filter(sheet => sheet.rows.length > 0);
}
