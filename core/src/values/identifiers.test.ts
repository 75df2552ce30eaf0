import fc from 'fast-check';
import {outcome} from '../testing/outcome';
import {NATIONAL_IDS} from './identifierSchemes';
import {
  IDENTIFIER_TYPES,
  expiryState,
  foldIdentifier,
  groupIdentifier,
  isNumericIdentifier,
  judgeIdentifier,
  maskIdentifier,
  nationalIdName,
  parseIdentifier,
} from './identifiers';

fc.configureGlobal({seed: 1, numRuns: 500});

const AADHAAR = '234123412346';

it.each([
  [' k-123 4567 ', 'K1234567'],
  ['२३४१ २३४१ २३४६', AADHAAR],
  ['Ｋ１２３４５６７', 'K1234567'],
  ['12/ကမရ(နိုင်)၁၂၃၄၅၆', '12ကမရနိုင်123456'],
  ['0012345', '0012345'],
  [' - ', 'required'],
  ['123', 'identifierTooShort'],
  ['12'.repeat(21), 'tooLong'],
  ['0000', 'identifierFiller'],
  ['1111 1111 1111', 'identifierFiller'],
  ['xxxx', 'identifierFiller'],
  ['N/A', 'identifierFiller'],
  ['not available', 'identifierFiller'],
])('parseIdentifier(%j) is %s', (text, expected) => {
  expect(outcome(parseIdentifier(text))).toBe(expected);
});

describe('judgeIdentifier', () => {
  const printed = {
    AR: '20.123.456',
    CL: '12.531.909-2',
    CN: '360426199101010071',
    DO: '001-1391820-5',
    EC: '171430710-3',
    GT: '1234 56789 0101',
    IN: '2341 2341 2346',
    LK: '853400939V',
    MX: 'BOXW310820HNERXN09',
    MY: '770305-02-1234',
    PE: '10117410',
    PK: '34201-0891231-8',
    TH: '3 1006 00445 63 5',
    TR: '17291716060',
    ZA: '750330 5044 089',
  };

  it('has an example of every official rule', () => {
    const ruled = Object.keys(NATIONAL_IDS).filter(country => NATIONAL_IDS[country].validate);
    expect(Object.keys(printed)).toEqual(ruled);
  });

  it.each(Object.entries(printed))('passes %s %s, and not half of it', (country, text) => {
    const value = foldIdentifier(text);
    expect(judgeIdentifier('nationalId', value, country)).toBe('valid');
    expect(judgeIdentifier('nationalId', value.slice(0, 5), country)).toBe('badLength');
    if (NATIONAL_IDS[country].layout) {
      expect(groupIdentifier('nationalId', value, country)).toBe(text);
    }
  });

  it.each([
    ['nationalId', '234123412347', 'IN', 'badCheckDigit'],
    ['nationalId', '243123412346', 'IN', 'badCheckDigit'],
    ['nationalId', '134123412346', 'IN', 'badFormat'],
    ['nationalId', 'XXXXXXXX2346', 'IN', 'unknown'],
    ['nationalId', 'XXXXXXXX234', 'IN', 'badLength'],
    ['nationalId', '23456789', 'KE', 'valid'],
    ['nationalId', 'A123456789Z', 'KE', 'doubtful'],
    ['nationalId', '23456789', 'NP', 'unknown'],
    ['voterId', 'ABC1234567', 'IN', 'valid'],
    ['voterId', 'BR12345678901', 'IN', 'doubtful'],
    ['passport', 'K1234567', 'IN', 'valid'],
    ['passport', AADHAAR, 'IN', 'doubtful'],
    ['other', '234123412347', 'IN', 'unknown'],
  ] as const)('finds %s %s in %s %s', (type, value, country, verdict) => {
    expect(judgeIdentifier(type, value, country)).toBe(verdict);
  });
});

describe('showing a number', () => {
  it.each([
    ['2341', '2341'],
    ['2341 ', '2341'],
    ['23412', '2341 2'],
    [`${AADHAAR}99`, '2341 2341 234699'],
    ['', ''],
  ])('groups %j as %j while it is typed', (text, grouped) => {
    expect(groupIdentifier('nationalId', text, 'IN')).toBe(grouped);
  });

  it.each([
    ['nationalId', AADHAAR, '•••• •••• 2346'],
    ['passport', 'K1234567', '••••4567'],
    ['other', 'A123', '••23'],
  ] as const)('masks %s %s as %s', (type, value, masked) => {
    expect(maskIdentifier(type, value, 'IN')).toBe(masked);
  });

  it('loses nothing by grouping, and never shows more than four characters or half', () => {
    const types = fc.constantFrom(...IDENTIFIER_TYPES);
    const countries = fc.constantFrom(...Object.keys(NATIONAL_IDS));
    const texts = fc.oneof(fc.string({maxLength: 30}), fc.string({unit: 'grapheme'}));
    fc.assert(
      fc.property(types, texts, countries, (type, text, country) => {
        const value = foldIdentifier(text);
        expect(foldIdentifier(groupIdentifier(type, value, country))).toBe(value);
        const shown = [...foldIdentifier(maskIdentifier(type, value, country))];
        expect(shown.length).toBeLessThanOrEqual(Math.min(4, value.length / 2));
      }),
    );
  });

  it('names the card and picks the keypad', () => {
    expect(['IN', 'NP'].map(nationalIdName)).toEqual(['Aadhaar', undefined]);
    expect(IDENTIFIER_TYPES.filter(type => isNumericIdentifier(type, 'IN'))).toEqual([
      'nationalId',
    ]);
    expect(isNumericIdentifier('nationalId', 'MX')).toBe(false);
    expect(isNumericIdentifier('nationalId', 'NP')).toBe(false);
  });
});

it.each([
  ['2027-01-05', 'expired'],
  ['2027-01-06', 'expiring'],
  ['2027-02-05', 'expiring'],
  ['2027-02-06', 'valid'],
  [undefined, 'valid'],
])('on 6 January 2027, an expiry of %s is %s', (expiry, state) => {
  expect(expiryState(expiry, '2027-01-06')).toBe(state);
});
