import {DAY_MS} from '@field/core/values/dates';
import {
  addOneClient,
  handCenterOver,
  JPEG_BYTES,
  onboardingOf,
  pushUnit,
} from '@field/server/testing/oneClient';
import {startTestServer, type TestServer} from '@field/server/testing/testServer';
import {noteOn} from '../review/notes';
import {ownReviews} from '../review/ownReviews';
import {creation} from '../store/edits';
import {openFieldPhone} from '../testing/fieldPhone';
import {toEdit} from '../testing/toEdit';
import type {Folder} from './transfer';
import {Uploader} from './uploader';
import {documentRemoval, documentsOf, queueUpload, uploadTable} from './uploads';

const FILE = {name: 'photo.jpg', mime: 'image/jpeg', sizeBytes: JPEG_BYTES.length};

let server: TestServer;
let phone: Awaited<ReturnType<typeof openFieldPhone>>;
let uploader: Uploader;
let stop: () => void;
let onPhone: Set<string>;
let attempts: number;

const folder: Folder = {
  remove: async name => void onPhone.delete(name),
  download: jest.fn(),
  async upload(name, {url, headers, fields}) {
    attempts++;
    if (!onPhone.has(name)) return {kind: 'missing'};
    const body = new FormData();
    for (const [field, value] of Object.entries(fields)) body.append(field, value);
    body.append('file', new Blob([JPEG_BYTES], {type: FILE.mime}), name);
    return fetch(url, {method: 'POST', headers, body}).then(
      async reply => ({kind: 'answered', status: reply.status, body: await reply.text()}),
      () => ({kind: 'unreachable'}),
    );
  },
};

async function launch() {
  phone = await openFieldPhone(server, server.officer, phone?.storage);
  uploader = new Uploader({...phone, folder, retryDelaysMs: [1, 2, 3]});
  stop = uploader.start();
}

beforeEach(async () => {
  [onPhone, attempts, phone] = [new Set([FILE.name]), 0, undefined as any];
  server = await startTestServer();
  await addOneClient(server);
  await launch();
  await phone.syncer.sync();
});
afterEach(async () => {
  stop();
  await phone.syncer.sync();
  await server.close();
});

const upload = () => phone.store.localTables.get(uploadTable, 'document-1');
const queued = (clientId = 'client-1') =>
  queueUpload(FILE, {id: 'document-1', clientId, kind: 'photo'});

const onboard = (passport: string) =>
  phone.store.save([
    ...onboardingOf('client-2', 'center-1', passport).map(toEdit),
    queued('client-2'),
  ]);

async function settle() {
  for (let round = 0; round < 3; round++) {
    await phone.syncer.sync();
    await uploader.wake();
  }
}

const until = (isSo: () => boolean) =>
  new Promise<void>(resolve => phone.store.subscribe(() => isSo() && resolve()));

test('a photo waits for its client, survives a kill, and leaves the phone after 30 days', async () => {
  await onboard('K7654321');
  await uploader.wake();
  expect([attempts, upload()?.state]).toEqual([0, 'local']);
  stop();
  await launch();
  await settle();
  expect(documentsOf(phone.store, 'client-2')).toMatchObject([{id: 'document-1', version: 1}]);
  server.clock.now += 29 * DAY_MS;
  await settle();
  expect([attempts, onPhone.size]).toEqual([1, 1]);
  server.clock.now += 2 * DAY_MS;
  await settle();
  expect([upload(), onPhone.size]).toEqual([undefined, 0]);
});

test('a document says when, by whom and as what it was added, before and after its upload', async () => {
  const at = phone.store.now();
  const file = {...FILE, originalName: 'राशन  card.JPG'};
  const described = [{name: 'राशन card', at, officerId: server.officer.id}];
  server.switches.offline = true;
  await phone.store.save([
    queueUpload(file, {id: 'document-1', clientId: 'client-1', kind: 'idScan', at}),
  ]);
  await settle();
  expect(documentsOf(phone.store, 'client-1')).toMatchObject(described);
  server.clock.now += DAY_MS;
  server.switches.offline = false;
  await settle();
  expect(phone.store.confirmedBook.all('document')).toMatchObject(described);
});

