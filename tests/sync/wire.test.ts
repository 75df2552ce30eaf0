import {type Rig, startBranch} from './rig';

let rig: Rig;
let clientId: string;
let serial = 0;

beforeEach(async () => {
  rig = await startBranch();
  [clientId] = await rig.phone.onboard(rig.centerId);
  await rig.phone.sync();
});
afterEach(() => rig.server.close());

const edit = (payload: object, rest: object = {}) => ({
  ...{id: `change-${++serial}`, entity: 'client', recordId: clientId, op: 'update', baseVersion: 1},
  payload,
  ...rest,
});

const push = async (changes: unknown[], user = rig.server.officer, epoch?: string) =>
  (await rig.server.call(user, 'POST', '/sync/push', {changes, epoch})).body.results;

const outcomes = (results: any[]) => results.map(({status, code}) => code ?? status);

const pull = async (user = rig.server.officer, since?: string) =>
  (await rig.server.call(user, 'GET', `/sync/pull${since ? `?since=${since}` : ''}`)).body;

test('a malformed or forbidden change never blocks the rest', async () => {
  const results = await push([
    null,
    edit({}, {entity: 'spaceship'}),
    edit({dateOfBirth: '2020-02-31'}),
    edit({name: 'Renamed'}, {entity: 'center', recordId: rig.centerId}),
    edit({centerId: rig.otherCenterId}),
    edit({lastName: '  Rao '}),
  ]);
  expect(outcomes(results)).toEqual([
    'notAChange',
    'notAChoice',
    'notADate',
    'forbidden',
    'notFound',
    'ok',
  ]);
  expect(results[2].error).toMatch(/^dateOfBirth: /);
});

test('a stored answer is repeated before any other check', async () => {
  const change = edit({lastName: 'Rao'});
  const first = await push([change, change]);
  expect(first).toEqual(Array(2).fill({id: change.id, status: 'ok', version: 2}));
  expect(await push([{...change, payload: {lastName: 7}}])).toEqual([first[0]]);
});

test('the rest of a failed unit, and what comes after it, is answered waiting and not stored', async () => {
  const [sound, unsound] = [edit({lastName: 'Rao'}, {unit: 'u'}), edit({gender: 'x'}, {unit: 'u'})];
  const later = edit({firstName: 'Gita'}, {baseVersion: 2, after: [sound.id]});
  expect(outcomes(await push([sound, unsound, later]))).toEqual([
    'waiting',
    'notAChoice',
    'waiting',
  ]);
  expect(outcomes(await push([sound, later]))).toEqual(['ok', 'ok']);
});

test('derived fields are ignored, and null clears a field', async () => {
  await push([
    edit({phone: '81234 50003', createdBy: 'someone-else', version: 9, displayName: 'X'}),
  ]);
  await push([edit({phone: null}, {baseVersion: 2})]);
  const row = (await pull()).records.find(({id}: any) => id === clientId);
  expect(row).toMatchObject({
    version: 3,
    data: {createdBy: rig.server.officer.id, displayName: 'Asha Devi'},
  });
  expect(row.data).not.toHaveProperty('phone');
});

test('a push that names an old epoch applies nothing', async () => {
  const change = edit({lastName: 'Rao'});
  expect(outcomes(await push([change], rig.server.officer, 'earlier'))).toEqual(['staleEpoch']);
  expect(outcomes(await push([change]))).toEqual(['ok']);
});

test('a repeated conflict leaves out a record that she can no longer see', async () => {
  const stale = edit({lastName: 'Rao'}, {baseVersion: 7});
  expect((await push([stale]))[0].record.data.lastName).toBe('Devi');
  await push([edit({centerId: rig.otherCenterId})], rig.server.admin);
  expect(await push([stale])).toEqual([{id: stale.id, status: 'conflict', code: 'version'}]);
});

test('removed names only what she once could see', async () => {
  const {server, colleague, otherCenterId} = rig;
  const {cursor} = await pull();
  const [unseenId] = await colleague.onboard(otherCenterId);
  await colleague.sync();
  const reassign = (baseVersion: number, {id}: {id: string}) =>
    edit({officerId: id}, {entity: 'center', recordId: rig.centerId, baseVersion});
  await push([reassign(1, server.colleague)], server.admin);
  await push([edit({centerId: rig.centerId}, {recordId: unseenId})], server.admin);

  const {records, removed} = await pull(server.officer, cursor);
  expect(records).toEqual([]);
  expect(removed.map(({entity}: any) => entity)).toEqual([
    'center',
    'client',
    'identifier',
    'address',
  ]);
  expect(removed).toContainEqual({entity: 'client', id: clientId});
});

test('a cursor that the server never gave is refused by name', async () => {
  const {status, body} = await rig.server.call(
    rig.server.officer,
    'GET',
    '/sync/pull?since=nonsense',
  );
  expect([status, body.code]).toEqual([400, 'badCursor']);
});
