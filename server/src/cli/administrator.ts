import {parseTypedDate} from '@field/core/values/typedDates';
import {Option} from 'commander';
import {accountNamed} from '../auth/accounts';
import type {Caller} from '../auth/caller';
import {problemText} from '../problemText';
import {selectBranch} from '../register/branchRecords';
import {selectRecords} from '../store/records';
import type {Db} from '../store/tables';

export const asOption = () =>
  new Option('--as <admin>', "the username of the branch's administrator").makeOptionMandatory();

/** For a command that acts in an administrator's name. Dates are typed as in that branch. */
export async function actingAs(db: Db, username: string) {
  const {id, branchId} = await accountNamed(db, username);
  const [officer] = branchId ? await selectRecords(db, branchId, 'officer', 'id', [id]) : [];
  if (!branchId || officer?.role !== 'admin' || !officer.active) {
    throw new Error(`${username} is not an active administrator. Name one with --as.`);
  }
  const branch = await selectBranch(db, branchId);

  function dateOf(option: string, typed: string | undefined) {
    const date = typed === undefined ? undefined : parseTypedDate(typed, branch.country);
    if (date?.ok === false) throw new Error(problemText({...date.problem, field: option}));
    return date?.value;
  }

  const caller: Caller = {id, branchId, role: officer.role, active: true};
  return {caller, branch, dateOf};
}