test('an uploaded document that is deleted offline is gone at once, and after a kill', async () => {
  await phone.store.save([queued()]);
  await settle();
  server.switches.offline = true;
  await phone.store.save(() => documentRemoval(phone.store, 'document-1'));
  expect(documentsOf(phone.store, 'client-1')).toEqual([]);
  stop();
  await launch();
  await settle();
  expect(documentsOf(phone.store, 'client-1')).toEqual([]);
  server.switches.offline = false;
  await settle();
  expect(await server.files.list()).toEqual([]);
});

test('no upload starts while changes are on their way', async () => {
  const phases: string[] = [];
  const send = folder.upload;
  const spy = jest.spyOn(folder, 'upload').mockImplementation((...request) => {
    phases.push(phone.syncer.status.phase);
    return send(...request);
  });
  server.switches.offline = true;
  await phone.syncer.sync();
  await onboard('K7654321');
  await phone.store.save([
    queueUpload(FILE, {id: 'document-2', clientId: 'client-1', kind: 'photo'}),
  ]);
  server.switches.offline = false;
  await phone.syncer.sync();
  await uploader.wake();
  spy.mockRestore();
  expect(phases).toEqual(['idle', 'idle']);
  expect(phone.store.confirmedBook.all('document')).toHaveLength(2);
});

test('time offline uses up no retry', async () => {
  server.switches.offline = true;
  await phone.store.save([queued()]);
  for (let round = 0; round < 5; round++) await settle();
  expect([attempts, upload()?.state]).toEqual([1, 'local']);
  server.switches.offline = false;
  await settle();
  expect(upload()?.state).toBe('uploaded');
});

test('after three retries it has failed, until she retries it', async () => {
  server.switches.failing = true;
  await phone.store.save([queued()]);
  await until(() => upload()?.state === 'failed');
  server.switches.failing = false;
  await settle();
  expect([attempts, upload()?.state]).toEqual([4, 'failed']);
  await uploader.retry('document-1');
  await settle();
  expect(upload()?.state).toBe('uploaded');
});

test('Sync now retries every failed file, but not one that is gone from the phone', async () => {
  const target = {clientId: 'client-1', kind: 'photo'} as const;
  const states = () => phone.store.localTables.all(uploadTable).map(({state}) => state);
  server.switches.failing = true;
  await phone.store.save([
    queued(),
    queueUpload(FILE, {...target, id: 'document-2'}),
    queueUpload({...FILE, name: 'gone.jpg'}, {...target, id: 'document-3'}),
  ]);
  await until(() => states().every(state => state === 'failed'));
  [server.switches.failing, attempts] = [false, 0];
  await phone.syncer.syncNow();
  await settle();
  expect([attempts, ...states()]).toEqual([2, 'uploaded', 'uploaded', 'failed']);
});

test('Sync now starts a hung upload again', async () => {
  const hasHung = new Promise(onHung =>
    jest.spyOn(folder, 'upload').mockImplementationOnce((_name, {signal}) => {
      onHung(undefined);
      return new Promise(end => signal!.addEventListener('abort', () => end({kind: 'cancelled'})));
    }),
  );
  await phone.store.save([queued()]);
  await hasHung;
  await Promise.all([phone.syncer.syncNow(), until(() => upload()?.state === 'uploaded')]);
  expect(await server.files.list()).toHaveLength(1);
});

test('a lost reply stores one file', async () => {
  server.switches.repliesToLose = 1;
  await phone.store.save([queued()]);
  await until(() => upload()?.state === 'uploaded');
  expect(await server.files.list()).toHaveLength(1);
});

test('a file that has vanished fails at once', async () => {
  onPhone.clear();
  await phone.store.save([queued()]);
  await settle();
  expect(upload()).toMatchObject({state: 'failed', refusal: {code: 'fileLost'}});
});

test('a delete wins over an upload that the server has already taken', async () => {
  const sending = jest.spyOn(folder, 'upload');
  sending.mockImplementationOnce(async (...request) => {
    sending.mockRestore();
    const outcome = await folder.upload(...request);
    await phone.store.save(() => documentRemoval(phone.store, 'document-1'));
    return outcome;
  });
  await phone.store.save([queued()]);
  await uploader.wake();
  await settle();
  expect(attempts).toBe(1);
  expect([documentsOf(phone.store, 'client-1'), await server.files.list()]).toEqual([[], []]);
});

