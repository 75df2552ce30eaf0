import type {Role} from '@field/core/branch/branch';
import {type Grant, type IssuedToken, SESSION_MS} from '@field/core/protocol/signIn';
import {DAY_MS} from '@field/core/values/dates';
import type {Db} from '../store/tables';
import type {Caller} from './caller';
import {isActiveOfficer, profileOf} from './profiles';
import {newSessionRow, nextRefreshToken, sessionIdOf, sessionNamedBy} from './refreshTokens';
import {deactivated, notEnabled, notSignedIn, signedOut} from './refusals';
import {newSecret, sha256} from './secrets';
import type {SessionRow} from './tables';

export const SESSION_TOKEN_MS = 60 * 60_000;

/** How long a phone may go on handing in work, once it has learned that it has no access. */
export const HAND_IN_MS = 30 * DAY_MS;

export type FullGrant = Grant & {refreshToken: string};

async function issueToken(
  db: Db,
  session: SessionRow,
  now: number,
  lifetime = SESSION_TOKEN_MS,
): Promise<IssuedToken> {
  const sessionToken = newSecret();
  const expiresAt = now + lifetime;
  await db.deleteFrom('sessionToken').where('expiresAt', '<', now).execute();
  await db
    .insertInto('sessionToken')
    .values({hash: sha256(sessionToken), sessionId: session.id, expiresAt})
    .execute();
  return {sessionToken, sessionTokenExpiresAt: expiresAt};
}

const grant = async (
  db: Db,
  session: SessionRow,
  refreshToken: string,
  now: number,
  lifetime?: number,
): Promise<FullGrant> => ({
  ...(await issueToken(db, session, now, lifetime)),
  refreshToken,
  phoneId: session.phoneId,
  profile: await profileOf(db, session.branchId, session.officerId),
  serverTime: now,
});

type Device = Pick<SessionRow, 'kind' | 'appVersion'> & {phoneId?: string; deviceName?: string};

/**
 * Signs in an account whose password has been proved, in place of its earlier session on that
 * device. A deactivated officer's work may still be there, so there she gets a locked session.
 */
export async function signInOn(
  db: Db,
  officerId: string,
  {kind, appVersion, deviceName, phoneId = newSecret()}: Device,
  now: number,
  lifetime?: number,
): Promise<FullGrant> {
  const {branchId} = await db
    .selectFrom('account')
    .select('branchId')
    .where('id', '=', officerId)
    .executeTakeFirstOrThrow();
  if (!branchId) throw notEnabled();
  const isActive = await isActiveOfficer(db, branchId, officerId);
  const replaced = await db
    .updateTable('session')
    .set({endedBy: 'signIn'})
    .where(eb => eb.and({officerId, phoneId}))
    .returning('id')
    .execute();
  if (!isActive && replaced.length === 0) throw deactivated();

  const origin = {id: newSecret(), officerId, phoneId, kind, signedInAt: now};
  const session: SessionRow = {
    ...newSessionRow(origin, branchId, appVersion),
    deviceName: deviceName || null,
    ...(!isActive && {endedBy: 'server', lockedAt: now}),
  };
  const refreshToken = await nextRefreshToken(db, session);
  await db
    .insertInto('session')
    .values({...session, refreshHash: sha256(refreshToken)})
    .execute();
  const granted = await grant(db, session, refreshToken, now, lifetime);
  return isActive ? granted : {...granted, revokedAs: 'deactivated'};
}

/** A script's session. `lifetime` is its first session token's. */
export const startSession = (db: Db, accountId: string, now: number, lifetime?: number) =>
  signInOn(db, accountId, {kind: 'script', appVersion: ''}, now, lifetime);

export const hasEnded = ({endedBy, issuedAt}: SessionRow, now: number) =>
  endedBy !== null || now - issuedAt > SESSION_MS;

type Renewal = {refreshToken: string; appVersion: string};

