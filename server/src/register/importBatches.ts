import {latenessIn} from '@field/core/lending/lateness';
import {isProblemCode} from '@field/core/problems/texts';
import type {Result} from '@field/core/protocol/sync';
import type {IndexName} from '@field/core/records/book';
import {stemOf} from '@field/core/records/ids';
import type {EntityName} from '@field/core/records/record';
import {holdersOf} from '@field/core/register/knownMember';
import type {Member} from '@field/core/register/member';
import {
  changesOf,
  type Plan,
  planMember,
  type PlanSetting,
  problemAt,
} from '@field/core/register/plan';
import type {Note, RegisterProblem} from '@field/core/register/texts';
import {totalsOf} from '@field/core/register/totals';
import type {ImportTotals} from '@field/core/register/wire';
import {dayOf} from '@field/core/values/dates';
import {uniqBy} from 'es-toolkit/array/uniqBy';
import type {Caller} from '../auth/caller';
import {giveWay} from '../jobs/giveWay';
import {withBranchLock} from '../store/branches';
import {LoadedBook} from '../store/loadedBook';
import type {Db} from '../store/tables';
import {applyPush} from '../sync/applyPush';
import {judgePush} from '../sync/judgePush';
import {readItem} from '../sync/readChanges';

/** Small enough that a phone's push waits only a moment for the branch's lock. */
export const MEMBERS_PER_BATCH = 200;

export type ImportRun = PlanSetting & {db: Db; caller: Caller; now: number};

/** Without `adds`, there is nothing to write. */
export type Outcome = {
  member: Member;
  unit?: string;
  adds?: ImportTotals;
  notes: Note[];
  problem?: RegisterProblem;
};

/**
 * A member's records share the stem of the client's id. Once that client is seen to be absent, so is
 * all that has or names the stem, which spares most queries and a second run of the rules.
 */
class ImportBook extends LoadedBook {
  private readonly newStems = new Set<string>();

  async lookUp(plans: Plan[]) {
    const absent = await this.readFully(() =>
      plans.flatMap(({member, own: [first]}) => {
        holdersOf(member, this);
        for (const {product} of member.loans) this.peek('loanProduct', product.id);
        return first?.entity === 'client' && !this.peek('client', first.recordId) ? first : [];
      }),
    );
    for (const {recordId} of absent) this.newStems.add(stemOf(recordId));
  }

  override peek<Name extends EntityName>(entity: Name, id: string) {
    return this.newStems.has(stemOf(id)) ? undefined : super.peek(entity, id);
  }

  override find<Name extends EntityName>(entity: Name, index: IndexName<Name>, key: string) {
    return this.newStems.has(stemOf(key)) ? [] : super.find(entity, index, key);
  }
}

async function planBatch(members: Member[], run: ImportRun) {
  const book = new ImportBook(run.db, run.branch.id);
  const plans = await book.readFully(() => members.map(member => planMember(member, book, run)));
  const places = uniqBy(
    plans.flatMap(plan => plan.places),
    step => step.recordId,
  );
  const units = [...places.map(step => [step]), ...plans.map(plan => plan.own)];
  const items = units.flatMap(changesOf).map(change => readItem(change, run.branch, run.now));
  return {book, plans, items};
}

function refusalsIn(results: Result[]): (plan: Plan) => RegisterProblem | undefined {
  const failures = results
    .filter(result => result.status !== 'ok')
    .filter(({code}) => code !== 'waiting');
  const byId = new Map(failures.map(failure => [failure.id, failure]));
  return ({member, places, own, problem}) => {
    const steps = byId.size > 0 ? [...places, ...own] : [];
    for (const [index, {id}] of changesOf(steps).entries()) {
      const [step, failure] = [steps[index], byId.get(id)];
      if (!step || !failure) continue;
      const code = isProblemCode(failure.code) ? failure.code : 'alreadySaved';
      return problemAt(member, step, {...failure, code});
    }
    return problem;
  };
}

/**
 * Judges members by the rules of a push, and writes nothing. `counted` gathers the new centers and
 * groups, which later batches plan again.
 */
export async function judgeBatch(
  members: Member[],
  run: ImportRun,
  counted: Set<string>,
): Promise<Outcome[]> {
  const {caller, branch, now} = run;
  const {book, plans, items} = await planBatch(members, run);
  await book.lookUp(plans);
  const context = {
    caller,
    branch,
    receivedAt: now,
    isTrusted: true,
    reachOf: () => 'now' as const,
    authorOf: () => undefined,
  };
  const {results, written} = await book.readFully(() =>
    judgePush(items, new Map(), book, context, {}),
  );
  const refusalOf = refusalsIn(results);
  const judged = plans.map(plan => {
    const problem = refusalOf(plan);
    const places = problem ? [] : plan.places.filter(({recordId}) => !counted.has(recordId));
    for (const {recordId} of places) counted.add(recordId);
    return {...plan, places, problem};
  });
  return book.readFully(() => {
    const latenessOf = latenessIn(written, dayOf(now, branch.timeZone));
    return judged.map(({member, places, own, notes, problem}): Outcome => {
      if (problem) return {member, notes: [], problem};
      if (own.length === 0) return {member, notes};
      const unverified = own
        .filter(
          ({entity, recordId}) =>
            entity === 'identifier' && written.get(entity, recordId)?.unverified,
        )
        .map((): Note => ({code: 'unverifiedId', row: member.rows[0]}));
      const adds = totalsOf([...places, ...own], written, latenessOf);
      return {member, unit: own[0]?.recordId, adds, notes: [...notes, ...unverified]};
    });
  });
}

/** Pushes judged members in one transaction. The branch may have changed since, and so may outcomes. */
export async function writeBatch(judged: Outcome[], run: ImportRun): Promise<Outcome[]> {
  const {db, caller, now} = run;
  // Planned before the lock is taken, which leaves phones their turn between two batches.
  const members = judged.map(({member}) => member);
  const [, {plans, items}] = await Promise.all([giveWay(), planBatch(members, run)]);
  const {results, taken} = await withBranchLock(
    db,
    caller.branchId,
    async (transaction, locked) => {
      const loaded = new ImportBook(transaction, locked.id);
      await loaded.lookUp(plans);
      return applyPush(transaction, locked, caller, items, now, {isTrusted: true, loaded});
    },
  );
  const refusalOf = refusalsIn(results);
  const takenUnits = new Set(taken.map(({unit}) => unit[0]?.unit));
  return judged.map((outcome, index) => {
    const plan = plans[index];
    if (!plan || takenUnits.has(plan.own[0]?.recordId)) return outcome;
    return {member: plan.member, notes: plan.notes, problem: refusalOf(plan)};
  });
}
