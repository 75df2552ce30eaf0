import {randomHex} from '@field/offline/vault/sealedFiles';
import {randomBytes} from './random';

const UNKNOWN_MIME = 'application/octet-stream';
const EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/webp', 'webp'],
  ['application/pdf', 'pdf'],
]);

/** Turns any text into one path segment. Different texts give different segments. */
export function pathSegment(text: string): string {
  return text.replace(/[^A-Za-z0-9-]/g, char => `_${char.charCodeAt(0).toString(16)}_`);
}

/** The name under which to keep the file of a record, such as a document being downloaded. */
export function fileName(id: string, mime: string): string {
  return `${pathSegment(id)}.${EXTENSIONS.get(mime) ?? 'bin'}`;
}

export function randomFileName(mime: string): string {
  return fileName(randomHex({randomBytes}), mime);
}

/** Only types that cannot run as a page. */
export function mimeOfName(name: string): string {
  const known = [...EXTENSIONS].find(([, extension]) => name.endsWith(`.${extension}`));
  return known?.[0] ?? UNKNOWN_MIME;
}

export function checkedFileName(name: string): string {
  if (!/^[\w-]+(\.\w+)?$/.test(name)) {
    throw new RangeError('A stored file goes by a generated name, never by a path.');
  }
  return name;
}
