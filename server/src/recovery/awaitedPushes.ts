import {branchOf} from '../store/branches';
import type {BranchRow, Db} from '../store/tables';
import {readItem, unitsOf} from '../sync/readChanges';
import type {Heads, LoggedPush} from './proofs';
import {headsOf} from './pushLog';
import type {AwaitedPushRow} from './tables';
import {unitDigest} from './unitDigests';

type ReturnedUnits = Record<string, unknown[]>;

export const pushIn = ({push}: AwaitedPushRow): LoggedPush | undefined =>
  push === null ? undefined : JSON.parse(push);

export const unitsIn = (row: AwaitedPushRow): ReturnedUnits => JSON.parse(row.returnedUnits);

export const awaitedPushesOf = (db: Db, branchId: string) =>
  db.selectFrom('awaitedPush').where('branchId', '=', branchId);

/** Those whose proof has returned, and not all of whose changes. */
export const wantedPushesOf = (db: Db, branchId: string, officerId: string) =>
  awaitedPushesOf(db, branchId)
    .where('officerId', '=', officerId)
    .where('push', 'is not', null)
    .where('isWhole', '=', 0);

/** Those of the heads that the branch has not reached. */
export function headsAhead(heads: Heads, branch: BranchRow) {
  const reached = headsOf(branch);
  return Object.entries(heads).filter(
    ([epoch, {number}]) => number > (reached[epoch]?.number ?? 0),
  );
}

function byDigest(branch: BranchRow, changes: readonly unknown[]): ReturnedUnits {
  const units = unitsOf(changes.map(raw => readItem(raw, branchOf(branch), 0)));
  return Object.fromEntries(
    units.map(unit => [
      unitDigest(branch, unit),
      unit.map(({sent}) => ({...sent, former: undefined})),
    ]),
  );
}

/** Notes that the branch had once come this far. */
export async function awaitHeads(db: Db, branch: BranchRow, heads: Heads) {
  for (const [epoch, head] of headsAhead(heads, branch)) {
    await db
      .insertInto('awaitedPush')
      .values({branchId: branch.id, epoch, ...head, push: null, returnedUnits: '{}', isWhole: 0})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export async function awaitPush(db: Db, branch: BranchRow, push: LoggedPush) {
  const {epoch, number, caller, serverChanges} = push;
  const head = {number, officerId: caller.id};
  if (headsAhead({[epoch]: head}, branch).length === 0) return;
  await awaitHeads(db, branch, push.after);
  const known = {
    push: JSON.stringify(push),
    returnedUnits: JSON.stringify(byDigest(branch, serverChanges ?? [])),
    isWhole: serverChanges ? 1 : 0,
  } as const;
  await db
    .insertInto('awaitedPush')
    .values({branchId: branch.id, epoch, ...head, ...known})
    .onConflict(conflict =>
      conflict
        .columns(['branchId', 'epoch', 'number'])
        .doUpdateSet(known)
        .where('awaitedPush.push', 'is', null),
    )
    .execute();
}

/** Keeps those of an officer's units that an awaited push vouches for, exactly as they are. */
export async function keepReturnedUnits(
  db: Db,
  branch: BranchRow,
  officerId: string,
  changes: readonly unknown[],
) {
  if (changes.length === 0) return;
  const offered = byDigest(branch, changes);
  for (const row of await wantedPushesOf(db, branch.id, officerId).selectAll().execute()) {
    const returned = unitsIn(row);
    const lacking = pushIn(row)?.units.filter(({digest}) => !returned[digest]) ?? [];
    const found = lacking.filter(({digest}) => offered[digest]);
    if (found.length === 0) continue;
    const added = Object.fromEntries(found.map(({digest}) => [digest, offered[digest]]));
    await db
      .updateTable('awaitedPush')
      .set({
        returnedUnits: JSON.stringify({...returned, ...added}),
        isWhole: found.length === lacking.length ? 1 : 0,
      })
      .where(eb => eb.and({branchId: branch.id, epoch: row.epoch, number: row.number}))
      .execute();
  }
}
