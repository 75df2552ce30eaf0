import {
  create,
  FIELDS,
  idsOf,
  LAST_WEEK,
  MemoryBranch,
  NEXT_WEEK,
  OFFICER,
  remove,
  TODAY,
  update,
} from '../testing/memoryBranch';
import {identifierKey} from './identifier';

const {clientId} = idsOf('gita');

let branch: MemoryBranch;
beforeEach(() => void (branch = new MemoryBranch()));

describe('an address', () => {
  const [HOME, SHOP] = ['home-of-gita', 'shop-of-gita'];
  const shop = (fields?) => create('address', SHOP, {...FIELDS.address, clientId, ...fields});
  const primaries = () =>
    branch.book
      .find('address', 'clientId', clientId)
      .flatMap(each => (each.isPrimary ? each.id : []));

  test('is primary if it is the first, or takes the mark from the one that has it', () => {
    branch.save([shop()]);
    expect(primaries()).toEqual([HOME]);
    branch.save([update('address', SHOP, {isPrimary: true})]);
    expect(primaries()).toEqual([SHOP]);
  });

  test('that is primary is deleted only with a successor, which a restore leaves primary', () => {
    expect(branch.attempt([remove('address', HOME)])).toEqual({code: 'needsAddress'});
    branch.save([shop()]);
    expect(branch.attempt([remove('address', HOME)])).toEqual({code: 'needsPrimaryAddress'});
    branch.save([remove('address', HOME), update('address', SHOP, {isPrimary: true})]);
    branch.save([update('address', HOME, {})]);
    expect(primaries()).toEqual([SHOP]);
  });

  test.each([
    [{lat: -90, lng: 180, accuracyM: 12}, undefined],
    [{lat: 90, lng: -180}, undefined],
    [{lat: 24}, {code: 'halfAPin', field: 'lng'}],
    [{lng: 85}, {code: 'halfAPin', field: 'lat'}],
    [
      {lat: -91, lng: 0},
      {code: 'offTheGlobe', field: 'lat'},
    ],
    [
      {lat: 0, lng: 181},
      {code: 'offTheGlobe', field: 'lng'},
    ],
    [
      {lat: 0, lng: -181},
      {code: 'offTheGlobe', field: 'lng'},
    ],
  ])('pinned at %j', (pin, refusal) => expect(branch.attempt([shop(pin)])).toEqual(refusal));
});

describe('an identifier', () => {
  const CARD = 'card-of-gita';
  const change = (fields, id = CARD) => branch.attempt([update('identifier', id, fields)]);
  const card = () => branch.book.get('identifier', CARD);

  test('can be deleted unless it is the last', () => {
    branch.save([
      create('identifier', 'card-second', {clientId, type: 'passport', value: 'K4821'}),
    ]);
    expect(branch.attempt([remove('identifier', CARD)])).toBeUndefined();
    expect(branch.attempt([remove('identifier', 'card-second')])).toEqual({
      code: 'needsIdentifier',
    });
  });

  test('is unique within its type, and names its rival', () => {
    const rival = branch.book.get('identifier', 'card-of-asha');
    const duplicate = {code: 'duplicateIdentifier', field: 'value', rival};
    expect(change({value: 'asha 4821'})).toEqual(duplicate);
    expect(change({value: 'asha 4821', type: 'passport'})).toBeUndefined();
    expect(change({type: 'voterId'})).toEqual(duplicate);
  });

  test('of another kind needs a label, and is unique within it', () => {
    const ration = {type: 'other', label: 'Ration card', value: 'R4821'};
    expect(change({type: 'other'})).toEqual({code: 'needsLabel', field: 'label'});
    change(ration, 'card-of-asha');
    expect(change({...ration, label: 'Job card'})).toBeUndefined();
    expect(change({label: 'RATION-CARD'})).toMatchObject({code: 'duplicateIdentifier'});
    for (const fields of [{type: 'passport'}, {label: 'Blue'}]) {
      expect([change(fields), card().label]).toEqual([undefined, undefined]);
    }
  });

  test('keeps the keys that servers have stored', () => {
    const keys = ['passport', 'other'].map(type =>
      identifierKey({type, label: 'Job card', value: 'K48'}),
    );
    expect(keys).toEqual(['passport::K48', 'other:JOBCARD:K48']);
  });

  test("is unverified for as long as it fails its country's check", () => {
    const marks = [{type: 'nationalId'}, {value: '234123412346'}, {value: '234123412347'}].map(
      fields => change(fields) ?? card().unverified,
    );
    expect(marks).toEqual([true, undefined, true]);
  });
});

test('a family member is not born in the future, and is not dependent unless it is said', () => {
  const son = dateOfBirth =>
    create('familyMember', 'son-of-gita', {clientId, name: 'Raju', relation: 'child', dateOfBirth});
  expect(branch.attempt([son(NEXT_WEEK)])).toEqual({code: 'inTheFuture', field: 'dateOfBirth'});
  branch.save([son(TODAY)]);
  branch.save([update('familyMember', 'son-of-gita', {name: 'Raj'})], {today: LAST_WEEK});
  expect(branch.book.all('familyMember')).toMatchObject([{name: 'Raj', isDependent: false}]);
});

test.each([
  ['the-photo', [undefined, 'the-scan']],
  ['the-scan', ['the-photo', undefined]],
])('deleting %s clears only what named it', (id, left) => {
  const {book} = branch;
  book.put('document', {id, version: 1, clientId});
  branch.save([
    update('client', clientId, {photoDocId: 'the-photo'}),
    update('identifier', 'card-of-gita', {scanDocId: 'the-scan'}),
  ]);
  branch.save([remove('document', id)]);
  expect([
    book.get('client', clientId).photoDocId,
    book.get('identifier', 'card-of-gita').scanDocId,
  ]).toEqual(left);
});

test('a document is deleted although its client has left the phone', () => {
  branch.book.put('document', {id: 'the-photo', version: 1, clientId: 'client-gone'});
  expect(branch.attempt([remove('document', 'the-photo')])).toBeUndefined();
});

test('a visit has a whole pin or none, and is credited to whoever saves it', () => {
  const visit = fields =>
    create('visit', 'visit-one', {purpose: 'followUp', at: Date.parse(TODAY), ...fields});
  expect(branch.attempt([visit({lat: 24})])).toEqual({code: 'halfAPin', field: 'lng'});
  branch.save([visit({officerId: 'someone-else'})], {actor: OFFICER});
  expect(branch.book.all('visit')).toMatchObject([{officerId: OFFICER.id}]);
});
