import type {AnyRecord} from './record';

type KeyOf = (record: AnyRecord) => unknown;
/** Most keys have one record, and an array around it would cost more than its place in the map. */
type Bucket = AnyRecord | AnyRecord[];
type Index = {keyOf: KeyOf; buckets: Map<unknown, Bucket>};

/** A push reserves room for many more, so a bucket that is smaller than this is copied instead. */
const PUSH_FROM = 8;

function addTo({keyOf, buckets}: Index, record: AnyRecord) {
  const key = record.deleted ? undefined : keyOf(record);
  if (key === undefined) return;
  const bucket = buckets.get(key);
  if (!bucket) buckets.set(key, record);
  else if (!Array.isArray(bucket)) buckets.set(key, [bucket, record]);
  else if (bucket.length < PUSH_FROM) buckets.set(key, bucket.concat([record]));
  else bucket.push(record);
}

function removeFrom({keyOf, buckets}: Index, record: AnyRecord) {
  const key = keyOf(record);
  const bucket = buckets.get(key);
  if (bucket === record) buckets.delete(key);
  if (!Array.isArray(bucket)) return;
  const position = bucket.indexOf(record);
  if (position >= 0) bucket.splice(position, 1);
}

/** The records of one entity. An index is built when first used, and kept current from then on. */
export class Table {
  readonly records = new Map<string, AnyRecord>();
  private readonly indexes = new Map<string, Index>();
  /** Cleared by every write, for whoever derives a list from this table. */
  list?: {base?: readonly AnyRecord[]; records: readonly AnyRecord[]};

  set(id: string, record: AnyRecord | undefined) {
    this.list = undefined;
    if (this.indexes.size > 0) {
      const old = this.records.get(id);
      for (const index of this.indexes.values()) {
        if (old) removeFrom(index, old);
        if (record) addTo(index, record);
      }
    }
    if (record) this.records.set(id, record);
    else this.records.delete(id);
  }

  find(name: string, keyOf: KeyOf, key: unknown): readonly AnyRecord[] | undefined {
    let index = this.indexes.get(name);
    if (!index) {
      index = {keyOf, buckets: new Map()};
      for (const record of this.records.values()) addTo(index, record);
      this.indexes.set(name, index);
    }
    const bucket = index.buckets.get(key);
    return !bucket || Array.isArray(bucket) ? bucket : [bucket];
  }
}
