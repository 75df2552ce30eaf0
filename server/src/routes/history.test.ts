import {HISTORY_PAGE_SIZE} from '@field/core/protocol/history';
import {clientWork} from '../testing/clientWork';
import {startTestServer, TEST_START, type TestServer} from '../testing/testServer';

let server: TestServer;
let work: ReturnType<typeof clientWork>;
let centerId: string;
let asha: Awaited<ReturnType<typeof work.onboard>>;

beforeEach(async () => {
  server = await startTestServer();
  work = clientWork(server);
  centerId = await work.addCenter('Rampur East', server.officer);
  asha = await work.onboard(server.officer, centerId, 'K1234567');
});
afterEach(() => server.close());

const get = (path: string, user = server.officer) => server.call(user, 'GET', `/history/${path}`);
const entries = async () => (await get(`client/${asha.clientId}`)).body.entries;

test('says who changed which field, from what to what, and when', async () => {
  await work.change(server.officer, 'client', asha.clientId, {phone: '081234 56789'});
  server.clock.now += 60_000;
  await work.change(server.admin, 'client', asha.clientId, {phone: null, firstName: 'Asha'});
  const [cleared, given, ...onboarding] = await entries();
  expect(cleared).toMatchObject({
    op: 'update',
    officerId: server.admin.id,
    at: TEST_START + 60_000,
  });
  expect([cleared.former, cleared.record.phone]).toEqual([{phone: '+918123456789'}, undefined]);
  expect(given).toMatchObject({officerId: server.officer.id, record: {phone: '+918123456789'}});
  expect(given.former).toEqual({phone: null});
  expect(onboarding.map((entry: any) => entry.entity)).toEqual(['address', 'identifier', 'client']);
});

test('keeps former numbers and addresses, each with its record as it was then', async () => {
  const {officer} = server;
  await work.change(officer, 'identifier', asha.identifierId, {value: 'K7654321'});
  await work.change(officer, 'identifier', asha.identifierId, {type: 'voterId'});
  const place = {clientId: asha.clientId, type: 'home', village: 'Belaganj', district: 'Gaya'};
  await work.add(officer, work.create('address', {...place, isPrimary: true}));
  await work.change(officer, 'address', asha.homeId);
  expect((await entries()).slice(0, 4)).toMatchObject([
    {op: 'delete', record: {village: 'Rampur'}},
    {op: 'create', record: {village: 'Belaganj'}},
    {former: {type: 'passport'}, record: {type: 'voterId'}},
    {former: {value: 'K1234567'}, record: {type: 'passport', value: 'K7654321'}},
  ]);
});

test('leaves out what was refused or changed nothing', async () => {
  await work.change(server.officer, 'identifier', asha.identifierId);
  await work.change(server.officer, 'client', asha.clientId, {firstName: 'Asha'});
  expect(await entries()).toHaveLength(3);
});

test('pages without gap or repeat while more is changed', async () => {
  const rename = (count: number) =>
    work.change(server.officer, 'client', asha.clientId, {lastName: `Devi ${count}`});
  for (let count = 0; count < HISTORY_PAGE_SIZE; count++) await rename(count);
  const first = (await get(`client/${asha.clientId}`)).body;
  await rename(99);
  const second = (await get(`client/${asha.clientId}?before=${first.older}`)).body;
  expect(first.entries.at(-1).former).toEqual({lastName: 'Devi'});
  expect(second.entries.map((entry: any) => entry.op)).toEqual(['create', 'create', 'create']);
  expect(second.older).toBeUndefined();
});

test("a center's history holds its groups and none of its clients", async () => {
  await work.add(server.officer, work.create('group', {centerId, name: 'Lotus'}));
  await work.change(server.officer, 'center', centerId, {meetingPlace: 'The school'});
  expect((await get(`center/${centerId}`)).body.entries).toMatchObject([
    {entity: 'center', former: {meetingPlace: null}},
    {entity: 'group', record: {name: 'Lotus'}},
    {entity: 'center', op: 'create'},
  ]);
});

test('is read only by whoever has the client now', async () => {
  const {officer, colleague, admin} = server;
  const readers = [officer, colleague, admin, await server.addOtherBranch()];
  const statuses = (path: string) =>
    Promise.all(readers.map(async user => (await get(path, user)).status));
  expect(await statuses(`client/${asha.clientId}`)).toEqual([200, 404, 200, 404]);
  expect(await statuses(`center/${centerId}`)).toEqual([200, 404, 200, 404]);
  const elsewhere = await work.addCenter('Belaganj', colleague);
  await work.change(admin, 'client', asha.clientId, {centerId: elsewhere});
  expect(await statuses(`client/${asha.clientId}`)).toEqual([404, 200, 200, 404]);
  expect((await server.call(undefined, 'GET', `/history/center/${centerId}`)).status).toBe(401);
});

test('refuses other entities and bad pages', async () => {
  expect((await get(`identifier/${asha.identifierId}`)).status).toBe(400);
  expect((await get(`client/${asha.clientId}?before=soon`)).status).toBe(400);
});
