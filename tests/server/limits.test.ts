import {gzipSync} from 'node:zlib';
import {SYNC_LIMITS} from '@field/core/records/change';
import {TEXT_LIMITS} from '@field/core/records/fields';
import {TRACKING} from '@field/core/paths/tracks';
import {BODY_LIMIT_BYTES} from '@field/server/app';
import {MAX_NESTING} from '@field/server/http/nesting';
import {addOneClient} from '@field/server/testing/oneClient';
import {startTestServer, type TestServer} from '@field/server/testing/testServer';
import {call, expectOk, push, unitOf} from './support/calls';

let server: TestServer;
beforeAll(async () => addOneClient((server = await startTestServer())));
afterAll(() => server.close());

let count = 0;
const create = (entity: string, payload: object, envelope = {}) =>
  unitOf(`limit-${++count}`, {entity, recordId: `record-${count}`, payload, ...envelope});
const visit = (fields = {}, envelope = {}) =>
  create('visit', {purpose: 'followUp', at: server.clock.now, ...fields}, envelope);
const address = (fields: object) =>
  create('address', {clientId: 'client-1', type: 'home', village: 'A', district: 'B', ...fields});

const send = (changes: unknown[]) => push(server.url, server.officer, changes);

test.each([
  ['village', TEXT_LIMITS.name, address],
  ['line', TEXT_LIMITS.line, address],
  ['note', TEXT_LIMITS.note, visit],
])('a %s takes %i characters, and one more rejects only its change', async (field, max, make) => {
  const {body} = await send([max + 1, max].flatMap(length => make({[field]: 'क'.repeat(length)})));
  expect(body.results).toMatchObject([
    {status: 'rejected', field, error: expect.stringContaining(String(max))},
    {status: 'ok'},
  ]);
});

test.each([
  ['note', {nested: ['text']}],
  ['at', 8.64e15 + 1],
])('a visit whose %s is %j is rejected by that field', async (field, value) => {
  const {body} = await send(visit({[field]: value}));
  expect(body.results).toMatchObject([{status: 'rejected', field}]);
});

test('JSON may nest only so deep, and brackets in text do not count', async () => {
  const nested = (levels: number) => JSON.parse('['.repeat(levels) + ']'.repeat(levels));
  expect((await send([nested(MAX_NESTING - 2)])).status).toBe(200);
  expect(await send([nested(MAX_NESTING - 1)])).toMatchObject({
    status: 400,
    body: {code: 'tooDeep', error: expect.stringContaining(String(MAX_NESTING))},
  });
  expectOk(await send([...visit({note: 'a\\'}), ...visit({note: `"${'[{'.repeat(99)}`})]));
});

test('a change may follow only so many others', async () => {
  const after = Array(SYNC_LIMITS.afterPerChange + 1).fill('change-1');
  const {body} = await send(visit({}, {after}));
  expect(body.results).toMatchObject([{status: 'rejected', error: expect.stringMatching(/50/)}]);
});

test('a full push is taken, and one more change refuses it with the limit', async () => {
  const changes = Array.from({length: SYNC_LIMITS.changesPerPush + 1}, () => visit()).flat();
  expect(await send(changes)).toMatchObject({
    status: 400,
    body: {error: expect.stringContaining(String(SYNC_LIMITS.changesPerPush))},
  });
  expectOk(await send(changes.slice(1)));
});

test('a batch of track points has its limit', async () => {
  const point = {dayDate: '2027-03-10', lat: 24.8, lng: 85, accuracyM: 9, at: server.clock.now};
  const statusOf = async (length: number) => {
    const points = Array.from({length}, (_, index) => ({...point, id: `point-no-${index}`}));
    return (await call(server.url, server.officer, 'POST', '/tracks', {points})).status;
  };
  expect(await statusOf(TRACKING.perBatch + 1)).toBe(400);
  expect(await statusOf(TRACKING.perBatch)).toBe(200);
});

test.each([
  [BODY_LIMIT_BYTES, 200],
  [BODY_LIMIT_BYTES + 1, 413],
  [BODY_LIMIT_BYTES * 25, 413],
])('a body that unzips to %i bytes is answered %i', async (size, status) => {
  const reply = await fetch(`${server.url}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${server.officer.token}`,
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    },
    body: gzipSync('{"changes":[]}'.padEnd(size)),
  });
  expect(reply.status).toBe(status);
});