/** A token older than the former one can only be a copy, and ends the session. */
export async function refreshSession(db: Db, {refreshToken, appVersion}: Renewal, now: number) {
  const session = await sessionNamedBy(db, refreshToken, appVersion);
  if (!session) throw notSignedIn();
  if (session.lost) throw signedOut();
  if (hasEnded(session, now)) {
    const isActive = await isActiveOfficer(db, session.branchId, session.officerId);
    throw isActive ? notSignedIn() : deactivated();
  }

  const hash = sha256(refreshToken);
  const successor = await nextRefreshToken(db, session, refreshToken);
  const rotated = await db
    .updateTable('session')
    .set({refreshHash: sha256(successor), formerRefreshHash: hash, issuedAt: now, appVersion})
    .where('id', '=', session.id)
    .where(eb => eb('refreshHash', '=', hash).or('formerRefreshHash', '=', hash))
    .returning('id')
    .executeTakeFirst();
  if (rotated) return grant(db, session, successor, now);
  await endSession(db, refreshToken, 'server');
  throw notSignedIn();
}

/** For a phone that knows that it has no access. From now on its tokens only put work into review. */
export async function lockSession(db: Db, renewal: Renewal & {officerId: string}, now: number) {
  const session = await sessionNamedBy(db, renewal.refreshToken, renewal.appVersion);
  // A browser's cookie may by now be another officer's.
  if (session?.officerId !== renewal.officerId || session.endedBy === 'officer')
    throw notSignedIn();
  const lockedAt = session.lockedAt ?? now;
  if (now - lockedAt > HAND_IN_MS) throw notSignedIn();
  await db
    .updateTable('session')
    .set({endedBy: 'server', lockedAt})
    .where('id', '=', session.id)
    .execute();
  return issueToken(db, session, now);
}

export async function endSession(
  db: Db,
  refreshToken: string,
  endedBy: SessionRow['endedBy'] = 'officer',
) {
  await db
    .updateTable('session')
    .set({endedBy})
    .where('id', '=', sessionIdOf(refreshToken))
    .execute();
}

/** Makes an officer's phones renew their sessions at their next call, which brings them her profile. */
export async function expireTokens(db: Db, officerId: string) {
  const sessions = db
    .selectFrom('session')
    .select('id')
    .where('officerId', '=', officerId)
    .where('kind', '!=', 'script');
  await db.deleteFrom('sessionToken').where('sessionId', 'in', sessions).execute();
}

export type Bearer = {sessionId: string; isLocked: boolean; caller: Caller};

/** Read on every call, so that a deactivation, a sign-out or a new role takes effect at once. */
export async function findBearer(db: Db, token: string, now: number): Promise<Bearer | undefined> {
  const row = await db
    .selectFrom('sessionToken')
    .innerJoin('session', 'session.id', 'sessionToken.sessionId')
    .innerJoin('officer', join =>
      join
        .onRef('officer.branchId', '=', 'session.branchId')
        .onRef('officer.id', '=', 'session.officerId'),
    )
    .select(['sessionToken.sessionId', 'session.officerId', 'session.branchId'])
    .select(['session.lost', 'session.endedBy', 'session.lockedAt'])
    .select(eb => [
      eb.ref('officer.role').$castTo<Role>().as('role'),
      eb.ref('officer.active').as('active'),
    ])
    .where('sessionToken.hash', '=', sha256(token))
    .where('sessionToken.expiresAt', '>', now)
    .executeTakeFirst();
  if (!row) return undefined;
  const {sessionId, officerId: id, branchId, role} = row;
  const [isLost, isLocked] = [row.lost === 1, row.lockedAt !== null];
  if (row.endedBy && !isLost && !isLocked) return undefined;
  const active = row.active === 1 && !isLost && !isLocked;
  return {sessionId, isLocked, caller: {id, role, branchId, active, ...(isLost && {isLost})}};
}
