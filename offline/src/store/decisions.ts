import {type Change, recordKey} from '@field/core/records/change';
import {parsePayload, updatableFields} from '@field/core/protocol/payload';
import type {Fields} from '@field/core/records/record';
import {referencesIn} from '@field/core/records/entity';
import {entityOf} from '@field/core/entities';
import {
  type PendingChange,
  asQueued,
  dependantsOf,
  isMergedSheet,
  isSameRecord,
} from './pendingChange';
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

/** What the officer decides about a pending change that is failed or in conflict. */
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

export type Rewrite = {
  put?: PendingChange[];
  drop?: readonly PendingChange[];
  problems?: SaveProblem[];
};

/** What Keep server or Discard gives up: whole saves, and choices within the disputed record. */
export type Loss = {discarded: PendingChange[]; fromServer: string[]};

const setOf = (pending: PendingChange, {pendingChanges}: Knowledge) => [
  pending,
  ...dependantsOf(pending, pendingChanges),
];

function replaced(pending: PendingChange, how: Omit<Resaving, 'set'>, setting: Setting): Rewrite {
  const set = setOf(pending, setting);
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

/** A pending change, and the later ones that need a record which will not exist without it. */
function withOrphans(pending: PendingChange, known: Knowledge, dispute?: Dispute): PendingChange[] {
  const absent = new Set<string>();
  for (const change of pending.changes) {
    const {entity, recordId} = change;
    const isDeleted = change === dispute?.change && dispute.theirs.deleted;
    if (isDeleted || !known.book.get(entity, recordId)) absent.add(recordKey(entity, recordId));
  }
  const needsAbsent = ({entity, recordId: id, payload}: Change) =>
    [{entity, id, isLoose: false}, ...referencesIn(entityOf(entity), payload)].some(
      to => !to.isLoose && absent.has(recordKey(to.entity, to.id)),
    );
  return setOf(pending, known).filter(each => {
    if (each !== pending && !each.changes.some(needsAbsent)) return false;
    for (const {op, entity, recordId} of each.changes) {
      if (op === 'create') absent.add(recordKey(entity, recordId));
    }
    return true;
  });
}

export function lossOf(pending: PendingChange, known: Knowledge): Loss {
  // An earlier attempt may have been applied, so none of these can be sent under a new id.
  if (pending.refusal) return {discarded: setOf(pending, known), fromServer: []};
  const dispute = disputeOf(pending, known);
  if (!dispute || !isOverFields(dispute)) {
    return {discarded: withOrphans(pending, known, dispute), fromServer: []};
  }
  if (dispute.clashing.length > 0) return {discarded: [], fromServer: dispute.clashing};
  const {entity, payload} = dispute.change;
  const fromServer = choicesOf(entity, Object.keys(payload ?? {}));
  return {discarded: withOrphans(pending, known, dispute), fromServer};
}

function keepServer(
  pending: PendingChange,
  dispute: Dispute | undefined,
  setting: Setting,
): Rewrite {
  const {discarded, fromServer} = lossOf(pending, setting);
  const keep = (change: Change, owner: PendingChange) =>
    discarded.includes(owner) ? undefined : without(fromServer, change, dispute);
  return replaced(pending, {keep, dispute}, setting);
}

function keepMine(
  pending: PendingChange,
  fromServer: readonly string[],
  dispute: Dispute,
  setting: Setting,
): Rewrite {
  let mine = dispute.change;
  if (mine.op === 'create') {
    const fields = updatableFields(mine.entity, setting.owner.role);
    if (fields.length === 0) return keepServer(pending, dispute, setting);
    mine = withOnly({...mine, op: 'update'}, field => fields.includes(field));
  }
  const keep = (change: Change) =>
    without(fromServer, change === dispute.change ? mine : change, dispute);
  return replaced(pending, {keep, dispute, overrules: true}, setting);
}

function correct(
  pending: PendingChange,
  fields: Record<string, Fields>,
  setting: Setting,
): Rewrite {
  const problems: SaveProblem[] = [];
  function keep(change: Change, owner: PendingChange): Change {
    const {entity, recordId, payload} = change;
    if (!payload || !fields[recordId]) return change;
    // A correction is the last word, so no edit that waits behind it may bring back an older value.
    const given = withOnly(
      {...change, payload: {...payload, ...fields[recordId]}},
      field => owner === pending || field in payload,
    );
    const parsed = parsePayload(given, setting.owner.branch);
    problems.push(...parsed.problems.map(problem => ({...problem, entity, recordId})));
    return {...change, payload: parsed.payload};
  }
  const rewrite = replaced(pending, {keep}, setting);
  return problems.length > 0 ? {problems} : rewrite;
}

/** Where both sides made the same change there is nothing to ask: the rest is sent without it. */
export function withoutAgreed(pending: PendingChange, setting: Setting): Rewrite {
  const dispute = disputeOf(pending, setting);
  const keep = (change: Change) => (change === dispute?.change ? undefined : change);
  return replaced(pending, {keep, dispute}, setting);
}

/** The server has already merged the sheet, so neither choice sends anything or posts money. */
function decideMergedSheet(pending: PendingChange, decision: Decision): Rewrite {
  const results = decision.kind === 'keepMine' ? pending.results : undefined;
  return {put: [{...pending, state: results ? 'review' : 'accepted', results}]};
}

export function rewriteFor(pending: PendingChange, decision: Decision, setting: Setting): Rewrite {
  if (isMergedSheet(pending)) return decideMergedSheet(pending, decision);
  const dispute = disputeOf(pending, setting);
  const {shownVersion = dispute?.theirs.version} = decision;
  if (shownVersion !== dispute?.theirs.version) return {problems: [{code: 'changedMeanwhile'}]};
  if (decision.kind === 'keepServer') return keepServer(pending, dispute, setting);
  // After a refused request an earlier attempt may yet have been applied, so its ids must stay.
  if (pending.refusal) return {put: [asQueued(pending)]};
  if (decision.kind === 'correct') return correct(pending, decision.fields, setting);
  if (decision.kind === 'retry' || !dispute) {
    return replaced(pending, {keep: change => change, dispute}, setting);
  }
  return keepMine(pending, decision.kind === 'choose' ? decision.fromServer : [], dispute, setting);
}
