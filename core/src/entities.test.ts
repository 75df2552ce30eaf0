import {settingsOf} from './branch/branchSettings';
import {ownershipOf} from './ownership';
import {checkRights, parsePayload, updatableFields} from './protocol/payload';
import {
  BRANCH,
  CENTER,
  create,
  idsOf,
  MemoryBranch,
  OFFICER,
  OTHER_CENTER,
  PRODUCT,
  sheetOf,
  TODAY,
  update,
} from './testing/memoryBranch';
import {MemoryServer} from './testing/memoryServer';
import {kindOfField} from './records/fields';
import {referencesIn} from './records/entity';
import {ENTITY_NAMES, storedFieldsOf, entityOf} from './entities';

const ASHA = idsOf('asha');
const {clientId} = ASHA;
const sheetId = `sheet-${TODAY}`;
const ALL = 'create update delete';

test.each([
  ['officer', '', ''],
  ['branchSettings', '', 'create update'],
  ['loanProduct', '', 'create update'],
  ['holiday', '', ALL],
  ['center', 'update', 'create update'],
  ['meetingChange', ALL, ALL],
  ['group', ALL, ALL],
  ['client', 'create update', 'create update'],
  ['identifier', ALL, ALL],
  ['address', ALL, ALL],
  ['familyMember', ALL, ALL],
  ['document', 'delete', 'delete'],
  ['loanAccount', 'create', 'create update'],
  ['savingsAccount', 'create update', 'create update'],
  ['collectionSheet', 'create', 'create'],
  ['collectionEntry', 'create', 'create'],
  ['ledgerLine', 'create', 'create'],
  ['visit', ALL, ALL],
  ['transferRequest', 'create', 'update'],
  ['reviewItem', '', 'update'],
  ['cashEntry', '', ''],
  ['cashHandover', '', 'create update'],
])('%s: an officer may %j, and an administrator %j', (entity, ...allowed) => {
  const opsOf = role =>
    ALL.split(' ')
      .filter(op => !checkRights({entity, op}, role, undefined))
      .join(' ');
  expect(['officer', 'admin'].map(opsOf)).toEqual(allowed);
});

test.each([
  [
    'center',
    [
      'name',
      'meetingWeekday',
      'meetingTime',
      'meetingEveryWeeks',
      'meetingWeekOfMonth',
      'firstMeetingOn',
      'officerId',
      'closed',
    ],
  ],
  ['meetingChange', ['centerId', 'date']],
  ['group', []],
  ['client', ['mergedIntoId']],
  ['identifier', ['clientId']],
  ['address', ['clientId']],
  ['familyMember', ['clientId']],
  ['savingsAccount', ['clientId']],
  ['visit', ['clientId', 'centerId', 'purpose', 'at', 'note']],
])('%s: an officer changes every field but %j', (entity, fixed) => {
  const allowed = updatableFields(entity, 'officer');
  expect(
    Object.keys(entityOf(entity).schema.shape).filter(field => !allowed.includes(field)),
  ).toEqual(fixed);
});

test.each([
  ['client', 'gender', ['female', 'male', 'other']],
  ['address', 'type', ['home', 'business']],
  ['familyMember', 'relation', ['spouse', 'child', 'parent', 'sibling', 'other']],
  ['document', 'kind', ['photo', 'idScan', 'agreement', 'other']],
  ['document', 'uploadState', ['uploaded']],
  ['collectionSheet', 'status', ['open', 'submitted', 'synced']],
  ['visit', 'purpose', ['onboarding', 'collection', 'followUp']],
])('%s: %s is one of %j', (entity, field, choices) => {
  const {problems} = parsePayload({entity, op: 'update', payload: {[field]: 'none'}}, BRANCH);
  expect(problems).toEqual([{code: 'notAChoice', field, params: {choices: choices.join(', ')}}]);
});

const OF_A_CLIENT = [
  'identifier',
  'address',
  'familyMember',
  'document',
  'loanAccount',
  'savingsAccount',
  'ledgerLine',
  'visit',
];

