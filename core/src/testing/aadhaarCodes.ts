import {gzipSync, strToU8} from 'fflate';

/** The codes of a made-up card, in both of UIDAI's forms. */
export const AADHAAR_NUMBER = '999941057058';

export const XML_CODE = `<?xml version="1.0" encoding="UTF-8"?>
<PrintLetterBarcodeData uid="${AADHAAR_NUMBER}" name="Phulmani Kumari Oraon" gender="F" yob="1984"
 co="W/O: Budhan Oraon" house="14" street="Pipal Gali" lm="Near the school" loc="Tola 2"
 vtc="Kesapi" po="Dobhi" dist="Gaya" subdist="Dobhi" state="Bihar" pc="824220" dob="05/03/1984"/>`;

// prettier-ignore
export const SECURE_VALUES = [
  '2', '705820190305150137123', 'Phulmani Kumari Oraon', '05-03-1984', 'F', 'W/O: Budhan Oraon', 'Gaya',
  'Near the school', '14', 'Tola 2', '824220', 'Dobhi', 'Bihar', 'Pipal Gali', 'Dobhi', 'Kesapi',
];

export const digitsOf = (bytes: Uint8Array) =>
  String(bytes.reduce((sum, byte) => sum * BigInt(256) + BigInt(byte), BigInt(0)));

/** `tail` stands for the photo and the signature. */
export const secureCode = (values = SECURE_VALUES, tail = '\xff\x4f\xff\x51') =>
  digitsOf(gzipSync(strToU8([...values, tail].join('\xff'), true), {mtime: 0}));
