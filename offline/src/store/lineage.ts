import {type Change, recordKey} from '@field/core/changes/change';
import type {EntityName} from '@field/core/entities/records';
import {referencesIn} from '@field/core/entities/registry';

/** Which earlier changes a new one builds on. */
export class Lineage {
  private readonly latest: Map<string, Change>;
  private readonly creates: Map<string, string>;

  /** Starts as a copy of `earlier`. */
  constructor(earlier?: Lineage) {
    this.latest = new Map(earlier?.latest);
    this.creates = new Map(earlier?.creates);
  }

  add(change: Change): void {
    const key = recordKey(change.entity, change.recordId);
    this.latest.set(key, change);
    if (change.op === 'create') this.creates.set(key, change.id);
  }

  latestOf(entity: EntityName, id: string): Change | undefined {
    return this.latest.get(recordKey(entity, id));
  }

  /** The creates of the records that a change names. */
  parentsOf({entity, payload}: Pick<Change, 'entity' | 'payload'>): string[] {
    return referencesIn(entity, payload).flatMap(to =>
      to.isLoose ? [] : (this.creates.get(recordKey(to.entity, to.id)) ?? []),
    );
  }
}

export function withAfter(change: Change, ids: (string | undefined)[]): Change {
  const after = [...new Set(ids)].filter(id => id !== undefined);
  return {...change, after: after.length > 0 ? after : undefined};
}
