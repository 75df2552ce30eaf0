import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {MAX_FILE_BYTES} from '@field/core/values/files';
import {diskFileStore} from '../files/diskFileStore';
import {
  addOneClient,
  handCenterOver,
  JPEG_BYTES,
  onboardingOf,
  pushUnit,
} from '../testing/oneClient';
import {startTestServer, type TestServer, type TestUser} from '../testing/testServer';

let server: TestServer;
let folder: string;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'field-files-'));
  server = await startTestServer({files: diskFileStore(join(folder, 'files'))});
  await addOneClient(server);
});
afterEach(async () => {
  await server.close();
  rmSync(folder, {recursive: true});
});

const as = ({token}: TestUser) => ({authorization: `Bearer ${token}`});

async function upload(given: any = {}, user = server.officer) {
  const {bytes = JPEG_BYTES, type = 'image/jpeg', name = 'card.jpg', ...fields} = given;
  const body = new FormData();
  body.append('file', new Blob([bytes], {type}), name);
  for (const [field, value] of Object.entries({clientId: 'client-1', kind: 'idScan', ...fields})) {
    body.append(field, value as string);
  }
  const reply = await fetch(`${server.url}/documents`, {method: 'POST', headers: as(user), body});
  return {status: reply.status, ...((await reply.json()) as any)};
}

const download = (fileKey: string, user = server.officer) =>
  fetch(`${server.url}/documents/${fileKey}`, {headers: as(user)});

async function pulled(entity: string, user = server.officer) {
  const {body} = await server.call(user, 'GET', '/sync/pull');
  return body.records.filter((row: any) => row.entity === entity);
}

test('a file comes back as it was sent, as a download, and its name is no path', async () => {
  const {fileKey} = await upload({name: '../../outside.jpg'});
  const reply = await download(fileKey);
  expect(Buffer.from(await reply.arrayBuffer())).toEqual(JPEG_BYTES);
  expect(reply.headers.get('content-disposition')).toMatch(/^attachment; filename="[\w-]+\.jpeg"$/);
  expect(reply.headers.get('x-content-type-options')).toBe('nosniff');
  expect(readdirSync(folder, {recursive: true})).toEqual(['files', join('files', fileKey)]);
  expect(await pulled('document')).toMatchObject([
    {data: {fileKey, kind: 'idScan', mime: 'image/jpeg', sizeBytes: JPEG_BYTES.length}},
  ]);
});

test('a file is stored and served as what it holds, whatever it claims', async () => {
  const {fileKey} = await upload({type: 'text/html', name: 'card.html'});
  expect((await download(fileKey)).headers.get('content-type')).toBe('image/jpeg');
});

test('repeats store one file, and other content under the same id replaces nothing', async () => {
  const other = Buffer.concat([JPEG_BYTES, JPEG_BYTES]);
  const [first, second] = await Promise.all([
    upload({id: 'document-1'}),
    upload({id: 'document-1'}),
  ]);
  expect(second).toEqual(first);
  expect(await upload({id: 'document-1', bytes: other})).toMatchObject({status: 409});
  expect(await server.files.list()).toEqual([first.fileKey]);
  expect(await pulled('document')).toHaveLength(1);
});

test.each([
  ['fileEmpty', 400, {bytes: Buffer.alloc(0)}],
  ['fileTooLarge', 413, {bytes: Buffer.concat([JPEG_BYTES], MAX_FILE_BYTES + 1)}],
  ['fileNotAsClaimed', 400, {bytes: '<html>Hello</html>'}],
  ['fileType', 400, {bytes: '<svg/>', type: 'image/svg+xml'}],
])('%s is refused by name', async (code, status, given) => {
  expect(await upload(given)).toMatchObject({
    status,
    code,
    error: expect.stringContaining('card.jpg'),
    params: {name: 'card.jpg'},
  });
  expect(await server.files.list()).toEqual([]);
});

test('exactly 10 MB is taken, and a malformed request is told what to send', async () => {
  expect((await upload({bytes: Buffer.concat([JPEG_BYTES], MAX_FILE_BYTES)})).status).toBe(200);
  expect((await upload({kind: 'selfie'})).error).toMatch(/^kind: /);
  const {status, body} = await server.call(server.officer, 'POST', '/documents', {});
  expect([status, body.error]).toEqual([400, expect.stringContaining('multipart')]);
});

