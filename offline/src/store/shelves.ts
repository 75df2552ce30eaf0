import type {z} from 'zod';
import {type Disk, SET_ASIDE, type Writes} from './disk';

const PREFIX = 'shelf:';

/** A change to a shelf. `store.save` makes it in the same atomic write as any edits. */
export type ShelfWrite = {shelf: string; id: string; value?: object; mustExist?: boolean};

/** A named set of values that stay on the phone, such as drafts and uploads. */
export type Shelf<Value extends {id: string}> = {
  name: string;
  /** Reads a stored value. It must take all that any release has written. */
  schema: z.ZodType<Value>;
  put(value: Value): ShelfWrite;
  /** Refuses the whole save if the value is gone, so a late autosave cannot bring a draft back. */
  replace(value: Value): ShelfWrite;
  remove(id: string): ShelfWrite;
  /** Removes it, and refuses the whole save if it is gone, so a draft is submitted only once. */
  consume(id: string): ShelfWrite;
};

export const defineShelf = <Value extends {id: string}>(
  shelf: string,
  schema: z.ZodType<Value>,
): Shelf<Value> => ({
  name: shelf,
  schema,
  put: value => ({shelf, id: value.id, value}),
  replace: value => ({shelf, id: value.id, value, mustExist: true}),
  remove: id => ({shelf, id}),
  consume: id => ({shelf, id, mustExist: true}),
});

type Contents = {
  values: Map<string, object>;
  /** As found at launch. What is left once the shelf has been parsed is unreadable. */
  unparsed: Map<string, unknown>;
  isParsed?: true;
  list?: readonly object[];
};

const keyOf = (shelf: string, id: string) => `${PREFIX}${shelf}:${id}`;

export class Shelves {
  private readonly contents = new Map<string, Contents>();

  private constructor(private readonly disk: Disk) {}

  static async open(disk: Disk): Promise<Shelves> {
    const shelves = new Shelves(disk);
    await disk.read(disk.keysWith(PREFIX), (value, key) => {
      const [, shelf = '', ...id] = key.split(':');
      shelves.of(shelf).unparsed.set(id.join(':'), value);
    });
    return shelves;
  }

  private of(shelf: string): Contents {
    const contents = this.contents.get(shelf) ?? {values: new Map(), unparsed: new Map()};
    this.contents.set(shelf, contents);
    return contents;
  }

  /** A value that does not parse is reported, and stays stored for a release that can read it. */
  private parsed<Value extends {id: string}>({name, schema}: Shelf<Value>): Contents {
    const contents = this.of(name);
    if (contents.isParsed) return contents;
    contents.isParsed = true;
    for (const [id, stored] of contents.unparsed) {
      const {data} = schema.safeParse(stored);
      if (data?.id === id) this.take([{shelf: name, id, value: data}]);
      else this.disk.unreadable.add(keyOf(name, id));
    }
    return contents;
  }

  get<Value extends {id: string}>(shelf: Shelf<Value>, id: string) {
    return this.parsed(shelf).values.get(id) as Value | undefined;
  }

  /** The same array until the shelf changes, in no set order. */
  all<Value extends {id: string}>(shelf: Shelf<Value>) {
    const contents = this.parsed(shelf);
    return (contents.list ??= [...contents.values.values()]) as readonly Value[];
  }

  canTake(writes: ShelfWrite[]): boolean {
    return writes.every(({shelf, id, mustExist}) => {
      const {values, unparsed} = this.of(shelf);
      return !mustExist || values.has(id) || unparsed.has(id);
    });
  }

  encode(writes: ShelfWrite[]): Writes {
    const encoded: Writes = {};
    for (const {shelf, id, value} of writes) {
      const [key, {isParsed, unparsed}] = [keyOf(shelf, id), this.of(shelf)];
      if (isParsed && unparsed.has(id)) encoded[SET_ASIDE + key] = JSON.stringify(unparsed.get(id));
      encoded[key] = value && JSON.stringify(value);
    }
    return encoded;
  }

  take(writes: ShelfWrite[]): void {
    for (const {shelf, id, value} of writes) {
      const contents = this.of(shelf);
      contents.list = undefined;
      contents.unparsed.delete(id);
      if (value) contents.values.set(id, value);
      else contents.values.delete(id);
    }
  }
}
