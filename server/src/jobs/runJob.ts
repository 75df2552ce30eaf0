import type {Database} from '../store/database';
import {JOBS} from './registry';

export type JobName = keyof typeof JOBS;
export type JobInput<Name extends JobName> = Parameters<(typeof JOBS)[Name]>[1];
type JobOutput<Name extends JobName> = Awaited<ReturnType<(typeof JOBS)[Name]>>;

export type RunJob = <Name extends JobName>(
  name: Name,
  input: JobInput<Name>,
) => Promise<JobOutput<Name>>;

const jobs: {
  [Name in JobName]: (database: Database, input: JobInput<Name>) => Promise<JobOutput<Name>>;
} = JOBS;

export const runJobsOn =
  (database: Database): RunJob =>
  (name, input) =>
    jobs[name](database, input);
