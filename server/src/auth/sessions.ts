import {createHmac} from 'node:crypto';
import type {Role} from '@field/core/branch/branch';
import {type Grant, SESSION_MS} from '@field/core/protocol/signIn';
import type {Db} from '../store/tables';
import type {Caller} from './caller';
import {listOfficers, profileOf} from './profiles';
import {deactivated, notEnabled, notSignedIn, signedOut} from './refusals';
import {newSecret, sha256} from './secrets';
import type {SessionRow} from './tables';

export const SESSION_TOKEN_MS = 60 * 60_000;

export type FullGrant = Required<Grant>;

async function grant(
  db: Db,
  session: SessionRow,
  refreshToken: string,
  now: number,
  lifetime = SESSION_TOKEN_MS,
): Promise<FullGrant> {
  const sessionToken = newSecret();
  const expiresAt = now + lifetime;
  await db.deleteFrom('sessionToken').where('expiresAt', '<', now).execute();
  await db
    .insertInto('sessionToken')
    .values({hash: sha256(sessionToken), sessionId: session.id, expiresAt})
    .execute();
  const profile = await profileOf(db, session.branchId, session.officerId);
  return {sessionToken, sessionTokenExpiresAt: expiresAt, refreshToken, profile, serverTime: now};
}

/** Signs in an account whose password has been proved. `lifetime` is its first session token's. */
export async function startSession(db: Db, accountId: string, now: number, lifetime?: number) {
  const {branchId} = await db
    .selectFrom('account')
    .select('branchId')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  if (!branchId) throw notEnabled();
  const [officer] = await listOfficers(db, branchId, accountId);
  if (!officer?.active) throw deactivated();

  const id = newSecret();
  const refreshToken = `${id}.${newSecret()}`;
  const session: SessionRow = {
    id,
    branchId,
    officerId: accountId,
    rotationKey: newSecret(),
    refreshHash: sha256(refreshToken),
    formerRefreshHash: null,
    issuedAt: now,
    lost: 0,
  };
  await db.insertInto('session').values(session).execute();
  return grant(db, session, refreshToken, now, lifetime);
}

const sessionIdOf = (refreshToken: string) => /^\w+(?=\.)/.exec(refreshToken)?.[0] ?? '';

/**
 * A refresh token always has the same successor, so a phone that lost the reply can ask again.
 * An older token can only be a copy, and ends the session.
 */
export async function refreshSession(db: Db, refreshToken: string, now: number) {
  const id = sessionIdOf(refreshToken);
  const session = await db
    .selectFrom('session')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (session?.lost) throw signedOut();
  if (!session || now - session.issuedAt > SESSION_MS) throw notSignedIn();

  const hash = sha256(refreshToken);
  const secret = createHmac('sha256', session.rotationKey).update(refreshToken).digest('base64url');
  const successor = `${id}.${secret}`;
  const rotated = await db
    .updateTable('session')
    .set({refreshHash: sha256(successor), formerRefreshHash: hash, issuedAt: now})
    .where('id', '=', id)
    .where(eb => eb('refreshHash', '=', hash).or('formerRefreshHash', '=', hash))
    .returning('id')
    .executeTakeFirst();
  if (rotated) return grant(db, session, successor, now);
  await endSession(db, refreshToken);
  throw notSignedIn();
}

export async function endSession(db: Db, refreshToken: string) {
  await db
    .deleteFrom('session')
    .where('id', '=', sessionIdOf(refreshToken))
    .where('lost', '=', 0)
    .execute();
}

export async function signOutAsLost(db: Db, officerId: string) {
  await db.deleteFrom('signInTicket').where('accountId', '=', officerId).execute();
  await db.updateTable('session').set({lost: 1}).where('officerId', '=', officerId).execute();
}

export type Bearer = {sessionId: string; isLost: boolean; caller: Caller};

/** Read on every call, so that a deactivation or a sign-out takes effect at once. */
export async function findBearer(db: Db, token: string, now: number): Promise<Bearer | undefined> {
  const row = await db
    .selectFrom('sessionToken')
    .innerJoin('session', 'session.id', 'sessionToken.sessionId')
    .innerJoin('officer', join =>
      join
        .onRef('officer.branchId', '=', 'session.branchId')
        .onRef('officer.id', '=', 'session.officerId'),
    )
    .select(['sessionToken.sessionId', 'session.lost', 'session.officerId', 'session.branchId'])
    .select(eb => [
      eb.ref('officer.role').$castTo<Role>().as('role'),
      eb.ref('officer.active').as('active'),
    ])
    .where('sessionToken.hash', '=', sha256(token))
    .where('sessionToken.expiresAt', '>', now)
    .executeTakeFirst();
  if (!row) return undefined;
  const {sessionId, lost, officerId, branchId, role, active} = row;
  return {
    sessionId,
    isLost: lost === 1,
    caller: {id: officerId, role, branchId, active: active === 1},
  };
}
