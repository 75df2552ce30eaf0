// A backup is gzipped JSON, one value a line: a header, entries, and a SHA-256 of those lines.
// An encrypted backup is that same file inside an age file.
import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {pipeline as connect} from 'node:stream';
import {text as textOf} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';
import {constants, createGunzip, createGzip} from 'node:zlib';
import {isPlainObject} from 'es-toolkit/predicate/isPlainObject';
import {z} from 'zod';
import {FILE_KEY} from '../files/fileStore';
import {writeWhole} from './partialFile';

const FORMAT = {format: 'loan-officer-field-backup', version: 1};

/** Each piece is one trip to zlib's thread, which works while this one does. */
const ZLIB_PIECES = {chunkSize: 2 ** 19, highWaterMark: 2 ** 20};

const AGE_INTRO = 'age-encryption.org/';

const headerSchema = z.object({
  madeAt: z.iso.datetime(),
  /** The database's last migration. */
  schema: z.string(),
  /** The list of accounts, if the data is a demo's. */
  demo: z.string().optional(),
});

export type TableRow = Record<string, string | number | null>;

const isCell = (cell: unknown) =>
  cell === null || typeof cell === 'string' || typeof cell === 'number';

// `z.record` would copy each of millions of rows.
const rowSchema = z.custom<TableRow>(row => isPlainObject(row) && Object.values(row).every(isCell));

const entrySchema = z.union([
  z.object({table: z.string(), rows: z.array(rowSchema)}),
  z.object({fileKey: z.string().regex(FILE_KEY), base64: z.string()}),
]);

export type Header = z.output<typeof headerSchema>;
export type Entry = z.output<typeof entrySchema>;

export type Cipher = (bytes: AsyncIterable<Uint8Array>) => AsyncIterable<Uint8Array>;

const unchanged: Cipher = bytes => bytes;

type Reading = {
  /** Used only if the file is encrypted. */
  decrypt?: Cipher;
  /** Hears how many of the file's bytes have been read. */
  onRead?(done: number, total: number): void;
};

export class UnreadableBackup extends Error {}

export class WrongIdentity extends Error {}

class NoIdentity extends Error {}

class UnknownVersion extends Error {}

export async function writeBackupFile(
  path: string,
  header: Header,
  entries: AsyncIterable<Entry>,
  encrypt = unchanged,
) {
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

  const gzip = createGzip({level: constants.Z_BEST_SPEED, ...ZLIB_PIECES});
  await writeWhole(path, file => pipeline(lines, gzip, encrypt, file));
}

const isEncrypted = async (path: string) =>
  (await textOf(createReadStream(path, {end: AGE_INTRO.length - 1}))) === AGE_INTRO;

/** `readline` would also end a line at U+2028, which JSON leaves as it is. */
async function* linesOf(path: string, {decrypt, onRead}: Reading) {
  const {size} = await stat(path);
  const open = (await isEncrypted(path)) ? decrypt : unchanged;
  if (!open) throw new NoIdentity();
  const file = createReadStream(path);
  // A failure of any stream reaches the loop.
  const text = connect(file, open, createGunzip(ZLIB_PIECES), () => {}).setEncoding('utf8');
  let started = '';
  for await (const chunk of text as AsyncIterable<string>) {
    onRead?.(file.bytesRead, size);
    for (const [index, part] of chunk.split('\n').entries()) {
      if (index > 0) yield `${started}\n`;
      started = index > 0 ? part : started + part;
    }
  }
  if (started) yield started;
}

async function* contentOf(path: string, reading: Reading): AsyncGenerator<Header | Entry> {
  const hash = createHash('sha256');
  let place: 'header' | 'entries' | 'end' = 'header';
  for await (const line of linesOf(path, reading)) {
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

/** A parser's own message would quote clients' data. */
function causeOf(error: unknown) {
  if (error instanceof NoIdentity) return 'is encrypted. Give its secret key with --identity FILE.';
  if (error instanceof WrongIdentity)
    return 'was encrypted to another key than that of --identity.';
  return error instanceof UnknownVersion
    ? 'is in a newer format. Restore it with the release that made it.'
    : 'is damaged, or is not a backup.';
}

/** Gives the header and then each entry. Damage may show only at the end of the file. */
export async function* readBackupFile(path: string, reading: Reading = {}) {
  try {
    yield* contentOf(path, reading);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    throw new UnreadableBackup(`${path} ${causeOf(error)}`);
  }
}

/** Reads only the first line. */
export async function readHeader(path: string, reading?: Reading): Promise<Header> {
  const content = readBackupFile(path, reading);
  const {value} = await content.next();
  await content.return();
  return headerSchema.parse(value);
}

/** Reads the whole file, and returns its header if it is sound. */
export async function verifyBackupFile(path: string, reading?: Reading): Promise<Header> {
  let header: Header | undefined;
  for await (const part of readBackupFile(path, reading)) if ('madeAt' in part) header = part;
  return headerSchema.parse(header);
}
