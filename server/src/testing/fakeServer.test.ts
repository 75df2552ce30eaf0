import {startTestServer, type TestServer} from './testServer';

let server: TestServer;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.close());

const add = () => server.call(server.admin, 'POST', '/officers', {name: 'Asha', username: 'asha'});

test('offline and failing do no work', async () => {
  server.switches.offline = true;
  await expect(add()).rejects.toThrow();
  Object.assign(server.switches, {offline: false, failing: true});
  expect(await add()).toMatchObject({status: 500, body: {code: 'serverError'}});
  Object.assign(server.switches, {failing: false, latencyMs: 5});
  expect((await add()).status).toBe(200);
});

test('a lost reply has done its work', async () => {
  server.switches.repliesToLose = 1;
  await expect(add()).rejects.toThrow();
  const {officers} = (await server.call(server.admin, 'GET', '/officers')).body;
  expect(officers).toContainEqual(expect.objectContaining({username: 'asha'}));
});
