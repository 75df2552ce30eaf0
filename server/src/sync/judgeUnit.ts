import type {Branch} from '@field/core/branch/branch';
import {type AppliedStep, applyChange, checkUnit} from '@field/core/records/apply';
import {Book} from '@field/core/records/book';
import {type Conflict, type Result, toRow} from '@field/core/protocol/sync';
import type {ConflictCode} from '@field/core/records/change';
import {checkRights, replacesOnlyWhatWasSeen} from '@field/core/protocol/payload';
import type {Context, Refusal} from '@field/core/records/entity';
import type {AnyRecord, EntityName, Fields} from '@field/core/records/record';
import {referencesIn} from '@field/core/records/entity';
import {enterCash} from '@field/core/cash/enterCash';
import {duplicateBehind, formerOwnerOf} from '@field/core/clients/merge';
import {entityOf} from '@field/core/entities';
import {isUnsubmittedSheet, type UnitKind} from '@field/core/review/heldChanges';
import {checkCanHold, holdUnit, leftCashInReview} from '@field/core/review/hold';
import {releaseApplied} from '@field/core/review/release';
import {dayOf} from '@field/core/values/dates';
import type {Author} from '../store/columns';
import type {Caller} from '../auth/caller';
import type {Reach, ReachOf} from '../auth/reach';
import type {TimedChange} from './readChanges';
import {rejected} from './results';
import {seededIds} from './seededIds';

export type Unit = [TimedChange, ...TimedChange[]];

export type PushContext = {
  caller: Caller;
  branch: Branch;
  receivedAt: number;
  reachOf: ReachOf;
  authorOf(entity: EntityName, id: string): Author | undefined;
  /** The server made these changes itself, so a role's rights do not limit them. */
  isTrusted: boolean;
};

/** A change that took effect, and the officer whose work it is. */
export type AuthoredStep = {step: AppliedStep; officerId: string};

export type Verdict =
  | {failure: Result}
  | {
      failure?: undefined;
      results: Result[];
      writes: Book;
      authored: AuthoredStep[];
      isHeld: boolean;
    };

function reachOfChange(change: TimedChange, book: Book, pushContext: PushContext): Reach {
  const {entity, recordId, payload} = change;
  const formerOwner = formerOwnerOf(change, book);
  const hadRecord = formerOwner && pushContext.reachOf(book, 'client', formerOwner) !== 'never';
  let worst: Reach = 'now';
  for (const to of [
    ...(hadRecord ? [] : [{entity, id: recordId, isLoose: false}]),
    ...referencesIn(entityOf(entity), payload),
  ]) {
    const record = book.peek(to.entity, to.id);
    const reach = record ? pushContext.reachOf(book, to.entity, record) : 'now';
    if (reach === 'never') return reach;
    // Review could only dismiss a placement in a group that has left. The officer can correct it.
    const isPlacement = entity === 'client' && to.entity === 'group';
    if (reach === 'former' && !to.isLoose && !isPlacement) worst = reach;
  }
  return worst;
}

function conflict(
  {id, entity}: TimedChange,
  code: ConflictCode,
  record: AnyRecord | undefined,
  pushContext: PushContext,
): Conflict {
  const author = record && pushContext.authorOf(entity, record.id);
  const shown = record && {
    record: toRow(entity, record),
    by: author?.changedBy,
    at: author?.changedAt,
  };
  return {id, status: 'conflict', code, ...shown};
}

function checkVersion(
  change: TimedChange,
  book: Book,
  pushContext: PushContext,
): Result | undefined {
  const {id, entity, recordId, op, baseVersion} = change;
  const current: AnyRecord | undefined = book.peek(entity, recordId);
  if (!current) return op === 'update' ? rejected(id, {code: 'notFound'}) : undefined;
  if (op === 'delete' && current.deleted) return undefined;
  const isCurrent = baseVersion === current.version && replacesOnlyWhatWasSeen(change, current);
  if (op !== 'create' && isCurrent) return undefined;
  return conflict(change, current.deleted ? 'deleted' : 'version', current, pushContext);
}

