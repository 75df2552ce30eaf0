import assert from 'node:assert/strict';
import type {Random} from '@field/core/testing/random';
import {
  type PendingChange,
  dependantsOf,
  failureOf,
  isStuck,
} from '@field/offline/store/pendingChange';
import {type Decision, lossOf} from '@field/offline/store/decisions';
import {type Dispute, disputeOf, isOverFields} from '@field/offline/store/dispute';
import type {Phone} from './phone';
import {cardNumber, TRACED} from './work';
import type {World} from './world';

const atOf = (pending: PendingChange) => pending.changes[0].at!;

function pick(pending: PendingChange, dispute: Dispute | undefined, random: Random): Decision {
  const {change, result} = failureOf(pending) ?? {};
  const isConflict = result?.status === 'conflict';
  if (!pending.refusal && random.chance(isConflict ? 0.4 : 0.6)) return {kind: 'keepServer'};
  if (result?.code === 'duplicateIdentifier') {
    return {kind: 'correct', fields: {[change!.recordId]: {value: cardNumber(random)}}};
  }
  if (dispute && isOverFields(dispute) && random.chance(dispute.differing.length > 1 ? 0.8 : 0.2)) {
    return {kind: 'choose', fromServer: dispute.differing.filter(() => random.chance(0.5))};
  }
  return {kind: isConflict ? 'keepMine' : 'retry'};
}

/** Presses a button on the phone's first stuck card, and returns what that was. */
export async function decideStuck(world: World, {store}: Phone, mustEnd: boolean) {
  const pending = store.pendingChanges.find(isStuck);
  if (!pending) return undefined;
  const {result} = failureOf(pending) ?? {};
  const dispute = disputeOf(pending, store);
  const decision: Decision =
    mustEnd && !pending.refusal ? {kind: 'keepServer'} : pick(pending, dispute, world.random);
  const affected = [pending, ...dependantsOf(pending, store.pendingChanges)];
  // This is what the card tells the officer that the button gives up.
  const {discarded, fromServer} =
    decision.kind === 'keepServer' && result?.code !== 'duplicateSheet'
      ? lossOf(pending, store)
      : {discarded: [], fromServer: decision.kind === 'choose' ? decision.fromServer : []};
  if (!(await store.decide(pending, decision)).ok) return undefined;

  for (const each of affected) {
    const saved = world.saved.get(atOf(each))!;
    const left = store.pendingChanges.find(other => atOf(other) === atOf(each))?.changes ?? [];
    if (dispute) saved.seen.add(dispute.theirs[TRACED[dispute.change.entity]] ?? null);
    for (const {entity, recordId, op, payload} of discarded.includes(each) ? [] : each.changes) {
      const isDisputed = recordId === dispute?.change.recordId;
      const word = payload?.[TRACED[entity]];
      const isGivenUp =
        isDisputed &&
        (fromServer.includes(TRACED[entity]) || word === dispute.theirs[TRACED[entity]]);
      const mustStay = !isGivenUp && (op !== 'update' || word !== undefined);
      assert(
        !mustStay || left.some(change => change.recordId === recordId),
        'Saved means saved: a decision lost what was not in dispute',
      );
    }
    if (left.length === 0) world.discarded.add(atOf(each));
    else saved.changes = left;
  }
  return `${decision.kind} on ${result?.status === 'conflict' ? result.code : 'a failure'}`;
}
