import {ENTITY_NAMES, entityOf} from '@field/core/entities';
import {onboardingOf} from '@field/server/testing/oneClient';
import {CENTER, idsOf, OTHER_CENTER} from '../lending/branch';
import {expectOk, outcomesOf, push, unitOf} from './support/calls';
import {everyRow} from './support/everyRow';
import {openStockedBranch, RECORDS, type StockedBranch} from './support/stockedBranch';

const OFFICER_CREATES = ENTITY_NAMES.filter(name => entityOf(name).rights.officer?.create);
const NEW_CLIENT = 'client-new';

let branch: StockedBranch;
let unitCount = 0;

beforeAll(async () => void (branch = await openStockedBranch()));
afterAll(() => branch.server.close());

const send = (user, ...changes) =>
  push(branch.server.url, user, unitOf(`reach-${++unitCount}`, ...changes));
const creationOf = entity => branch.creations(`${entity}-${++unitCount}`)[entity];
const withFields = (change, fields) => ({...change, payload: {...change.payload, ...fields}});
const newClientIn = centerId => [...onboardingOf(NEW_CLIENT, centerId, 'N4821937')];

async function records() {
  const tables = await everyRow(branch.server.database);
  for (const name of ['branch', 'change', 'account']) delete tables[name];
  return tables;
}

/** The colleague has only `OTHER_CENTER`, and all else of the stocked branch is in `CENTER`. */
async function expectRefused(...changes) {
  const before = await records();
  const outcomes = outcomesOf(await send(branch.server.colleague, ...changes));
  expect(outcomes.filter(outcome => outcome !== 'waiting')).toEqual(['notFound']);
  expect(await records()).toEqual(before);
}

test.each(OFFICER_CREATES)(
  'no %s is created out of reach, also beside work in reach',
  async entity => {
    await expectRefused(...creationOf(entity));
    await expectRefused(...newClientIn(OTHER_CENTER), ...creationOf(entity));
  },
);

test.each(['identifier', 'address', 'familyMember', 'loanAccount', 'savingsAccount', 'visit'])(
  'no %s gets there through a client of the same unit',
  async entity => {
    const child = withFields(creationOf(entity)[0], {clientId: NEW_CLIENT});
    const move = {
      entity: 'client',
      recordId: NEW_CLIENT,
      op: 'update',
      baseVersion: 1,
      payload: {centerId: CENTER},
    };
    await expectRefused(...newClientIn(CENTER), child);
    await expectRefused(child, ...newClientIn(CENTER));
    await expectRefused(...newClientIn(OTHER_CENTER), move, child);
  },
);

test('a new record in reach names nothing that is out of reach', async () => {
  const own = {centerId: OTHER_CENTER};
  const [client, ...parts] = newClientIn(OTHER_CENTER);
  await expectRefused(withFields(client, {groupId: RECORDS.group}), ...parts);
  await expectRefused(withFields(creationOf('group')[0], {...own, leaderClientId: RECORDS.client}));
  const [visit] = creationOf('visit');
  await expectRefused(withFields(visit, own));
  await expectRefused(
    client,
    ...parts,
    withFields(visit, {clientId: NEW_CLIENT, centerId: CENTER}),
  );

  const [sheet, entry] = creationOf('collectionSheet');
  const row = withFields(entry, {clientId: NEW_CLIENT, loanAccountId: undefined});
  for (const [field, id] of Object.entries({...idsOf('asha'), sheetId: RECORDS.collectionSheet})) {
    await expectRefused(client, ...parts, withFields(sheet, own), withFields(row, {[field]: id}));
  }
});

test('a photo or scan is never a document that is out of reach', async () => {
  const [client, card, home] = newClientIn(OTHER_CENTER);
  await expectRefused(withFields(client, {photoDocId: RECORDS.document}), card, home);
  await expectRefused(client, withFields(card, {scanDocId: RECORDS.document}), home);
});

describe('in a center that was handed over', () => {
  beforeAll(async () => {
    const {admin, addUser} = branch.server;
    const payload = {officerId: (await addUser('Lata', 'officer')).id};
    expectOk(
      await send(admin, {
        entity: 'center',
        recordId: CENTER,
        op: 'update',
        baseVersion: 1,
        payload,
      }),
    );
  });

  test.each(OFFICER_CREATES)("its former officer's %s is held, and not created", async entity => {
    const changes = creationOf(entity);
    const {body} = await send(branch.server.officer, ...changes);
    expect(body.results).toMatchObject(changes.map(() => ({status: 'ok', review: true})));
    expect((await records())[entity].map(row => row.id)).not.toContain(changes[0].recordId);
  });
});
