import {PROTOCOL} from '@field/core/protocol/version';
import {fetchDocument, sendUpload} from '@field/offline/uploads/transfer';
import {version} from '../../app/package.json';
import {startRelay} from './relay';
import {openPhone, type Rig, startBranch} from './rig';

let rig: Rig;
let relay: Awaited<ReturnType<typeof startRelay>>;
let phone: Rig['phone'];

beforeEach(async () => {
  rig = await startBranch();
  relay = await startRelay(rig.server.url);
  phone = await openPhone({...rig.server, url: relay.url}, rig.server.officer, rig.phone.storage);
});
afterEach(() => {
  relay.close();
  return rig.server.close();
});

const UPLOAD: any = {id: 'document-1', clientId: 'client-1', kind: 'photo', file: {name: 'a.jpg'}};

function watchedFolder() {
  const transfer = jest
    .fn()
    .mockResolvedValue({kind: 'answered', status: 200, body: '{"fileKey":"k"}'});
  return {upload: transfer, download: transfer, remove: jest.fn()};
}

async function clientsOnServer() {
  await rig.admin.sync();
  return rig.admin.store.book.all('client').length;
}

test("every request carries the app's version and the protocol's", async () => {
  await phone.onboard(rig.centerId);
  await phone.sync();
  const folder = watchedFolder();
  await sendUpload(phone.api, folder, UPLOAD, {} as any);
  await fetchDocument(phone.api, folder, 'k', 'a.jpg');
  const requests = [...relay.seen, ...folder.upload.mock.calls.map(([, request]) => request)];
  const headers = {'x-app-version': version, 'x-protocol': String(PROTOCOL)};
  expect(requests.map(request => request.headers)).toMatchObject(Array(5).fill(headers));
});

test.each([
  ['appTooOld', {requestHeaders: {'x-protocol': '0'}}],
  ['appTooNew', {requestHeaders: {'x-protocol': String(PROTOCOL + 1)}}],
  ['appTooNew', {hidesProtocol: true}],
])('%s is said, and work stays queued until an update (%j)', async (trouble, mismatch) => {
  Object.assign(relay.switches, mismatch);
  await phone.sync();
  expect(phone.syncer.status.trouble).toBe(trouble);
  await phone.onboard(rig.centerId);
  await phone.sync();
  expect(phone.syncer.status.trouble).toBe(trouble);
  expect(phone.store.pendingChanges).toMatchObject([{state: 'queued'}]);
  expect(await clientsOnServer()).toBe(0);

  Object.assign(relay.switches, {requestHeaders: {}, hidesProtocol: false});
  await phone.sync();
  expect([phone.store.pendingChanges, await clientsOnServer()]).toEqual([[], 1]);
});

test('no file goes to a server that names no protocol', async () => {
  relay.switches.hidesProtocol = true;
  const folder = watchedFolder();
  const sending = sendUpload(phone.api, folder, UPLOAD, {} as any);
  await expect(sending).rejects.toMatchObject({kind: 'appTooNew'});
  expect(folder.upload).not.toHaveBeenCalled();
});

test('a protocol that is no number is refused by name', async () => {
  relay.switches.requestHeaders = {'x-protocol': 'two'};
  await expect(phone.api.get('/sync/pull')).rejects.toThrow('x-protocol must be a whole number');
});

const groupWith = (name: string, fields: object) => ({
  id: `change-${name}`,
  entity: 'group',
  recordId: `group-${name}`,
  op: 'create',
  baseVersion: 0,
  payload: {centerId: rig.centerId, name, ...fields},
});

test('an unknown field refuses its own unit, by name', async () => {
  const changes = [groupWith('Lotus', {motto: 'Together'}), groupWith('Jasmine', {version: 1})];
  const {results} = await phone.api.post<any>('/sync/push', {changes});
  expect(results).toMatchObject([
    {status: 'rejected', code: 'unknownField', field: 'motto'},
    {status: 'ok'},
  ]);
  await phone.sync();
  expect(phone.store.book.all('group')).toMatchObject([{name: 'Jasmine'}]);
});

test('a request with no version is taken, and told which fields were ignored', async () => {
  const changes = [groupWith('Lotus', {motto: 'Together'})];
  const {body} = await rig.server.call(rig.server.officer, 'POST', '/sync/push', {changes});
  expect(body.results).toEqual([
    {id: 'change-Lotus', status: 'ok', version: 1, ignored: ['motto']},
  ]);
});
