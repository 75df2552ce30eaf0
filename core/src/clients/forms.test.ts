import type {z} from 'zod';
import {SETTINGS_ID} from '../branch/branchSettings';
import {emptyBook} from '../entities';
import {problemFromIssue} from '../problems/fromIssue';
import {addressForm, BLANK_ADDRESS, toTypedAddress} from './addressForm';
import {BLANK_IDENTIFIER, identifierForm, identifierListForm} from './identifierForm';
import {BLANK_PERSONAL, personalForm, toTypedPersonal} from './personalForm';
import {possiblePlacement} from './placementForm';

const branch = {country: 'IN'};
const today = '2027-01-06';

/** The first problem of each field, as a form shows them. */
function faultsOf(schema: z.ZodType, typed: unknown) {
  const problems = schema.safeParse(typed).error?.issues.map(problemFromIssue) ?? [];
  return Object.fromEntries(problems.reverse().map(({field, code}) => [field, code]));
}

describe('personal details', () => {
  const form = personalForm({branch, today});
  const asha = {...BLANK_PERSONAL, firstName: ' Ma ', lastName: 'Nu', gender: 'female'};

  test.each([
    ['06012009', undefined],
    ['07012009', 'ageOutOfRange'],
    ['07/01/1951', undefined],
    ['06/01/1951', 'ageOutOfRange'],
    ['5/3/55', undefined],
    ['31021990', 'noSuchDay'],
    ['07012027', 'inTheFuture'],
    ['१४०३१९९२', undefined],
  ])('born %s: %s', (dateOfBirth, code) => {
    expect(faultsOf(form, {...asha, dateOfBirth}).dateOfBirth).toBe(code);
  });

  test('every error shows at once', () => {
    const typed = {...BLANK_PERSONAL, firstName: '123', dateOfBirth: '01012015', phone: '12'};
    expect(faultsOf(form, typed)).toEqual({
      firstName: 'needsLetter',
      lastName: 'required',
      dateOfBirth: 'ageOutOfRange',
      gender: 'notAChoice',
      phone: 'notAPhone',
    });
  });

  test.each([
    ['17', 'ageOutOfRange'],
    ['18', undefined],
    ['७५', undefined],
    ['76', 'ageOutOfRange'],
    ['99999999', 'tooBig'],
    ['', 'required'],
  ])('age %s: %s', (age, code) => {
    expect(faultsOf(form, {...asha, birthDateEstimated: true, age}).age).toBe(code);
  });

  test('an age reopens as an age, grows, and keeps its date through an edit', () => {
    const opened: any = form.parse({...asha, birthDateEstimated: true, age: '42'});
    expect(opened).toMatchObject({firstName: 'Ma', birthDateEstimated: true, phone: null});
    expect(toTypedPersonal(opened, {branch, today}).age).toBe('42');
    const later = {branch, today: '2028-02-20', opened};
    const reopened = toTypedPersonal(opened, later);
    expect(reopened).toMatchObject({age: '43', dateOfBirth: ''});
    expect(personalForm(later).parse(reopened)).toEqual(opened);
  });

  test('a client who has since turned 76, or whose stored phone is short, can be edited', () => {
    const opened: any = {...asha, dateOfBirth: '1950-01-01', phone: '+9198765432'};
    const setting = {branch, today, opened};
    expect(faultsOf(personalForm(setting), toTypedPersonal(opened, setting))).toEqual({});
  });

  test("a member number on this phone is refused, unless it is the client's own", () => {
    const [book, opened] = [emptyBook(), {id: 'asha', version: 1, memberNumber: 'M-12'}];
    book.put('client', opened);
    const typed = {...asha, dateOfBirth: '14031992', memberNumber: 'm 12'};
    expect(faultsOf(personalForm({branch, today, book}), typed)).toEqual({
      memberNumber: 'memberNumberTaken',
    });
    expect(faultsOf(personalForm({branch, today, book, opened}), typed)).toEqual({});
  });

  test('a Kenyan phone is stored in international form', () => {
    const typed = {...asha, dateOfBirth: '14031992', phone: '0712 123456'};
    expect(personalForm({branch: {country: 'KE'}, today}).parse(typed).phone).toBe('+254712123456');
  });
});

