import {pack, unpack} from '@field/core/protocol/packing';
import {syncTransport} from '@field/offline/http/syncTransport';
import {openPhone, type Rig, startBranch} from './rig';

const PACKED = {headers: {'x-packing': 'columns'}};

let rig: Rig;
let pushed;

beforeAll(async () => {
  rig = await startBranch();
  for (let count = 0; count < 10; count++) await rig.phone.onboard(rig.centerId);
  const post = jest.spyOn(rig.phone.api, 'post');
  await rig.phone.sync();
  pushed = post.mock.calls[0][1];
});
afterAll(() => rig.server.close());

const push = (changes: unknown, options: object = PACKED) =>
  rig.phone.api.post<any>('/sync/push', {changes}, options);

test("a day's work goes up packed, and reaches another phone as it was saved", async () => {
  expect(pushed.changes).toHaveProperty('texts');
  expect(rig.phone.store.pendingChanges).toEqual([]);
  const second = await openPhone(rig.server, rig.server.officer);
  await second.sync();
  expect(second.store.book.all('client')).toHaveLength(10);
  for (const {entity, recordId, payload} of unpack<any>(pushed.changes)) {
    const {isPrimary: _setByTheServer, ...typed} = payload;
    expect(second.store.book.get(entity, recordId)).toMatchObject(typed);
  }
});

test('a pull is packed only on request, and holds the same records', async () => {
  const {records} = await rig.phone.api.get<any>('/sync/pull');
  const packed = (await rig.phone.api.get<any>('/sync/pull', {}, PACKED)).records;
  expect([Array.isArray(records), Array.isArray(packed)]).toEqual([true, false]);
  expect(unpack(packed)).toEqual(records);
});

test('a packed push and its plain repeat get the same results, the first without ids', async () => {
  const changes = unpack<any>(pushed.changes);
  const ok = {status: 'ok', version: 1};
  expect(unpack((await push(pushed.changes)).results)).toEqual(Array(30).fill(ok));
  expect((await push(changes, {})).results).toEqual(changes.map(({id}) => ({id, ...ok})));
});

test('a bad change among packed ones rejects only itself', async () => {
  const {results} = await push(pack([7, ...unpack(pushed.changes)]));
  expect(unpack<any>(results).map(({status}) => status)).toEqual([
    'rejected',
    ...Array(30).fill('ok'),
  ]);
});

test.each([
  ['malformed', {texts: [], rows: {steps: [3]}}, {status: 400, code: 'badRequest'}],
  ['too many', pack(Array(2001).fill({})), {status: 400}],
  ['too long', pack(Array(50).fill({id: 'a'.repeat(100_000)})), {status: 413, code: 'tooLarge'}],
])('packed changes that are %s are refused', async (_name, changes, refusal) => {
  await expect(push(changes)).rejects.toMatchObject(refusal);
});

test('packed changes need the header', async () => {
  await expect(push(pushed.changes, {})).rejects.toMatchObject({status: 400});
});

test('a phone takes nothing from a page that it cannot unpack', async () => {
  const get = async () => ({records: {texts: [], rows: {steps: [3]}}}) as any;
  await expect(syncTransport({...rig.phone.api, get}).pull()).rejects.toMatchObject({
    kind: 'unreachable',
  });
});
