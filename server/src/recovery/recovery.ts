import type {Change} from '@field/core/records/change';
import type {RecoveryReply, RecoveryRequest, RecoveryStanding} from '@field/core/protocol/recovery';
import {sumAmounts} from '@field/core/values/money';
import {findBranch, withBranchLock} from '../store/branches';
import type {Db} from '../store/tables';
import {loadAnswers} from '../sync/answers';
import type {Caller} from '../auth/caller';
import {
  awaitedPushesOf,
  awaitHeads,
  awaitPush,
  keepReturnedUnits,
  unitsIn,
  wantedPushesOf,
} from './awaitedPushes';
import {restoreOfficers} from './officerProofs';
import {branchIdOf, statementIn} from './proofs';
import {noteRecovering, retakePushes} from './retakePushes';

/** The officer whom a checkpoint was given to. */
export type Holder = Pick<Caller, 'id' | 'branchId'>;

export async function holderOf(db: Db, checkpoint: string): Promise<Holder | undefined> {
  const branch = await findBranch(db, branchIdOf(checkpoint));
  const statement = branch && statementIn(branch, checkpoint);
  if (!branch || statement?.kind !== 'checkpoint') return undefined;
  return {id: statement.officerId, branchId: branch.id};
}

const keepReturned = (database: Db, holder: Holder, {proofs = [], changes = []}: RecoveryRequest) =>
  withBranchLock(database, holder.branchId, async (db, branch) => {
    for (const statement of proofs.map(proof => statementIn(branch, proof))) {
      if (statement?.kind === 'push') await awaitPush(db, branch, statement.push);
      if (statement?.kind === 'checkpoint') await awaitHeads(db, branch, statement.heads);
      if (statement?.kind === 'officers') await restoreOfficers(db, branch, statement.officers);
    }
    await keepReturnedUnits(db, branch, holder.id, changes);
    await noteRecovering(db, branch.id);
  });

/** Takes what a phone has kept, and applies all whose turn has come. Returns those changes. */
export async function handIn(db: Db, holder: Holder, request: RecoveryRequest) {
  const {branchId} = holder;
  if (request.proofs ?? request.changes) await keepReturned(db, holder, request);
  return (await findBranch(db, branchId))?.isRecovering ? retakePushes(db, branchId) : [];
}

export async function stillLacking(
  db: Db,
  holder: Holder,
  {sentIds = []}: RecoveryRequest,
): Promise<RecoveryReply> {
  const {id: officerId, branchId} = holder;
  const {epoch = '', isRecovering} = (await findBranch(db, branchId)) ?? {};
  const answers = await loadAnswers(db, holder, sentIds);
  const wanted = wantedPushesOf(db, branchId, officerId).select(['epoch', 'number']);
  const files = db
    .selectFrom('awaitedFile')
    .select('documentId')
    .where(eb => eb.and({branchId, officerId}));
  return {
    epoch,
    isRecovering: isRecovering === 1,
    wantedPushes: (await wanted.execute()).map(row => `${row.epoch}.${row.number}`),
    lackingIds: sentIds.filter(id => !answers.has(id)),
    lackingFiles: (await files.execute()).map(({documentId}) => documentId),
  };
}

export async function noteFileReturned(db: Db, branchId: string, documentId: string) {
  await db
    .deleteFrom('awaitedFile')
    .where(eb => eb.and({branchId, documentId}))
    .execute();
}

const cashIn = ({payload}: Change) =>
  payload && 'collectedAmount' in payload
    ? sumAmounts([Number(payload.collectedAmount), Number(payload.savingsAmount ?? 0)])
    : 0;

export async function recoveryStanding(db: Db, branchId: string): Promise<RecoveryStanding> {
  const rows = await awaitedPushesOf(db, branchId).selectAll().orderBy('number').execute();
  const officersOf = (some: typeof rows) => [...new Set(some.map(row => row.officerId))];
  const waiting = officersOf(rows).map(officerId => {
    const own = rows.filter(row => row.officerId === officerId);
    const units = own.flatMap(row => Object.values(unitsIn(row))) as Change[][];
    return {officerId, saves: units.length, cash: sumAmounts(units.flat().map(cashIn))};
  });
  return {
    awaitedOfficerIds: officersOf(rows.filter(row => !row.isWhole)),
    waiting: waiting.filter(({saves}) => saves > 0),
  };
}
