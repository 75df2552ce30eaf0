import {type Change, recordKey} from '@field/core/changes/change';
import type {NewId} from '@field/core/changes/ids';
import {type Action, asQueued} from './action';
import {Lineage, withAfter} from './lineage';

/**
 * Replaces an action and its dependants, none of which the server has applied. Each change gets a
 * new id, since the old one's answer is stored, and versions count on from the first action's.
 */
export function reissue(set: readonly Action[], newId: NewId): Action[] {
  const newIds = new Map<string, string>();
  const versions = new Map<string, number>();
  return set.map(action => {
    let unit: string | undefined;
    const changes = action.changes.map((change): Change => {
      const id = newId();
      newIds.set(change.id, id);
      if (action.changes.length > 1) unit ??= id;
      const key = recordKey(change.entity, change.recordId);
      const baseVersion = versions.get(key) ?? change.baseVersion;
      versions.set(key, baseVersion + 1);
      const after = change.after?.map(earlier => newIds.get(earlier) ?? earlier);
      return {...change, id, unit, baseVersion, after};
    });
    return asQueued({...action, changes});
  });
}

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
