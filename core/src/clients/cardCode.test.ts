import fc from 'fast-check';
import {gzipSync, strToU8} from 'fflate';
import {
  AADHAAR_NUMBER,
  digitsOf,
  SECURE_VALUES,
  secureCode,
  XML_CODE,
} from '../testing/aadhaarCodes';
import {birthDateForAge} from '../values/dates';
import {CODE_LIMITS} from './aadhaarCode';
import {readCardCode} from './cardCode';

const TODAY = '2027-03-10';
const read = (code: string, country = 'IN') => readCardCode(code, country, TODAY);
const xml = (attributes: string) => read(`<PrintLetterBarcodeData name="Asha Rao" ${attributes}/>`);

const HOLDER = {
  personal: {
    firstName: 'Phulmani Kumari',
    lastName: 'Oraon',
    birthDateEstimated: false,
    dateOfBirth: '05/03/1984',
    age: '',
    gender: 'female',
    relativeName: 'Budhan Oraon',
  },
  address: {
    village: 'Kesapi',
    district: 'Gaya',
    line: '14, Pipal Gali, Tola 2',
    landmark: 'Near the school',
    postalCode: '824220',
  },
};

describe('the XML form', () => {
  test.each([XML_CODE, XML_CODE.replace('<?', '</?'), XML_CODE.replace('"?>', '?">')])(
    'gives the holder and the whole number, however its first line is misprinted',
    code => {
      expect(read(code).holder).toEqual(HOLDER);
      expect(read(code).identifier).toMatchObject({
        type: 'nationalId',
        value: '9999 4105 7058',
        lastDigits: '',
      });
    },
  );

  test.each([
    ['co="S/0: Ram Lal"', {relativeName: 'Ram Lal'}],
    ['co="d/o Omkar"', {relativeName: 'Omkar'}],
    ['gname="Som Nath"', {relativeName: 'Som Nath'}],
    ['co="C/O D&apos;Souza &amp; Ren&#233;&#x65;"', {relativeName: "D'Souza & Renée"}],
    ['co="null"', {relativeName: ''}],
    ['gender="MALE"', {gender: 'male'}],
    ["gender='T'", {gender: 'other'}],
    ['dob="1984-03-05"', {dateOfBirth: '05/03/1984'}],
    ['dob="31/02/1984" yob="1984"', {birthDateEstimated: true, dateOfBirth: '', age: '42'}],
    ['yob="YYYY"', {birthDateEstimated: false, dateOfBirth: '', age: '', gender: ''}],
  ])('reads %s', (attributes, personal) =>
    expect(xml(attributes).holder.personal).toMatchObject(personal),
  );

  test('a masked number gives only its last digits', () => {
    expect(xml('uid="xxxxxxxx0012"').identifier).toMatchObject({value: '', lastDigits: '0012'});
  });

  test.each(['2027-01-01', '2027-06-30', '2027-07-01', '2027-12-31'])(
    'a year of birth is kept when scanned on %s',
    today => {
      const {age} = readCardCode(XML_CODE.replace(/dob=".*"/, ''), 'IN', today).holder.personal;
      expect(birthDateForAge(Number(age), today)).toMatch(/^1984/);
    },
  );

  test('outside India it is another card, and not the national ID', () => {
    const {identifier, holder} = read(XML_CODE, 'NP');
    expect(identifier).toMatchObject({type: 'other', label: 'Aadhaar'});
    expect(holder.address).toEqual(HOLDER.address);
  });
});

describe('the secure form', () => {
  test.each([[SECURE_VALUES], [['V2', ...SECURE_VALUES, '4321']]])(
    'gives the holder and four digits',
    values => {
      expect(read(secureCode(values)).holder).toEqual(HOLDER);
      expect(read(secureCode(values)).identifier).toMatchObject({value: '', lastDigits: '7058'});
    },
  );

  test('reads ISO 8859-1, and a year in place of a date', () => {
    const {personal} = read(secureCode(SECURE_VALUES.with(2, 'Zoë').with(3, '1984'))).holder;
    expect(personal).toMatchObject({firstName: 'Zoë', lastName: '', age: '42'});
  });

  test('one that is cut short or lacks fields is refused', () => {
    expect(read(secureCode().slice(0, -30))).toBeUndefined();
    expect(read(secureCode(SECURE_VALUES.slice(0, 9), ''))).toBeUndefined();
  });

  test('no more than the limit is unzipped', () => {
    const room = CODE_LIMITS.unzippedBytes - SECURE_VALUES.join('.').length - 1;
    const padded = (size: number) => secureCode(SECURE_VALUES, '\0'.repeat(size));
    expect(read(padded(room)).holder).toEqual(HOLDER);
    expect(read(padded(room + 1))).toBeUndefined();
    const huge = padded(2_000_000);
    expect(huge.length).toBeLessThan(CODE_LIMITS.characters);
    expect(read(huge)).toBeUndefined();
    expect(read(XML_CODE.padEnd(CODE_LIMITS.characters + 1))).toBeUndefined();
  });
});

test.each([
  [AADHAAR_NUMBER, {type: 'nationalId', value: '9999 4105 7058'}],
  ['abc1234567\n', {type: 'voterId', value: 'ABC1234567'}],
  ['RC/10/2291', {type: 'other', value: 'RC102291'}],
])('any other code, as %j, offers its text as a number', (code, identifier) => {
  expect(read(code)).toEqual({identifier: expect.objectContaining(identifier)});
});

test.each(['', '12', '0000', 'a long story '.repeat(9), '7'.repeat(3000)])(
  'text that is no number is refused',
  code => expect(read(code)).toBeUndefined(),
);

test('a damaged or random code gives clean text or nothing, and never throws', () => {
  const damaged = <Part>(whole: Part[], part: fc.Arbitrary<Part>) =>
    fc
      .array(fc.tuple(fc.nat(whole.length), fc.nat(3), fc.array(part, {maxLength: 3})), {
        maxLength: 4,
      })
      .map(cuts =>
        cuts.reduce((parts, [at, count, added]) => parts.toSpliced(at, count, ...added), whole),
      );
  const plain = strToU8([...SECURE_VALUES, ''].join('\xff'), true);
  const character = fc.oneof(
    fc.constantFrom(...'"\'<>=&', '&#0;', '&#xd800;'),
    fc.string({unit: 'binary', maxLength: 2}),
  );
  const codes = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.stringMatching(/^\d{100,400}$/),
    damaged([...XML_CODE], character).map(parts => parts.join('')),
    damaged([...gzipSync(plain, {mtime: 0})], fc.nat(255)).map(bytes =>
      digitsOf(Uint8Array.from(bytes)),
    ),
    damaged([...plain], fc.nat(255)).map(bytes => digitsOf(gzipSync(Uint8Array.from(bytes)))),
  );
  let holders = 0;
  const property = fc.property(codes, code => {
    const {identifier, holder} = read(code) ?? {};
    if (holder) holders++;
    for (const value of Object.values({...identifier, ...holder?.personal, ...holder?.address})) {
      if (typeof value !== 'boolean') expect(value).not.toMatch(/\p{Cc}|\p{Cs}/u);
    }
  });
  fc.assert(property, {seed: 1, numRuns: 1500});
  expect(holders).toBeGreaterThan(300);
});
