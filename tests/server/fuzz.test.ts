import {ENTITY_NAMES, entityOf, storedFieldsOf} from '@field/core/entities';
import {AUTH_PATHS, PHONE_REDIRECT} from '@field/core/protocol/signIn';
import {NEW_PASSWORD_PATH} from '@field/server/auth/page';
import {signInForm} from '@field/server/testing/signInForm';
import fc from 'fast-check';
import {call, documentForm, outcomesOf, pullInto, push, unitOf} from './support/calls';
import {everyRow} from './support/everyRow';
import {fuzzing, oddText, oddValue} from './support/oddValues';
import {openStockedBranch, RECORDS, type StockedBranch} from './support/stockedBranch';

let branch: StockedBranch;
beforeAll(async () => void (branch = await openStockedBranch()));
afterAll(() => branch.server.close());

const ENVELOPE = [
  'id',
  'entity',
  'recordId',
  'op',
  'payload',
  'baseVersion',
  'at',
  'unit',
  'after',
];

/** What must hold of the tables whatever was sent. */
async function expectNoDamage() {
  const tables = await everyRow(branch.server.database);
  const cells = Object.values(tables).flatMap(rows => rows.flatMap(Object.values));
  // PostgreSQL could not take these back from an SQLite backup.
  expect(cells.filter(cell => typeof cell === 'string' && /\0|\p{Cs}/u.test(cell))).toEqual([]);
  expect(
    cells.filter(cell => Math.abs(cell as number) > 2 ** 53 && typeof cell === 'number'),
  ).toEqual([]);

  const live = (table: string, column: string, id: string) =>
    tables[table].filter(row => !row.deleted && row[column] === id);
  const total = (rows: any[], column: string) => rows.reduce((sum, row) => sum + row[column], 0);
  for (const {id} of tables.client) {
    expect(live('identifier', 'clientId', id).length).toBeGreaterThan(0);
    expect(total(live('address', 'clientId', id), 'isPrimary')).toBe(1);
  }
  for (const {id, outstanding} of tables.loanAccount) {
    expect(outstanding + total(live('ledgerLine', 'loanAccountId', id), 'loanAmount')).toBe(0);
    expect(outstanding).toBeGreaterThanOrEqual(0);
  }
  for (const {id, balance} of tables.savingsAccount) {
    expect(total(live('ledgerLine', 'savingsAccountId', id), 'savingsAmount')).toBe(balance);
    expect(balance).toBeGreaterThanOrEqual(0);
  }
  const {url, officer, admin} = branch.server;
  for (const user of [officer, admin]) await pullInto(new Map(), url, user);
  expect(({} as any).polluted).toBeUndefined();
}

test.each(ENTITY_NAMES)('%s: a spoiled change causes no 500 and no damage', async entity => {
  const {url, admin, officer, database} = branch.server;
  const recordId = branch.records[entity];
  const sound = await push(
    url,
    admin,
    unitOf(entity + '-sound', ...branch.creations(entity)[entity]),
  );
  // The branch has its one record of settings already.
  const allowed = entity === 'branchSettings' ? 'version' : 'ok';
  expect(outcomesOf(sound)[0]).toBe(entityOf(entity).rights.admin?.create ? allowed : 'forbidden');

  const value = fc.oneof(
    {arbitrary: oddValue, weight: 4},
    fc.constantFrom<unknown>(...Object.values(RECORDS), ...ENTITY_NAMES, 1, 100, false),
  );
  const edit = fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        field: fc.constantFrom(...Object.keys(storedFieldsOf(entity)), '__proto__'),
        value,
      }),
    },
    fc.record({key: fc.constantFrom(...ENVELOPE), value}),
  );
  const cases = fc.record({
    op: fc.constantFrom('create', 'create', 'create', 'update', 'update', 'delete'),
    edits: fc.array(edit, {minLength: 1, maxLength: 2}),
    byOfficer: fc.boolean(),
  });

  let count = 0;
  const property = fc.asyncProperty(cases, async ({op, edits, byOfficer}) => {
    const name = `${entity}-${count++}`;
    const stored = database.db.selectFrom(entity).select('version').where('id', '=', recordId);
    const baseVersion = (await stored.executeTakeFirstOrThrow()).version;
    const unit =
      op === 'create' ? branch.creations(name)[entity] : [{entity, recordId, op, baseVersion}];
    const changes = unitOf(name, ...unit);
    const change = changes.find(each => each.entity === entity);
    for (const {field, key, value: odd} of edits as any[]) {
      if (key) change[key] = odd;
      else change.payload = {...change.payload, [field]: odd};
    }
    const {status, body} = await push(url, byOfficer ? officer : admin, changes);
    expect([status, body.results?.length]).toEqual([200, changes.length]);
  });
  await fc.assert(property, fuzzing(80));
  await expectNoDamage();
});

