import {onForeground} from '../device/foreground';
import {keepWorkspaceOpen} from './keepWorkspaceOpen';
import {openSession} from './openSession';

const CHECK_EVERY_MS = 60_000;

export type RunningApp = Awaited<ReturnType<typeof start>>;

let running: Promise<RunningApp> | undefined;

async function start() {
  const session = await openSession();
  setInterval(session.check, CHECK_EVERY_MS);
  onForeground(session.check);
  return {session, ...keepWorkspaceOpen(session)};
}

/**
 * Starts the session, sync and tracking, once. They belong to the process and not to React, because
 * Android may destroy the screens and keep the process. After a failure, the next call tries again.
 */
export const launch = (): Promise<RunningApp> =>
  (running ??= start().catch(error => {
    running = undefined;
    throw error;
  }));
