import type {Officer} from '@field/core/branch/officer';
import {ApiError, refusal} from '../http/errors';
import {withBranchLock} from '../store/branches';
import type {Db} from '../store/tables';
import type {Caller} from './caller';
import {listOfficers} from './profiles';
import {adminOnly, deactivated} from './refusals';
import {saveOfficer} from './saveOfficer';

export async function colleagueOf(db: Db, caller: Caller, id: string) {
  const [officer] = await listOfficers(db, caller.branchId, id);
  if (!officer) throw new ApiError(404, 'notFound', 'Your branch has no such officer.');
  return officer;
}

type Edit = Partial<Pick<Officer, 'name' | 'role' | 'active'>>;

/** Judged under the branch lock, so that two administrators cannot remove each other. */
export const changeOfficer = (database: Db, caller: Caller, id: string, edit: Edit, now: number) =>
  withBranchLock(database, caller.branchId, async (db, branch) => {
    if (id === caller.id && edit.active === false) {
      throw new ApiError(409, 'ownAccount', 'You cannot deactivate your own account.');
    }
    const author = await colleagueOf(db, caller, caller.id);
    if (!author.active) throw deactivated();
    if (author.role !== 'admin') throw adminOnly();

    const officer = {...(await colleagueOf(db, caller, id)), ...edit};
    const {name, role, active} = officer;
    await saveOfficer(db, branch, {id, name, role, active}, {changedBy: caller.id, changedAt: now});
    const officers = await listOfficers(db, branch.id);
    if (!officers.some(each => each.active && each.role === 'admin')) {
      throw refusal(409, {code: 'lastAdministrator'});
    }
    return {officer};
  });
