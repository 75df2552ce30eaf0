import type {Profile} from '@field/core/branch/branch';
import type {OfficerSummary} from '@field/core/protocol/signIn';
import {branchOf} from '../store/branches';
import {selectRecords} from '../store/records';
import type {Db} from '../store/tables';

/** Officers who have an account, by name: all of a branch's, or the one with `id`. */
export async function listOfficers(db: Db, branchId: string, id?: string) {
  let query = db.selectFrom('account').selectAll().where('branchId', '=', branchId);
  if (id !== undefined) query = query.where('id', '=', id);
  const accounts = new Map((await query.execute()).map(account => [account.id, account]));
  const officers = await selectRecords(db, branchId, 'officer', 'id', accounts.keys());
  const centers = await selectRecords(db, branchId, 'center', 'officerId', accounts.keys());
  return officers
    .map((officer): OfficerSummary => ({
      id: officer.id,
      name: officer.name,
      role: officer.role,
      active: officer.active,
      username: accounts.get(officer.id)?.username ?? '',
      lastSyncAt: accounts.get(officer.id)?.lastSyncAt ?? undefined,
      centerIds: centers.filter(center => center.officerId === officer.id).map(center => center.id),
    }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export async function isActiveOfficer(db: Db, branchId: string, id: string) {
  const [officer] = await selectRecords(db, branchId, 'officer', 'id', [id]);
  return officer?.active ?? false;
}

export async function profileOf(db: Db, branchId: string, id: string): Promise<Profile> {
  const [officer] = await listOfficers(db, branchId, id);
  if (!officer) throw new Error('A session names an officer who has no account.');
  const branch = await db
    .selectFrom('branch')
    .selectAll()
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow();
  const {name, role, centerIds} = officer;
  return {id, name, role, branchId, centerIds, branch: branchOf(branch)};
}
