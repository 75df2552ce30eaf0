import {existsSync} from 'node:fs';
import {type AddressInfo, isIPv6} from 'node:net';
import {join} from 'node:path';
import {Server as TlsServer} from 'node:tls';
import type {FastifyInstance} from 'fastify';
import {type AppOptions, buildApp, type Certificate} from '../app';
import {holdsData} from '../backup/restore';
import {openData, openFileStore} from './dataFolder';
import {LOOPBACK} from './options';
import {separatePullsFromPushes, startJobProcesses} from './workers';

const WEB_BUILD = process.env.FIELD_WEB_ROOT ?? join(__dirname, '../../../dist/web');
const GRACE_MS = 10_000;

export type Listening = Pick<AppOptions, 'log' | 'proxies'> & {
  port: number;
  host?: string;
  certificate?: () => Certificate;
};

function listenFault(error: NodeJS.ErrnoException, host: string, port: number): Error {
  const advice = {
    EADDRINUSE: `Port ${port} is in use. Stop the program that has it, or choose another with --port.`,
    EACCES: `Port ${port} needs special rights. Choose one above 1023 with --port.`,
    EADDRNOTAVAIL: `${host} is not an address of this machine. Check --host.`,
  }[error.code ?? ''];
  return advice ? new Error(advice) : error;
}

/** The browser build sends its crash reports there. */
function sentryOrigins(): string[] {
  const dsn = process.env.FIELD_SENTRY_DSN;
  if (dsn && !URL.canParse(dsn)) throw new Error('FIELD_SENTRY_DSN is not a URL.');
  return dsn ? [new URL(dsn).origin] : [];
}

function stopOnSignals(app: FastifyInstance) {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      setInterval(() => app.server.closeIdleConnections(), 100).unref();
      setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
      void app.close();
    });
  }
}

function renewOnHangUp({server, log}: FastifyInstance, certificate: () => Certificate) {
  process.on('SIGHUP', () => {
    try {
      if (server instanceof TlsServer) server.setSecureContext(certificate());
      log.info('The certificate was read again');
    } catch (error) {
      log.error(`The former certificate stays. ${(error as Error).message}`);
    }
  });
}

/** Serves until SIGINT or SIGTERM, which let running requests finish. Returns the address. */
export async function listen(folder: string, listening: Listening): Promise<string> {
  const {port, host = LOOPBACK, certificate, ...options} = listening;
  const [https, connectTo] = [certificate?.(), sentryOrigins()];
  const webRoot = existsSync(WEB_BUILD) ? WEB_BUILD : undefined;
  if (!webRoot) console.error(`No browser build is in ${WEB_BUILD}, so only the API is served.`);
  const services = {files: await openFileStore(folder), database: await openData(folder)};
  const isEmpty = !(await holdsData(services.database.db));
  const isSqlite = services.database.engine === 'sqlite';
  const sync = isSqlite ? await separatePullsFromPushes(folder) : undefined;
  const jobs = startJobProcesses(folder);
  const stop = () => Promise.all([sync?.stop(), jobs.stop()]);
  const app = await buildApp({
    ...options,
    ...services,
    reader: sync?.reader,
    runPush: sync?.runPush,
    runJob: jobs.runJob,
    now: Date.now,
    webRoot,
    https,
    connectTo,
  }).catch(async error => {
    await stop();
    throw error;
  });
  app.addHook('onClose', stop);
  app.addHook('onClose', () => services.database.db.destroy());

  await app.listen({host, port}).catch(async error => {
    await app.close();
    throw listenFault(error, host, port);
  });
  stopOnSignals(app);
  if (isEmpty)
    app.log.warn('The database has no branch. Run "branch add", or check --data and DATABASE_URL');
  if (certificate) renewOnHangUp(app, certificate);
  const bound = (app.server.address() as AddressInfo).port;
  return `${https ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${bound}`;
}
