import type {EntityName} from '@field/core/records/record';
import {referencesIn} from '@field/core/records/entity';
import {entityOf} from '@field/core/entities';
import {type PendingChange, blockersOf} from './pendingChange';
import type {View} from './replay';

/** A save that the records on screen do not count, so that screens must show it beside them. */
export type LeftOut = {
  pending: PendingChange;
  /** The stuck save whose card settles it. It has none until the server has judged it. */
  blocker?: PendingChange;
};

type Source = {pendingChanges: readonly PendingChange[]; leftOut: View['leftOut']};

export const changesLeftOut = ({pendingChanges, leftOut}: Source): LeftOut[] =>
  pendingChanges
    .filter(({seq}) => leftOut.has(seq))
    .map(pending => ({pending, blocker: blockersOf(pendingChanges).get(pending)}));

/** Whether a save changes one of `entities` that is this record, belongs to it or names it. */
export function concerns(
  pending: PendingChange,
  id?: string,
  entities?: readonly EntityName[],
): boolean {
  const {clientId, centerId} = pending.subject;
  return pending.changes.some(({entity, recordId, payload}, index) => {
    if (entities && !entities.includes(entity)) return false;
    const named = [payload, pending.former[index]].flatMap(fields =>
      referencesIn(entityOf(entity), fields),
    );
    return !id || [recordId, clientId ?? centerId, ...named.map(to => to.id)].includes(id);
  });
}

export const isOnboarding = ({changes: [first]}: PendingChange) =>
  first?.entity === 'client' && first.op === 'create';
