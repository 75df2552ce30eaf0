import {Book} from '@field/core/changes/book';
import {HISTORY_ENTITIES, type PullReply} from '@field/core/changes/change';
import {z} from 'zod';
import type {Disk, Writes} from './disk';
import {
  applySegment,
  rowCountOf,
  type Segment,
  segmentOfPage,
  segmentsOfBook,
  serialize,
} from './segments';

const STATE_KEY = 'pull';
const SEGMENT = 'records:';
const MAX_SPARE = {rows: 3000, segments: 150};

const stateSchema = z.object({
  epoch: z.string().optional(),
  cursor: z.string().optional(),
  historyFrom: z.string().optional(),
  progress: z.object({done: z.number(), total: z.number(), todayReady: z.boolean()}).optional(),
  /** When a pull last reached its end. */
  lastSyncAt: z.number().optional(),
  /** Segments before this one no longer count. */
  firstSegment: z.number(),
  /** While pulling afresh, segments before this one are shown, and dropped at the end. */
  staleBefore: z.number().optional(),
  /** Whether the stale segments are of an earlier epoch, whose versions may have been reused. */
  hasOldVersions: z.boolean().optional(),
});

export type PullState = z.output<typeof stateSchema>;

/** No server has this epoch, so a phone that has lost track of its own resends what it keeps. */
const UNKNOWN_EPOCH = 'unknown';

/**
 * The records as the server last sent them. Each pulled page is appended as it came, together with
 * its cursor, so a write costs the same however much the phone holds.
 */
export class Confirmed {
  book = new Book();
  state: PullState = {firstSegment: 0};
  /** While pulling afresh: only what has arrived since. */
  private fresh?: Book;
  private segments: number[] = [];
  private nextSegment = 0;
  private storedRows = 0;

  private constructor(private readonly disk: Disk) {}

  static async open(disk: Disk): Promise<Confirmed> {
    const confirmed = new Confirmed(disk);
    await confirmed.load();
    return confirmed;
  }

  private async load() {
    const {disk} = this;
    const numberOf = (key: string) => Number(key.slice(SEGMENT.length));
    this.segments = disk
      .keysWith(SEGMENT)
      .map(numberOf)
      .sort((a, b) => a - b);
    let state: PullState | undefined;
    await disk.read([STATE_KEY], value => (state = stateSchema.parse(value)));
    this.state = state ?? this.state;
    const {firstSegment, staleBefore} = this.state;
    this.nextSegment = Math.max(firstSegment, staleBefore ?? 0, (this.segments.at(-1) ?? -1) + 1);
    await this.purgeSegments();
    if (staleBefore !== undefined) this.fresh = new Book();
    let readable = 0;
    await disk.read(
      this.segments.map(number => SEGMENT + number),
      (value, key) => {
        this.take(value as Segment, numberOf(key));
        readable++;
      },
    );
    this.dropOldHistory();
    if (!state && disk.unreadable.has(STATE_KEY)) this.adopt(this.afresh(UNKNOWN_EPOCH));
    else if (readable < this.segments.length)
      await this.startAfresh().catch(() => this.adopt(this.afresh()));
  }

  private take(segment: Segment, number: number) {
    applySegment(this.book, segment);
    if (this.fresh && number >= (this.state.staleBefore ?? 0)) applySegment(this.fresh, segment);
    this.storedRows += rowCountOf(segment);
  }

  private afresh(epoch = this.state.epoch): PullState {
    const hasOldVersions = this.state.hasOldVersions || epoch !== this.state.epoch;
    return {...this.state, epoch, hasOldVersions, cursor: undefined, staleBefore: this.nextSegment};
  }

  private adopt(state: PullState) {
    this.state = state;
    this.fresh = new Book();
  }

  /** Pulls everything again, showing the present records until that has finished. */
  async startAfresh(epoch?: string): Promise<void> {
    const state = this.afresh(epoch);
    await this.disk.write({[STATE_KEY]: JSON.stringify(state)});
    this.adopt(state);
  }

  /** Writes segments and a state as one, and only then changes memory. */
  private async commit(texts: string[], state: PullState) {
    const writes: Writes = {[STATE_KEY]: JSON.stringify(state)};
    const numbers = texts.map((text, index) => {
      writes[SEGMENT + (this.nextSegment + index)] = text;
      return this.nextSegment + index;
    });
    await this.disk.write(writes);
    this.segments.push(...numbers);
    this.nextSegment += numbers.length;
    this.state = state;
  }

  async learnEpoch(epoch: string): Promise<void> {
    if (this.state.epoch === undefined) await this.commit([], {...this.state, epoch});
  }

  /** Returns whether the records have changed. */
  async append(page: PullReply, now: number): Promise<boolean> {
    const {epoch, cursor, historyFrom, progress, more} = page;
    const before = this.state;
    const state: PullState = {...before, epoch, cursor, historyFrom, progress};
    if (!more) {
      const firstSegment = before.staleBefore ?? before.firstSegment;
      Object.assign(state, {
        firstSegment,
        lastSyncAt: now,
        staleBefore: undefined,
        hasOldVersions: undefined,
      });
    }
    const segment = segmentOfPage(page);
    const number = this.nextSegment;
    await this.commit(serialize(segment), state);
    this.take(segment, number);
    const replacement = more ? undefined : this.fresh;
    if (replacement) [this.book, this.fresh] = [replacement, undefined];
    const isNewDay = historyFrom !== before.historyFrom;
    if (isNewDay || replacement) this.dropOldHistory();
    return segment.length > 0 || isNewDay || replacement !== undefined;
  }

  /** Rewrites the records once the segments hold much that later ones have replaced. */
  async compact(): Promise<void> {
    await this.purgeSegments();
    const liveRows = this.book.ownRecords().reduce((count, [, records]) => count + records.size, 0);
    const isWasteful =
      this.storedRows > liveRows * 1.3 + MAX_SPARE.rows ||
      this.segments.length > liveRows / 500 + MAX_SPARE.segments;
    if (this.fresh || !isWasteful) return;
    // The copies say what the old segments say, so stopping half way does no harm.
    const firstSegment = this.nextSegment;
    for (const segment of segmentsOfBook(this.book))
      await this.commit(serialize(segment), this.state);
    await this.commit([], {...this.state, firstSegment});
    this.storedRows = liveRows;
    await this.purgeSegments();
  }

  async dropAll(): Promise<void> {
    await this.commit([], {epoch: this.state.epoch, firstSegment: this.nextSegment});
    [this.book, this.fresh, this.storedRows] = [new Book(), undefined, 0];
    await this.purgeSegments();
  }

  private async purgeSegments() {
    const {firstSegment} = this.state;
    const dead = this.segments.filter(number => number < firstSegment);
    this.segments = this.segments.filter(number => number >= firstSegment);
    await this.disk.purge(dead.map(number => SEGMENT + number));
  }

  private dropOldHistory() {
    const {historyFrom = ''} = this.state;
    for (const entity of HISTORY_ENTITIES) {
      for (const {id, postedOn} of this.book.all(entity)) {
        if (postedOn < historyFrom) this.book.forget(entity, id);
      }
    }
  }
}
