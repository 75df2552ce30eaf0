import {agedOutTest, AGING_ENTITIES, type Holder} from '@field/core/protocol/recentHistory';
import type {PullReply} from '@field/core/protocol/sync';
import {FIRST_PROTOCOL, PROTOCOL} from '@field/core/protocol/version';
import {z} from 'zod';
import {ConfirmedBook, type DeferredLoad, isPosting} from './confirmedBook';
import type {Disk, Writes} from './disk';
import {
  applySegment,
  currentOf,
  postingsOf,
  mentionsIn,
  parseSegment,
  rowCountOf,
  type Segment,
  segmentOfPage,
  segmentsOfBook,
  serialize,
} from './segments';

const STATE_KEY = 'pull';
const CURRENT = 'records:';
/** Stored apart, so that a launch need not parse it. */
const POSTINGS = 'history:';
const MAX_SPARE = {rows: 3000, segments: 150};

const stateSchema = z.object({
  epoch: z.string().optional(),
  cursor: z.string().optional(),
  historyFrom: z.string().optional(),
  collectionsFrom: z.string().optional(),
  progress: z.object({done: z.number(), total: z.number(), todayReady: z.boolean()}).optional(),
  /** The protocol under which the records were pulled. */
  protocol: z.number().optional(),
  /** The last page was not the end of its pull. */
  hasMore: z.boolean().optional(),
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

/** An older app's cursor has moved past whatever that app was not sent, or could not read. */
const isFromOlderApp = ({cursor, protocol = FIRST_PROTOCOL}: PullState) =>
  cursor !== undefined && protocol < PROTOCOL;

const numberOf = (key: string) => Number(key.slice(key.indexOf(':') + 1));

/**
 * The records as the server last sent them. Each pulled page is appended as it came, together with
 * its cursor, so a write costs the same however much the phone holds.
 */
export class Confirmed {
  book = new ConfirmedBook();
  state: PullState = {firstSegment: 0};
  /** While pulling afresh: only what has arrived since. */
  private fresh?: ConfirmedBook;
  /** In the order of their numbers. */
  private segmentKeys: string[] = [];
  private nextSegment = 0;
  /** Not counting postings, which are only ever added to. */
  private storedRows = 0;

  private constructor(
    private readonly disk: Disk,
    private readonly holder?: Holder,
  ) {}

  /** Without a holder nothing ages, which will do for a store that is only to be cleared. */
  static async open(disk: Disk, holder?: Holder): Promise<Confirmed> {
    const confirmed = new Confirmed(disk, holder);
    await confirmed.load();
    return confirmed;
  }

  private async load() {
    const {disk} = this;
    const keys = [...disk.keysWith(CURRENT), ...disk.keysWith(POSTINGS)];
    this.segmentKeys = keys.sort((a, b) => numberOf(a) - numberOf(b));
    let state: PullState | undefined;
    await disk.read([STATE_KEY], value => (state = stateSchema.parse(value)));
    this.state = state ?? this.state;
    const {firstSegment, staleBefore} = this.state;
    this.nextSegment = Math.max(
      firstSegment,
      staleBefore ?? 0,
      ...keys.slice(-1).map(key => numberOf(key) + 1),
    );
    await this.purgeSegments();
    if (staleBefore !== undefined) this.fresh = new ConfirmedBook();
    let readable = 0;
    await disk.readTexts(this.segmentKeys, (text, key) => {
      if (key.startsWith(CURRENT)) this.take(parseSegment(text), numberOf(key));
      else this.takePostings(numberOf(key), () => parseSegment(text), mentionsIn(text));
      readable++;
    });
    this.dropAgedOut();
    if (!state && disk.unreadable.has(STATE_KEY)) this.adopt(this.afresh(UNKNOWN_EPOCH));
    else if (readable < this.segmentKeys.length || isFromOlderApp(this.state))
      await this.startAfresh().catch(() => this.adopt(this.afresh()));
  }

  private booksFor(segmentNumber: number) {
    const isFresh = segmentNumber >= (this.state.staleBefore ?? 0);
    return this.fresh && isFresh ? [this.book, this.fresh] : [this.book];
  }

  private take(segment: Segment, number: number) {
    const [current, postings] = [currentOf(segment), postingsOf(segment)];
    for (const book of this.booksFor(number)) applySegment(book, current);
    this.storedRows += rowCountOf(current);
    if (postings.length > 0) this.takePostings(number, () => postings);
  }

  private takePostings(
    number: number,
    read: () => Segment,
    mayAdd: DeferredLoad['mayAdd'] = () => true,
  ) {
    for (const book of this.booksFor(number)) {
      book.deferLoad({run: () => applySegment(book, read()), mayAdd});
    }
  }

  private afresh(epoch = this.state.epoch): PullState {
    const hasOldVersions = this.state.hasOldVersions || epoch !== this.state.epoch;
    const {done = 0, total = 0} = this.state.progress ?? {};
    // The count starts again, but centers that had not arrived are still known to be missing.
    const progress = done < total ? {done: 0, total, todayReady: false} : undefined;
    return {
      ...this.state,
      epoch,
      hasOldVersions,
      progress,
      cursor: undefined,
      staleBefore: this.nextSegment,
    };
  }

  private adopt(state: PullState) {
    this.state = state;
    this.fresh = new ConfirmedBook();
  }

  /** Pulls everything again, showing the present records until that has finished. */
  async startAfresh(epoch?: string): Promise<void> {
    const state = this.afresh(epoch);
    await this.disk.write({[STATE_KEY]: JSON.stringify(state)});
    this.adopt(state);
  }

  /** Writes a segment and a state as one, and only then changes memory. */
  private async commit(segment: Segment, state: PullState) {
    let number = this.nextSegment;
    const keyed = (prefix: string, part: Segment) =>
      serialize(part).map(text => [prefix + number++, text]);
    const writes: Writes = Object.fromEntries([
      ...keyed(CURRENT, currentOf(segment)),
      ...keyed(POSTINGS, postingsOf(segment)),
    ]);
    await this.disk.write({...writes, [STATE_KEY]: JSON.stringify(state)});
    this.segmentKeys.push(...Object.keys(writes));
    this.nextSegment = number;
    this.state = state;
  }

  async learnEpoch(epoch: string): Promise<void> {
    if (this.state.epoch === undefined) await this.commit([], {...this.state, epoch});
  }

  /** Returns whether the records have changed. */
  async append(page: PullReply, now: number): Promise<boolean> {
    const {epoch, cursor, historyFrom, collectionsFrom, progress, more} = page;
    const before = this.state;
    const state: PullState = {
      ...before,
      epoch,
      cursor,
      historyFrom,
      collectionsFrom,
      progress,
      hasMore: more,
      protocol: PROTOCOL,
    };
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
    await this.commit(segment, state);
    this.take(segment, number);
    const replacement = more ? undefined : this.fresh;
    if (replacement) [this.book, this.fresh] = [replacement, undefined];
    const isNewDay =
      historyFrom !== before.historyFrom || collectionsFrom !== before.collectionsFrom;
    if (isNewDay || replacement) this.dropAgedOut();
    return segment.length > 0 || isNewDay || replacement !== undefined;
  }

  /** Rewrites the records once the segments hold much that later ones have replaced. */
  async compact(): Promise<void> {
    await this.purgeSegments();
    if (this.fresh) return;
    const liveRows = this.book.currentCount;
    const segmentCount = this.segmentKeys.filter(key => key.startsWith(CURRENT)).length;
    const isWasteful =
      this.storedRows > liveRows * 1.3 + MAX_SPARE.rows ||
      segmentCount > liveRows / 500 + MAX_SPARE.segments;
    const copies = isWasteful ? segmentsOfBook(this.book) : undefined;
    // Between pulls is the one safe moment to give up the cursor.
    if (this.book.isDamaged) return this.startAfresh();
    if (!copies) return;
    // The copies say what the old segments say, so stopping half way does no harm.
    const firstSegment = this.nextSegment;
    for (const segment of copies) await this.commit(segment, this.state);
    await this.commit([], {...this.state, firstSegment});
    this.storedRows = liveRows;
    await this.purgeSegments();
  }

  async dropAll(): Promise<void> {
    await this.commit([], {epoch: this.state.epoch, firstSegment: this.nextSegment});
    [this.book, this.fresh, this.storedRows] = [new ConfirmedBook(), undefined, 0];
    await this.purgeSegments();
  }

  private async purgeSegments() {
    const {firstSegment} = this.state;
    const dead = this.segmentKeys.filter(key => numberOf(key) < firstSegment);
    this.segmentKeys = this.segmentKeys.slice(dead.length);
    await this.disk.purge(dead);
  }

  private dropAgedOut() {
    const {book, holder} = this;
    if (!holder) return;
    const isAgedOut = agedOutTest(book, this.state, holder);
    for (const entity of AGING_ENTITIES) {
      const run = () => {
        for (const record of book.all(entity)) {
          if (isAgedOut(entity, record)) book.forget(entity, record.id);
        }
      };
      if (isPosting(entity)) book.deferLoad({run, mayAdd: () => false});
      else run();
    }
  }
}
