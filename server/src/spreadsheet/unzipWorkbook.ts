import {buffer} from 'node:stream/consumers';
import {MEGABYTE, REGISTER_LIMITS} from '@field/core/register/sheet';
import {UnreadableRegister} from '@field/core/register/texts';
import {zipSync} from 'fflate';
import {fromBufferPromise} from 'yauzl';
import {checkRowCount} from './limits';

const MOST_PARTS = 5000;

/** Rows that are only styled do not count: some templates have 65,535 of them. */
function countFilledRows(xml: Buffer): number {
  const text = xml.toString('latin1');
  const value = /<(?:\w+:)?(?:v|is)>/g;
  let count = 0;
  while (count <= REGISTER_LIMITS.rows + 1 && value.test(text)) {
    count++;
    const rowEnd = text.indexOf('row>', value.lastIndex);
    if (rowEnd < 0) break;
    value.lastIndex = rowEnd;
  }
  return count;
}

/**
 * The workbook's XML parts, in a zip without compression. The spreadsheet library would unpack any
 * size, whereas this reader holds each part to the size that it declares.
 */
export async function unzipWorkbook(bytes: Buffer): Promise<Buffer> {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > MOST_PARTS) throw new UnreadableRegister({code: 'notASpreadsheet'});
  const parts: Record<string, Buffer> = {};
  const max = REGISTER_LIMITS.unzippedMb;
  let [size, rows] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > max * MEGABYTE)
      throw new UnreadableRegister({code: 'unzipsTooLarge', params: {max}});
    if (!/\.(?:xml|rels)$/i.test(entry.fileName)) continue;
    const part = await buffer(await zip.openReadStreamPromise(entry));
    if (entry.fileName.includes('worksheets/')) checkRowCount((rows += countFilledRows(part)));
    if (/^(?:xl\/|_rels\/|docProps\/|\[)/.test(entry.fileName)) parts[entry.fileName] = part;
  }
  const stored = zipSync(parts, {level: 0});
  return Buffer.from(stored.buffer, stored.byteOffset, stored.length);
}
