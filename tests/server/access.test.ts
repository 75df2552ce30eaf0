import {receiptNumberOf} from '@field/core/cash/receiptNumber';
import {ENTITY_NAMES} from '@field/core/entities';
import {endSession, signInOn, startSession} from '@field/server/auth/sessions';
import {TEST_PASSWORD} from '@field/server/testing/testServer';
import {call, documentForm, outcomesOf, pullInto, push, unitOf, type User} from './support/calls';
import {everyRow} from './support/everyRow';
import {openStockedBranch, type StockedBranch} from './support/stockedBranch';

let branch: StockedBranch;
const callers: Record<string, User> = {};

const NO_SESSION = ['noToken', 'madeUp', 'expired', 'signedOut', 'lost'];

beforeAll(async () => {
  branch = await openStockedBranch();
  const {officer, colleague, admin, database, clock, addUser, addOtherBranch, url} = branch.server;
  const signIn = (at: number) => startSession(database.db, admin.id, at);
  const [ended, lost, deactivated] = [
    await signIn(clock.now),
    await addUser('Lata', 'admin'),
    await addUser('Dina', 'admin'),
  ];
  await signInOn(
    database.db,
    colleague.id,
    {kind: 'phone', appVersion: '0.2.0', phoneId: 'phone-01'},
    clock.now,
  );
  await endSession(database.db, ended.refreshToken);
  await call(url, admin, 'POST', `/officers/${lost.id}/sign-out`);
  await call(url, admin, 'POST', `/officers/${deactivated.id}/deactivate`);
  Object.assign(callers, {
    ...{officer, admin, lost, deactivated, otherCenter: colleague},
    otherBranch: await addOtherBranch(),
    madeUp: {token: 'f'.repeat(32)},
    signedOut: {token: ended.sessionToken},
    expired: {token: (await signIn(clock.now - 61 * 60_000)).sessionToken},
  });
});
afterAll(() => branch.server.close());

/** The branch's records, accounts and sessions. Refusals and sync times are noted elsewhere. */
async function holdings() {
  const {branch: _, change, account, ...tables} = await everyRow(branch.server.database);
  const accounts = account.map(row => ({...row, lastSyncAt: 0}));
  const isOurs = row => row.branchId === branch.server.branch.id;
  const rows = Object.values({...tables, accounts}).map(each => each.filter(isOurs));
  return [rows, await branch.server.files.list()];
}

const PUBLIC = [
  'GET /health',
  'POST /auth/token',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'POST /auth/hand-in',
];

/** It takes a checkpoint for its token, and tests/sync/restore.test.ts covers it. */
const HAND_IN = 'POST /sync/recovery';

const OWN = {deactivated: 403};
const OF_A_CENTER = {deactivated: 403, otherCenter: 404, otherBranch: 404};
const ADMIN = {deactivated: 403, officer: 403};
const ADMIN_OF_THIS_BRANCH = {...ADMIN, otherBranch: 404};

type Request = (of: StockedBranch) => [path: string, body?: unknown];

const manage = (action: string): [object, Request] => [
  ADMIN_OF_THIS_BRANCH,
  ({server}) => [`/officers/${server.colleague.id}/${action}`],
];

function registerForm() {
  const form = new FormData();
  form.append('file', new Blob(['Member no.,Name\n17,Gita Devi']));
  return form;
}

