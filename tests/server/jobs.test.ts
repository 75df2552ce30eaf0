import {execFileSync} from 'node:child_process';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {call, expectOk, onboarding, push} from './support/calls';
import {NPM_COMMAND, servingBranch} from './support/deployment';

const childrenOf = (pid?: number) =>
  execFileSync('pgrep', ['-P', String(pid)], {encoding: 'utf8'})
    .trim()
    .split('\n')
    .map(Number);

test('reports run in a process of their own, which is replaced if it dies', async () => {
  const {server, admin} = await servingBranch();
  const report = () =>
    call(server.url, admin, 'GET', '/reports/collections?from=2027-01-01&to=2027-01-31');
  const answered = {status: 200, body: {totals: [], late: []}};
  expect(await report()).toMatchObject(answered);

  const [first] = childrenOf(server.child.pid);
  process.kill(first, 'SIGSTOP');
  const stuck = report();
  expect((await call(server.url, admin, 'GET', '/sync/pull')).status).toBe(200);
  process.kill(first, 'SIGKILL');
  await stuck;

  expect(await report()).toMatchObject(answered);
  expect(childrenOf(server.child.pid)).not.toContain(first);
  expect((await server.stop()).code).toBe(0);
});

test('on SQLite a pull waits for no writer, and a push and its notes wait their turn', async () => {
  const {server, admin, officer, data, rows} = await servingBranch({embedded: true});
  const writer = new Sqlite(join(data, 'field.sqlite')).exec('begin immediate');
  const pushed = push(server.url, officer, onboarding(1));
  const pull = () => call(server.url, officer, 'GET', '/sync/pull');
  const clientsIn = ({body}) => body.records.filter(({entity}) => entity === 'client');
  await pull();
  const pulledAt = Date.now();
  expect(clientsIn(await pull())).toEqual([]);

  writer.exec('rollback').close();
  expectOk(await pushed);
  // This read shares the notes' connection, and so follows them.
  await call(server.url, admin, 'GET', '/recovery');
  const account = (await rows('account')).find(({id}) => id === officer.id);
  expect(account.lastSyncAt).toBeGreaterThanOrEqual(pulledAt);
  expect(clientsIn(await pull())).toHaveLength(1);
  expect(await server.stop()).toMatchObject({code: 0, err: expect.not.stringContaining('BUSY')});
});

test('a server that another script has loaded, as under npm start, takes pushes and gives reports', async () => {
  const {server, start, admin, officer} = await servingBranch({embedded: true});
  await server.stop();
  const {url} = await start('serve', {command: NPM_COMMAND});
  expectOk(await push(url, officer, onboarding(1)));
  expect((await call(url, admin, 'GET', '/reports/portfolio')).status).toBe(200);
});
