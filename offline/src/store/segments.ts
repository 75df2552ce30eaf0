import type {Book} from '@field/core/records/book';
import {pack, type Packed, unpack} from '@field/core/protocol/packing';
import {fromRow, type PullReply} from '@field/core/protocol/sync';
import {stemOf} from '@field/core/records/ids';
import type {AnyRecord, EntityName} from '@field/core/records/record';
import {memoize} from '@field/core/values/memoize';
import {chunk} from 'es-toolkit/array/chunk';
import {isPosting} from './confirmedBook';

/** Some records of one entity to hold, and the ids of some to drop. */
export type Run = [entity: EntityName, records: AnyRecord[], removedIds: string[]];

/** One stored value. Applied in order, segments give the confirmed records. */
export type Segment = Run[];

/** Postings are packed, since a launch must read and decrypt them all. */
type StoredRun = [entity: EntityName, records: Packed, removedIds: string[]];

const END_OF_SEGMENT = ']]]';
/** A typed key, such as a payment's reference, may hold what JSON writes another way. */
const FROM_FIRST_NON_ID_CHARACTER = /[^\w-][^]*/;

/** Android reads at most 2 MB in one value, and a character can take three bytes. */
const MAX_SEGMENT_LENGTH = 600_000;
const ROWS_PER_SEGMENT = 1500;

export function segmentOfPage({records, removed}: PullReply): Segment {
  const runs = new Map<EntityName, Run>();
  const runOf = (entity: EntityName) => {
    const run = runs.get(entity) ?? [entity, [], []];
    runs.set(entity, run);
    return run;
  };
  for (const row of records) runOf(row.entity)[1].push(fromRow(row));
  for (const {entity, id} of removed) runOf(entity)[2].push(id);
  return [...runs.values()];
}

export const segmentsOfBook = (book: Book): Segment[] =>
  book
    .ownRecords()
    .flatMap(([entity, records]) =>
      chunk([...records.values()], ROWS_PER_SEGMENT).map((run): Segment => [[entity, run, []]]),
    );

export const postingsOf = (segment: Segment) => segment.filter(([entity]) => isPosting(entity));

export const currentOf = (segment: Segment) => segment.filter(([entity]) => !isPosting(entity));

export const rowCountOf = (segment: Segment) =>
  segment.reduce((count, [, records, removed]) => count + records.length + removed.length, 0);

const toStored = ([entity, records, removedIds]: Run): StoredRun => [
  entity,
  isPosting(entity) ? pack(records) : records,
  removedIds,
];

const fromStored = ([entity, records, removedIds]: StoredRun): Run => [
  entity,
  unpack(records),
  removedIds,
];

export const parseSegment = (text: string): Segment => JSON.parse(text).map(fromStored);

/** The segment as one or more values that are small enough to store. */
export function serialize(segment: Segment): string[] {
  const rowCount = rowCountOf(segment);
  if (rowCount === 0) return [];
  const text = JSON.stringify(segment.map(toStored));
  if (text.length <= MAX_SEGMENT_LENGTH || segment.every(([, records]) => records.length <= 1))
    return [text];
  const half = (parity: number) => {
    const pick = <T>(items: T[]) => items.filter((_, index) => index % 2 === parity);
    return segment.map(([entity, records, removed]): Run => [entity, pick(records), pick(removed)]);
  };
  return [...serialize(half(0)), ...serialize(half(1))];
}

/** Whether a stored segment may hold an id. A sheet's ids share a stem, so one search serves them all. */
export function mentionsIn(text: string): (id: string) => boolean {
  // A text that is cut short may have held any id, and only parsing it reports the damage.
  if (!text.endsWith(END_OF_SEGMENT)) return () => true;
  const hasStem = memoize((stem: string) => text.includes(stem));
  return id => hasStem(stemOf(id).replace(FROM_FIRST_NON_ID_CHARACTER, ''));
}

export function applySegment(book: Book, segment: Segment): void {
  for (const [entity, records, removedIds] of segment) {
    for (const record of records) book.put(entity, record);
    for (const id of removedIds) book.forget(entity, id);
  }
}