/** Whom each route refuses, beside those with no session, and a request that the branch may make. */
const ROUTES: Record<string, [refused: object, request: Request]> = {
  'POST /sync/push': [{}, () => ['/sync/push', {changes: []}]],
  'GET /sync/pull': [OWN, () => ['/sync/pull']],
  'POST /store-key/wrap': [{}, () => ['/store-key/wrap', {key: `${'A'.repeat(43)}=`}]],
  'POST /store-key/unwrap': [{}, () => ['/store-key/unwrap', {wrappedKeys: []}]],
  'GET /recovery': [ADMIN, () => ['/recovery']],
  'POST /recovery/proceed': [ADMIN, () => ['/recovery/proceed']],
  'POST /tracks': [
    {officer: 403, otherBranch: 403},
    ({server, today}) => {
      const point = {id: 'point-01', dayDate: today(), lat: 1, lng: 1, accuracyM: 5, at: 1};
      return ['/tracks', {points: [{...point, officerId: server.admin.id}]}];
    },
  ],
  'GET /tracks': [
    {...OF_A_CENTER, otherCenter: 403},
    ({records, today}) => [`/tracks?officerId=${records.officer}&date=${today()}`],
  ],
  'GET /history/{entity}/{id}': [OF_A_CENTER, ({records}) => [`/history/client/${records.client}`]],
  'GET /reports/clients/{id}/ledger': [
    OF_A_CENTER,
    ({records}) => [`/reports/clients/${records.client}/ledger`],
  ],
  'GET /reports/sheets/{id}/entries': [
    OF_A_CENTER,
    ({records}) => [`/reports/sheets/${records.collectionSheet}/entries`],
  ],
  'GET /reports/clients/{id}/visits': [
    OF_A_CENTER,
    ({records}) => [`/reports/clients/${records.client}/visits`],
  ],
  'GET /reports/centers/{id}/visits': [
    OF_A_CENTER,
    ({records}) => [`/reports/centers/${records.center}/visits`],
  ],
  'GET /reports/centers/{id}/sheets': [
    OF_A_CENTER,
    ({records}) => [`/reports/centers/${records.center}/sheets`],
  ],
  'GET /reports/centers/{id}/meetings/{date}': [
    OF_A_CENTER,
    ({records, today}) => [`/reports/centers/${records.center}/meetings/${today()}`],
  ],
  'GET /reports/portfolio': [ADMIN, () => ['/reports/portfolio']],
  'GET /reports/weeks': [ADMIN, () => ['/reports/weeks']],
  'GET /reports/collections': [ADMIN, () => ['/reports/collections?from=2027-01-01&to=2027-12-01']],
  'GET /reports/cash': [ADMIN, () => ['/reports/cash']],
  'GET /reports/receipts/{number}': [
    ADMIN,
    ({records}) => [`/reports/receipts/${receiptNumberOf(records.collectionEntry)}`],
  ],
  'POST /documents': [
    {otherCenter: 404, otherBranch: 404},
    ({records}) => ['/documents', documentForm({clientId: records.client})],
  ],
  'GET /documents/{fileKey}': [OF_A_CENTER, ({fileKey}) => [`/documents/${fileKey}`]],
  'DELETE /documents/{fileKey}': [OF_A_CENTER, ({fileKey}) => [`/documents/${fileKey}`]],
  'POST /register/preview': [ADMIN, () => ['/register/preview', registerForm()]],
  'POST /register/import': [ADMIN, () => ['/register/import', registerForm()]],
  'POST /register/problems': [ADMIN, () => ['/register/problems', registerForm()]],
  'GET /register/size': [ADMIN, () => ['/register/size']],
  'GET /register/export': [ADMIN, () => ['/register/export?format=csv&wholeIds=true']],
  'GET /officers': [ADMIN, () => ['/officers']],
  'POST /officers': [ADMIN, () => ['/officers', {name: 'Uma', username: 'uma'}]],
  'GET /phones': [ADMIN, () => ['/phones']],
  'POST /account/password': [
    OWN,
    () => ['/account/password', {currentPassword: TEST_PASSWORD, newPassword: 'another one'}],
  ],
  'POST /officers/{id}': [
    ADMIN_OF_THIS_BRANCH,
    ({server}) => [`/officers/${server.colleague.id}`, {name: 'Mira'}],
  ],
  'POST /officers/{id}/phones/{phoneId}/sign-out': manage('phones/phone-01/sign-out'),
  'POST /officers/{id}/deactivate': manage('deactivate'),
  'POST /officers/{id}/reactivate': manage('reactivate'),
  'POST /officers/{id}/reset-password': manage('reset-password'),
  'POST /officers/{id}/sign-out': manage('sign-out'),
};

/** What an officer may do to the records of her own centers. */
const OFFICER_MAY = {
  officer: [],
  branchSettings: [],
  loanProduct: [],
  holiday: [],
  center: ['update'],
  meetingChange: ['create', 'update', 'delete'],
  group: ['create', 'update', 'delete'],
  client: ['create', 'update'],
  identifier: ['create', 'update', 'delete'],
  address: ['create', 'update', 'delete'],
  familyMember: ['create', 'update', 'delete'],
  document: ['delete'],
  loanAccount: ['create'],
  savingsAccount: ['create', 'update'],
  collectionSheet: ['create'],
  collectionEntry: ['create'],
  ledgerLine: ['create'],
  visit: ['create', 'update', 'delete'],
  transferRequest: ['create'],
  reviewItem: [],
  cashEntry: [],
  cashHandover: [],
};

test('the tables cover every route and entity', async () => {
  const {paths} = (await call(branch.server.url, undefined, 'GET', '/openapi.json')).body;
  const served = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(served.sort()).toEqual([...PUBLIC, HAND_IN, ...Object.keys(ROUTES)].sort());
  expect(Object.keys(OFFICER_MAY)).toEqual(ENTITY_NAMES);
});

