import {Book, type IndexName} from '@field/core/records/book';
import {POSTING_ENTITIES} from '@field/core/protocol/sync';
import type {EntityName, Records} from '@field/core/records/record';
import {ENTITY_NAMES, entityOf} from '@field/core/entities';
import {sharingTexts} from './sharedTexts';

const POSTINGS = new Set<EntityName>(POSTING_ENTITIES);

export const isPosting = (entity: EntityName) => POSTINGS.has(entity);

/** `mayAdd` may err, but only by saying yes. */
export type DeferredLoad = {run(): void; mayAdd(id: string): boolean};

/**
 * Postings are most of a phone's rows, and few screens read them. Loading them is therefore deferred,
 * and done in order before any read that it could change, so that readers cannot tell.
 */
export class ConfirmedBook extends Book {
  /** Whether some stored postings have turned out to be unreadable. */
  isDamaged = false;
  private readonly deferred: DeferredLoad[] = [];
  private isLoading = false;
  private readonly sharing = this.sharingSteps();

  constructor() {
    super({entityOf});
  }

  deferLoad(load: DeferredLoad): void {
    this.deferred.push(load);
  }

  /** Runs one deferred load. Returns whether there was any. */
  runDeferredLoad(): boolean {
    const load = this.isLoading ? undefined : this.deferred.shift();
    if (!load) return false;
    this.isLoading = true;
    try {
      load.run();
    } catch {
      this.isDamaged = true;
    }
    this.isLoading = false;
    return true;
  }

  /** Takes one short step towards holding equal texts once. Returns whether any was left. */
  shareSomeTexts(): boolean {
    return !this.sharing.next().done;
  }

  /** Postings are stored packed, and so share their texts already. */
  private *sharingSteps() {
    for (const entity of ENTITY_NAMES) {
      const table = isPosting(entity) ? undefined : this.tableOf(entity);
      if (table) yield* sharingTexts(this, entity, table.records.values());
    }
  }

  /** The number of records that are not history. */
  get currentCount(): number {
    return ENTITY_NAMES.filter(entity => !isPosting(entity)).reduce(
      (count, entity) => count + (this.tableOf(entity)?.records.size ?? 0),
      0,
    );
  }

  /** Unsent cash asks whether it has been posted yet. Nearly always, no load is needed to say no. */
  override peek<Name extends EntityName>(entity: Name, id: string): Records[Name] | undefined {
    const isAbsent =
      isPosting(entity) &&
      !super.tableOf(entity)?.records.has(id) &&
      !this.deferred.some(load => load.mayAdd(id));
    return isAbsent ? undefined : super.peek(entity, id);
  }

  override find<Name extends EntityName>(entity: Name, index: IndexName<Name>, key: string) {
    const isAbsent =
      isPosting(entity) &&
      index !== 'uniqueKey' &&
      !super.tableOf(entity) &&
      !this.deferred.some(load => load.mayAdd(key));
    return isAbsent ? [] : super.find(entity, index, key);
  }

  override ownRecords() {
    while (this.runDeferredLoad());
    return super.ownRecords();
  }

  protected override tableOf(entity: EntityName) {
    if (isPosting(entity)) while (this.runDeferredLoad());
    return super.tableOf(entity);
  }
}