test.each([
  ...OF_A_CLIENT.map(entity => [entity, 'clientId', 'client']),
  ...['group', 'client', 'collectionSheet', 'visit', 'meetingChange', 'transferRequest'].map(
    entity => [entity, 'centerId', 'center'],
  ),
  ...['ledgerLine', 'collectionEntry'].flatMap(entity =>
    ['loanAccount', 'savingsAccount'].map(account => [entity, `${account}Id`, account]),
  ),
  ['collectionEntry', 'sheetId', 'collectionSheet'],
  ['collectionEntry', 'clientId', 'client'],
  ['loanAccount', 'productId', 'loanProduct'],
  ['center', 'officerId', 'officer'],
  ['group', 'leaderClientId', 'client'],
  ['client', 'groupId', 'group'],
  ['client', 'photoDocId', 'document'],
  ['identifier', 'scanDocId', 'document'],
])('%s: %s names a %s', (entity, field, named) => {
  expect(referencesIn(entityOf(entity), {[field]: 'some-id'})).toMatchObject([{entity: named}]);
});

test.each([
  ...OF_A_CLIENT.map(entity => [entity, {clientId}, {clientId, centerId: CENTER}]),
  ['loanProduct', {}, {}],
  ['center', {id: CENTER}, {centerId: CENTER}],
  ['group', {centerId: CENTER}, {centerId: CENTER}],
  ['client', {id: clientId, centerId: OTHER_CENTER}, {clientId, centerId: OTHER_CENTER}],
  ['visit', {centerId: CENTER, officerId: OFFICER.id}, {centerId: CENTER}],
  ...['visit', 'transferRequest', 'reviewItem', 'cashEntry', 'cashHandover'].map(entity => [
    entity,
    {officerId: OFFICER.id},
    {officerId: OFFICER.id},
  ]),
  ['collectionSheet', {id: sheetId, centerId: CENTER}, {sheetId, centerId: CENTER}],
  ['collectionEntry', {sheetId}, {sheetId, centerId: CENTER}],
])('%s with %j belongs to %j', (entity, record, home) => {
  const branch = new MemoryBranch();
  branch.save(sheetOf(TODAY));
  expect(ownershipOf(branch.book, entity, record)).toEqual(home);
});

test('every field that the rules write is declared, so the server stores it', () => {
  const branch = new MemoryServer();
  branch.take([
    ...sheetOf(TODAY, {...ASHA, collectedAmount: 1200, savingsAmount: 20}),
    create('holiday', 'holiday-one', {name: 'Holi', from: '2027-03-22', to: '2027-03-22'}),
    create('cashHandover', 'handover-one', {officerId: OFFICER.id, amount: 5, date: TODAY}),
    create('transferRequest', 'request-one', {
      type: 'passport',
      value: 'P1234567',
      name: 'Hema',
      centerId: CENTER,
    }),
    update('loanProduct', PRODUCT, {feePct: 2}),
    update('client', idsOf('gita').clientId, {mergedIntoId: clientId, closeReason: 'Twice'}),
    create('visit', 'visit-one', {purpose: 'collection', at: 1}),
    update('identifier', 'card-of-asha', {type: 'nationalId'}),
  ]);
  for (const entity of ENTITY_NAMES) {
    const declared = ['id', 'version', ...Object.keys(storedFieldsOf(entity))];
    const written = branch.book.all(entity).flatMap(Object.keys);
    expect(written.filter(field => !declared.includes(field))).toEqual([]);
  }
});

test('an amount is known as money, also where it is optional or has a default', () => {
  const {dueAmount, arrearsAmount, savingsAmount, attended} = storedFieldsOf('collectionEntry');
  expect([dueAmount, arrearsAmount, savingsAmount, attended].map(kindOfField)).toEqual([
    'money',
    'money',
    'money',
    undefined,
  ]);
});

test('a branch has one record of settings, and asks for a PIN until that says otherwise', () => {
  const branch = new MemoryBranch();
  const save = id => branch.attempt([create('branchSettings', id, {requiresPin: false})]);
  expect(save('other-settings')).toMatchObject({code: 'notAChoice', field: 'recordId'});
  expect(settingsOf(branch.book).requiresPin).toBe(true);
  save('branch-settings');
  expect(settingsOf(branch.book).requiresPin).toBe(false);
});
