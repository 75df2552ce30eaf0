import {isMainThread} from 'node:worker_threads';
import {Command} from 'commander';
import {version} from '../../package.json';
import {backupCommand, restoreCommand} from './backup';
import {branchCommand} from './branch';
import {demoCommand} from './demo';
import {exportCommand} from './export';
import {importCommand} from './import';
import {serveCommand} from './serve';
import {tokenCommand} from './token';
import {userCommand} from './user';
import {jobsCommand, pushesCommand} from './workers';

// Whatever a command writes may hold clients' data, so only its owner may read it.
if (isMainThread) process.umask(0o077);

new Command('loan-officer-field')
  .description('The server of Loan Officer Field')
  .version(version)
  .addCommand(demoCommand)
  .addCommand(serveCommand)
  .addCommand(branchCommand)
  .addCommand(userCommand)
  .addCommand(tokenCommand)
  .addCommand(importCommand)
  .addCommand(exportCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(jobsCommand, {hidden: true})
  .addCommand(pushesCommand, {hidden: true})
  .parseAsync()
  .catch((error: NodeJS.ErrnoException) => {
    console.error(`error: ${error.message || error.code}`);
    process.exitCode = 1;
  });
