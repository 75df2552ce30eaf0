import fc from 'fast-check';
import {z} from 'zod';
import {problemFromIssue} from '../problems/fromIssue';
import {catalogOf} from '../locales/languages';
import {
  blankOr,
  typedAmount,
  typedBirthDate,
  typedCoordinates,
  typedDate,
  typedDecimal,
  typedInteger,
  typedPhone,
  typedTime,
} from './typed';

fc.configureGlobal({seed: 1, numRuns: 1000});

const branch = {country: 'KE', currency: 'KES'};
const fields = {
  date: typedDate(branch),
  phone: typedPhone(branch),
  amount: typedAmount(branch),
  integer: typedInteger(),
  decimal: typedDecimal(branch),
  time: typedTime(),
  coordinates: typedCoordinates(),
};

function read(schema, text) {
  const result = schema.safeParse(text);
  return result.success ? result.data : problemFromIssue(result.error.issues[0]).code;
}

it.each([
  ['date', '05031990', '1990-03-05'],
  ['phone', '0712 123456', '+254712123456'],
  ['amount', '1,200', 1200],
  ['integer', ' ४२ ', 42],
  ['integer', '4.5', 'notAWholeNumber'],
  ['integer', '9'.repeat(20), 'tooLong'],
  ['decimal', '24,5 %', 24.5],
  ['decimal', '1.125', 1.125],
  ['decimal', '-2', -2],
  ['decimal', 'ten', 'notANumber'],
  ['time', '9.30', '09:30'],
  ['coordinates', '-1.28, 36.82', {lat: -1.28, lng: 36.82}],
])('reads the %s %j as %j', (field, text, expected) => {
  expect(read(fields[field], text)).toEqual(expected);
  expect(read(blankOr(fields[field]), text)).toEqual(expected);
  for (const joiner of ['\u200c', '\u200d']) {
    expect(read(fields[field], ['', ...text, ''].join(joiner))).toEqual(expected);
  }
});

it.each([
  ['5/3/84', '1984-03-05'],
  ['5/3/55', '1955-03-05'],
  ['5/3/28', '1928-03-05'],
  ['5/1/27', '2027-01-05'],
])('reads the birth date %s as %s', (text, date) => {
  expect(read(typedBirthDate(branch, '2027-03-10'), text)).toBe(date);
});

describe.each(Object.entries(fields))('the %s field', (_, schema) => {
  it('requires a value unless it is optional', () => {
    expect(read(schema, ' \u200b\u200d')).toBe('required');
    expect(read(blankOr(schema), ' \u200b\u200d')).toBeUndefined();
  });

  it('answers any text with a value or a message with no gaps', () => {
    const keys = fc.constantFrom(...'0011223456789 ,./-+:°NEap₹५');
    fc.assert(
      fc.property(fc.oneof(fc.string({unit: keys}), fc.string({unit: 'binary'})), text => {
        const result = schema.safeParse(text);
        if (result.success) {
          expect(JSON.stringify(result.data)).not.toMatch(/null|NaN|undefined/);
          return;
        }
        const {code, params = {}} = problemFromIssue(result.error.issues[0]);
        expect(code).not.toBe('invalid');
        for (const [, name] of catalogOf('en').problems[code].matchAll(/{{(\w+)}}/g)) {
          expect(params[name]).toBeDefined();
        }
      }),
    );
  });
});

it('flags only the wrong field of a form', () => {
  const form = z.object({born: fields.date, phone: blankOr(fields.phone)});
  const {error} = form.safeParse({born: '31/02/1990', phone: ''});
  expect(error.issues.map(problemFromIssue)).toMatchObject([{field: 'born', code: 'noSuchDay'}]);
});
