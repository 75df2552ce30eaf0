import type {Proofs} from '@field/core/protocol/sync';
import {proofIdOf} from '@field/core/protocol/recovery';
import type {BranchRow, Db} from '../store/tables';
import type {Caller} from '../auth/caller';
import {type Heads, type LoggedPush, prove} from './proofs';

/** In the evening rush many are on their way at once, and a reply must stay small. */
const PROOFS_PER_REPLY = 8;

export const headsOf = (branch: BranchRow): Heads => JSON.parse(branch.heads);

export async function moveHead(db: Db, branch: BranchRow, epoch: string, head: Heads[string]) {
  const heads = JSON.stringify({...headsOf(branch), [epoch]: head});
  await db.updateTable('branch').set({heads}).where('id', '=', branch.id).execute();
  return {...branch, heads};
}

/** Gives a push the next place in the branch's order, and a proof. Returns the branch as it now is. */
export async function logPush(
  db: Db,
  branch: BranchRow,
  taken: Omit<LoggedPush, 'epoch' | 'number' | 'after'>,
): Promise<BranchRow> {
  const {id: branchId, epoch, seq} = branch;
  const after = headsOf(branch);
  const [number, officerId] = [(after[epoch]?.number ?? 0) + 1, taken.caller.id];
  const proof = prove(branch, {kind: 'push', push: {...taken, epoch, number, after}});
  await db
    .insertInto('undeliveredProof')
    .values({branchId, id: proofIdOf(proof), officerId, seq, proof})
    .execute();
  return moveHead(db, branch, epoch, {number, officerId});
}

/**
 * What a reply gives a phone to keep. Others' proofs come too, until a phone has them: one whose
 * reply was lost would otherwise leave a gap in the order that nobody could fill.
 */
export async function proofsFor(db: Db, branch: BranchRow, caller: Caller): Promise<Proofs> {
  const undelivered = await db
    .selectFrom('undeliveredProof')
    .select('proof')
    .where('branchId', '=', branch.id)
    .orderBy(eb => eb('officerId', '=', caller.id), 'desc')
    .orderBy('seq', 'desc')
    .limit(PROOFS_PER_REPLY)
    .execute();
  return {
    checkpoint: prove(branch, {kind: 'checkpoint', officerId: caller.id, heads: headsOf(branch)}),
    proofs: undelivered.map(({proof}) => proof),
  };
}

export async function noteDelivered(db: Db, branchId: string, proofIds: string[]) {
  await db
    .deleteFrom('undeliveredProof')
    .where('branchId', '=', branchId)
    .where('id', 'in', proofIds)
    .execute();
}