const asText = (fields: object) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      typeof value === 'string' ? value : String(JSON.stringify(value)),
    ]),
  );

type Send = (fields: any) => [method: string, path: string, body?: unknown];
const json =
  (path: string): Send =>
  fields => ['POST', path, fields];
const form =
  (path: string): Send =>
  fields => ['POST', path, new URLSearchParams(asText(fields))];
const query =
  (path: string): Send =>
  fields => ['GET', `${path}?${new URLSearchParams(asText(fields))}`];
const segment =
  (method: string, path: string): Send =>
  fields => [
    method,
    path.replace('*', String(new URLSearchParams(asText(fields))).slice('id='.length)),
  ];

const {link} = signInForm('');
const point = {id: 'point-01', dayDate: '2027-03-10', lat: 24.8, lng: 85, accuracyM: 9, at: 1};

const REQUESTS: [name: string, sound: object, send: Send][] = [
  ['the sign-in link', link, query(AUTH_PATHS.page)],
  [
    'the sign-in form',
    {username: 'meera', password: 'wrong'},
    fields => form(AUTH_PATHS.page)({...link, ...fields}),
  ],
  [
    'the new-password form',
    {...link, ticket: 'a', newPassword: 'b', repeatPassword: 'b'},
    form(NEW_PASSWORD_PATH),
  ],
  [
    'a code exchange',
    {code: 'a', codeVerifier: 'b', redirectUri: PHONE_REDIRECT},
    json(AUTH_PATHS.token),
  ],
  ['a refresh', {refreshToken: 'a.b'}, json(AUTH_PATHS.refresh)],
  ['a new officer', {name: 'Uma', username: 'uma', role: 'officer'}, json('/officers')],
  ['a push', {changes: [], epoch: 'a'}, json('/sync/push')],
  ['a pull', {since: ''}, query('/sync/pull')],
  ['a track point', point, fields => ['POST', '/tracks', {points: [fields]}]],
  ['a path', {date: '2027-03-10'}, query('/tracks')],
  ['a report', {from: '2027-01-01', to: '2027-03-10'}, query('/reports/collections')],
  ['a history', {before: 5}, query(`/history/client/${RECORDS.client}`)],
  ['a file key', {id: ''}, segment('GET', '/documents/*')],
  ["an officer's id", {id: ''}, segment('POST', '/officers/*/sign-out')],
  [
    'an upload',
    {id: 'photo-02', clientId: RECORDS.client, kind: 'photo', after: 'change-1'},
    fields => ['POST', '/documents', documentForm(asText(fields))],
  ],
];

test.each(REQUESTS)('%s with a spoiled field causes no 500', async (_name, sound, send) => {
  const {url, admin} = branch.server;
  const field = fc.constantFrom(...Object.keys(sound));
  const property = fc.asyncProperty(field, fc.oneof(oddText, oddValue), async (name, value) => {
    const {status} = await call(url, admin, ...send({...sound, [name]: value}));
    expect(status).toBeLessThan(500);
  });
  await fc.assert(property, fuzzing(60));
  await expectNoDamage();
});

test('a spoiled cursor causes no 500', async () => {
  const {url, officer} = branch.server;
  const cursor = await pullInto(new Map(), url, officer);
  const tail = fc.tuple(
    fc.constantFrom('~p1.0.', '~p1.1.', '~p1.2.', '~s', '~u', '.', '-'),
    oddText,
  );
  const property = fc.asyncProperty(tail, async parts => {
    const {status} = await call(
      url,
      officer,
      ...query('/sync/pull')({since: cursor + parts.join('')}),
    );
    expect([200, 400]).toContain(status);
  });
  await fc.assert(property, fuzzing(150));
});
