import workerpool from 'workerpool';
import {ApiError} from '../http/errors';
import type {RunJob} from './runJob';

/** So an import and an export leave room for a report. */
const MAX_RUNNING = 3;
const MAX_WAITING = 30;

/** An error crosses between processes without its class. */
function rethrow(error: Error & Partial<ApiError>): never {
  const {statusCode, code, message, params} = error;
  throw statusCode && code ? new ApiError(statusCode, code, message, params) : error;
}

/**
 * Runs jobs in processes that `script` starts, which must call `takeJobs`. Unlike a thread, a
 * process that crashes or runs out of memory fails only its own job.
 */
export function startJobPool(script: string, args: string[]) {
  const pool = workerpool.pool(script, {
    workerType: 'process',
    forkArgs: args,
    forkOpts: {execArgv: process.execArgv, serialization: 'advanced'},
    minWorkers: 1,
    maxWorkers: MAX_RUNNING,
  });
  const runJob: RunJob = async (name, input) => {
    if (pool.stats().pendingTasks >= MAX_WAITING) {
      throw new ApiError(429, 'tooManyRequests', 'Too many reports are waiting. Try again soon.');
    }
    return pool.exec('runJob', [name, input]).catch(rethrow);
  };
  return {runJob, stop: async () => void (await pool.terminate(true))};
}

export const takeJobs = (runJob: RunJob) => workerpool.worker({runJob});
