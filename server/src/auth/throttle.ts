import {foldUsername} from '@field/core/protocol/signIn';
import type {Db} from '../store/tables';
import {newSecret, sha256} from './secrets';

export const THROTTLE_MINUTES = 15;

/**
 * Wrong passwords allowed in that time. The low limit is per pair, so that a stranger elsewhere
 * does not easily lock an officer out, nor one officer a branch that shares an address.
 */
export const ATTEMPT_LIMITS = {pair: 10, username: 50, address: 200};

const hashOfUsername = (username: string) => sha256(foldUsername(username));

/** Counts the attempt before the password is checked, so that parallel guesses count too. */
export async function admitAttempt(db: Db, username: string, address: string, now: number) {
  const id = newSecret();
  const [usernameHash, addressHash] = [hashOfUsername(username), sha256(address)];
  await db
    .deleteFrom('signInAttempt')
    .where('at', '<=', now - THROTTLE_MINUTES * 60_000)
    .execute();
  await db.insertInto('signInAttempt').values({id, usernameHash, addressHash, at: now}).execute();
  const recent = await db
    .selectFrom('signInAttempt')
    .select(['usernameHash', 'addressHash'])
    .where(eb => eb('usernameHash', '=', usernameHash).or('addressHash', '=', addressHash))
    .execute();
  const forUsername = recent.filter(row => row.usernameHash === usernameHash);
  const isFromAddress = (row: {addressHash: string}) => row.addressHash === addressHash;
  const isAdmitted =
    forUsername.filter(isFromAddress).length <= ATTEMPT_LIMITS.pair &&
    forUsername.length <= ATTEMPT_LIMITS.username &&
    recent.filter(isFromAddress).length <= ATTEMPT_LIMITS.address;
  if (!isAdmitted) await db.deleteFrom('signInAttempt').where('id', '=', id).execute();
  return isAdmitted;
}

export async function forgetAttempts(db: Db, username: string) {
  await db
    .deleteFrom('signInAttempt')
    .where('usernameHash', '=', hashOfUsername(username))
    .execute();
}
