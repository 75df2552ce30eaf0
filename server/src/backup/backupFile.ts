// A backup is gzipped JSON, one value a line: a header, entries, and a SHA-256 of those lines.
import {createHash, randomUUID} from 'node:crypto';
import {createReadStream, createWriteStream} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import {dirname} from 'node:path';
import {pipeline as connect} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {constants, createGunzip, createGzip} from 'node:zlib';
import {z} from 'zod';
import {flushFolder} from '../files/diskFileStore';
import {FILE_KEY} from '../files/fileStore';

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

/** The file has its name only once it is whole and on the disk. Only its owner can read it. */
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

  const partial = `${path}.${randomUUID()}.partial`;
  try {
    const gzip = createGzip({level: constants.Z_BEST_SPEED});
    await pipeline(lines, gzip, createWriteStream(partial, {mode: 0o600, flush: true}));
    await rename(partial, path);
    await flushFolder(dirname(path));
  } finally {
    await rm(partial, {force: true});
  }
}

/** `readline` would also end a line at U+2028, which JSON leaves as it is. */
async function* linesOf(path: string) {
  // A failure of either stream reaches the loop.
  const text = connect(createReadStream(path), createGunzip(), () => {}).setEncoding('utf8');
  let started = '';
  for await (const chunk of text as AsyncIterable<string>) {
    for (const [index, part] of chunk.split('\n').entries()) {
      if (index > 0) yield `${started}\n`;
      started = index > 0 ? part : started + part;
    }
  }
  if (started) yield started;
}

class UnknownVersion extends Error {}

async function* contentOf(path: string): AsyncGenerator<Header | Entry> {
  const hash = createHash('sha256');
  let place: 'header' | 'entries' | 'end' = 'header';
  for await (const line of linesOf(path)) {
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
export async function* readBackupFile(path: string) {
  try {
    yield* contentOf(path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    // A parser's own message would quote clients' data.
    throw new Error(
      error instanceof UnknownVersion
        ? `${path} is in a newer format. Restore it with the release that made it.`
        : `${path} is damaged, or is not a backup.`,
    );
  }
}

/** Reads the whole file, and returns its header if it is sound. */
export async function verifyBackupFile(path: string): Promise<Header> {
  let header: Header | undefined;
  for await (const part of readBackupFile(path)) if ('madeAt' in part) header = part;
  return headerSchema.parse(header);
}
