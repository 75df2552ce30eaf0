import {type AppliedStep, applyChange, checkUnit} from '@field/core/records/apply';
import {Book} from '@field/core/records/book';
import {type Change, SYNC_LIMITS} from '@field/core/records/change';
import {ownershipOf} from '@field/core/ownership';
import type {NewId} from '@field/core/records/ids';
import {changedFields, checkRights, formerValues, parsePayload} from '@field/core/protocol/payload';
import type {Context, Refusal} from '@field/core/records/entity';
import type {AnyRecord, EntityName, Fields} from '@field/core/records/record';
import {entityOf} from '@field/core/entities';
import type {SheetDraft} from '@field/core/collections/sheetDraft';
import type {PendingChange, Subject} from './pendingChange';
import type {Edit} from './edits';
import {withAfter} from './dependencies';
import {contextOn, type Owner, type View} from './replay';
import {withFormerValues} from './requeue';

export type SaveProblem = Refusal & {
  entity?: EntityName;
  recordId?: string;
  /** With `changedMeanwhile`: the record as it is now, to show and then pass as `reviewed`. */
  current?: AnyRecord;
};

export type Prepared =
  | {problems: SaveProblem[]}
  | {problems?: undefined; writes: Book; pending?: Omit<PendingChange, 'seq'>};

type Setting = {
  view: View;
  owner: Owner;
  at: number;
  newId: NewId;
  hasOldVersions: boolean;
  openSheets?: readonly SheetDraft[];
  historyFrom?: string;
};

const differ = (entity: EntityName, a: AnyRecord, b: AnyRecord) =>
  Object.keys(entityOf(entity).schema.shape).some(field => a[field] !== b[field]);

function checkTarget(
  {op, entity, opened, reviewed}: Edit,
  current?: AnyRecord,
): SaveProblem | undefined {
  if (op === 'create') return current && {code: 'alreadySaved'};
  if (!current) return {code: 'notFound'};
  const seen = reviewed ?? opened;
  return seen && differ(entity, seen, current) ? {code: 'changedMeanwhile', current} : undefined;
}

export function subjectOf({change, record}: AppliedStep, book: Book): Subject {
  const {clientId, centerId} = ownershipOf(book, change.entity, record) ?? {};
  const ownName = change.entity === 'group' || !centerId ? record.name : undefined;
  const name =
    ownName ?? book.get('client', clientId)?.displayName ?? book.get('center', centerId)?.name;
  return {clientId, centerId, name: typeof name === 'string' ? name : undefined};
}

function changeFor(edit: Edit, payload: Fields | null, context: Context, setting: Setting): Change {
  const {entity, recordId, op} = edit;
  const {dependencies} = setting.view;
  const previous = dependencies.latestOf(entity, recordId);
  const baseVersion = context.book.get(entity, recordId)?.version ?? 0;
  const change = {id: setting.newId(), entity, recordId, op, payload, baseVersion, at: context.at};
  return withAfter(change, [previous?.id, ...dependencies.parentsOf(change)]);
}

/** Turns edits into a unit and judges it by the server's rules, on a layer of its own. */
export function prepare(edits: readonly Edit[], setting: Setting): Prepared {
  const {view, owner, at, openSheets, historyFrom} = setting;
  const {changesPerPush: max} = SYNC_LIMITS;
  if (edits.length > max) return {problems: [{code: 'unitTooLarge', params: {max}}]};
  const context = {...contextOn(new Book(view.book), owner, at), openSheets, historyFrom};
  const problems: SaveProblem[] = [];
  const steps: AppliedStep[] = [];

  for (const edit of edits) {
    const {entity, recordId, op} = edit;
    const report = (...found: SaveProblem[]) =>
      problems.push(...found.map(problem => ({...problem, entity, recordId})));
    const current: AnyRecord | undefined = context.book.get(entity, recordId);
    const parsed = parsePayload({entity, op, payload: edit.fields}, owner.branch);
    const misfit = checkTarget(edit, current);
    if (parsed.problems.length > 0 || misfit) {
      report(...parsed.problems, ...(misfit ? [misfit] : []));
      continue;
    }
    let {payload} = parsed;
    if (payload && current) {
      payload = changedFields(changedFields(payload, edit.opened ?? current), current);
      if (Object.keys(payload).length === 0) continue;
    }
    const change = changeFor(edit, payload, context, setting);
    const forbidden = checkRights(change, owner.role, current);
    const step = forbidden ? void report(forbidden) : applyChange(change, context);
    if (step) steps.push(step);
  }
  if (problems.length > 0) return {problems};

  const refused = checkUnit(steps, context);
  if (refused) {
    const {entity, recordId} = refused.change;
    return {problems: [{...refused.refusal, entity, recordId}]};
  }
  const [first] = steps;
  if (!first) return {writes: context.book};
  const unit = steps.length > 1 ? first.change.id : undefined;
  const former = steps.map(
    ({change: {payload}, before}) =>
      (before && payload ? formerValues(payload, before) : before) ?? null,
  );
  const changes = steps.map(({change}) => ({...change, unit}));
  const subject = subjectOf(first, context.book);
  const pending = {changes, former, subject, state: 'queued' as const};
  return {
    writes: context.book,
    pending: setting.hasOldVersions ? withFormerValues(pending) : pending,
  };
}
