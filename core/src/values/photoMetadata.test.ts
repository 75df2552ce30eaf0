import fc from 'fast-check';
import {withoutMetadata} from './photoMetadata';

const cleaned = (text: string) =>
  Buffer.from(withoutMetadata(Buffer.from(text, 'latin1'))).toString('latin1');

const char = String.fromCharCode;
const segment = (marker: number, body: string) => `\xff${char(marker, 0, body.length + 2)}${body}`;

const PLACE = 'GPS 24.79N 85.00E.';
const START = `\xff\xd8${segment(0xe0, 'JFIF\0')}`;
const PICTURE = [
  segment(0xe2, 'ICC_PROFILE\0'),
  segment(0xdb, 'tables'),
  `${segment(0xda, 'first')}ab\xff\0c\xff\xd3d`,
  segment(0xc4, 'codes \xff\xd9'),
  `${segment(0xda, 'second')}ef\xff\xd9`,
].join('');

const TURNED = {
  bigEndian: 'MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0',
  littleEndian: `II*\0\x08\0\0\0\x02\0${'\x01'.repeat(12)}\x12\x01\x03\0\x01\0\0\0\x06\0\0\0`,
};

test('a JPEG loses its notes and what is appended, and none of its picture', () => {
  const notes =
    segment(0xe1, `Exif\0\0${PLACE}`) + segment(0xe1, `http:${PLACE}`) + segment(0xfe, PLACE);
  expect(cleaned(START + notes + PICTURE + PLACE)).toBe(START + PICTURE);
});

test.each(Object.entries(TURNED))('a JPEG still says which way is up: %s', (_, exif) => {
  const jpeg = (tiff: string) => START + segment(0xe1, `Exif\0\0${tiff}`) + PICTURE;
  expect(cleaned(jpeg(exif + PLACE))).toBe(jpeg(TURNED.bigEndian));
});

test('a PNG and a WebP lose the place too, and a PDF nothing', () => {
  const chunk = (name: string, body: string) => `\0\0\0${char(body.length)}${name}${body}crc.`;
  const png = (notes: string) =>
    `\x89PNG\r\n\x1a\n${notes}${chunk('IDAT', 'ab')}${chunk('IEND', '')}`;
  expect(cleaned(png(chunk('eXIf', PLACE) + chunk('iTXt', PLACE)))).toBe(png(''));
  const webp = (exif: string) =>
    `RIFFsizeWEBPVP8 \x03\0\0\0abc\0EXIF${char(exif.length)}\0\0\0${exif}`;
  expect(cleaned(webp(PLACE))).toBe(webp('\0'.repeat(PLACE.length)));
  expect(cleaned(`%PDF-${PLACE}`)).toBe(`%PDF-${PLACE}`);
});

test('a damaged picture is passed on as its type, and never throws', () => {
  const start = fc.constantFrom(
    `${START}\xff\xe1\0\x20Exif\0\0`,
    START,
    '\x89PNG\r\n\x1a\n',
    'RIFFsizeWEBP',
  );
  const rest = fc.array(fc.constantFrom(0, 0, 0, 1, 8, 0x49, 0xda, 0xe1, 0xff, 0xff), {
    size: 'large',
  });
  fc.assert(
    fc.property(start, rest, (head, bytes) =>
      cleaned(head + char(...bytes)).startsWith(head.slice(0, 8)),
    ),
    {seed: 1, numRuns: 1000},
  );
});
