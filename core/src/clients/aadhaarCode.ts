import {decompressSync, strFromU8} from 'fflate';
import {cleanText} from '../values/text';

/** What an Aadhaar card's QR code says, under the attribute names of its XML form. */
export type AadhaarFields = Partial<Record<AadhaarField, string>>;

type AadhaarField = (typeof SECURE_FIELDS)[number] | 'uid' | 'yob' | 'gname';

/** In the order of UIDAI's Secure QR Code Specification. A photo and a signature follow them. */
// prettier-ignore
const SECURE_FIELDS = [
  'contactFlags', 'referenceId', 'name', 'dob', 'gender', 'co', 'dist', 'lm',
  'house', 'loc', 'pc', 'po', 'state', 'street', 'subdist', 'vtc',
] as const;

/** A QR code holds at most 7,089 digits, and a card's unzips to under 4 kB. */
export const CODE_LIMITS = {characters: 7089, unzippedBytes: 8192};

const SECURE_FORM = /^\d{100,}$/;
const SECURE_DELIMITER = '\xff';
/** Later cards put a version first. */
const SECURE_VERSION = /^V\d+\xff/;

const XML_ELEMENT = /<PrintLetterBarcodeData\s([^]*)/i;
const XML_ATTRIBUTE = /\b(\w{1,20})\s*=\s*(["'])(.*?)\2/g;
const XML_ENTITY = /&(?:(amp|lt|gt|quot|apos)|#(x[\da-fA-F]{1,4}|\d{1,5}));/g;
const NAMED_ENTITIES: Record<string, string> = {amp: '&', lt: '<', gt: '>', quot: '"', apos: "'"};

/** What enrolment clerks typed where there was nothing to say. */
const PLACEHOLDER = /^(?:null|n\/a|nil|[-.,0 ]*)$/i;

function fieldsFrom(entries: [string, string][]): AadhaarFields {
  const cleaned = entries.map(([name, value]) => [name, cleanText(value)] as const);
  return Object.fromEntries(cleaned.filter(([, value]) => !PLACEHOLDER.test(value)));
}

const unescaped = (value: string) =>
  value.replace(
    XML_ENTITY,
    (_, name: string, code: string) =>
      NAMED_ENTITIES[name] ?? String.fromCharCode(Number(`0${code}`)),
  );

// Many printed cards hold XML that is not well formed, which a real parser would refuse.
function readXmlForm(attributes: string): AadhaarFields {
  const found = [...attributes.matchAll(XML_ATTRIBUTE)];
  return fieldsFrom(
    found.map(([, name = '', , value = '']) => [name.toLowerCase(), unescaped(value)]),
  );
}

function bytesOf(digits: string): Uint8Array {
  const hex = BigInt(digits).toString(16);
  const pairs = (hex.length % 2 ? `0${hex}` : hex).match(/../g) ?? [];
  return Uint8Array.from(pairs, pair => parseInt(pair, 16));
}

/** Unzips into a buffer of fixed size, so that no code can ask for more memory. */
function unzipped(bytes: Uint8Array): Uint8Array | undefined {
  try {
    const out = decompressSync(bytes, {out: new Uint8Array(CODE_LIMITS.unzippedBytes + 1)});
    return out.length > CODE_LIMITS.unzippedBytes ? undefined : out;
  } catch {
    return undefined;
  }
}

function readSecureForm(digits: string): AadhaarFields | undefined {
  const bytes = unzipped(bytesOf(digits));
  if (!bytes) return undefined;
  const isLatin1 = true;
  const values = strFromU8(bytes, isLatin1).replace(SECURE_VERSION, '').split(SECURE_DELIMITER);
  if (values.length <= SECURE_FIELDS.length) return undefined;
  const fields = fieldsFrom(SECURE_FIELDS.map((name, index) => [name, values[index] ?? '']));
  return /^\d{4,}$/.test(fields.referenceId ?? '') ? fields : undefined;
}

/** Reads either form. The signature is not checked, so this does not show that a card is genuine. */
export function readAadhaarCode(code: string): AadhaarFields | undefined {
  if (code.length > CODE_LIMITS.characters) return undefined;
  const attributes = XML_ELEMENT.exec(code)?.[1];
  if (attributes) return readXmlForm(attributes);
  return SECURE_FORM.test(code.trim()) ? readSecureForm(code.trim()) : undefined;
}
