import {createHmac} from 'node:crypto';
import {type Kysely, sql} from 'kysely';
import {createTable} from './createTable';

/**
 * A backup of 0.1.0 lacks the branch's secret, and gets a new one when restored. These secrets follow
 * from the salted password hashes, which it has, so its restore makes the same ones again.
 */
export async function createUpgradeSecrets(db: Kysely<unknown>) {
  const columns = {accountId: 'text', secret: 'text'} as const;
  await createTable(db, 'upgradeSecret', {columns, key: ['accountId']});
  const accounts = sql<{id: string; passwordHash: string}>`select id, "passwordHash" from account`;
  for (const {id, passwordHash} of (await accounts.execute(db)).rows) {
    const secret = createHmac('sha256', passwordHash).update(id).digest('base64url');
    await sql`insert into "upgradeSecret" values (${id}, ${secret})`.execute(db);
  }
}
