import type {Change} from '@field/core/changes/change';
import type {NewId} from '@field/core/changes/ids';
import {parsePayload, updatableFields} from '@field/core/changes/payload';
import type {Fields} from '@field/core/entities/records';
import {type Action, asQueued, dependantsOf, failureOf, isMergedSheet, isWaiting} from './action';
import {withAfter} from './lineage';
import type {SaveProblem} from './prepare';
import {reissue} from './reissue';
import type {Owner} from './replay';

/** What the officer decides about an action that is failed or in conflict. */
export type Decision =
  | {kind: 'keepMine'}
  /** Also "discard": it drops the action and all that builds on it. */
  | {kind: 'keepServer'}
  | {kind: 'retry'}
  /** New values for some fields, by record id. */
  | {kind: 'correct'; fields: Record<string, Fields>};

export type Rewrite = {put?: Action[]; drop?: Action[]; problems?: SaveProblem[]};

type Setting = {actions: readonly Action[]; owner: Owner; newId: NewId};

const replaced = (action: Action, changes: Change[], {actions, newId}: Setting): Rewrite => ({
  put: reissue([{...action, changes}, ...dependantsOf(action, actions)], newId),
});

const dropped = (action: Action, {actions}: Setting): Rewrite => ({
  drop: [action, ...dependantsOf(action, actions)],
});

function keepMine(action: Action, setting: Setting): Rewrite {
  const failure = failureOf(action);
  if (failure?.result.status !== 'conflict') return retry(action, setting);
  const {change, result} = failure;
  if (result.code === 'duplicateIdentifier') return retry(action, setting);
  // With no record shown she has lost access to it, and the server will hold the edit for review.
  let mine = {...change, baseVersion: result.record?.version ?? 0};
  if (change.op === 'create') {
    const fields = updatableFields(change.entity, setting.owner.role);
    if (fields.length === 0) return dropped(action, setting);
    const kept = Object.entries(change.payload ?? {}).filter(([field]) => fields.includes(field));
    mine = {...mine, op: 'update', payload: Object.fromEntries(kept)};
  }
  const builtOn = [...(action.builtOn ?? []), ...(result.record ? [result.record] : [])];
  return replaced(
    {...action, builtOn},
    action.changes.map(each => (each === change ? mine : each)),
    setting,
  );
}

function retry(action: Action, setting: Setting): Rewrite {
  if (action.refusal) return {put: [asQueued(action)]};
  if (!action.results?.every(isWaiting)) return replaced(action, action.changes, setting);
  // What it built on is lost, so it stands alone, and any record that it edits is a conflict.
  const alone = action.changes.map(change => withAfter({...change, baseVersion: 0}, []));
  return replaced(action, alone, setting);
}

/** A correction is her last word, so no edit that waits behind it may bring back an older value. */
function overruled(later: Action, fields: Record<string, Fields>): Action {
  const changes = later.changes.map(change => {
    const {recordId, payload} = change;
    if (!payload) return change;
    const shared = Object.entries(fields[recordId] ?? {}).filter(([field]) => field in payload);
    return {...change, payload: {...payload, ...Object.fromEntries(shared)}};
  });
  return {...later, changes};
}

function correct(action: Action, fields: Record<string, Fields>, setting: Setting): Rewrite {
  const problems: SaveProblem[] = [];
  const changes = action.changes.map(change => {
    const {entity, recordId} = change;
    if (!fields[recordId]) return change;
    const given = {...change, payload: {...change.payload, ...fields[recordId]}};
    const parsed = parsePayload(given, setting.owner.branch);
    problems.push(...parsed.problems.map(problem => ({...problem, entity, recordId})));
    return {...change, payload: parsed.payload};
  });
  if (problems.length > 0) return {problems};
  const actions = setting.actions.map(each => overruled(each, fields));
  return replaced(action, changes, {...setting, actions});
}

/** The server has already merged the sheet, so neither choice sends anything or posts money. */
function settleMergedSheet(action: Action, decision: Decision): Rewrite {
  const results = decision.kind === 'keepMine' ? action.results : undefined;
  return {put: [{...action, state: results ? 'review' : 'accepted', results}]};
}

export function rewriteFor(action: Action, decision: Decision, setting: Setting): Rewrite {
  if (isMergedSheet(action)) return settleMergedSheet(action, decision);
  if (decision.kind === 'keepServer') return dropped(action, setting);
  if (decision.kind === 'keepMine') return keepMine(action, setting);
  // After a refused request an earlier attempt may yet have been applied, so its ids must stay.
  if (decision.kind === 'retry' || action.refusal) return retry(action, setting);
  return correct(action, decision.fields, setting);
}
