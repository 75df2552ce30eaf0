import {randomBytes} from 'node:crypto';
import type {Branch} from '@field/core/branch/branch';
import {idSeries} from '@field/core/records/ids';
import type {BranchRow, Db} from './tables';

export const newEpoch = () => randomBytes(6).toString('base64url');

/** The prefix keeps an id that is typed on a command line from starting with a dash. */
const newBranchId = () => `b${idSeries(randomBytes)()}`;

export async function addBranch(db: Db, details: Omit<Branch, 'id'>, id = newBranchId()) {
  const branch: Branch = {id, ...details};
  const secret = randomBytes(32).toString('base64url');
  await db
    .insertInto('branch')
    .values({...branch, seq: 0, epoch: newEpoch(), secret, heads: '{}', isRecovering: 0})
    .execute();
  return branch;
}

export const listBranches = (db: Db) =>
  db.selectFrom('branch').selectAll().orderBy('name').execute();

export const findBranch = (db: Db, id: string) =>
  db.selectFrom('branch').selectAll().where('id', '=', id).executeTakeFirst();

export const branchOf = ({id, name, country, currency, timeZone}: BranchRow): Branch => ({
  id,
  name,
  country,
  currency,
  timeZone,
});

/**
 * Runs a writing transaction under the branch lock. The branch's `seq` is already counted up, so
 * the feed's order is the order of commits.
 */
export const withBranchLock = <T>(
  db: Db,
  branchId: string,
  write: (db: Db, branch: BranchRow) => Promise<T>,
): Promise<T> =>
  db.transaction().execute(async transaction => {
    const branch = await transaction
      .updateTable('branch')
      .set(eb => ({seq: eb('seq', '+', 1)}))
      .where('id', '=', branchId)
      .returningAll()
      .executeTakeFirstOrThrow();
    return write(transaction, branch);
  });
