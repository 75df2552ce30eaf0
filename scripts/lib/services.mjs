// Throwaway PostgreSQL and SeaweedFS servers, on loopback and free ports.
import {spawn} from 'node:child_process';
import {randomInt, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {
  chownSync,
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import {createServer} from 'node:net';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {AwsClient} from 'aws4fetch';
import {run} from './commands.mjs';

const HOST = '127.0.0.1';

/** Below the range of outgoing connections, any of which could take a port before its server does. */
async function freePorts(count) {
  const servers = [];
  for (let port = randomInt(10_000, 30_000); servers.length < count; port++) {
    const server = createServer().listen(port, HOST);
    await once(server, 'listening').then(
      () => servers.push(server),
      () => {},
    );
  }
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

/** Resolves once `probe` stops throwing, to a function that ends the server. */
async function start(program, args, {log, probe, stopSignal, ...options}) {
  const output = openSync(log, 'w');
  const child = spawn(program, args, {stdio: ['ignore', output, output], ...options});
  await once(child, 'spawn').catch(() => {
    throw new Error(`${program} is not on the PATH. .ci/run shows how to install it.`);
  });
  const ended = once(child, 'exit');
  const stop = () => (child.kill(stopSignal), ended);
  for (let tries = 0; tries < 600 && child.exitCode === null; tries++) {
    try {
      await probe();
      return stop;
    } catch {
      await sleep(200);
    }
  }
  await stop();
  throw new Error(`${program} did not start.\n${readFileSync(log, 'utf8').slice(-2000)}`);
}

/** Debian keeps PostgreSQL's programs off the PATH. */
function postgresProgram(name) {
  const versions = '/usr/lib/postgresql';
  const newest = existsSync(versions) && Math.max(...readdirSync(versions).map(Number));
  return newest ? join(versions, String(newest), 'bin', name) : name;
}

/** PostgreSQL refuses to run as root. */
function postgresUser() {
  if (process.getuid?.() !== 0) return {};
  const id = flag => Number(run('id', [flag, 'nobody'], {quiet: true}));
  return {uid: id('-u'), gid: id('-g')};
}

export async function startPostgres(folder) {
  const data = join(folder, 'postgres');
  const user = postgresUser();
  mkdirSync(data);
  if (user.uid) chownSync(data, user.uid, user.gid);
  const init = ['-D', data, '-U', 'field', '--auth=trust', '--encoding=UTF8', '--no-locale', '-N'];
  run(postgresProgram('initdb'), init, {...user, cwd: data, quiet: true});
  const [port] = await freePorts(1);
  const address = ['-h', HOST, '-p', String(port)];
  const stop = await start(postgresProgram('postgres'), ['-D', data, ...address, '-k', '', '-F'], {
    ...user,
    cwd: data,
    log: join(folder, 'postgres.log'),
    probe: () => run(postgresProgram('pg_isready'), [...address, '-U', 'field'], {quiet: true}),
    stopSignal: 'SIGQUIT',
  });
  return {url: `postgres://field@${HOST}:${port}/postgres`, stop};
}

export async function startSeaweedFs(folder) {
  const data = join(folder, 'seaweedfs');
  mkdirSync(data);
  const keys = {accessKeyId: 'field', secretAccessKey: randomUUID()};
  const credentials = [{accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey}];
  const config = join(data, 's3.json');
  const identity = {name: 'field', credentials, actions: ['Admin']};
  writeFileSync(config, JSON.stringify({identities: [identity]}));

  const listeners = ['s3', 'master', 'volume', 'filer'].flatMap(part => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(listeners.length);
  const origin = `http://${HOST}:${ports[0]}`;
  const flags = {
    ...Object.fromEntries(listeners.map((name, index) => [name, ports[index]])),
    ip: HOST,
    'ip.bind': HOST,
    dir: data,
    s3: true,
    's3.config': config,
    's3.port.iceberg': 0,
    's3.localSocket': join(data, 's3.sock'),
    'filer.localSocket': join(data, 'filer.sock'),
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    // Each test has a bucket, and each bucket volumes of its own.
    'volume.max': 5000,
    'volume.minFreeSpace': 0,
  };
  const client = new AwsClient({...keys, service: 's3', retries: 0});
  const put = (path, body) =>
    client.fetch(origin + path, {method: 'PUT', body, signal: AbortSignal.timeout(30_000)});
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const stop = await start('weed', ['server', ...args], {
    cwd: data,
    log: join(folder, 'seaweedfs.log'),
    // It listens well before it can store a file.
    async probe() {
      await put('/ready');
      if (!(await put('/ready/file', 'ready')).ok) throw new Error('Not ready.');
    },
    stopSignal: 'SIGKILL',
  });
  return {url: origin.replace('//', `//${keys.accessKeyId}:${keys.secretAccessKey}@`), stop};
}
