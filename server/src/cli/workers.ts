import {Command} from 'commander';
import {startJobPool, takeJobs} from '../jobs/jobPool';
import {runJobsOn} from '../jobs/runJob';
import {connectDatabase} from '../store/database';
import {startPushThread, takePushes} from '../sync/pushThread';
import {openData, withData} from './dataFolder';
import {dataOption} from './options';

/** Only a running server gives this command and the next, to start its own workers. */
export const jobsCommand = new Command('jobs')
  .addOption(dataOption())
  .action(({data}: {data: string}) =>
    takeJobs((name, input) =>
      withData(data, database => runJobsOn(database)(name, input), connectDatabase),
    ),
  );

export const pushesCommand = new Command('pushes')
  .addOption(dataOption())
  .action(async ({data}: {data: string}) => takePushes(await openData(data, connectDatabase)));

/** The bundle itself, since `process.argv` may name a script that only loaded it. */
const SCRIPT = __filename;

export const startJobProcesses = (folder: string) =>
  startJobPool(SCRIPT, [jobsCommand.name(), '--data', folder]);

/**
 * SQLite's calls block, and a connection does one thing at a time. So that a pull waits for no
 * writer, pushes get a thread of their own, and pulls a connection.
 */
export async function separatePullsFromPushes(folder: string) {
  const reader = await openData(folder, connectDatabase);
  const {runPush, stop} = startPushThread(SCRIPT, [pushesCommand.name(), '--data', folder]);
  return {reader, runPush, stop: () => stop().finally(() => reader.db.destroy())};
}
