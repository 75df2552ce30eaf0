import type {z} from 'zod';
import {type Disk, SET_ASIDE, type Writes} from './disk';

const PREFIX = 'shelf:';

/** A change to a local table. `store.save` makes it in the same atomic write as any edits. */
export type LocalWrite = {table: string; id: string; value?: object; mustExist?: boolean};

/** A named set of values that stay on the phone, such as drafts and uploads. */
export type LocalTable<Value extends {id: string}> = {
  name: string;
  /** Reads a stored value. It must take all that any release has written. */
  schema: z.ZodType<Value>;
  put(value: Value): LocalWrite;
  /** Refuses the whole save if the value is gone, so a late autosave cannot bring a draft back. */
  replace(value: Value): LocalWrite;
  remove(id: string): LocalWrite;
  /** Removes it, and refuses the whole save if it is gone, so a draft is submitted only once. */
  consume(id: string): LocalWrite;
};

export const defineLocalTable = <Value extends {id: string}>(
  table: string,
  schema: z.ZodType<Value>,
): LocalTable<Value> => ({
  name: table,
  schema,
  put: value => ({table, id: value.id, value}),
  replace: value => ({table, id: value.id, value, mustExist: true}),
  remove: id => ({table, id}),
  consume: id => ({table, id, mustExist: true}),
});

type Contents = {
  values: Map<string, object>;
  /** As found at launch. What is left once the local table has been parsed is unreadable. */
  unparsed: Map<string, unknown>;
  isParsed?: true;
  list?: readonly object[];
};

const keyOf = (table: string, id: string) => `${PREFIX}${table}:${id}`;

export class LocalTables {
  private readonly contents = new Map<string, Contents>();

  private constructor(private readonly disk: Disk) {}

  static async open(disk: Disk): Promise<LocalTables> {
    const localTables = new LocalTables(disk);
    await disk.read(disk.keysWith(PREFIX), (value, key) => {
      const [, table = '', ...id] = key.split(':');
      localTables.of(table).unparsed.set(id.join(':'), value);
    });
    return localTables;
  }

  private of(table: string): Contents {
    const contents = this.contents.get(table) ?? {values: new Map(), unparsed: new Map()};
    this.contents.set(table, contents);
    return contents;
  }

  /** A value that does not parse is reported, and stays stored for a release that can read it. */
  private parsed<Value extends {id: string}>({name, schema}: LocalTable<Value>): Contents {
    const contents = this.of(name);
    if (contents.isParsed) return contents;
    contents.isParsed = true;
    for (const [id, stored] of contents.unparsed) {
      const {data} = schema.safeParse(stored);
      if (data?.id === id) this.take([{table: name, id, value: data}]);
      else this.disk.unreadable.add(keyOf(name, id));
    }
    return contents;
  }

  get<Value extends {id: string}>(table: LocalTable<Value>, id: string) {
    return this.parsed(table).values.get(id) as Value | undefined;
  }

  /** The same array until the local table changes, in no set order. */
  all<Value extends {id: string}>(table: LocalTable<Value>) {
    const contents = this.parsed(table);
    return (contents.list ??= [...contents.values.values()]) as readonly Value[];
  }

  canTake(writes: LocalWrite[]): boolean {
    return writes.every(({table, id, mustExist}) => {
      const {values, unparsed} = this.of(table);
      return !mustExist || values.has(id) || unparsed.has(id);
    });
  }

  encode(writes: LocalWrite[]): Writes {
    const encoded: Writes = {};
    for (const {table, id, value} of writes) {
      const [key, {isParsed, unparsed}] = [keyOf(table, id), this.of(table)];
      if (isParsed && unparsed.has(id)) encoded[SET_ASIDE + key] = JSON.stringify(unparsed.get(id));
      encoded[key] = value && JSON.stringify(value);
    }
    return encoded;
  }

  take(writes: LocalWrite[]): void {
    for (const {table, id, value} of writes) {
      const contents = this.of(table);
      contents.list = undefined;
      contents.unparsed.delete(id);
      if (value) contents.values.set(id, value);
      else contents.values.delete(id);
    }
  }
}
