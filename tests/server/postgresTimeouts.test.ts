import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {backUp} from '@field/server/backup/backUp';
import {restore} from '@field/server/backup/restore';
import {connectDatabase, type Database, openDatabase} from '@field/server/store/database';
import {openTestFiles} from '@field/server/testing/testFiles';
import {sql} from 'kysely';
import {newDeployment, RELEASED_BACKUP, scratchFolder} from './support/deployment';

const TIMEOUTS = sql`select current_setting('lock_timeout') as lock,
  current_setting('idle_in_transaction_session_timeout') as idle`;

/** `options` are the operator's own settings, as `DATABASE_URL` carries them. */
async function withDatabase(
  options: string,
  open: typeof openDatabase,
  use: (database: Database) => Promise<void>,
) {
  const url = new URL((await newDeployment()).postgres!.url);
  url.searchParams.set('options', options);
  const database = await open({url: url.href});
  await use(database).finally(() => database.db.destroy());
}

(process.env.TEST_DATABASE_URL ? describe : describe.skip)('on PostgreSQL', () => {
  test.each([
    ['', {lock: '30s', idle: '1min'}],
    ['-c lock_timeout=5s', {lock: '5s', idle: '1min'}],
    ['-c idle_in_transaction_session_timeout=3min', {lock: '30s', idle: '3min'}],
  ])('with the settings "%s", every connection has the timeouts %j', (options, timeouts) =>
    withDatabase(options, openDatabase, async ({db}) => {
      const replies = await Promise.all([1, 2, 3].map(() => TIMEOUTS.execute(db)));
      expect(replies.flatMap(({rows}) => rows)).toEqual(Array(3).fill(timeouts));
    }),
  );

  test('files that take longer than the idle timeout stop no restore and no backup', () =>
    withDatabase('-c idle_in_transaction_session_timeout=2s', connectDatabase, async database => {
      const store = await openTestFiles();
      const files = {
        ...store,
        put: (key, bytes) => sleep(2200).then(() => store.put(key, bytes)),
        get: key => sleep(2200).then(() => store.get(key)),
      };
      expect(await restore({database, files}, RELEASED_BACKUP)).toMatchObject({files: 1});
      const path = join(scratchFolder(), 'slow.backup');
      expect(await backUp({database, files, now: Date.now}, path)).toMatchObject({files: 1});
    }));
});
