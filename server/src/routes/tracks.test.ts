import {addOneClient, handCenterOver, pushUnit} from '../testing/oneClient';
import {startTestServer, TEST_START, type TestServer, type TestUser} from '../testing/testServer';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

/** Due north, in steps of 111 m. */
const points = Array.from({length: 10}, (_, step) => ({
  ...{id: `point-00${step}`, dayDate: '2027-03-10', at: TEST_START + step * 60_000},
  ...{lat: 24.79 + step * 0.001, lng: 85, accuracyM: 10},
}));

const send = (batch: object[]) => server.call(server.officer, 'POST', '/tracks', {points: batch});
const read = (user: TestUser, date = '2027-03-10') =>
  server.call(user, 'GET', `/tracks?officerId=${server.officer.id}&date=${date}`);

test('batches may repeat and come in any order, and rough points are dropped', async () => {
  await send(points.slice(4));
  await send([...points, ...points, {...points[0], id: 'point-rough', lng: 86, accuracyM: 101}]);
  const {body} = await read(server.admin);
  expect(body.points).toMatchObject(points);
  expect(body.distanceKm).toBe(1.001);
  expect((await read(server.admin, '2027-03-09')).body).toEqual({
    points: [],
    visits: [],
    distanceKm: 0,
  });
});

test('an impossible fix is stored, and is not counted', async () => {
  await send([...points, {...points[0], id: 'point-zero', lat: 0, lng: 0, at: TEST_START + 1}]);
  expect((await read(server.admin)).body).toMatchObject({distanceKm: 1.001, points: {length: 11}});
});

test("a path is its officer's and her administrator's alone", async () => {
  expect((await send([{...points[0], officerId: server.colleague.id}])).status).toBe(403);
  expect((await read(server.officer)).status).toBe(200);
  expect((await read(server.colleague)).status).toBe(403);
  expect((await read(await server.addOtherBranch())).status).toBe(404);
});

test('bad input is refused with its field', async () => {
  expect((await send([{...points[0], lat: 91}])).body.error).toMatch(/lat: /);
  expect((await read(server.officer, '2027-02-31')).body.error).toMatch(/^date: /);
});

test("visits are those of the branch's day, and of clients that the reader still has", async () => {
  await addOneClient(server);
  const midnight = Date.UTC(2027, 2, 9, 18, 30);
  for (const at of [midnight - 1, midnight]) {
    const payload = {clientId: 'client-1', purpose: 'followUp', at};
    await pushUnit(server, server.officer, {entity: 'visit', recordId: `visit-${at}`, payload});
  }
  expect((await read(server.officer)).body.visits).toMatchObject([{at: midnight}]);
  await handCenterOver(server);
  expect((await read(server.officer)).body.visits).toEqual([]);
  expect((await read(server.admin)).body.visits).toHaveLength(1);
});
