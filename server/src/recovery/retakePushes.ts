import type {EntityName, Records} from '@field/core/records/record';
import {branchOf, withBranchLock} from '../store/branches';
import {selectRows} from '../store/records';
import type {BranchRow, Db} from '../store/tables';
import {applyPush} from '../sync/applyPush';
import {LoadedBook} from '../store/loadedBook';
import {readItem} from '../sync/readChanges';
import {awaitedPushesOf, headsAhead, pushIn, unitsIn} from './awaitedPushes';
import type {LoggedPush} from './proofs';
import {moveHead} from './pushLog';
import type {AwaitedPushRow} from './tables';
import {replacedDigest, unitDigest} from './unitDigests';

/** A deactivation comes back ahead of its turn, and must not refuse the work that preceded it. */
class BookBeforeDeactivations extends LoadedBook {
  override peek<Name extends EntityName>(entity: Name, id: string): Records[Name] | undefined {
    const record = super.peek(entity, id);
    return record && entity === 'officer' ? {...record, active: true} : record;
  }
}

/**
 * Gives each unit the verdict that it had, at the time that it had it. One that no longer fits the
 * records gets no answer, so its phone sends it as new work and shows what stands in its way.
 */
async function retake(db: Db, branch: BranchRow, push: LoggedPush, row: AwaitedPushRow) {
  const {units, receivedAt, serverChanges} = push;
  const caller = {...push.caller, branchId: branch.id};
  if ((await selectRows(db, branch.id, 'officer', 'id', [caller.id])).length === 0) return;
  const returned = unitsIn(row);
  const items = units
    .flatMap(({digest}) => returned[digest] ?? [])
    .map(raw => readItem(raw, branchOf(branch), receivedAt));
  const logged = new Map(units.map(unit => [unit.digest, unit]));
  await applyPush(db, branch, caller, items, receivedAt, {
    isTrusted: true,
    loaded: new BookBeforeDeactivations(db, branch.id),
    earlierVerdictOn(unit, book) {
      const {isHeld, replaced} = logged.get(unitDigest(branch, unit)) ?? {};
      if (isHeld) return 'held';
      return replaced === replacedDigest(branch, unit, book) ? 'applied' : 'void';
    },
  });
  for (const {change} of serverChanges ? items : []) {
    await db
      .insertInto('awaitedFile')
      .values({branchId: branch.id, documentId: change?.recordId ?? '', officerId: caller.id})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** The first awaited push of each epoch, oldest first. */
async function nextInLine(db: Db, branchId: string) {
  const awaited = awaitedPushesOf(db, branchId);
  const rows: AwaitedPushRow[] = [];
  for (const {epoch} of await awaited.select('epoch').distinct().execute()) {
    const first = awaited.selectAll().where('epoch', '=', epoch).orderBy('number').limit(1);
    rows.push(await first.executeTakeFirstOrThrow());
  }
  return rows
    .map(row => ({row, push: pushIn(row)}))
    .sort((a, b) => (a.push?.receivedAt ?? 0) - (b.push?.receivedAt ?? 0));
}

/** Phones' new work waits for as long as any push is awaited. */
export async function noteRecovering(db: Db, branchId: string) {
  const awaited = await awaitedPushesOf(db, branchId).select('number').limit(1).execute();
  const isRecovering = awaited.length > 0 ? 1 : 0;
  await db.updateTable('branch').set({isRecovering}).where('id', '=', branchId).execute();
}

const retakeNext = (database: Db, branchId: string, skipsGaps: boolean) =>
  withBranchLock(database, branchId, async (db, branch) => {
    const inLine = await nextInLine(db, branchId);
    const ready = inLine.find(
      ({row, push}) => push && row.isWhole && headsAhead(push.after, branch).length === 0,
    );
    const {row, push} = ready ?? (skipsGaps ? inLine[0] : undefined) ?? {};
    if (!row) return undefined;
    const {epoch, number, officerId} = row;
    if (push) await retake(db, branch, push, row);
    await moveHead(db, branch, epoch, {number, officerId});
    await db
      .deleteFrom('awaitedPush')
      .where(eb => eb.and({branchId, epoch, number}))
      .execute();
    await noteRecovering(db, branchId);
    return Object.values(unitsIn(row)).flat();
  });

/**
 * Takes the awaited pushes again in their first order, each in a transaction of its own. It stops
 * at one that has not returned, unless it `skipsGaps`. Returns their changes.
 */
export async function retakePushes(db: Db, branchId: string, {skipsGaps = false} = {}) {
  const retaken: unknown[][] = [];
  for (;;) {
    const changes = await retakeNext(db, branchId, skipsGaps);
    if (!changes) return retaken.flat();
    retaken.push(changes);
  }
}
