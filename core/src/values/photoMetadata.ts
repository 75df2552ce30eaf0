import {type FileMime, mimeOfContent} from './files';

type Bytes = Uint8Array<ArrayBuffer>;

const MARKER = {start: 0xff, scan: 0xda, end: 0xd9, app0: 0xe0};
/** Of a JPEG's notes, only these say how to draw it. */
const ABOUT_COLOR = /^(JFIF|ICC_|Adob)/;
const ORIENTATION_TAG = 0x0112;

const viewOf = (bytes: Bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const nameAt = (bytes: Bytes, at: number) => String.fromCharCode(...bytes.subarray(at, at + 4));

function joined(parts: Bytes[]): Bytes {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

function orientationIn(exif: Bytes): number | undefined {
  const view = viewOf(exif);
  if (exif.length < 8) return undefined;
  const isLittleEndian = nameAt(exif, 0).startsWith('II');
  const list = view.getUint32(4, isLittleEndian);
  if (list + 2 > exif.length) return undefined;
  const end = Math.min(exif.length, list + 2 + 12 * view.getUint16(list, isLittleEndian));
  for (let at = list + 2; at + 12 <= end; at += 12) {
    if (view.getUint16(at, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(at + 8, isLittleEndian);
    }
  }
  return undefined;
}

/** What stays of an EXIF segment: which way is up, since cameras do not turn the pixels. */
function onlyOrientation(segment: Bytes): Bytes[] {
  const orientation = orientationIn(segment.subarray(10)) ?? 1;
  if (orientation <= 1) return [];
  const header = '\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\x08';
  const oneEntry = `\0\x01\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0\0\0\0\0`;
  return [Uint8Array.from([...(header + oneEntry)], char => char.charCodeAt(0))];
}

/** Within a scan, 0xff is followed only by 0 or a restart marker. */
function endOfScan(bytes: Bytes, from: number): number {
  let at = bytes.indexOf(MARKER.start, from);
  for (; at >= 0; at = bytes.indexOf(MARKER.start, at + 1)) {
    const next = bytes[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return bytes.length;
}

function plainJpeg(bytes: Bytes): Bytes {
  const [view, parts] = [viewOf(bytes), [bytes.subarray(0, 2)]];
  let at = 2;
  while (bytes[at] === MARKER.start) {
    while (bytes[at + 1] === MARKER.start) at++;
    const marker = bytes[at + 1] ?? 0;
    // Cameras append second pictures and videos, with metadata of their own.
    if (marker === MARKER.end) return joined([...parts, bytes.subarray(at, at + 2)]);
    if (at + 4 > bytes.length) break;
    const end = at + 2 + view.getUint16(at + 2);
    const segment = bytes.subarray(at, marker === MARKER.scan ? endOfScan(bytes, end) : end);
    const name = nameAt(segment, 4);
    if (marker < MARKER.app0 || ABOUT_COLOR.test(name)) parts.push(segment);
    else if (name === 'Exif') parts.push(...onlyOrientation(segment));
    at += segment.length;
  }
  return joined([...parts, bytes.subarray(at)]);
}

function plainPng(bytes: Bytes): Bytes {
  const [view, parts] = [viewOf(bytes), [bytes.subarray(0, 8)]];
  let at = 8;
  while (at + 12 <= bytes.length) {
    const chunk = bytes.subarray(at, at + 12 + view.getUint32(at));
    if (!/eXIf|tEXt|[iz]TXt/.test(nameAt(chunk, 4))) parts.push(chunk);
    at += chunk.length;
  }
  return joined([...parts, bytes.subarray(at)]);
}

/** Its header announces the metadata and counts its bytes, so that is blanked and not removed. */
function plainWebp(bytes: Bytes): Bytes {
  const [view, plain] = [viewOf(bytes), joined([bytes])];
  for (let at = 12; at + 8 <= bytes.length;) {
    const size = view.getUint32(at + 4, true);
    if (/EXIF|XMP /.test(nameAt(bytes, at))) plain.fill(0, at + 8, at + 8 + size);
    at += 8 + size + (size % 2);
  }
  return plain;
}

const CLEANERS: Partial<Record<FileMime, (bytes: Bytes) => Bytes>> = {
  'image/jpeg': plainJpeg,
  'image/png': plainPng,
  'image/webp': plainWebp,
};

/** The same picture, with no word of where, when or with what it was taken. A PDF stays as it is. */
export function withoutMetadata(bytes: Bytes): Bytes {
  const mime = mimeOfContent(bytes);
  return (mime && CLEANERS[mime]?.(bytes)) ?? bytes;
}
