import type {EntityName} from '@field/core/entities/records';
import {referencesIn} from '@field/core/entities/entity';
import {entityOf} from '@field/core/entities/registry';
import {type Action, blockersOf} from './action';
import type {View} from './replay';

/** A save that the records on screen do not count, so that screens must show it beside them. */
export type LeftOut = {
  action: Action;
  /** The stuck save whose card settles it. It has none until the server has judged it. */
  blocker?: Action;
};

type Source = {actions: readonly Action[]; leftOut: View['leftOut']};

export const savesLeftOut = ({actions, leftOut}: Source): LeftOut[] =>
  actions
    .filter(({seq}) => leftOut.has(seq))
    .map(action => ({action, blocker: blockersOf(actions).get(action)}));

/** Whether a save changes one of `entities` that is this record, belongs to it or names it. */
export function concerns(action: Action, id?: string, entities?: readonly EntityName[]): boolean {
  const {clientId, centerId} = action.subject;
  return action.changes.some(({entity, recordId, payload}, index) => {
    if (entities && !entities.includes(entity)) return false;
    const named = [payload, action.former[index]].flatMap(fields =>
      referencesIn(entityOf(entity), fields),
    );
    return !id || [recordId, clientId ?? centerId, ...named.map(to => to.id)].includes(id);
  });
}

export const isOnboarding = ({changes: [first]}: Action) =>
  first?.entity === 'client' && first.op === 'create';
