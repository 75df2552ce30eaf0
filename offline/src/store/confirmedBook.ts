import {Book} from '@field/core/changes/book';
import {HISTORY_ENTITIES} from '@field/core/changes/change';
import type {EntityName, Records} from '@field/core/entities/records';
import {ENTITY_NAMES, entityOf} from '@field/core/entities/registry';

const HISTORY = new Set<EntityName>(HISTORY_ENTITIES);

export const isHistory = (entity: EntityName) => HISTORY.has(entity);

/** `mayAdd` may err, but only by saying yes. */
export type HistoryWork = {run(): void; mayAdd(id: string): boolean};

/**
 * History is most of a phone's rows, and few screens read it. Work on it is therefore put off,
 * and done in order before any read that it could change, so that readers cannot tell.
 */
export class ConfirmedBook extends Book {
  /** Whether some stored history has turned out to be unreadable. */
  isDamaged = false;
  private readonly putOff: HistoryWork[] = [];
  private isWorking = false;

  constructor() {
    super({entityOf});
  }

  putOffHistoryWork(work: HistoryWork): void {
    this.putOff.push(work);
  }

  /** Does one piece of the work that was put off. Returns whether there was any. */
  workOnHistory(): boolean {
    const work = this.isWorking ? undefined : this.putOff.shift();
    if (!work) return false;
    this.isWorking = true;
    try {
      work.run();
    } catch {
      this.isDamaged = true;
    }
    this.isWorking = false;
    return true;
  }

  /** The number of records that are not history. */
  get currentCount(): number {
    return ENTITY_NAMES.filter(entity => !isHistory(entity)).reduce(
      (count, entity) => count + (this.tableOf(entity)?.records.size ?? 0),
      0,
    );
  }

  /** Unsent cash asks whether it has been posted yet. Nearly always, no work is needed to say no. */
  override peek<Name extends EntityName>(entity: Name, id: string): Records[Name] | undefined {
    const isAbsent =
      isHistory(entity) &&
      !super.tableOf(entity)?.records.has(id) &&
      !this.putOff.some(work => work.mayAdd(id));
    return isAbsent ? undefined : super.peek(entity, id);
  }

  override ownRecords() {
    while (this.workOnHistory());
    return super.ownRecords();
  }

  protected override tableOf(entity: EntityName) {
    if (isHistory(entity)) while (this.workOnHistory());
    return super.tableOf(entity);
  }
}
