import {createCipheriv, createDecipheriv, createHash, randomBytes} from 'node:crypto';
import {
  NONCE_BYTES,
  TAG_BYTES,
  UNWRAP_WITHIN_MS,
  wrappingText,
} from '@field/core/protocol/storeKey';
import type {Db} from '../store/tables';
import type {Caller} from './caller';

type Officer = Pick<Caller, 'id' | 'branchId'>;

const CIPHER = 'aes-256-gcm';

const wrappingKey = (secret: string) => createHash('sha256').update(wrappingText(secret)).digest();

function wrap(secret: string, key: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, wrappingKey(secret), nonce);
  const parts = [nonce, cipher.update(key), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

function unwrap(secret: string, wrapped: string): string | undefined {
  const bytes = Buffer.from(wrapped, 'base64');
  try {
    const [key, nonce] = [wrappingKey(secret), bytes.subarray(0, NONCE_BYTES)];
    const decipher = createDecipheriv(CIPHER, key, nonce, {authTagLength: TAG_BYTES});
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const parts = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
    return Buffer.concat(parts).toString();
  } catch {
    return undefined;
  }
}

/** The officer's own secrets that a backup holds. */
async function lastingSecrets(db: Db, {id, branchId}: Officer): Promise<string[]> {
  const rows = await db
    .selectFrom('branch')
    .select('secret')
    .where('id', '=', branchId)
    .unionAll(db.selectFrom('upgradeSecret').select('secret').where('accountId', '=', id))
    .execute();
  return rows.map(({secret}) => `${secret}/${id}`);
}

/** The phone keeps what this gives. The server stores nothing, so no backup is too old for it. */
export const wrapStoreKey = async (db: Db, officer: Officer, key: string) =>
  (await lastingSecrets(db, officer)).map(secret => wrap(secret, key));

export async function unwrapStoreKey(db: Db, officer: Officer, wrappedKeys: string[]) {
  // A phone that makes its key offline wraps it itself, under the hash of its refresh token.
  const sessions = await db
    .selectFrom('session')
    .select(['refreshHash', 'formerRefreshHash'])
    .where('officerId', '=', officer.id)
    .execute();
  const secrets = [
    ...(await lastingSecrets(db, officer)),
    ...sessions.flatMap(session => Object.values(session).filter(hash => hash !== null)),
  ];
  for (const secret of secrets) {
    const key = wrappedKeys.map(wrapped => unwrap(secret, wrapped)).find(Boolean);
    if (key) return key;
  }
  return undefined;
}

/** Whether a session has only just begun, and has never been refreshed. */
export async function isFreshFromPassword(db: Db, sessionId: string, now: number) {
  const session = await db
    .selectFrom('session')
    .select('id')
    .where('id', '=', sessionId)
    .where('formerRefreshHash', 'is', null)
    .where('signedInAt', '>=', now - UNWRAP_WITHIN_MS)
    // One that was locked later, or made again after a restore, gets its tokens without a password.
    .where(eb => eb('lockedAt', 'is', null).or('lockedAt', '=', eb.ref('signedInAt')))
    .where('refreshHash', '!=', '')
    .executeTakeFirst();
  return session !== undefined;
}
