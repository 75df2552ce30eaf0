import {type Change, recordKey} from '@field/core/records/change';
import type {EntityName} from '@field/core/records/record';
import {referencesIn} from '@field/core/records/entity';
import {entityOf} from '@field/core/entities';

/** Which earlier changes a new one builds on. */
export class Dependencies {
  private readonly latest: Map<string, Change>;
  private readonly creates: Map<string, string>;
  private readonly activations: Map<unknown, string>;

  /** Starts as a copy of `earlier`. */
  constructor(earlier?: Dependencies) {
    this.latest = new Map(earlier?.latest);
    this.creates = new Map(earlier?.creates);
    this.activations = new Map(earlier?.activations);
  }

  add(change: Change): void {
    const key = recordKey(change.entity, change.recordId);
    this.latest.set(key, change);
    if (change.op === 'create') this.creates.set(key, change.id);
    const isActivation = change.entity === 'client' && change.payload?.status === 'active';
    if (isActivation) this.activations.set(change.recordId, change.id);
  }

  latestOf(entity: EntityName, id: string): Change | undefined {
    return this.latest.get(recordKey(entity, id));
  }

  /** The creates of the records that a change names and, for an account, its client's activation. */
  parentsOf({entity, payload}: Pick<Change, 'entity' | 'payload'>): string[] {
    const creates = referencesIn(entityOf(entity), payload).flatMap(to =>
      to.isLoose ? [] : (this.creates.get(recordKey(to.entity, to.id)) ?? []),
    );
    const isAccount = entity === 'loanAccount' || entity === 'savingsAccount';
    const activation = isAccount && this.activations.get(payload?.clientId);
    return activation ? [...creates, activation] : creates;
  }
}

export function withAfter(change: Change, ids: (string | undefined)[]): Change {
  const after = [...new Set(ids)].filter(id => id !== undefined);
  return {...change, after: after.length > 0 ? after : undefined};
}