test.each(ENTITY_NAMES)('%s: only those who have it read and write it', async entity => {
  const {url} = branch.server;
  const recordId = branch.records[entity];
  const pulled = async (caller: string) => {
    const {body} = await call(url, callers[caller], 'GET', '/sync/pull');
    return body.records.find(row => row.entity === entity && row.id === recordId);
  };
  const isBranchWide = ['officer', 'branchSettings', 'loanProduct', 'holiday'].includes(entity);
  const {version, data} = await pulled('admin');
  expect(await pulled('officer')).toBeDefined();
  expect(Boolean(await pulled('otherCenter'))).toBe(isBranchWide);
  expect(await pulled('otherBranch')).toBeUndefined();

  const before = await holdings();
  const units = {
    create: branch.creations(entity)[entity],
    update: [{entity, recordId, op: 'update', baseVersion: version, payload: {}}],
    delete: [{entity, recordId, op: 'delete', baseVersion: version}],
    // A conflict would show the record.
    stale: [{entity, recordId, op: 'update', baseVersion: 0, payload: {}}],
    again: [{entity, recordId, payload: data}],
  };
  for (const [op, unit] of Object.entries(units)) {
    const isForbidden =
      op in {create: 0, update: 0, delete: 0} && !OFFICER_MAY[entity].includes(op);
    for (const caller of ['otherCenter', 'otherBranch', ...(isForbidden ? ['officer'] : [])]) {
      // Every branch's settings have the same id, so another branch reaches only its own.
      if (caller === 'otherBranch' && entity === 'branchSettings' && op !== 'create') continue;
      const reply = await push(url, callers[caller], unitOf(`${entity}-${op}`, ...unit));
      expect(reply.body.results.filter(result => result.record)).toEqual([]);
      // Another branch has ids of its own: it may make a product, or delete what it lacks.
      if (caller === 'otherBranch' && (op === 'delete' || (isBranchWide && entity !== 'officer')))
        continue;
      const statuses = new Set(reply.body.results.map(result => result.status));
      expect([caller, op, ...statuses]).toEqual([caller, op, 'rejected']);
      if (caller === 'officer') expect(outcomesOf(reply)).toContain('forbidden');
    }
  }
  expect(await holdings()).toEqual(before);
});

test.each([
  ['center', {name: 'Renamed'}],
  ['center', {meetingWeekday: 5}],
  ['center', {closed: true}],
  ['loanAccount', {status: 'rejected'}],
  ['reviewItem', {status: 'dismissed', reason: 'Mine'}],
])('an officer cannot give her own %s %j', async (entity, payload) => {
  const {url, officer} = branch.server;
  const seen = new Map();
  await pullInto(seen, url, officer);
  const {id: recordId, version: baseVersion} = seen.get(branch.records[entity]);
  const change = {entity, recordId, op: 'update', baseVersion, payload};
  const name = `${entity}-${Object.keys(payload)[0]}`;
  expect(outcomesOf(await push(url, officer, unitOf(name, change)))).toEqual(['forbidden']);
});

test.each(Object.entries(ROUTES))('%s refuses outsiders', async (route, [refused, request]) => {
  const send = (caller: string) =>
    call(branch.server.url, callers[caller], route.split(' ')[0], ...request(branch));
  const expected = {...Object.fromEntries(NO_SESSION.map(caller => [caller, 401])), ...refused};
  const before = await holdings();
  const statuses = {};
  for (const caller of Object.keys(expected)) {
    const {status, body} = await send(caller);
    statuses[caller] = status;
    expect(Object.keys(body)).toEqual(['code', 'error']);
  }
  expect(statuses).toEqual(expected);
  expect(await holdings()).toEqual(before);
  expect((await send('admin')).status).toBeLessThan(300);
});

test("another branch's lists hold nothing of this one", async () => {
  for (const route of [
    'GET /officers',
    'GET /reports/collections',
    'GET /reports/cash',
    'GET /reports/receipts/{number}',
    'GET /sync/pull',
  ]) {
    const [path] = ROUTES[route][1](branch);
    const mentionsOfficer = async (caller: string) =>
      JSON.stringify((await call(branch.server.url, callers[caller], 'GET', path)).body).includes(
        branch.records.officer,
      );
    expect([await mentionsOfficer('admin'), await mentionsOfficer('otherBranch')]).toEqual([
      true,
      false,
    ]);
  }
});
