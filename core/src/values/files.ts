import {accept, type Parsed, refuse} from '../problems/problem';

export const MAX_FILE_MB = 10;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

/** How many of a file's first bytes `checkFile` needs. */
export const FILE_HEAD_BYTES = 12;

const SIGNATURES = {
  'image/jpeg': /^\xff\xd8\xff/,
  'image/png': /^\x89PNG\r\n/,
  'image/webp': /^RIFF[^]{4}WEBP/,
  'application/pdf': /^%PDF-/,
};

export type FileMime = keyof typeof SIGNATURES;

const FILE_MIMES = Object.keys(SIGNATURES) as FileMime[];
const LONGEST_NAME = 80;

type FileFacts = {name: string; mime: string; sizeBytes: number; head: Uint8Array};

export const fileTooLarge = (name: string) =>
  ({code: 'fileTooLarge', params: {name: name.slice(-LONGEST_NAME), max: MAX_FILE_MB}}) as const;

export function mimeOfContent(head: Uint8Array): FileMime | undefined {
  const start = String.fromCharCode(...head.subarray(0, FILE_HEAD_BYTES));
  return FILE_MIMES.find(each => SIGNATURES[each].test(start));
}

/** The file's type by its content, or why it is refused. The claimed type only words the refusal. */
export function checkFile({name, mime, sizeBytes, head}: FileFacts): Parsed<FileMime> {
  const params = {name: name.slice(-LONGEST_NAME)};
  if (sizeBytes === 0) return refuse('fileEmpty', params);
  if (sizeBytes > MAX_FILE_BYTES) return {ok: false, problem: fileTooLarge(name)};
  const actual = mimeOfContent(head);
  if (actual) return accept(actual);
  const claimed = mime.toLowerCase().replace('image/jpg', 'image/jpeg');
  return refuse(Object.hasOwn(SIGNATURES, claimed) ? 'fileNotAsClaimed' : 'fileType', params);
}
