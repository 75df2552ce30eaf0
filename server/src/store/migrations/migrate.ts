import {DEFAULT_MIGRATION_TABLE, type Kysely, Migrator} from 'kysely';
import {hasTable, schemaOf} from '../../backup/everyTable';
import type {Engine} from '../database';
import type {Db} from '../tables';
import {createRecords} from './001-records';
import {createAccounts} from './002-accounts';
import {createTracks} from './003-tracks';
import {describeHeldCash} from './004-held-cash';
import {createRecovery} from './005-recovery';
import {countCashByClient} from './006-sheet-cash';
import {extendLedger} from './007-ledger';
import {indexMemberNumbers} from './011-member-numbers';
import {describePathsAndDocuments} from './014-paths-and-documents';
import {createCalendar} from './015-calendar';
import {extendLoans} from './016-loans';
import {createCashBook} from './017-cash';
import {indexForReports} from './019-report-indexes';
import {createUpgradeSecrets} from './020-upgrade-secrets';
import {describePhones} from './021-phones';
import {addColumns} from './addColumns';
import {addEntity} from './addEntity';

/** Once released, a migration never changes: add the next one. */
const MIGRATIONS: Record<string, (db: Kysely<unknown>, engine: Engine) => Promise<void>> = {
  '001-records': createRecords,
  '002-accounts': createAccounts,
  '003-tracks': createTracks,
  '004-held-cash': describeHeldCash,
  '005-recovery': createRecovery,
  '006-sheet-cash': countCashByClient,
  '007-ledger': extendLedger,
  '008-review-decisions': addColumns({
    reviewItem: {outline: 'text', decidedAt: 'int', seenKind: 'text'},
  }),
  '009-branch-settings': addEntity('branchSettings', {
    requiresPin: 'flag',
    masksAadhaar: 'flag',
    complaintsContact: 'text?',
  }),
  '010-register-fields': addColumns({
    client: {relativeName: 'text', memberNumber: 'text'},
    address: {postalCode: 'text'},
  }),
  '011-member-numbers': indexMemberNumbers,
  '012-merges': addColumns({
    client: {mergedIntoId: 'text'},
    identifier: {mergedFrom: 'text'},
    address: {mergedFrom: 'text'},
    familyMember: {mergedFrom: 'text'},
    document: {mergedFrom: 'text'},
    visit: {mergedFrom: 'text'},
  }),
  '013-transfers': addEntity(
    'transferRequest',
    {
      type: 'text',
      label: 'text?',
      value: 'text',
      name: 'text',
      centerId: 'text',
      status: 'text',
      officerId: 'text',
      at: 'int',
    },
    {references: {centerId: 'center', officerId: 'officer'}},
  ),
  '014-paths-and-documents': describePathsAndDocuments,
  '015-calendar': createCalendar,
  '016-loans': extendLoans,
  '017-cash': createCashBook,
  '018-joined-on': addColumns({client: {joinedOn: 'text'}}),
  '019-report-indexes': indexForReports,
  '020-upgrade-secrets': createUpgradeSecrets,
  '021-phones': describePhones,
  '022-receipt-language': addColumns({branchSettings: {receiptLanguage: 'text'}}),
};

async function refuseLaterVersion(db: Db, engine: Engine) {
  const version = (await hasTable(db, engine, DEFAULT_MIGRATION_TABLE)) && (await schemaOf(db));
  if (!version || Object.hasOwn(MIGRATIONS, version)) return;
  throw new Error(
    `A later release has upgraded it (database version ${version}). Install that release, or restore a backup from before the upgrade.`,
  );
}

/** Goes to the latest version, or stops at `upTo` if this release knows it. */
export async function migrate(db: Db, engine: Engine, upTo = ''): Promise<void> {
  await refuseLaterVersion(db, engine);
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [
      name,
      {up: (target: Kysely<unknown>) => up(target, engine)},
    ]),
  );
  const provider = {getMigrations: async () => migrations};
  const migrator = new Migrator({db, provider});
  const {error} = await (Object.hasOwn(MIGRATIONS, upTo)
    ? migrator.migrateTo(upTo)
    : migrator.migrateToLatest());
  if (error) throw error;
}
