import {emptyBook, ENTITY_NAMES, storedFieldsOf} from '@field/core/entities';
import {formatsFor} from '@field/core/values/formats';
import {catalogOf} from '@field/core/locales/languages';
import {translatorOf} from '@field/core/locales/translator';
import {differencesBetween} from './differences';
import {fieldText} from './fieldText';
import {whenText} from './whenText';

const book = emptyBook();
book.put('group', {id: 'group-lotus', version: 2, name: 'Lotus', deleted: true});
const formats = formatsFor(
  {country: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata'},
  translatorOf('en'),
);
const wording = {book, formats};
const LATE_EVENING_UTC = Date.UTC(2027, 0, 5, 20, 0);

const fields = ENTITY_NAMES.flatMap(entity =>
  Object.entries(storedFieldsOf(entity)).map(([field, schema]) => ({entity, field, schema})),
);

test('every stored field has a label', () => {
  expect(
    fields.map(({field}) => field).filter(field => !(field in catalogOf('en').records.field)),
  ).toEqual([]);
});

test('no field shows an id', () => {
  const id = 'an-unknown-id';
  const shown = fields
    .filter(({schema}) => schema.safeParse(id).success && !schema.safeParse('two words').success)
    .map(({entity, field}) => fieldText(entity, field, id, wording));
  expect(shown.length).toBeGreaterThan(20);
  expect(shown).not.toContain(id);
});

test.each([
  ['client', 'groupId', 'group-lotus', 'Lotus'],
  ['client', 'phone', '+918123456789', '081234 56789'],
  ['client', 'phone', null, 'Not set'],
  ['client', 'dateOfBirth', '1992-03-14', '14 Mar 1992'],
  ['client', 'status', 'pending', 'Pending'],
  ['client', 'firstName', 'pending', 'pending'],
  ['identifier', 'value', 'K1234567', '••••4567'],
  ['address', 'isPrimary', undefined, 'No'],
  ['center', 'meetingWeekday', 3, 'Wednesday'],
  ['center', 'meetingEveryWeeks', undefined, 'Every week'],
  ['loanAccount', 'principal', 120000, '₹1,20,000.00'],
  ['loanProduct', 'feePct', 1.5, '1.5%'],
  ['visit', 'at', LATE_EVENING_UTC, '6 Jan 2027, 01:30'],
] as const)('%s.%s %j reads "%s"', (entity, field, value, text) => {
  expect(fieldText(entity, field, value, wording)).toBe(text);
});

test('a pin is one fact, and so is an estimated birth date', () => {
  const pinned = {lat: 24.79, lng: 85.01, accuracyM: 8};
  expect(differencesBetween('address', [{}, pinned], wording)).toEqual([
    {field: 'lat', label: 'Pin', left: 'Not set', right: '24.79, 85.01 (±8\u00a0m)'},
  ]);
  const born = {dateOfBirth: '1984-07-06'};
  expect(
    differencesBetween('client', [{...born, birthDateEstimated: true}, born], wording),
  ).toMatchObject([{left: 'About 1984 (estimated)', right: '6 Jul 1984'}]);
});

test("today and yesterday are the branch's", () => {
  const on = (today: string) => whenText(LATE_EVENING_UTC, today, formats);
  expect(['2027-01-06', '2027-01-07', '2027-01-08'].map(on)).toEqual([
    'today 01:30',
    'yesterday 01:30',
    '6 Jan 2027, 01:30',
  ]);
});

test('a replaced scan reads differently from the one before, and from a first one', () => {
  const from = (before: object) =>
    differencesBetween('identifier', [{...before}, {scanDocId: 'second'}], wording);
  expect([...from({}), ...from({scanDocId: 'first'})]).toMatchObject([
    {left: 'Not set', right: 'Attached'},
    {left: 'Attached', right: 'A different file', isAnotherFile: true},
  ]);
});
