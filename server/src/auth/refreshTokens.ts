// A refresh token is `ID.SECRET.PROOF`. Its secret changes with each use, and alone renews the
// session. Its id is enough to be told of a revocation, and to put work into review.
import {createHmac} from 'node:crypto';
import {branchIdOf, prove, statementIn} from '../recovery/proofs';
import {findBranch} from '../store/branches';
import type {Db} from '../store/tables';
import {newSecret} from './secrets';
import type {SessionOrigin, SessionRow} from './tables';

/** A token always has the same successor, so a phone that lost the reply can ask again. */
export async function nextRefreshToken(db: Db, session: SessionRow, former = '') {
  const {id, branchId, officerId, phoneId, kind, signedInAt} = session;
  const branch = await db
    .selectFrom('branch')
    .select(['id', 'secret'])
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow();
  const secret = createHmac('sha256', session.rotationKey).update(former).digest('base64url');
  const origin = {id, officerId, phoneId, kind, signedInAt};
  return `${id}.${secret}.${prove(branch, {kind: 'session', origin})}`;
}

export const newSessionRow = (
  origin: SessionOrigin,
  branchId: string,
  appVersion: string,
): SessionRow => ({
  ...origin,
  branchId,
  appVersion,
  deviceName: null,
  rotationKey: newSecret(),
  refreshHash: '',
  formerRefreshHash: null,
  issuedAt: origin.signedInAt,
  lost: 0,
  endedBy: null,
  lockedAt: null,
  lastSyncAt: null,
  unsent: null,
});

export const sessionIdOf = (refreshToken: string) => /^\w+(?=\.)/.exec(refreshToken)?.[0] ?? '';

/** A restore loses the sessions begun since its backup, and their phones must still be reachable. */
async function rememberAsEnded(db: Db, proof: string, appVersion: string) {
  const branch = await findBranch(db, branchIdOf(proof));
  const statement = branch && statementIn(branch, proof);
  if (!branch || statement?.kind !== 'session') return undefined;
  const {origin} = statement;
  const account = await db
    .selectFrom('account')
    .select('phonesLostAt')
    .where('id', '=', origin.officerId)
    .executeTakeFirst();
  if (!account) return undefined;
  const session: SessionRow = {
    ...newSessionRow(origin, branch.id, appVersion),
    endedBy: 'server',
    lost: origin.signedInAt <= (account.phonesLostAt ?? 0) ? 1 : 0,
  };
  await db
    .insertInto('session')
    .values(session)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return session;
}

/** The session that a token names, ended or not. It does not check the token's secret. */
export async function sessionNamedBy(db: Db, refreshToken: string, appVersion: string) {
  const stored = await db
    .selectFrom('session')
    .selectAll()
    .where('id', '=', sessionIdOf(refreshToken))
    .executeTakeFirst();
  return stored ?? rememberAsEnded(db, refreshToken.split('.').slice(2).join('.'), appVersion);
}
