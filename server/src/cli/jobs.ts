import {Command} from 'commander';
import {startJobPool, takeJobs} from '../jobs/jobPool';
import {runJobsOn} from '../jobs/runJob';
import {connectDatabase} from '../store/database';
import {withData} from './dataFolder';
import {dataOption} from './options';

/** Only a running server gives this command, to start its own job processes. */
export const jobsCommand = new Command('jobs')
  .addOption(dataOption())
  .action(({data}: {data: string}) =>
    takeJobs((name, input) =>
      withData(data, database => runJobsOn(database)(name, input), connectDatabase),
    ),
  );

export const startJobProcesses = (folder: string) =>
  startJobPool(String(process.argv[1]), [jobsCommand.name(), '--data', folder]);
