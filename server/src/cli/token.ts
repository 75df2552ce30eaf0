import {DAY_MS} from '@field/core/values/dates';
import {Command} from 'commander';
import {accountNamed} from '../auth/accounts';
import {startSession} from '../auth/sessions';
import {requireData, withData} from './dataFolder';
import {dataOption} from './options';

export const tokenCommand = new Command('token')
  .description('print a session token for scripts, valid for 24 hours')
  .argument('<username>')
  .addOption(dataOption())
  .action(async (username: string, {data}: {data: string}) => {
    requireData(data);
    const {sessionToken} = await withData(data, async ({db}) => {
      const account = await accountNamed(db, username);
      return startSession(db, account.id, Date.now(), DAY_MS);
    });
    console.log(sessionToken);
  });