test('only those who have the client can add, read or delete', async () => {
  const {fileKey} = await upload();
  for (const stranger of [server.colleague, await server.addOtherBranch()]) {
    expect((await upload({}, stranger)).status).toBe(404);
    expect((await download(fileKey, stranger)).status).toBe(404);
    expect((await server.call(stranger, 'DELETE', `/documents/${fileKey}`)).status).toBe(404);
  }
  expect(await server.files.list()).toEqual([fileKey]);
  expect((await download(fileKey, server.admin)).status).toBe(200);
  await handCenterOver(server);
  expect((await download(fileKey)).status).toBe(404);
});

test('a delete removes the bytes, by either way, and a late retry does not bring them back', async () => {
  const {fileKey} = await upload({id: 'document-1'});
  await upload({id: 'document-2'});
  expect((await server.call(server.officer, 'DELETE', `/documents/${fileKey}`)).status).toBe(204);
  const deletion = {entity: 'document', recordId: 'document-2', op: 'delete', baseVersion: 1};
  await pushUnit(server, server.officer, deletion);
  expect((await upload({id: 'document-1'})).status).toBe(200);
  expect(await server.files.list()).toEqual([]);
  expect(await pulled('document')).toEqual([]);
});

test.each([
  ['applied', 1],
  ['dismissed', 0],
])('a file follows its onboarding into review, and is %s with it', async (status, kept) => {
  await handCenterOver(server);
  const held = await pushUnit(
    server,
    server.officer,
    ...onboardingOf('client-2', 'center-1', 'K7654321'),
  );
  expect((await upload({clientId: 'client-2'})).status).toBe(404);
  server.clock.now += 1000;
  expect((await upload({clientId: 'client-2', after: held[0]!.id})).status).toBe(200);

  const items = (await pulled('reviewItem', server.admin)).sort(
    (a: any, b: any) => a.data.at - b.data.at,
  );
  expect(items).toHaveLength(2);
  for (const {id: recordId, version: baseVersion} of items) {
    const decision = {entity: 'reviewItem', op: 'update', payload: {status, reason: 'Checked'}};
    const results = await pushUnit(server, server.admin, {...decision, recordId, baseVersion});
    expect(results).toMatchObject([{status: 'ok'}]);
  }
  expect(await pulled('document', server.colleague)).toHaveLength(kept);
  expect(await server.files.list()).toHaveLength(kept);
});

describe('a held file', () => {
  async function decide(entity: string, status: string) {
    for (const {id: recordId, data} of await pulled('reviewItem', server.admin)) {
      if (data.outline.entity !== entity) continue;
      const decision = {entity: 'reviewItem', op: 'update', payload: {status, reason: 'Blurred'}};
      const results = await pushUnit(server, server.admin, {...decision, recordId, baseVersion: 1});
      expect(results).toMatchObject([{status: 'ok'}]);
    }
  }

  async function holdOnboardingWithFiles() {
    await handCenterOver(server);
    const [client, card, home] = onboardingOf('client-2', 'center-1', 'K7654321');
    const [held] = await pushUnit(
      server,
      server.officer,
      {...client, payload: {...client.payload, photoDocId: 'the-photo'}},
      {...card, payload: {...card.payload, scanDocId: 'the-scan'}},
      home,
    );
    for (const id of ['the-photo', 'the-scan']) {
      await upload({id, clientId: 'client-2', after: held!.id});
    }
  }

  test('is read by an administrator alone, until it is dismissed', async () => {
    await handCenterOver(server);
    const {fileKey} = await upload();
    const statusFor = async (user: TestUser) => (await download(fileKey, user)).status;
    const users = [server.admin, server.officer, server.colleague];
    expect(await Promise.all(users.map(statusFor))).toEqual([200, 404, 404]);
    await decide('document', 'dismissed');
    expect(await statusFor(server.admin)).toBe(404);
    expect(await pulled('reviewItem')).toMatchObject([
      {data: {status: 'dismissed', reason: 'Blurred', outline: {payload: {kind: 'idScan'}}}},
    ]);
  });

  test.each(['before', 'after'])(
    'dismissed %s its client is applied is named nowhere',
    async when => {
      await holdOnboardingWithFiles();
      if (when === 'before') await decide('document', 'dismissed');
      await decide('client', 'applied');
      if (when === 'after') await decide('document', 'dismissed');
      const {body} = await server.call(server.colleague, 'GET', '/sync/pull');
      expect(JSON.stringify(body.records)).toContain('K7654321');
      expect(JSON.stringify(body.records)).not.toContain('DocId');
    },
  );

  test('is removed when its client is dismissed', async () => {
    await holdOnboardingWithFiles();
    await decide('client', 'dismissed');
    expect(await server.files.list()).toEqual([]);
  });
});
