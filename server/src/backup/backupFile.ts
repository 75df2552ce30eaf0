// A backup is gzipped JSON, one value a line: a header, entries, and a SHA-256 of those lines.
import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {pipeline as connect} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {constants, createGunzip, createGzip} from 'node:zlib';
import {z} from 'zod';
import {FILE_KEY} from '../files/fileStore';
import {writeWhole} from './partialFile';

const FORMAT = {format: 'loan-officer-field-backup', version: 1};

const headerSchema = z.object({
  madeAt: z.iso.datetime(),
  /** The database's last migration. */
  schema: z.string(),
  /** The list of accounts, if the data is a demo's. */
  demo: z.string().optional(),
});

const rowSchema = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));

const entrySchema = z.union([
  z.object({table: z.string(), rows: z.array(rowSchema)}),
  z.object({fileKey: z.string().regex(FILE_KEY), base64: z.string()}),
]);

export type Header = z.output<typeof headerSchema>;
export type Entry = z.output<typeof entrySchema>;
export type TableRow = z.output<typeof rowSchema>;

/** Hears how many of the file's bytes have been read. */
type OnRead = (done: number, total: number) => void;

export async function writeBackupFile(path: string, header: Header, entries: AsyncIterable<Entry>) {
  const hash = createHash('sha256');
  function lineOf(value: object) {
    const line = `${JSON.stringify(value)}\n`;
    hash.update(line);
    return line;
  }
  async function* lines() {
    yield lineOf({...FORMAT, ...header});
    for await (const entry of entries) yield lineOf(entry);
    yield lineOf({sha256: hash.copy().digest('hex')});
  }

  const gzip = createGzip({level: constants.Z_BEST_SPEED});
  await writeWhole(path, file => pipeline(lines, gzip, file));
}

/** `readline` would also end a line at U+2028, which JSON leaves as it is. */
async function* linesOf(path: string, onRead?: OnRead) {
  const {size} = await stat(path);
  const gunzip = createGunzip();
  // A failure of either stream reaches the loop.
  const text = connect(createReadStream(path), gunzip, () => {}).setEncoding('utf8');
  let started = '';
  for await (const chunk of text as AsyncIterable<string>) {
    onRead?.(gunzip.bytesWritten, size);
    for (const [index, part] of chunk.split('\n').entries()) {
      if (index > 0) yield `${started}\n`;
      started = index > 0 ? part : started + part;
    }
  }
  if (started) yield started;
}

export class UnreadableBackup extends Error {}

class UnknownVersion extends Error {}

async function* contentOf(path: string, onRead?: OnRead): AsyncGenerator<Header | Entry> {
  const hash = createHash('sha256');
  let place: 'header' | 'entries' | 'end' = 'header';
  for await (const line of linesOf(path, onRead)) {
    const value = JSON.parse(line);
    if (place === 'end') throw new Error();
    if (place === 'header') {
      if (value.format !== FORMAT.format) throw new Error();
      if (value.version !== FORMAT.version) throw new UnknownVersion();
      yield headerSchema.parse(value);
      place = 'entries';
    } else if (value.sha256 === hash.copy().digest('hex')) place = 'end';
    else yield entrySchema.parse(value);
    hash.update(line);
  }
  if (place !== 'end') throw new Error();
}

/** Gives the header and then each entry. Damage may show only at the end of the file. */
export async function* readBackupFile(path: string, onRead?: OnRead) {
  try {
    yield* contentOf(path, onRead);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    // A parser's own message would quote clients' data.
    throw new UnreadableBackup(
      error instanceof UnknownVersion
        ? `${path} is in a newer format. Restore it with the release that made it.`
        : `${path} is damaged, or is not a backup.`,
    );
  }
}

/** Reads only the first line. */
export async function readHeader(path: string): Promise<Header> {
  const content = readBackupFile(path);
  const {value} = await content.next();
  await content.return();
  return headerSchema.parse(value);
}

/** Reads the whole file, and returns its header if it is sound. */
export async function verifyBackupFile(path: string, onRead?: OnRead): Promise<Header> {
  let header: Header | undefined;
  for await (const part of readBackupFile(path, onRead)) if ('madeAt' in part) header = part;
  return headerSchema.parse(header);
}
