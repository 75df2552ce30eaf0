import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {BODY_LIMIT_BYTES} from './app';
import {signInForm} from './testing/signInForm';
import {startTestServer, TEST_PASSWORD, type TestServer} from './testing/testServer';

let server: TestServer;
let log = '';
const webRoot = mkdtempSync(join(tmpdir(), 'web-'));

beforeAll(async () => {
  mkdirSync(join(webRoot, 'assets'));
  writeFileSync(join(webRoot, 'index.html'), '<p>app</p>');
  writeFileSync(join(webRoot, 'assets/app-1a2b.js'), 'run();'.repeat(500));
  server = await startTestServer({webRoot, log: {write: line => (log += line)}});
});
afterAll(async () => {
  await server.close();
  rmSync(webRoot, {recursive: true});
});

async function push(body: string | Buffer) {
  const reply = await server.app.inject({
    method: 'POST',
    url: '/sync/push',
    body,
    headers: {
      authorization: `Bearer ${server.admin.token}`,
      'content-type': 'application/json',
      ...(typeof body !== 'string' && {'content-encoding': 'gzip'}),
    },
  });
  return {status: reply.statusCode, body: reply.json()};
}

const newCenter = (id: string) => ({
  id: `change-${id}`,
  entity: 'center',
  recordId: id,
  op: 'create',
  baseVersion: 0,
  payload: {name: id, meetingWeekday: 3, meetingTime: '09:30', officerId: server.officer.id},
});

test.each(['GET', 'HEAD'])("%s /health answers 204 with the server's time", async method => {
  const {status, headers} = await server.call(undefined, method, '/health');
  expect([status, headers.get('x-server-time')]).toEqual([204, String(server.clock.now)]);
});

test('a gzipped push comes back in a gzipped pull with lean headers', async () => {
  const pushed = await push(gzipSync(JSON.stringify({changes: [newCenter('center-one')]})));
  expect(pushed.body.results).toEqual([{id: 'change-center-one', status: 'ok', version: 1}]);
  const {body, headers} = await server.call(server.officer, 'GET', '/sync/pull');
  expect(body.records).toContainEqual(expect.objectContaining({id: 'center-one'}));
  expect(headers.get('content-encoding')).toBe('gzip');
  expect([...headers].join().length).toBeLessThan(330);
});

test('bad changes are rejected one by one, and never fail the request', async () => {
  const deep = `{"id":"deep-change","payload":{"a":${'['.repeat(20)}${']'.repeat(20)}}}`;
  const good = JSON.stringify(newCenter('center-two'));
  const {body} = await push(`{"changes":[7,{"__proto__":{}},${deep},${good}]}`);
  expect(body.results.map((result: any) => result.status)).toEqual([
    'rejected',
    'rejected',
    'rejected',
    'ok',
  ]);
});

test.each([
  ['broken JSON', '{"changes":', 400, /JSON/],
  ['no changes', '{}', 400, /^changes: /],
  ['too many changes', JSON.stringify({changes: Array(2001).fill(0)}), 400, /2000/],
  ['broken gzip', Buffer.from('not gzip'), 400, /decompress/],
  ['a body too large once unzipped', gzipSync(' '.repeat(BODY_LIMIT_BYTES * 2)), 413, /limit/],
])('%s is refused with its cause', async (_name, body, status, cause) => {
  expect(await push(body)).toMatchObject({
    status,
    body: {code: expect.any(String), error: expect.stringMatching(cause)},
  });
});

test('a bad cursor and an unknown route have codes of their own', async () => {
  expect((await server.call(server.officer, 'GET', '/sync/pull?since=x')).body.code).toBe(
    'badCursor',
  );
  expect(await server.call(undefined, 'GET', '/nothing')).toMatchObject({
    status: 404,
    body: {code: 'noSuchRoute'},
  });
});

test('the OpenAPI description covers the wire contract', async () => {
  const {paths} = (await server.call(undefined, 'GET', '/openapi.json')).body;
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/sync/pull', '/auth/token', '/officers']),
  );
  expect(JSON.stringify(paths['/sync/push'])).toMatch(/baseVersion.*duplicateIdentifier/);
  expect(JSON.stringify(paths['/sync/push'])).toMatch(/rejected.*"params"/);
  expect(JSON.stringify(paths['/auth/token'])).toMatch(/"sessionToken".*"timeZone"/);
  expect(JSON.stringify(paths['/tracks'])).toMatch(/"purpose".*"distanceKm"/);
  expect(JSON.stringify(paths['/tracks'].get.responses.default)).toMatch(/"code".*"error"/);
});

test('the web build has a strict policy, and only its hashed files are cached', async () => {
  const page = await fetch(`${server.url}/?code=1`);
  expect(await page.text()).toBe('<p>app</p>');
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(page.headers.get('cache-control')).toBe('no-cache');
  const {headers} = await fetch(`${server.url}/assets/app-1a2b.js`);
  expect(headers.get('cache-control')).toContain('immutable');
  expect(headers.get('content-encoding')).toBe('gzip');
});

test('logs and 500s hold no names, queries, tokens or error messages', async () => {
  await signInForm(server.url).submit({username: 'ravi', password: TEST_PASSWORD});
  await server.call(server.officer, 'GET', '/sync/pull?since=private');
  await server.call(undefined, 'GET', '/private');
  server.switches.failing = true;
  const failed = await server.call(server.officer, 'GET', '/sync/pull');
  server.switches.failing = false;
  expect(log).toMatch(/"route":"\/sync\/pull".*A request failed/s);
  for (const secret of ['"ravi', TEST_PASSWORD, 'private', server.officer.token, 'set to fail']) {
    expect(log + failed.body.error).not.toContain(secret);
  }
});

test('the rate limit is per session, and per address without one', async () => {
  const limited = await startTestServer({requestsPerMinute: 2});
  const statuses = [];
  for (const user of [limited.officer, limited.colleague, undefined]) {
    for (let count = 0; count < 3; count++) {
      statuses.push((await limited.call(user, 'GET', '/sync/pull')).status);
    }
  }
  await limited.close();
  expect(statuses).toEqual([200, 200, 429, 200, 200, 429, 401, 401, 429]);
});
