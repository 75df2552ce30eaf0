import {type Action, asQueued, isPending, isRefused} from './action';
import {Lineage, withAfter} from './lineage';

/** A restore may have reused versions, so each edit also says which values it means to replace. */
export const withFormerValues = <Saved extends Pick<Action, 'changes' | 'former'>>(
  action: Saved,
): Saved => ({
  ...action,
  changes: action.changes.map((change, index) => ({
    ...change,
    former: action.former[index] ?? undefined,
  })),
});

/**
 * What to send to a restored server that awaits nothing more: all that is unfinished, and what it
 * once took and now lacks. Each keeps its ids, and waits for what it builds on of the latter.
 */
export function requeueAfterRestore(actions: readonly Action[], lackingIds: ReadonlySet<string>) {
  const isLacking = ({changes: [first]}: Action) => lackingIds.has(first?.id ?? '');
  const lineage = new Lineage();
  return actions
    .filter(action => !isRefused(action) && (!action.isPulled || isLacking(action)))
    .map(action => {
      const changes = action.changes.map(change =>
        withAfter(change, [
          ...(change.after ?? []),
          lineage.latestOf(change.entity, change.recordId)?.id,
          ...lineage.parentsOf(change),
        ]),
      );
      if (!isPending(action)) for (const change of changes) lineage.add(change);
      return asQueued(withFormerValues({...action, changes, isRevived: true}));
    });
}
