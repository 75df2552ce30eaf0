// Runs the server's tests on PostgreSQL and an S3 store. Arguments go to Jest. It starts a
// throwaway server for whichever of TEST_DATABASE_URL and TEST_S3_URL is not set.
import {chmodSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {main, npm} from './lib/commands.mjs';
import {startPostgres, startSeaweedFs} from './lib/services.mjs';

const SERVICES = {TEST_DATABASE_URL: startPostgres, TEST_S3_URL: startSeaweedFs};
const SERVER_TESTS = [
  '/server/',
  'tests/lending/',
  'tests/released/',
  'tests/register/',
  'tests/sync/restore',
];

const folder = mkdtempSync(join(tmpdir(), 'services-'));
// PostgreSQL may run as another user.
chmodSync(folder, 0o711);
// Ctrl-C ends Jest, and then the clean-up below runs.
process.on('SIGINT', () => {});

const started = [];
await main(async () => {
  const env = {...process.env};
  for (const [setting, start] of Object.entries(SERVICES)) {
    if (env[setting]) continue;
    started.push(await start(folder));
    env[setting] = started.at(-1).url;
  }
  const args = process.argv.length > 2 ? process.argv.slice(2) : SERVER_TESTS;
  npm(['run', 'test:unit', '--', ...args], {env});
});
await Promise.all(started.map(service => service.stop()));
rmSync(folder, {recursive: true});
