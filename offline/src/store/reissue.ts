import type {Change} from '@field/core/changes/change';
import {type Action, asQueued} from './action';
import {Lineage, withAfter} from './lineage';

/** An edit whose base an earlier recovery has set to 0 is known only through `after`. */
const followsDirectly = (change: Change, previous: Change) =>
  previous.baseVersion === 0 && previous.op !== 'create'
    ? change.after?.includes(previous.id)
    : previous.baseVersion + 1 === change.baseVersion;

/**
 * Queues everything again under its own ids, for a server that was restored from a backup. Versions
 * may have been reused there, so only an edit that follows this phone's own keeps its base.
 */
export function requeueAfterRestore(actions: readonly Action[]): Action[] {
  const lineage = new Lineage();
  return actions.map(action => {
    const changes = action.changes.map(change => {
      const previous = lineage.latestOf(change.entity, change.recordId);
      const follows = previous && followsDirectly(change, previous);
      const after = [...(change.after ?? []), previous?.id, ...lineage.parentsOf(change)];
      const ownIds = action.changes.map(({id}) => id);
      lineage.add(change);
      return withAfter(
        {...change, baseVersion: follows ? change.baseVersion : 0},
        after.filter(
          id => id !== undefined && !ownIds.includes(id) && (follows || id !== previous?.id),
        ),
      );
    });
    return asQueued({...action, changes, builtOn: undefined, isRevived: true});
  });
}
