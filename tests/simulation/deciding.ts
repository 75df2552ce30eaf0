import assert from 'node:assert/strict';
import type {Random} from '@field/core/testing/random';
import {type Action, dependantsOf, failureOf, isStuck} from '@field/offline/store/action';
import {type Decision, lossOf} from '@field/offline/store/decisions';
import {type Dispute, disputeOf, isOverFields} from '@field/offline/store/dispute';
import type {Phone} from './phone';
import {cardNumber, TRACED} from './work';
import type {World} from './world';

const atOf = (action: Action) => action.changes[0].at!;

function pick(action: Action, dispute: Dispute | undefined, random: Random): Decision {
  const {change, result} = failureOf(action) ?? {};
  const isConflict = result?.status === 'conflict';
  if (!action.refusal && random.chance(isConflict ? 0.4 : 0.6)) return {kind: 'keepServer'};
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
  const action = store.actions.find(isStuck);
  if (!action) return undefined;
  const {result} = failureOf(action) ?? {};
  const dispute = disputeOf(action, store);
  const decision: Decision =
    mustEnd && !action.refusal ? {kind: 'keepServer'} : pick(action, dispute, world.random);
  const affected = [action, ...dependantsOf(action, store.actions)];
  // This is what the card tells the officer that the button gives up.
  const {discarded, fromServer} =
    decision.kind === 'keepServer' && result?.code !== 'duplicateSheet'
      ? lossOf(action, store)
      : {discarded: [], fromServer: decision.kind === 'choose' ? decision.fromServer : []};
  if (!(await store.decide(action, decision)).ok) return undefined;

  for (const each of affected) {
    const saved = world.saved.get(atOf(each))!;
    const left = store.actions.find(other => atOf(other) === atOf(each))?.changes ?? [];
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
