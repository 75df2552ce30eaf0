import type {Branch} from '@field/core/branch';
import {type AppliedStep, applyChange, checkUnit} from '@field/core/changes/apply';
import {Book} from '@field/core/changes/book';
import {type Conflict, type ConflictCode, type Result, toRow} from '@field/core/changes/change';
import {checkRights, replacesOnlyWhatWasSeen} from '@field/core/changes/payload';
import type {Context, Refusal} from '@field/core/entities/entity';
import type {AnyRecord, EntityName, Fields} from '@field/core/entities/records';
import {referencesIn} from '@field/core/entities/entity';
import {entityOf} from '@field/core/entities/registry';
import {checkCanHold, holdUnit, leftCashInReview} from '@field/core/review/hold';
import {releaseApplied} from '@field/core/review/release';
import {dayOf} from '@field/core/values/dates';
import type {Author} from '../store/columns';
import type {Caller} from './caller';
import type {Reach, ReachOf} from './reach';
import type {TimedChange} from './readChanges';
import {rejected} from './results';
import {seededIds} from './seededIds';

export type Unit = [TimedChange, ...TimedChange[]];

export type Court = {
  caller: Caller;
  branch: Branch;
  receivedAt: number;
  reachOf: ReachOf;
  authorOf(entity: EntityName, id: string): Author | undefined;
  /** The server made these changes itself, so a role's rights do not limit them. */
  isTrusted: boolean;
};

/** A change that took effect, and the officer whose work it is. */
export type Credited = {step: AppliedStep; officerId: string};

export type Verdict =
  | {failure: Result}
  | {failure?: undefined; results: Result[]; writes: Book; credited: Credited[]; isHeld: boolean};

function reachOfChange({entity, recordId, payload}: TimedChange, book: Book, court: Court): Reach {
  let worst: Reach = 'now';
  for (const to of [
    {entity, id: recordId, isLoose: false},
    ...referencesIn(entityOf(entity), payload),
  ]) {
    const record = book.peek(to.entity, to.id);
    const reach = record ? court.reachOf(book, to.entity, record) : 'now';
    if (reach === 'never') return reach;
    if (reach === 'former' && !to.isLoose) worst = reach;
  }
  return worst;
}

function conflict(
  {id, entity}: TimedChange,
  code: ConflictCode,
  record: AnyRecord | undefined,
  court: Court,
): Conflict {
  const author = record && court.authorOf(entity, record.id);
  const shown = record && {
    record: toRow(entity, record),
    by: author?.changedBy,
    at: author?.changedAt,
  };
  return {id, status: 'conflict', code, ...shown};
}

function checkVersion(change: TimedChange, book: Book, court: Court): Result | undefined {
  const {id, entity, recordId, op, baseVersion} = change;
  const current: AnyRecord | undefined = book.peek(entity, recordId);
  if (!current) return op === 'update' ? rejected(id, {code: 'notFound'}) : undefined;
  if (op === 'delete' && current.deleted) return undefined;
  const isCurrent = baseVersion === current.version && replacesOnlyWhatWasSeen(change, current);
  if (op !== 'create' && isCurrent) return undefined;
  return conflict(change, current.deleted ? 'deleted' : 'version', current, court);
}

function failureOf(change: TimedChange, {rival, ...problem}: Refusal, book: Book, court: Court) {
  const {duplicateCode} = entityOf(change.entity);
  if (!rival || !duplicateCode) return rejected(change.id, problem);
  const isHers = court.reachOf(book, change.entity, rival) === 'now';
  return conflict(change, duplicateCode, isHers ? rival : undefined, court);
}

function resultOf(change: TimedChange, version: number, book: Book, court: Court): Result {
  const {id, entity, recordId} = change;
  const {duplicateCode} = entityOf(entity);
  const {mergedInto}: Fields = book.peek(entity, recordId) ?? {};
  if (duplicateCode && typeof mergedInto === 'string')
    return conflict(change, duplicateCode, book.get(entity, mergedInto), court);
  return {id, status: 'ok', version, ...(leftCashInReview(change, book) && {review: true})};
}

function apply(unit: Unit, context: Context, court: Court): Verdict {
  const {book} = context;
  const steps: AppliedStep[] = [];
  const versions: number[] = [];
  for (const change of unit) {
    const failure = checkVersion(change, book, court);
    if (failure) return {failure};
    const step = applyChange(change, context);
    if (step) steps.push(step);
    versions.push(book.peek(change.entity, change.recordId)?.version ?? 0);
  }
  const refused = checkUnit(steps, context);
  if (refused) {
    const change = {...refused.change, at: context.at};
    return {failure: failureOf(change, refused.refusal, book, court)};
  }
  const credited = steps.map(step => ({step, officerId: court.caller.id}));
  const {released, refused: stopped} = releaseApplied(unit, context, seededIds);
  if (stopped) return {failure: rejected(stopped.change.id, stopped.problem)};
  credited.push(...released);
  const results = unit.map((change, index) => resultOf(change, versions[index] ?? 0, book, court));
  return {results, writes: book, credited, isHeld: false};
}

function hold(unit: Unit, context: Context, {caller}: Court): Verdict {
  holdUnit(caller.active ? 'leftBehind' : 'deactivated', unit, context);
  const results = unit.map(({id, baseVersion}): Result => {
    return {id, status: 'ok', version: baseVersion + 1, review: true};
  });
  return {results, writes: context.book, credited: [], isHeld: true};
}

/** Decides one unit, writing only to a layer of its own. */
export function judgeUnit(unit: Unit, followsHeld: boolean, before: Book, court: Court): Verdict {
  const {caller, branch, receivedAt} = court;
  let mustHold = followsHeld || !caller.active;
  for (const change of unit) {
    const reach = reachOfChange(change, before, court);
    if (reach === 'never') return {failure: rejected(change.id, {code: 'notFound'})};
    const current = before.peek(change.entity, change.recordId);
    const problem = court.isTrusted ? undefined : checkRights(change, caller.role, current);
    if (problem) return {failure: rejected(change.id, problem)};
    mustHold ||= reach === 'former';
  }
  const unfit = checkCanHold(unit, mustHold, before);
  if (unfit) return {failure: rejected(unfit.change.id, unfit.problem)};
  const {at} = unit[0];
  const today = dayOf(at, branch.timeZone);
  const book = new Book(before);
  const context = {book, branch, actor: caller, at, today, receivedAt, onServer: true};
  return (mustHold ? hold : apply)(unit, context, court);
}
