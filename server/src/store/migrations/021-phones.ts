import {type Kysely, sql} from 'kysely';

// prettier-ignore
const NULLABLE_COLUMNS = {
  session: {
    deviceName: 'text', endedBy: 'text', lockedAt: 'bigint', lastSyncAt: 'bigint', unsent: 'text',
  },
  account: {phonesLostAt: 'bigint', roleChangedSeq: 'bigint'},
} as const;

const SESSION_DEFAULTS = [
  ['phoneId', 'text', ''],
  ['kind', 'text', 'phone'],
  ['appVersion', 'text', '0.1.0'],
  ['signedInAt', 'bigint', 0],
] as const;

export async function describePhones(db: Kysely<unknown>) {
  for (const [table, columns] of Object.entries(NULLABLE_COLUMNS)) {
    for (const [name, type] of Object.entries(columns)) {
      await db.schema.alterTable(table).addColumn(name, type).execute();
    }
  }
  for (const [name, type, value] of SESSION_DEFAULTS) {
    await db.schema
      .alterTable('session')
      .addColumn(name, type, column => column.notNull().defaultTo(value))
      .execute();
  }
  // A phone's id is shown to administrators, so it cannot be the session's, which is a secret.
  await sql`update session set "phoneId" = substr("refreshHash", 1, 16), "signedInAt" = "issuedAt"`.execute(
    db,
  );
}
