import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {buildApp} from '../app';
import type {LogStream} from '../http/logging';
import {openData, openFileStore} from './dataFolder';

const WEB_BUILD = process.env.FIELD_WEB_ROOT ?? join(__dirname, '../../../dist/web');
const GRACE_MS = 10_000;

const LISTEN_FAULTS: Record<string, string> = {
  EADDRINUSE: 'is in use. Stop the program that has it, or choose another with --port.',
  EACCES: 'needs special rights. Choose one above 1023 with --port.',
};

/** Serves on loopback until SIGINT or SIGTERM, which let running requests finish. */
export async function listen(folder: string, port: number, log?: LogStream): Promise<string> {
  const [database, files] = [await openData(folder), openFileStore(folder)];
  const webRoot = existsSync(WEB_BUILD) ? WEB_BUILD : undefined;
  if (!webRoot) console.error(`No browser build is in ${WEB_BUILD}, so only the API is served.`);
  const app = await buildApp({database, files, now: Date.now, webRoot, log});
  app.addHook('onClose', () => database.db.destroy());

  const url = await app.listen({host: '127.0.0.1', port}).catch(async error => {
    await app.close();
    const fault = LISTEN_FAULTS[error.code];
    throw fault ? new Error(`Port ${port} ${fault}`) : error;
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
      void app.close();
    });
  }
  return url;
}
