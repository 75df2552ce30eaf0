import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdirSync, readdirSync, readFileSync, utimesSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:http';
import {hostname} from 'node:os';
import {join} from 'node:path';
import {
  ADD_BRANCH,
  failure,
  newDeployment,
  RELEASED_BACKUP,
  scratchFolder,
} from './support/deployment';

type Deployment = Awaited<ReturnType<typeof newDeployment>>;

/** Runs a command until it has done the rows, and waits for a bucket that never answers. */
async function runHalfWay({launch}: Deployment, args: string) {
  const bucket = createServer((request, reply) => {
    const isStartUpCheck = request.url!.endsWith('0'.repeat(64));
    if (isStartUpCheck) reply.end();
    else bucket.emit('stalled');
  });
  await once(bucket.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(bucket.address() as any).port}/stalled`;
  const command = launch(args, {
    env: {S3_URL: url, S3_ACCESS_KEY_ID: 'key', S3_SECRET_ACCESS_KEY: 'secret'},
  });
  await Promise.race([once(bucket, 'stalled'), command.ended.then(() => bucket.close())]);
  expect(command.output).toEqual({out: '', err: ''});
  return command;
}

async function stockedDeployment() {
  const deployment = await newDeployment();
  await deployment.printed(`restore ${RELEASED_BACKUP}`);
  return deployment;
}

test('nothing opens a half-restored target, until a restore has been run again', async () => {
  const target = await newDeployment();
  const refusal = failure(/restore into it has not finished/);
  const restoring = await runHalfWay(target, `restore ${RELEASED_BACKUP}`);
  expect(await target.run('serve --port 0')).toEqual(refusal);
  await restoring.stop('SIGKILL');

  const damaged = join(scratchFolder(), 'damaged.backup');
  writeFileSync(damaged, readFileSync(RELEASED_BACKUP).subarray(0, -4));
  expect(await target.run(`restore ${damaged}`)).toEqual(failure(/damaged/));
  for (const args of ['serve --port 0', ADD_BRANCH, 'token ravi', `backup ${scratchFolder()}`]) {
    expect(await target.run(args)).toEqual(refusal);
  }
  if (target.postgres) {
    const otherHost = await newDeployment({embedded: true});
    const env = {DATABASE_URL: target.postgres.url};
    expect(await otherHost.run('serve --port 0', {env})).toEqual(refusal);
  }

  await target.printed(`restore ${RELEASED_BACKUP}`);
  await target.start();
  expect(await target.rows('client')).toHaveLength(14);
});

test('a backup that is stopped, or fails, leaves no file', async () => {
  const [live, backups] = [await stockedDeployment(), scratchFolder()];
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    const {stop, child} = await runHalfWay(live, `backup ${backups}`);
    expect(readdirSync(backups)).toHaveLength(1);
    await stop(signal);
    expect([child.signalCode, readdirSync(backups)]).toEqual([signal, []]);
  }

  // A folder in a file's place cannot be read.
  mkdirSync(join(live.data, 'files', 'f'.repeat(64)), {recursive: true});
  expect(await live.run(`backup ${backups}`, {env: {S3_URL: ''}})).toEqual(failure(/EISDIR/));
  expect(readdirSync(backups)).toEqual([]);
});

test('the next backup clears what a kill left, and spares backups that are running', async () => {
  const [live, backups] = [await stockedDeployment(), scratchFolder()];
  await (await runHalfWay(live, `backup ${backups}`)).stop('SIGKILL');
  expect(await live.run(`restore ${backups}`)).toEqual(failure(/no dated backup/));

  function leave(name: string, hoursAgo: number) {
    const writtenAt = new Date(Date.now() - hoursAgo * 3_600_000);
    writeFileSync(join(backups, name), '');
    utimesSync(join(backups, name), writtenAt, writtenAt);
    return name;
  }
  leave(`of-0.1.0.backup.${randomUUID()}.partial`, 2);
  leave(`killed.backup.99999999@other-host.${randomUUID()}.partial`, 2);
  const spared = [
    leave('download.partial', 2),
    leave(`here.backup.${process.pid}@${hostname()}.${randomUUID()}.partial`, 0),
    leave(`there.backup.99999999@other-host.${randomUUID()}.partial`, 0),
  ];
  expect(readdirSync(backups)).toHaveLength(6);
  await live.printed(`backup ${join(backups, 'whole.backup')}`);
  expect(readdirSync(backups).sort()).toEqual([...spared, 'whole.backup']);
});
