import type {Row} from '@field/core/protocol/sync';
import {KEEP_DAYS} from '@field/core/protocol/recovery';
import type {Officer} from '@field/core/branch/officer';
import {DAY_MS} from '@field/core/values/dates';
import {type Author, fromColumns} from '../store/columns';
import {selectRows} from '../store/records';
import type {BranchRow, Db} from '../store/tables';
import {saveOfficer} from '../auth/saveOfficer';
import {prove} from './proofs';

/** Officers are changed online, so every phone that pulls such a change keeps a proof of it. */
export async function proofOfOfficers(db: Db, branch: BranchRow, pulled: Row[], now: number) {
  const ids = pulled.filter(({entity}) => entity === 'officer').map(({id}) => id);
  const officers = (await selectRows(db, branch.id, 'officer', 'id', ids))
    .filter(({changedAt}) => changedAt > now - KEEP_DAYS * DAY_MS)
    .map(row => {
      const {changedBy, changedAt} = row;
      return {...(fromColumns('officer', row) as Officer), changedBy, changedAt};
    });
  return officers.length > 0 ? [prove(branch, {kind: 'officers', officers})] : [];
}

/** These wait for no earlier work, so that a deactivated officer is shut out again at once. */
export async function restoreOfficers(db: Db, branch: BranchRow, officers: (Officer & Author)[]) {
  for (const {changedBy, changedAt, ...officer} of officers) {
    const [stored] = await selectRows(db, branch.id, 'officer', 'id', [officer.id]);
    const lead = stored ? changedAt - stored.changedAt || officer.version - stored.version : 1;
    if (lead > 0) await saveOfficer(db, branch, officer, {changedBy, changedAt});
  }
}
