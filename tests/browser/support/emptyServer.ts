import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {clockScript, restartClock} from './clock';
import {PASSWORD} from './server';

const COMMAND = resolve(__dirname, '../../../bin/loan-officer-field.js');

/** What an operator does on the first day: one branch, its administrator Priya, and `serve`. */
export async function serveEmptyBranch() {
  const data = mkdtempSync(join(tmpdir(), 'empty-branch-'));
  const env = {...process.env, DATABASE_URL: ''};
  restartClock();
  const setClock = `--import=data:text/javascript,${encodeURIComponent(clockScript())}`;
  const argv = (line: string) => [setClock, COMMAND, ...line.split(' '), '--data', data];
  const run = (line: string, input = '') =>
    execFileSync(process.execPath, argv(line), {env, input, encoding: 'utf8'}).trim();

  const branch = run('branch add --name Gaya --country IN --currency INR --time-zone Asia/Kolkata');
  run(`user add --branch ${branch} --role admin --name Priya priya`, PASSWORD);
  const child = spawn(process.execPath, argv('serve --port 0'), {
    env,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const ended = once(child, 'close');
  const [firstLine] = await Promise.race([once(child.stdout, 'data'), ended]);
  const url = /http:\S+/.exec(String(firstLine))?.[0];
  if (!url) throw new Error('The server did not start.');

  async function close() {
    child.kill();
    await ended;
    rmSync(data, {recursive: true});
  }
  return {url, close};
}
