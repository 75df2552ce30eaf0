import type {Role} from '@field/core/branch/branch';
import {foldUsername} from '@field/core/protocol/signIn';
import {refusal} from '../http/errors';
import {withBranchLock} from '../store/branches';
import {selectRows} from '../store/records';
import type {Db} from '../store/tables';
import type {Caller} from './caller';
import {saveOfficer} from './saveOfficer';
import {hashPassword, newOneTimePassword} from './passwords';
import {sha256} from './secrets';
import {forgetAttempts} from './throttle';

export type Credentials = {username: string; passwordHash: string; isOneTime?: boolean};

export const findAccount = (db: Db, username: string) =>
  db
    .selectFrom('account')
    .selectAll()
    .where('username', '=', foldUsername(username))
    .executeTakeFirst();

export const accountOf = (db: Db, id: string) =>
  db.selectFrom('account').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** For the command line, where a wrong username may be told. */
export async function accountNamed(db: Db, username: string) {
  const account = await findAccount(db, username);
  if (!account) throw new Error(`No account has the username ${username}.`);
  return account;
}

/** Gives the officer `id` an account. Without a branch, the account has no officer profile. */
export async function addAccount(
  db: Db,
  {id, branchId}: {id: string; branchId: string | null},
  {username, passwordHash, isOneTime}: Credentials,
): Promise<void> {
  const added = await db
    .insertInto('account')
    .values({
      id,
      branchId,
      username: foldUsername(username),
      passwordHash,
      mustChangePassword: isOneTime ? 1 : 0,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw refusal(409, {code: 'usernameTaken'});
}

export type NewOfficer = {
  branchId: string;
  name: string;
  role: Role;
  username: string;
  password: string;
  isOneTime?: boolean;
  /** Missing when the operator adds the officer from the command line. */
  addedBy?: string;
};

/**
 * A username is never freed, so an id repeats only for an account that a restore has lost. Added
 * again, she is the same officer, and her phone resends her work.
 */
const officerIdOf = (branchId: string, username: string) =>
  `u${sha256(`${branchId}/${foldUsername(username)}`).slice(0, 17)}`;

/** Adds an officer with her account, and returns her id. */
export async function addOfficer(db: Db, officer: NewOfficer, now: number): Promise<string> {
  return storeOfficer(db, officer, await hashPassword(officer.password), now);
}

export async function storeOfficer(
  db: Db,
  officer: Omit<NewOfficer, 'password'>,
  passwordHash: string,
  now: number,
): Promise<string> {
  const {branchId, name, role, username, isOneTime} = officer;
  const id = officerIdOf(branchId, username);
  await withBranchLock(db, branchId, async (transaction, branch) => {
    const author = {changedBy: officer.addedBy ?? id, changedAt: now};
    await saveOfficer(transaction, branch, {id, name, role, active: true}, author);
    await addAccount(transaction, {id, branchId}, {username, passwordHash, isOneTime});
  });
  return id;
}

const REPEAT_MS = 60 * 60_000;

/** The unused account that this same request has just made, if its reply was lost. */
export async function accountAddedBy(
  db: Db,
  {id: callerId, branchId}: Caller,
  {username, name, role}: Pick<NewOfficer, 'username' | 'name' | 'role'>,
  now: number,
) {
  const account = await findAccount(db, username);
  if (!account?.mustChangePassword || account.lastSyncAt !== null) return undefined;
  const [added] = await selectRows(db, branchId, 'officer', 'id', [account.id]);
  const isSame = added?.name === name && added.role === role && added.version === 1;
  return isSame && added.changedBy === callerId && now - added.changedAt < REPEAT_MS
    ? account
    : undefined;
}

type PasswordOptions = {isOneTime?: boolean; keptSessionId?: string};

/** Ends all that the former password opened. Phones keep their work and ask for a sign-in. */
export async function setPassword(
  db: Db,
  id: string,
  password: string,
  {isOneTime, keptSessionId = ''}: PasswordOptions = {},
) {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async transaction => {
    await transaction
      .updateTable('account')
      .set({passwordHash, mustChangePassword: isOneTime ? 1 : 0})
      .where('id', '=', id)
      .execute();
    await transaction.deleteFrom('signInTicket').where('accountId', '=', id).execute();
    await transaction
      .updateTable('session')
      .set({endedBy: 'server'})
      .where('officerId', '=', id)
      .where('id', '!=', keptSessionId)
      .where('endedBy', 'is', null)
      .execute();
  });
}

/** Gives the account a one-time password, which it returns. */
export async function resetPassword(db: Db, {id, username}: {id: string; username: string}) {
  const oneTimePassword = newOneTimePassword();
  await setPassword(db, id, oneTimePassword, {isOneTime: true});
  await forgetAttempts(db, username);
  return oneTimePassword;
}
