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
const NO_CLAIM = ['', 'application/octet-stream'];
const LONGEST_NAME = 80;

type FileFacts = {name: string; mime: string; sizeBytes: number; head: Uint8Array};

export const fileTooLarge = (name: string) =>
  ({code: 'fileTooLarge', params: {name: name.slice(-LONGEST_NAME), max: MAX_FILE_MB}}) as const;

/** The file's true type, or why it is refused. */
export function checkFile({name, mime, sizeBytes, head}: FileFacts): Parsed<FileMime> {
  const params = {name: name.slice(-LONGEST_NAME)};
  if (sizeBytes === 0) return refuse('fileEmpty', params);
  if (sizeBytes > MAX_FILE_BYTES) return {ok: false, problem: fileTooLarge(name)};
  const start = String.fromCharCode(...head.subarray(0, FILE_HEAD_BYTES));
  const actual = FILE_MIMES.find(each => SIGNATURES[each].test(start));
  const claimed = mime.toLowerCase().replace('image/jpg', 'image/jpeg');
  const isKnownClaim = Object.hasOwn(SIGNATURES, claimed);
  if (!actual) return refuse(isKnownClaim ? 'fileNotAsClaimed' : 'fileType', params);
  const fits = NO_CLAIM.includes(claimed) || claimed === actual;
  return fits ? accept(actual) : refuse('fileNotAsClaimed', params);
}
