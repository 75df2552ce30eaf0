import {type PendingChange, asQueued, isUnaccepted, isRefused} from './pendingChange';
import {Dependencies, withAfter} from './dependencies';

/** A restore may have reused versions, so each edit also says which values it means to replace. */
export const withFormerValues = <Saved extends Pick<PendingChange, 'changes' | 'former'>>(
  pending: Saved,
): Saved => ({
  ...pending,
  changes: pending.changes.map((change, index) => ({
    ...change,
    former: pending.former[index] ?? undefined,
  })),
});

/**
 * What to send to a restored server that awaits nothing more: all that is unfinished, and what it
 * once took and now lacks. Each keeps its ids, and waits for what it builds on of the latter.
 */
export function requeueAfterRestore(
  pendingChanges: readonly PendingChange[],
  lackingIds: ReadonlySet<string>,
) {
  const isLacking = ({changes: [first]}: PendingChange) => lackingIds.has(first?.id ?? '');
  // What was refused after one restore may be in the backup of the next, whose answer then stands.
  const mustSend = (pending: PendingChange) =>
    isRefused(pending)
      ? pending.isRevived && !isLacking(pending)
      : !pending.isPulled || isLacking(pending);
  const dependencies = new Dependencies();
  return pendingChanges.filter(mustSend).map(pending => {
    const changes = pending.changes.map(change =>
      withAfter(change, [
        ...(change.after ?? []),
        dependencies.latestOf(change.entity, change.recordId)?.id,
        ...dependencies.parentsOf(change),
      ]),
    );
    if (!isUnaccepted(pending)) for (const change of changes) dependencies.add(change);
    return asQueued(withFormerValues({...pending, changes, isRevived: true}));
  });
}
