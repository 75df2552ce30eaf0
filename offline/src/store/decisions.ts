import {type Change, recordKey} from '@field/core/changes/change';
import {parsePayload, updatableFields} from '@field/core/changes/payload';
import type {Fields} from '@field/core/entities/records';
import {referencesIn} from '@field/core/entities/entity';
import {entityOf} from '@field/core/entities/registry';
import {type Action, asQueued, dependantsOf, isMergedSheet, isSameRecord} from './action';
import {
  choiceOf,
  choicesOf,
  type Dispute,
  disputeOf,
  isOverFields,
  type Knowledge,
} from './dispute';
import type {SaveProblem} from './prepare';
import {resave, type Resaving, type Setting} from './resave';

/** What the officer decides about an action that is failed or in conflict. */
export type Decision = (
  | {kind: 'keepMine'}
  /** Also "discard". `lossOf` says what it gives up. */
  | {kind: 'keepServer'}
  /** Takes the server's values of these fields, and the officer's of the rest. */
  | {kind: 'choose'; fromServer: readonly string[]}
  | {kind: 'retry'}
  /** New values for some fields, by record id. */
  | {kind: 'correct'; fields: Record<string, Fields>}
) & {
  /** The version of the server's record that was on screen. */
  shownVersion?: number;
};

export type Rewrite = {put?: Action[]; drop?: readonly Action[]; problems?: SaveProblem[]};

/** What Keep server or Discard gives up: whole saves, and choices within the disputed record. */
export type Loss = {discarded: Action[]; fromServer: string[]};

const setOf = (action: Action, {actions}: Knowledge) => [action, ...dependantsOf(action, actions)];

function replaced(action: Action, how: Omit<Resaving, 'set'>, setting: Setting): Rewrite {
  const set = setOf(action, setting);
  return {put: resave({set, ...how}, setting), drop: set};
}

function withOnly(change: Change, isKept: (field: string) => boolean): Change {
  if (!change.payload) return change;
  const fields = Object.entries(change.payload).filter(([field]) => isKept(field));
  return {...change, payload: Object.fromEntries(fields)};
}

function without(fields: readonly string[], change: Change, dispute?: Dispute): Change {
  if (!dispute || !isSameRecord(change, dispute.change)) return change;
  const dropped = choicesOf(change.entity, fields);
  return withOnly(change, field => !dropped.includes(choiceOf(change.entity, field)));
}

/** An action, and the later ones that need a record which will not exist without it. */
function withOrphans(action: Action, known: Knowledge, dispute?: Dispute): Action[] {
  const absent = new Set<string>();
  for (const change of action.changes) {
    const {entity, recordId} = change;
    const isDeleted = change === dispute?.change && dispute.theirs.deleted;
    if (isDeleted || !known.book.get(entity, recordId)) absent.add(recordKey(entity, recordId));
  }
  const needsAbsent = ({entity, recordId: id, payload}: Change) =>
    [{entity, id, isLoose: false}, ...referencesIn(entityOf(entity), payload)].some(
      to => !to.isLoose && absent.has(recordKey(to.entity, to.id)),
    );
  return setOf(action, known).filter(each => {
    if (each !== action && !each.changes.some(needsAbsent)) return false;
    for (const {op, entity, recordId} of each.changes) {
      if (op === 'create') absent.add(recordKey(entity, recordId));
    }
    return true;
  });
}

export function lossOf(action: Action, known: Knowledge): Loss {
  // An earlier attempt may have been applied, so none of these can be sent under a new id.
  if (action.refusal) return {discarded: setOf(action, known), fromServer: []};
  const dispute = disputeOf(action, known);
  if (!dispute || !isOverFields(dispute)) {
    return {discarded: withOrphans(action, known, dispute), fromServer: []};
  }
  if (dispute.clashing.length > 0) return {discarded: [], fromServer: dispute.clashing};
  const {entity, payload} = dispute.change;
  const fromServer = choicesOf(entity, Object.keys(payload ?? {}));
  return {discarded: withOrphans(action, known, dispute), fromServer};
}

function keepServer(action: Action, dispute: Dispute | undefined, setting: Setting): Rewrite {
  const {discarded, fromServer} = lossOf(action, setting);
  const keep = (change: Change, owner: Action) =>
    discarded.includes(owner) ? undefined : without(fromServer, change, dispute);
  return replaced(action, {keep, dispute}, setting);
}

function keepMine(
  action: Action,
  fromServer: readonly string[],
  dispute: Dispute,
  setting: Setting,
): Rewrite {
  let mine = dispute.change;
  if (mine.op === 'create') {
    const fields = updatableFields(mine.entity, setting.owner.role);
    if (fields.length === 0) return keepServer(action, dispute, setting);
    mine = withOnly({...mine, op: 'update'}, field => fields.includes(field));
  }
  const keep = (change: Change) =>
    without(fromServer, change === dispute.change ? mine : change, dispute);
  return replaced(action, {keep, dispute, overrules: true}, setting);
}

function correct(action: Action, fields: Record<string, Fields>, setting: Setting): Rewrite {
  const problems: SaveProblem[] = [];
  function keep(change: Change, owner: Action): Change {
    const {entity, recordId, payload} = change;
    if (!payload || !fields[recordId]) return change;
    // A correction is the last word, so no edit that waits behind it may bring back an older value.
    const given = withOnly(
      {...change, payload: {...payload, ...fields[recordId]}},
      field => owner === action || field in payload,
    );
    const parsed = parsePayload(given, setting.owner.branch);
    problems.push(...parsed.problems.map(problem => ({...problem, entity, recordId})));
    return {...change, payload: parsed.payload};
  }
  const rewrite = replaced(action, {keep}, setting);
  return problems.length > 0 ? {problems} : rewrite;
}

/** Where both sides made the same change there is nothing to ask: the rest is sent without it. */
export function withoutAgreed(action: Action, setting: Setting): Rewrite {
  const dispute = disputeOf(action, setting);
  const keep = (change: Change) => (change === dispute?.change ? undefined : change);
  return replaced(action, {keep, dispute}, setting);
}

/** The server has already merged the sheet, so neither choice sends anything or posts money. */
function settleMergedSheet(action: Action, decision: Decision): Rewrite {
  const results = decision.kind === 'keepMine' ? action.results : undefined;
  return {put: [{...action, state: results ? 'review' : 'accepted', results}]};
}

export function rewriteFor(action: Action, decision: Decision, setting: Setting): Rewrite {
  if (isMergedSheet(action)) return settleMergedSheet(action, decision);
  const dispute = disputeOf(action, setting);
  const {shownVersion = dispute?.theirs.version} = decision;
  if (shownVersion !== dispute?.theirs.version) return {problems: [{code: 'changedMeanwhile'}]};
  if (decision.kind === 'keepServer') return keepServer(action, dispute, setting);
  // After a refused request an earlier attempt may yet have been applied, so its ids must stay.
  if (action.refusal) return {put: [asQueued(action)]};
  if (decision.kind === 'correct') return correct(action, decision.fields, setting);
  if (decision.kind === 'retry' || !dispute) {
    return replaced(action, {keep: change => change, dispute}, setting);
  }
  return keepMine(action, decision.kind === 'choose' ? decision.fromServer : [], dispute, setting);
}
