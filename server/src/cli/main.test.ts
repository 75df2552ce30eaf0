import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {signInForm} from '../testing/signInForm';

const root = mkdtempSync(join(tmpdir(), 'cli-'));
const children: ChildProcess[] = [];
afterAll(() => {
  children.forEach(child => child.kill());
  rmSync(root, {recursive: true});
});

function launch(args: string, folder: string, input = '') {
  const argv = [
    '--import',
    'tsx',
    join(__dirname, 'main.ts'),
    ...args.split(' '),
    '--data',
    join(root, folder),
  ];
  const child = spawn(process.execPath, argv, {env: {...process.env, DATABASE_URL: ''}});
  children.push(child);
  child.stdin.end(input);
  const output = {out: '', err: ''};
  child.stdout.on('data', chunk => (output.out += chunk));
  child.stderr.on('data', chunk => (output.err += chunk));
  const ended = once(child, 'close').then(([code]) => ({code, ...output}));
  return {child, output, ended};
}

const run = (args: string, folder: string, input?: string) => launch(args, folder, input).ended;

async function start(args: string, folder: string) {
  const {child, output, ended} = launch(`${args} --port 0`, folder);
  await Promise.race([once(child.stdout, 'data'), ended]);
  const url = /http:\S+/.exec(output.out)?.[0];
  if (!url) throw new Error(output.err);
  return {url, output, stop: () => (child.kill('SIGTERM') ? ended : undefined)};
}

const failure = (cause: RegExp) => ({code: 1, out: '', err: expect.stringMatching(cause)});
const BRANCH = 'branch add --name Gaya --country in --currency inr --time-zone Asia/Kolkata';

test('an operator goes from nothing to a serving branch', async () => {
  const branch = await run(BRANCH, 'real');
  expect(branch.out).toMatch(/^[\w-]+\n$/);
  const addUser = `user add --branch ${branch.out.trim()} --role admin --name Priya Priya`;
  expect(await run(addUser, 'real', 'short\n')).toEqual(failure(/8 to 200/));
  const user = await run(addUser, 'real', 'long enough\n');

  const {url, stop} = await start('serve', 'real');
  const token = (await run('token PRIYA', 'real')).out.trim();
  const reply = await fetch(`${url}/officers`, {headers: {authorization: `Bearer ${token}`}});
  expect(await reply.json()).toMatchObject({officers: [{id: user.out.trim(), role: 'admin'}]});
  expect((await signInForm(url).submit({username: 'priya', password: 'long enough'})).status).toBe(
    303,
  );
  expect(await run(`serve --port ${new URL(url).port}`, 'real')).toEqual(failure(/is in use/));
  expect(await run('demo --port 0', 'real')).toEqual(failure(/holds real data/));
  expect((await stop())?.code).toBe(0);
});

test('the demo makes its sample once, and serve refuses its folder', async () => {
  await (await start('demo --clients 5', 'demo')).stop();
  const token = (await run('token ravi', 'demo')).out.trim();
  const {url, output, stop} = await start('demo', 'demo');
  expect(
    (await fetch(`${url}/sync/pull`, {headers: {authorization: `Bearer ${token}`}})).status,
  ).toBe(200);
  const [, password, username] = /password (\S+) as:\s+(\w+)/.exec(output.out)!;
  expect((await signInForm(url).submit({username: username!, password: password!})).status).toBe(
    303,
  );
  await stop();
  expect(await run('serve --port 0', 'demo')).toEqual(failure(/demo's folder/));
});

test.each([
  [`${BRANCH} --country India`, /two-letter/],
  [`${BRANCH} --currency RUPEE`, /three-letter/],
  [`${BRANCH} --time-zone IST`, /IANA/],
  ['token ravi', /holds no data/],
])('%s is refused with its cause', async (args, cause) => {
  expect(await run(args, 'empty')).toEqual(failure(cause));
});
