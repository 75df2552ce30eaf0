import {execFileSync} from 'node:child_process';
import {call} from './support/calls';
import {servingBranch} from './support/deployment';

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
