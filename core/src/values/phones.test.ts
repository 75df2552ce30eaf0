import fc from 'fast-check';
import {outcome} from '../testing/outcome';
import {formatPhone, isUnusualPhone, parsePhone, parseTypedPhone, phoneQueryKey} from './phones';

fc.configureGlobal({seed: 1, numRuns: 2000});

describe('parsePhone', () => {
  it.each([
    ['0712 123456', 'KE', '+254712123456'],
    ['712123456', 'KE', '+254712123456'],
    ['254712123456', 'KE', '+254712123456'],
    ['+254 (0)712-123-456', 'KE', '+254712123456'],
    ['00254712123456', 'KE', '+254712123456'],
    ['000 91 98765 43210', 'KE', '+919876543210'],
    ['98765.43210', 'IN', '+919876543210'],
    ['09876543210', 'IN', '+919876543210'],
    ['919876543210', 'IN', '+919876543210'],
    ['(+91) 98765–43210', 'IN', '+919876543210'],
    ['\u202a+91 98765 43210\u202c', 'IN', '+919876543210'],
    ['९८७६५ ४३२१०', 'IN', '+919876543210'],
    ['০১৭১২-৩৪৫৬৭৮', 'BD', '+8801712345678'],
    ['9779841234567', 'NP', '+9779841234567'],
    ['+9779841234567', 'ZZ', '+9779841234567'],
    ['98765', 'IN', 'notAPhone'],
    ['9876543210/9876543211', 'IN', 'notAPhone'],
    ['98765+43210', 'IN', 'notAPhone'],
    ['+999123456789', 'IN', 'notAPhone'],
    ['0000000000', 'IN', 'notAPhone'],
    ['98765 4321O', 'IN', 'phoneCharacters'],
    [' ', 'IN', 'required'],
  ])('reads %j in %s as %s', (text, country, expected) => {
    expect(outcome(parsePhone(text, country))).toBe(expected);
  });

  it('reads back what it stored, and what it shows', () => {
    const countries = fc.constantFrom('IN', 'KE', 'NP', 'BD', 'NG', 'PH', 'MX', 'PE');
    fc.assert(
      fc.property(fc.stringMatching(/^0?[0-9]{8,12}$/), countries, (text, country) => {
        const phone = parsePhone(text, country);
        fc.pre(phone.ok);
        expect(parsePhone(phone.value, country)).toEqual(phone);
        expect(parsePhone(formatPhone(phone.value, country), country)).toEqual(phone);
      }),
    );
  });
});

it.each([
  ['+254712123456', 'KE', '0712 123456'],
  ['+254712123456', 'IN', '+254 712 123456'],
  ['unknown', 'IN', 'unknown'],
])('shows %s in %s as %s', (phone, country, shown) => {
  expect(formatPhone(phone, country)).toBe(shown);
});

describe('searching for +9779841234567', () => {
  it.each([
    '9841234567',
    '984-1234567',
    '009779841234567',
    '09841234567',
    '+977 (0) 984 1234567',
    '४५६७',
  ])('finds it by %j', query => {
    expect('+9779841234567').toContain(phoneQueryKey(query));
  });

  it.each(['', '00', '98', 'Ward 984'])('does not take %j for a phone number', query => {
    expect(phoneQueryKey(query)).toBeUndefined();
  });
});

it.each([
  ['98765432', 'IN', 'phoneTooShort'],
  ['987654321', 'IN', 'phoneTooShort'],
  ['98765432101', 'IN', 'phoneTooLong'],
  ['07121234', 'KE', 'phoneTooShort'],
  ['98412345', 'NP', 'phoneTooShort'],
  ['017123456', 'BD', 'phoneTooShort'],
  ['+91 98765432', 'KE', 'phoneTooShort'],
])('stops %s in %s as it is typed, but not once it is stored or sent', (text, country, code) => {
  const stored = outcome(parsePhone(text, country));
  expect(stored).toMatch(/^\+\d+$/);
  expect(outcome(parseTypedPhone(text, country))).toBe(code);
  expect(outcome(parseTypedPhone(formatPhone(stored, country), country, stored))).toBe(stored);
});

it('takes a landline, and only doubts a whole number in an unknown range', () => {
  expect(outcome(parseTypedPhone('01-4412345', 'NP'))).toBe('+97714412345');
  expect(outcome(parseTypedPhone('0199123456', 'KE'))).toBe('+254199123456');
  expect(isUnusualPhone('+254199123456', 'KE')).toBe(true);
  expect(isUnusualPhone('+254712345678', 'KE')).toBe(false);
});
