import {Book, type IndexName} from '@field/core/records/book';
import {recordKey} from '@field/core/records/change';
import type {EntityName, Records} from '@field/core/records/record';
import {entityOf} from '@field/core/entities';
import {type Author, fromColumns} from './columns';
import {selectRows} from './records';
import type {Db} from './tables';

type Lookup = {entity: EntityName; column: string; known: Set<string>; wanted: Set<string>};

/**
 * The database as a book. Rules read it synchronously; what they ask for that is not loaded yet is
 * noted, and `readFully` loads it and runs them again. So no rule can act on a partial picture.
 */
export class LoadedBook extends Book {
  private readonly lookups = new Map<EntityName, Lookup[]>();
  private readonly authors = new Map<string, Author>();
  private isIncomplete = false;

  constructor(
    private readonly db: Db,
    private readonly branchId: string,
  ) {
    super({entityOf});
  }

  override peek<Name extends EntityName>(entity: Name, id: string): Records[Name] | undefined {
    const record = super.peek(entity, id);
    if (!record) this.want(entity, 'id', id);
    return record;
  }

  override find<Name extends EntityName>(entity: Name, index: IndexName<Name>, key: string) {
    this.want(entity, index, key);
    return super.find(entity, index, key);
  }

  override all(): never {
    throw new Error('A rule must not read a whole table.');
  }

  authorOf(entity: EntityName, id: string): Author | undefined {
    return this.authors.get(recordKey(entity, id));
  }

  /** Runs `read`, which must have no outside effect, until it has seen all that it asks for. */
  async readFully<T>(read: () => T): Promise<T> {
    for (;;) {
      const value = read();
      if (!this.isIncomplete) return value;
      await this.loadWanted();
    }
  }

  private want(entity: EntityName, column: string, key: string) {
    let ofEntity = this.lookups.get(entity);
    if (!ofEntity) this.lookups.set(entity, (ofEntity = []));
    let lookup = ofEntity.find(each => each.column === column);
    if (!lookup) ofEntity.push((lookup = {entity, column, known: new Set(), wanted: new Set()}));
    if (lookup.known.has(key)) return;
    lookup.wanted.add(key);
    this.isIncomplete = true;
  }

  private async loadWanted() {
    for (const {entity, column, known, wanted} of [...this.lookups.values()].flat()) {
      for (const row of await selectRows(this.db, this.branchId, entity, column, wanted)) {
        if (super.peek(entity, row.id)) continue;
        this.put(entity, fromColumns(entity, row));
        this.authors.set(recordKey(entity, row.id), row);
      }
      for (const key of wanted) known.add(key);
      wanted.clear();
    }
    this.isIncomplete = false;
  }
}
