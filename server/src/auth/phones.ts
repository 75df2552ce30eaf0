import {FIRST_APP_VERSION, type PhoneSummary, type Unsent} from '@field/core/protocol/phones';
import {DAY_MS} from '@field/core/values/dates';
import {uniqBy} from 'es-toolkit/array/uniqBy';
import type {Db} from '../store/tables';
import {type Bearer, hasEnded} from './sessions';
import type {SessionRow} from './tables';

/** A phone locks itself after 7 days, so one that has been silent for this long is out of use. */
const LISTED_MS = 30 * DAY_MS;

const SYNC_TIME_PRECISION_MS = 60_000;

function statusOf(session: SessionRow, now: number): PhoneSummary['status'] {
  if (session.endedBy === 'officer') return 'signedOut';
  if (session.lost) return 'lost';
  return hasEnded(session, now) ? 'needsSignIn' : 'signedIn';
}

const summaryOf = (session: SessionRow, now: number): PhoneSummary => ({
  id: session.phoneId,
  officerId: session.officerId,
  isBrowser: session.kind === 'browser',
  deviceName: session.deviceName ?? undefined,
  appVersion: session.appVersion,
  status: statusOf(session, now),
  signedInAt: session.signedInAt,
  lastSyncAt: session.lastSyncAt ?? undefined,
  unsent: session.unsent === null ? undefined : JSON.parse(session.unsent),
  lockedAt: session.lockedAt ?? undefined,
});

function isWorthListing({unsent, endedBy, issuedAt, lockedAt}: SessionRow, now: number) {
  const holdsWork = lockedAt === null && Object.values(JSON.parse(unsent ?? '{}')).some(Boolean);
  return holdsWork || (endedBy !== 'officer' && now - (lockedAt ?? issuedAt) <= LISTED_MS);
}

/** The branch's phones and browsers that are in use or hold work, the latest sign-in first. */
export async function listPhones(db: Db, branchId: string, now: number) {
  const sessions = await db
    .selectFrom('session')
    .selectAll()
    .where('branchId', '=', branchId)
    .where('kind', '!=', 'script')
    .where('endedBy', 'is distinct from', 'signIn')
    .orderBy('signedInAt', 'desc')
    .execute();
  return uniqBy(sessions, ({officerId, phoneId}) => `${officerId}/${phoneId}`)
    .filter(session => isWorthListing(session, now))
    .map(session => summaryOf(session, now));
}

/** Returns whether the officer has such a phone. */
export async function signOutPhone(db: Db, officerId: string, phoneId: string) {
  const marked = await db
    .updateTable('session')
    .set({lost: 1})
    .where(eb => eb.and({officerId, phoneId}))
    .returning('id')
    .execute();
  return marked.length > 0;
}

export async function signOutAllPhones(db: Db, officerId: string, now: number) {
  await db.deleteFrom('signInTicket').where('accountId', '=', officerId).execute();
  await db.updateTable('account').set({phonesLostAt: now}).where('id', '=', officerId).execute();
  await db.updateTable('session').set({lost: 1}).where('officerId', '=', officerId).execute();
}

type Sync = {appVersion: string; unsent: Unsent; hasNews: boolean};

/** A pull that brings nothing is timed only to the minute, so that most pulls write nothing. */
export async function noteSync(
  db: Db,
  {caller, sessionId}: Bearer,
  {appVersion, ...sync}: Sync,
  now: number,
) {
  const staleAt = sync.hasNews ? now : now - SYNC_TIME_PRECISION_MS;
  const unsent = appVersion === FIRST_APP_VERSION ? null : JSON.stringify(sync.unsent);
  await db.transaction().execute(async transaction => {
    await transaction
      .updateTable('account')
      .set({lastSyncAt: now})
      .where('id', '=', caller.id)
      .where(eb => eb('lastSyncAt', 'is', null).or('lastSyncAt', '<=', staleAt))
      .execute();
    await transaction
      .updateTable('session')
      .set({lastSyncAt: now, appVersion, unsent})
      .where('id', '=', sessionId)
      .where(eb =>
        eb('lastSyncAt', 'is', null)
          .or('lastSyncAt', '<=', staleAt)
          .or('unsent', 'is distinct from', unsent),
      )
      .execute();
  });
}