describe('identifiers', () => {
  const book = emptyBook();
  const held: any = {id: 'held', version: 1, clientId: 'c', type: 'passport', value: 'K1234567'};
  book.put('identifier', held);
  const form = identifierForm({branch, book});
  const sound = {...BLANK_IDENTIFIER, value: '9999 4105 7058'};
  const failing = {...BLANK_IDENTIFIER, value: '9999 4105 7059'};

  test.each([
    [sound, {}],
    [failing, {value: 'identifierCheckDigit'}],
    [{...failing, retyped: '9999 41'}, {value: 'identifierCheckDigit'}],
    [
      {...failing, retyped: sound.value},
      {value: 'identifierCheckDigit', retyped: 'retypeDiffers'},
    ],
    [{...failing, retyped: '९९९९४१०५७०५९'}, {}],
    [{...sound, retyped: failing.value}, {}],
    [{...sound, value: '0000', retyped: '0000'}, {value: 'identifierFiller'}],
    [{...sound, type: 'voterId', value: '12345'}, {}],
    [{...sound, type: 'other'}, {label: 'needsLabel'}],
    [{...sound, type: 'passport', value: 'k-123 4567'}, {value: 'duplicateIdentifier'}],
    [{...sound, value: '5678', retyped: '5678'}, {value: 'identifierLength'}],
    [{...sound, value: '99994105705811', retyped: '99994105705811'}, {value: 'identifierLength'}],
    [{...sound, lastDigits: '7058'}, {}],
    [{...sound, lastDigits: '0012'}, {value: 'differsFromCard'}],
    [{...sound, lastDigits: '0012', type: 'voterId'}, {}],
    [{...sound, expiry: '05012027'}, {}],
  ])('%j', (typed, faults) => expect(faultsOf(form, typed)).toEqual(faults));

  test('a stored number is neither its own duplicate nor typed twice again', () => {
    for (const opened of [
      held,
      {...failing, id: 'other', value: '999941057059'},
      {...failing, id: 'short', value: '5678'},
    ]) {
      const typed = {...BLANK_IDENTIFIER, ...opened};
      expect(faultsOf(identifierForm({branch, book, opened}), typed)).toEqual({});
    }
  });

  const voterId = {...BLANK_IDENTIFIER, type: 'voterId', value: 'ABC1234567'};

  test.each([
    {value: 'xxxx xxxx 7058'},
    {value: '****-****-७०५८'},
    {value: '•••• •••• 7058'},
    {lastDigits: '7058'},
  ])('%j is a masked number, which needs a second card', typed => {
    const [list, masked] = [identifierListForm({branch, book}), {...BLANK_IDENTIFIER, ...typed}];
    expect(faultsOf(list, [masked, BLANK_IDENTIFIER])).toEqual({'0.value': 'needsSecondCard'});
    expect(list.parse([masked, voterId])[0].value).toBe('XXXXXXXX7058');
  });

  test('a branch that masks checks a new number first, and leaves a stored one whole', () => {
    const setting = {branch, book: emptyBook()};
    setting.book.put('branchSettings', {id: SETTINGS_ID, version: 1, masksAadhaar: true});
    const list = identifierListForm(setting);
    expect(faultsOf(list, [failing, voterId])).toEqual({'0.value': 'identifierCheckDigit'});
    expect(faultsOf(list, [sound])).toEqual({'0.value': 'needsSecondCard'});
    expect(list.parse([sound, voterId]).map(card => card.value)).toEqual([
      'XXXXXXXX7058',
      'ABC1234567',
    ]);
    expect(identifierForm({...setting, opened: {...sound, id: 'old'}}).parse(sound).value).toBe(
      '999941057058',
    );
  });

  test('a list needs one number, skips blank rows and refuses a repeat', () => {
    const list = identifierListForm({branch, book});
    expect(faultsOf(list, [BLANK_IDENTIFIER, BLANK_IDENTIFIER])).toEqual({'0.value': 'required'});
    expect(faultsOf(list, [sound, sound])).toEqual({'1.value': 'identifierRepeated'});
    expect(list.parse([BLANK_IDENTIFIER, sound])).toEqual([
      null,
      {type: 'nationalId', label: null, value: '999941057058', expiry: null},
    ]);
  });
});

test('an address needs only its village and district, and a removed pin is cleared', () => {
  expect(faultsOf(addressForm, BLANK_ADDRESS)).toEqual({village: 'required', district: 'required'});
  const stored: any = {type: 'home', village: 'Rampur', district: 'Gaya', lat: 0, lng: 85};
  const typed = toTypedAddress(stored);
  expect(addressForm.parse(typed)).toMatchObject({...stored, line: null});
  expect(addressForm.parse({...typed, pin: null})).toMatchObject({lat: null, accuracyM: null});
});

test('a placement keeps only what still exists, and never swaps a chosen center', () => {
  const book = emptyBook();
  book.put('center', {id: 'east', version: 1});
  book.put('center', {id: 'shut', version: 1, closed: true});
  book.put('group', {id: 'lotus', version: 1, centerId: 'east'});
  expect(possiblePlacement(book, {})).toEqual({centerId: 'east', groupId: ''});
  expect(possiblePlacement(book, {groupId: 'lotus'})).toEqual({centerId: 'east', groupId: 'lotus'});
  expect(possiblePlacement(book, {centerId: 'east', groupId: 'gone'}).groupId).toBe('');
  expect(possiblePlacement(book, {centerId: 'shut'})).toEqual({centerId: '', groupId: ''});
});