function failureOf(
  change: TimedChange,
  {rival, ...problem}: Refusal,
  book: Book,
  pushContext: PushContext,
) {
  const {duplicateCode} = entityOf(change.entity);
  if (!rival || !duplicateCode) return rejected(change.id, problem);
  const isVisible = pushContext.reachOf(book, change.entity, rival) === 'now';
  return conflict(change, duplicateCode, isVisible ? rival : undefined, pushContext);
}

function resultOf(
  change: TimedChange,
  version: number,
  book: Book,
  pushContext: PushContext,
): Result {
  const {id, entity, recordId} = change;
  const {duplicateCode} = entityOf(entity);
  const {mergedInto}: Fields = book.peek(entity, recordId) ?? {};
  if (duplicateCode && typeof mergedInto === 'string')
    return conflict(change, duplicateCode, book.get(entity, mergedInto), pushContext);
  return {id, status: 'ok', version, ...(leftCashInReview(change, book) && {review: true})};
}

function apply(unit: Unit, context: Context, pushContext: PushContext): Verdict {
  const {book} = context;
  const steps: AppliedStep[] = [];
  const versions: number[] = [];
  for (const change of unit) {
    const failure = checkVersion(change, book, pushContext);
    if (failure) return {failure};
    const step = applyChange(change, context);
    if (step) steps.push(step);
    versions.push(book.peek(change.entity, change.recordId)?.version ?? 0);
  }
  const refused = checkUnit(steps, context);
  if (refused) {
    const change = {...refused.change, at: context.at};
    return {failure: failureOf(change, refused.refusal, book, pushContext)};
  }
  const authored = steps.map(step => ({step, officerId: pushContext.caller.id}));
  const {released, refused: stopped} = releaseApplied(unit, context, seededIds);
  if (stopped) return {failure: rejected(stopped.change.id, stopped.problem)};
  authored.push(...released);
  const results = unit.map((change, index) =>
    resultOf(change, versions[index] ?? 0, book, pushContext),
  );
  return {results, writes: book, authored, isHeld: false};
}

function whyHeld(unit: Unit, {isLost, active}: Caller): UnitKind {
  if (!active) return isLost ? 'lostPhone' : 'deactivated';
  return unit.some(isUnsubmittedSheet) ? 'notSubmitted' : 'leftBehind';
}

function hold(unit: Unit, context: Context, {caller}: PushContext): Verdict {
  holdUnit(whyHeld(unit, caller), unit, context);
  const results = unit.map(({id, baseVersion}): Result => {
    return {id, status: 'ok', version: baseVersion + 1, review: true};
  });
  return {results, writes: context.book, authored: [], isHeld: true};
}

/** Decides one unit, writing only to a layer of its own. */
export function judgeUnit(
  unit: Unit,
  followsHeld: boolean,
  before: Book,
  pushContext: PushContext,
): Verdict {
  const {caller, branch, receivedAt} = pushContext;
  let mustHold = followsHeld || !caller.active || unit.some(isUnsubmittedSheet);
  for (const change of unit) {
    const reach = reachOfChange(change, before, pushContext);
    if (reach === 'never') return {failure: rejected(change.id, {code: 'notFound'})};
    const current = before.peek(change.entity, change.recordId);
    const problem = pushContext.isTrusted ? undefined : checkRights(change, caller.role, current);
    if (problem) return {failure: rejected(change.id, problem)};
    mustHold ||= reach === 'former' || duplicateBehind(change, before) !== undefined;
  }
  const unfit = checkCanHold(unit, mustHold, before);
  if (unfit) return {failure: rejected(unfit.change.id, unfit.problem)};
  const {at} = unit[0];
  const today = dayOf(at, branch.timeZone);
  const book = new Book(before);
  const context = {book, branch, actor: caller, at, today, receivedAt, onServer: true};
  const verdict = (mustHold ? hold : apply)(unit, context, pushContext);
  if (!verdict.failure) enterCash(unit, before, context, seededIds);
  return verdict;
}
