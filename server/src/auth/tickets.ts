import type {Db} from '../store/tables';
import {newSecret, sha256} from './secrets';
import type {TicketRow} from './tables';

const TICKET_MS = 10 * 60_000;

export async function issueTicket(
  db: Db,
  ticket: Omit<TicketRow, 'hash' | 'expiresAt'>,
  now: number,
) {
  const secret = newSecret();
  await db.deleteFrom('signInTicket').where('expiresAt', '<', now).execute();
  await db
    .insertInto('signInTicket')
    .values({...ticket, hash: sha256(secret), expiresAt: now + TICKET_MS})
    .execute();
  return secret;
}

/** Uses the ticket up. */
export const takeTicket = (db: Db, purpose: TicketRow['purpose'], secret: string, now: number) =>
  db
    .deleteFrom('signInTicket')
    .where('hash', '=', sha256(secret))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
