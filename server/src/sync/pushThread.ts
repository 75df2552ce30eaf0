import type {PushReply} from '@field/core/protocol/sync';
import workerpool from 'workerpool';
import type {Caller} from '../auth/caller';
import type {Database} from '../store/database';
import {type Push, pushChanges} from './push';

export type RunPush = (caller: Caller, push: Push, now: number) => Promise<PushReply>;

export const runPushesOn =
  (database: Database): RunPush =>
  (...push) =>
    pushChanges(database, ...push);

/** Runs pushes in turn, in a thread that `script` starts and that must call `takePushes`. */
export function startPushThread(script: string, argv: string[]) {
  const pool = workerpool.pool(script, {
    workerType: 'thread',
    // Under a limit, V8 collects garbage sooner.
    workerThreadOpts: {argv, resourceLimits: {maxOldGenerationSizeMb: 1024}},
    minWorkers: 1,
    maxWorkers: 1,
  });
  const runPush: RunPush = async (...push) => pool.exec('runPush', push);
  return {runPush, stop: async () => void (await pool.terminate())};
}

export const takePushes = (database: Database) =>
  workerpool.worker({runPush: runPushesOn(database)}, {onTerminate: () => database.db.destroy()});
