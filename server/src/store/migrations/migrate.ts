import {type Kysely, Migrator} from 'kysely';
import type {Engine} from '../database';
import type {Db} from '../tables';
import {createRecords} from './001-records';
import {createAccounts} from './002-accounts';
import {createTracks} from './003-tracks';
import {describeHeldCash} from './004-held-cash';
import {createRecovery} from './006-recovery';
import {countCashByClient} from './007-sheet-cash';
import {extendLedger} from './008-ledger';
import {createCalendar} from './013-calendar';
import {extendLoans} from './014-loans';
import {createCashBook} from './015-cash';
import {indexForReports} from './017-report-indexes';
import {createUpgradeSecrets} from './018-upgrade-secrets';
import {describePhones} from './019-phones';
import {indexMemberNumbers} from './011-member-numbers';
import {describePathsAndDocuments} from './012-paths-and-documents';
import {addColumns} from './addColumns';
import {addEntity} from './addEntity';

/** Once released, a migration never changes: add the next one. */
const MIGRATIONS: Record<string, (db: Kysely<unknown>, engine: Engine) => Promise<void>> = {
  '001-records': createRecords,
  '002-accounts': createAccounts,
  '003-tracks': createTracks,
  '004-held-cash': describeHeldCash,
  '006-recovery': createRecovery,
  '007-sheet-cash': countCashByClient,
  '008-ledger': extendLedger,
  '009-review-decisions': addColumns({
    reviewItem: {outline: 'text', decidedAt: 'int', seenKind: 'text'},
  }),
  '013-calendar': createCalendar,
  '011-member-numbers': indexMemberNumbers,
  '012-paths-and-documents': describePathsAndDocuments,
  '011-merges': addColumns({
    client: {mergedIntoId: 'text'},
    identifier: {mergedFrom: 'text'},
    address: {mergedFrom: 'text'},
    familyMember: {mergedFrom: 'text'},
    document: {mergedFrom: 'text'},
    visit: {mergedFrom: 'text'},
  }),
  '011-transfers': addEntity(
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
  '014-loans': extendLoans,
  '015-cash': createCashBook,
  '017-report-indexes': indexForReports,
  '018-upgrade-secrets': createUpgradeSecrets,
  '016-joined-on': addColumns({client: {joinedOn: 'text'}}),
  '019-phones': describePhones,
  '020-receipt-language': addColumns({branchSettings: {receiptLanguage: 'text'}}),
  '010-branch-settings': addEntity('branchSettings', {
    requiresPin: 'flag',
    masksAadhaar: 'flag',
    complaintsContact: 'text?',
  }),
  '010-register-fields': addColumns({
    client: {relativeName: 'text', memberNumber: 'text'},
    address: {postalCode: 'text'},
  }),
};

/** Goes to the latest version, or stops at `upTo` if this release knows it. */
export async function migrate(db: Db, engine: Engine, upTo = ''): Promise<void> {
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