test('a discarded onboarding takes its photo with it', async () => {
  const other = await openFieldPhone(server, server.admin);
  await other.syncer.sync();
  const taken = {clientId: 'client-1', type: 'passport', value: 'K7654321'} as const;
  await other.store.save([creation('identifier', 'passport-2', taken)]);
  await other.syncer.sync();
  await onboard('K7654321');
  await settle();
  expect(upload()?.state).toBe('local');
  await phone.store.decide(phone.store.pendingChanges[0]!, {kind: 'keepServer'});
  await settle();
  expect([attempts, upload(), onPhone.size]).toEqual([0, undefined, 0]);
});

test('the photo of an onboarding in review reaches the server too', async () => {
  await handCenterOver(server);
  await onboard('K7654321');
  await settle();
  expect(upload()?.state).toBe('uploaded');
  expect(await server.files.list()).toHaveLength(1);
});

test('a dismissed photo is reported by name, and is not listed as a document', async () => {
  await handCenterOver(server);
  await onboard('K7654321');
  await settle();
  const {store} = phone;
  const {id: recordId} = store.book.all('reviewItem').find(({outline}) => outline?.documentId)!;
  const decision = {entity: 'reviewItem', op: 'update', recordId, baseVersion: 1};
  await pushUnit(server, server.admin, {
    ...decision,
    payload: {status: 'dismissed', reason: 'Dark'},
  });
  await settle();
  const told = ownReviews(store).unseen.map(item => [noteOn(item, store).name, item.reason]);
  expect(told).toEqual([['Asha Devi', 'Dark']]);
  expect(documentsOf(store, 'client-2')).toEqual([]);
});

test('a restored server gets the file again', async () => {
  await phone.store.save([queued()]);
  await uploader.wake();
  await settle();
  const {db} = server.database;
  for (const table of ['feed', 'change'] as const) {
    await db.deleteFrom(table).where('entity', '=', 'document').execute();
  }
  await db.deleteFrom('document').execute();
  await db.updateTable('branch').set({epoch: 'restored'}).execute();
  await server.files.remove((await server.files.list())[0]!);
  await settle();
  expect([attempts, (await server.files.list()).length]).toEqual([2, 1]);
  expect(phone.store.book.all('document')).toHaveLength(1);
});

test('a file is kept while its client is missing from a restored server', async () => {
  await phone.store.save([queued('client-2')]);
  await settle();
  expect([upload()?.state, onPhone.size]).toEqual(['failed', 1]);
  await pushUnit(server, server.admin, ...onboardingOf('client-2', 'center-1', 'K7654321'));
  await uploader.retry('document-1');
  await settle();
  expect(await server.files.list()).toHaveLength(1);
});

test('a phone signed out as lost keeps what the server lacks, and for 30 days what a restore needs', async () => {
  await onboard('K7654321');
  await settle();
  await server.call(server.admin, 'POST', `/officers/${server.officer.id}/sign-out`);
  onPhone.add('unsent.jpg');
  await phone.store.save([
    creation('familyMember', 'member-1', {
      clientId: 'client-1',
      name: 'Unsent',
      relation: 'child',
      isDependent: true,
    }),
    queueUpload({...FILE, name: 'unsent.jpg'}, {id: 'scan-1', clientId: 'client-1', kind: 'other'}),
  ]);
  await settle();
  expect(phone.store.book.all('identifier')).toEqual([]);
  expect(JSON.stringify(await phone.store.pendingAndKept())).toContain('K7654321');
  expect(onPhone.size).toBe(2);

  server.clock.now += 31 * DAY_MS;
  await settle();
  const stored = [...phone.storage.values.values()].join();
  expect(stored).not.toContain('K7654321');
  expect(stored).toContain('Unsent');
  expect([...onPhone]).toEqual(['unsent.jpg']);
});

test("a deactivated officer's photo is handed in, and kept for a restore", async () => {
  await server.call(server.admin, 'POST', `/officers/${server.officer.id}/deactivate`);
  await onboard('K7654321');
  await settle();
  expect([(await server.files.list()).length, onPhone.size]).toEqual([1, 1]);
});
