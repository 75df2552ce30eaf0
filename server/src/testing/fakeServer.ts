import {setTimeout as sleep} from 'node:timers/promises';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {type AppOptions, buildApp} from '../app';
import {openTestDatabase} from './testDatabase';
import {openTestFiles} from './testFiles';

/** Set them at any time. */
export type Switches = {
  latencyMs: number;
  /** Cuts each connection before the request is read. */
  offline: boolean;
  /** Answers 500 without doing the work. */
  failing: boolean;
  /** Does the work of this many more requests, and cuts the connection in place of the reply. */
  repliesToLose: number;
};

export type FakeOptions = Partial<Omit<AppOptions, 'database' | 'prepare'>> & {
  port?: number;
  /** Runs before it listens. */
  fill?(empty: Pick<AppOptions, 'database' | 'files'>): Promise<unknown>;
};

const cut = (reply: FastifyReply) => void reply.raw.destroy();

function obey(app: FastifyInstance, switches: Switches) {
  app.addHook('onRequest', async (_request, reply) => {
    if (switches.latencyMs) await sleep(switches.latencyMs);
    if (switches.offline) return cut(reply.hijack());
    if (switches.failing) throw new Error('The fake is set to fail.');
  });
  app.addHook('onSend', async (_request, reply) => {
    if (switches.repliesToLose === 0) return;
    switches.repliesToLose--;
    cut(reply);
  });
}

/** The real server on an empty test database and a loopback port, behind switches for faults. */
export async function startFakeServer({port = 0, fill, ...options}: FakeOptions = {}) {
  const {database, drop} = await openTestDatabase();
  const switches: Switches = {latencyMs: 0, offline: false, failing: false, repliesToLose: 0};
  const files = options.files ?? (await openTestFiles());
  await fill?.({database, files});
  const app = await buildApp({
    now: Date.now,
    ...options,
    database,
    files,
    prepare: instance => obey(instance, switches),
  });
  const url = await app.listen({host: '127.0.0.1', port});
  async function close() {
    app.server.closeAllConnections();
    await app.close();
    await drop();
  }
  return {app, url, database, files, switches, close};
}
