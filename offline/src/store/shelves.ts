import type {Disk, Writes} from './disk';

const PREFIX = 'shelf:';

/** A change to a shelf. `store.save` makes it in the same atomic write as any edits. */
export type ShelfWrite = {shelf: string; id: string; value?: object; mustExist?: boolean};

/** A named set of values that stay on the phone, such as drafts and uploads. */
export type Shelf<Value extends {id: string}> = {
  name: string;
  put(value: Value): ShelfWrite;
  /** Refuses the whole save if the value is gone, so a late autosave cannot bring a draft back. */
  replace(value: Value): ShelfWrite;
  remove(id: string): ShelfWrite;
  /** Removes it, and refuses the whole save if it is gone, so a draft is submitted only once. */
  consume(id: string): ShelfWrite;
};

export const defineShelf = <Value extends {id: string}>(shelf: string): Shelf<Value> => ({
  name: shelf,
  put: value => ({shelf, id: value.id, value}),
  replace: value => ({shelf, id: value.id, value, mustExist: true}),
  remove: id => ({shelf, id}),
  consume: id => ({shelf, id, mustExist: true}),
});

type Contents = {values: Map<string, object>; list?: readonly object[]};

export class Shelves {
  private readonly contents = new Map<string, Contents>();

  static async open(disk: Disk): Promise<Shelves> {
    const shelves = new Shelves();
    await disk.read(disk.keysWith(PREFIX), (value, key) => {
      const {id} = value as {id: string};
      if (!key.endsWith(`:${id}`)) throw new Error('Not a shelved value.');
      shelves.take([{shelf: key.slice(PREFIX.length, -id.length - 1), id, value: value as object}]);
    });
    return shelves;
  }

  private of(shelf: string): Contents {
    const contents = this.contents.get(shelf) ?? {values: new Map()};
    this.contents.set(shelf, contents);
    return contents;
  }

  get<Value extends {id: string}>({name}: Shelf<Value>, id: string) {
    return this.of(name).values.get(id) as Value | undefined;
  }

  /** The same array until the shelf changes, in no set order. */
  all<Value extends {id: string}>({name}: Shelf<Value>) {
    const contents = this.of(name);
    return (contents.list ??= [...contents.values.values()]) as readonly Value[];
  }

  canTake(writes: ShelfWrite[]): boolean {
    return writes.every(({shelf, id, mustExist}) => !mustExist || this.of(shelf).values.has(id));
  }

  encode(writes: ShelfWrite[]): Writes {
    return Object.fromEntries(
      writes.map(({shelf, id, value}) => [
        `${PREFIX}${shelf}:${id}`,
        value && JSON.stringify(value),
      ]),
    );
  }

  take(writes: ShelfWrite[]): void {
    for (const {shelf, id, value} of writes) {
      const contents = this.of(shelf);
      contents.list = undefined;
      if (value) contents.values.set(id, value);
      else contents.values.delete(id);
    }
  }
}
