import type {AnyRecord, EntityName, Fields, Records} from './record';
import type {Entity} from './entity';
import {Table} from './table';

/** A field of the entity, or its `uniqueKey`. */
export type IndexName<Name extends EntityName> = (keyof Records[Name] & string) | 'uniqueKey';

const NONE: readonly never[] = [];

/**
 * Records in memory, optionally as a layer over another book, which it reads through and never
 * writes. Records are immutable, so an unchanged one keeps its identity.
 */
export class Book {
  private readonly tables = new Map<EntityName, Table>();
  private readonly base?: Book;
  readonly entityOf: (name: EntityName) => Entity<AnyRecord>;

  /** Takes the book beneath it or, for the lowest layer, only the entities. */
  constructor(beneath: Pick<Book, 'entityOf'>) {
    this.entityOf = beneath.entityOf;
    this.base = beneath instanceof Book ? beneath : undefined;
  }

  protected tableOf(entity: EntityName): Table | undefined {
    return this.tables.get(entity);
  }

  /** A record, or its tombstone. */
  peek<Name extends EntityName>(entity: Name, id: string): Records[Name] | undefined {
    const own = this.tableOf(entity)?.records.get(id) as Records[Name] | undefined;
    return own ?? this.base?.peek(entity, id);
  }

  get<Name extends EntityName>(entity: Name, id: string | undefined): Records[Name] | undefined {
    const record = id === undefined ? undefined : this.peek(entity, id);
    return record?.deleted ? undefined : record;
  }

  /** A new array of the records whose `index` equals `key`, in no set order. */
  find<Name extends EntityName>(
    entity: Name,
    index: IndexName<Name>,
    key: string,
  ): Records[Name][] {
    const beneath = this.base?.find(entity, index, key) ?? [];
    const table = this.tableOf(entity);
    if (!table) return beneath;
    const keyOf = (record: AnyRecord) =>
      index === 'uniqueKey' ? this.entityOf(entity).uniqueKey?.(record) : record[index];
    const own = (table.find(index, keyOf, key) ?? NONE) as readonly Records[Name][];
    return beneath.filter(record => !table.records.has(record.id)).concat(own);
  }

  /** The same array until a record of the entity changes, so it can key a cache. */
  all<Name extends EntityName>(entity: Name): readonly Records[Name][] {
    const base = this.base?.all(entity) ?? NONE;
    const table = this.tableOf(entity);
    if (!table) return base;
    if (table.list?.base !== base) {
      const records: AnyRecord[] = base.filter(record => !table.records.has(record.id));
      for (const record of table.records.values()) if (!record.deleted) records.push(record);
      table.list = {base, records};
    }
    return table.list.records as readonly Records[Name][];
  }

  /** Another record that holds this one's unique key. */
  rivalOf<Name extends EntityName>(entity: Name, record: Records[Name]): Records[Name] | undefined {
    const key = this.entityOf(entity).uniqueKey?.(record);
    if (key === undefined) return undefined;
    return this.find(entity, 'uniqueKey', key).find(other => other.id !== record.id);
  }

  put<Name extends EntityName>(entity: Name, record: Records[Name] | AnyRecord): void {
    let table = this.tableOf(entity);
    if (!table) this.tables.set(entity, (table = new Table()));
    table.set(record.id, record);
  }

  /** Sets fields without changing the version; `undefined` clears one. */
  patch<Name extends EntityName>(entity: Name, id: string, fields: Partial<Records[Name]>): void {
    const record = this.get(entity, id);
    if (record) this.put(entity, withFields(record, fields));
  }

  /** Takes a record out of this layer, leaving no tombstone. */
  forget(entity: EntityName, id: string): void {
    this.tableOf(entity)?.set(id, undefined);
  }

  /** This layer's own records by entity, tombstones included. */
  ownRecords(): [EntityName, ReadonlyMap<string, AnyRecord>][] {
    return [...this.tables].map(([entity, table]) => [entity, table.records]);
  }

  absorb(layer: Book): void {
    for (const [entity, records] of layer.ownRecords()) {
      for (const record of records.values()) this.put(entity, record);
    }
  }
}

/** A layer's own records of one entity, tombstones included. */
export const writtenIn = <Name extends EntityName>(layer: Book, entity: Name) =>
  [...(new Map(layer.ownRecords()).get(entity)?.values() ?? [])] as Records[Name][];

/** A copy with these fields set, and without those given as `null` or `undefined`. */
export function withFields(record: AnyRecord, fields: object): AnyRecord {
  // V8 is slow to add fields to a copy that a spread has made.
  const merged: AnyRecord = Object.assign({}, record);
  for (const field in fields) {
    const value = (fields as Fields)[field];
    if (value !== null && value !== undefined) merged[field] = value;
    else if (field in merged) delete merged[field];
  }
  return merged;
}
