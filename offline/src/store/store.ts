import {idSeriesOfLaunch, type NewId, type RandomBytes} from '@field/core/records/ids';
import type {Book} from '@field/core/records/book';
import {ledgerFromOf} from '@field/core/protocol/recentHistory';
import type {PullReply, PushReply} from '@field/core/protocol/sync';
import {limitAsync} from 'es-toolkit/promise/limitAsync';
import {sheetDrafts} from '../lending/sheets';
import {createListeners} from '../listeners';
import {notesForPage, reviewNotes} from '../review/notes';
import {type PendingChange, isRefused, isStuck} from './pendingChange';
import {Confirmed, type PullState} from './confirmed';
import type {ConfirmedBook} from './confirmedBook';
import {type Decision, type Rewrite, rewriteFor, withoutAgreed} from './decisions';
import {Disk, inRuns, type KeyValueStorage, WriteFailed} from './disk';
import {isAgreed} from './dispute';
import type {Edit} from './edits';
import {ensureFormat} from './format';
import {KeptProofs} from './keptProofs';
import {type OlderRead, withOlderRecords} from './olderRecords';
import {prepare, type SaveProblem} from './prepare';
import {Queue} from './queue';
import {requeueAfterRestore} from './requeue';
import {type Owner, replay, type View} from './replay';
import {afterPull, answered} from './results';
import {LocalTables, type LocalWrite} from './localTables';

export type StoreOptions = {
  /** One for each server and officer. */
  storage: KeyValueStorage;
  owner: Owner;
  now(): number;
  randomBytes: RandomBytes;
};

export type StoreWrite = Edit | LocalWrite;

/** `recordIds` are those of the edits, in order. */
export type Outcome = {ok: true; recordIds: string[]} | {ok: false; problems: SaveProblem[]};

const refused = (...problems: SaveProblem[]): Outcome => ({ok: false, problems});

/**
 * An officer's records and unsent work. Reads are synchronous, from memory. Writes run one at a
 * time, and memory changes only after one has succeeded.
 */
export class Store {
  /** Counts changes to `book`. */
  revision = 0;
  /** Counts the times that new work was queued. */
  queuedCount = 0;
  readonly newIds: () => NewId;
  /** The confirmed records, with the older ones that open screens have read online. */
  serverBook: Book;
  private view: View;
  private readonly olderReads = new Set<OlderRead>();
  private isClosed = false;
  private readonly listeners = createListeners();

  private constructor(
    private readonly options: StoreOptions,
    private readonly disk: Disk,
    private readonly confirmed: Confirmed,
    private readonly queue: Queue,
    readonly localTables: LocalTables,
    private readonly proofs: KeptProofs,
  ) {
    this.newIds = idSeriesOfLaunch(options.randomBytes);
    this.serverBook = confirmed.book;
    this.view = replay(confirmed.book, queue.pendingChanges, options.owner);
  }

  static async open(options: StoreOptions): Promise<Store> {
    const disk = await Disk.open(options.storage);
    await ensureFormat(disk);
    const parts = await Promise.all([
      Confirmed.open(disk, options.owner),
      Queue.open(disk),
      LocalTables.open(disk),
      KeptProofs.open(disk),
    ]);
    return new Store(options, disk, ...parts);
  }

  /** The confirmed records with the saves that can hold. Read it anew after each `revision`. */
  get book(): Book {
    return this.view.book;
  }

  /** The unsent saves that `book` does not count. */
  get leftOut(): View['leftOut'] {
    return this.view.leftOut;
  }

  get confirmedBook(): ConfirmedBook {
    return this.confirmed.book;
  }

  /** The same array until the queue changes. */
  get pendingChanges(): readonly PendingChange[] {
    return this.queue.pendingChanges;
  }

  get pullState(): Readonly<PullState> {
    return this.confirmed.state;
  }

  get recovery(): Readonly<KeptProofs['state']> {
    return this.proofs.state;
  }

  get owner(): Owner {
    return this.options.owner;
  }

  /** The keys of stored values that could not be read, and were set aside. */
  get unreadable(): ReadonlySet<string> {
    return this.disk.unreadable;
  }

  now = () => this.options.now();

  subscribe = this.listeners.subscribe;

  /** Why these edits would be refused, without saving them. */
  problemsWith(edits: readonly Edit[]): SaveProblem[] {
    return this.prepare(edits, this.newIds()).problems ?? [];
  }

  /**
   * Saves one user action atomically: edits, which are queued as a unit, and local table writes. Take the
   * ids of new records from `newId`. A failed write is the problem `saveFailed`.
   */
  save(plan: readonly StoreWrite[] | ((newId: NewId) => readonly StoreWrite[])): Promise<Outcome> {
    return this.attempt(async () => {
      const newId = this.newIds();
      const parts = typeof plan === 'function' ? plan(newId) : plan;
      const edits = parts.filter(part => 'op' in part);
      const localWrites = parts.filter(part => 'table' in part);
      if (!this.localTables.canTake(localWrites)) return refused({code: 'alreadySaved'});
      const prepared = this.prepare(edits, newId);
      if (prepared.problems) return refused(...prepared.problems);
      const pending = prepared.pending && {...prepared.pending, seq: this.queue.nextSeq};
      await this.queue.write(pending ? [pending] : [], [], this.localTables.encode(localWrites));
      this.localTables.take(localWrites);
      if (pending) {
        this.view.book.absorb(prepared.writes);
        for (const change of pending.changes) this.view.dependencies.add(change);
        this.revision++;
        this.queuedCount++;
      }
      return {ok: true, recordIds: edits.map(edit => edit.recordId)};
    });
  }

  /** Settles a pending change that is failed or in conflict, as it was shown to the officer. */
  decide(shown: PendingChange, decision: Decision, alongside: LocalWrite[] = []): Promise<Outcome> {
    return this.attempt(async () => {
      const pending = this.queue.get(shown.seq);
      const isAsShown =
        pending && isStuck(pending) && pending.changes[0]?.id === shown.changes[0]?.id;
      if (!isAsShown) return refused({code: 'alreadyDecided'});
      const rewrite = rewriteFor(pending, decision, this.settingForDecision());
      if (rewrite.problems) return refused(...rewrite.problems);
      await this.rewriteQueue(rewrite, alongside);
      return {ok: true, recordIds: pending.changes.map(change => change.recordId)};
    });
  }

  /** The officer has seen how a review ended, so the pending change can leave the list. */
  acknowledge({seq}: PendingChange): Promise<Outcome> {
    return this.attempt(async () => {
      const pending = this.queue.get(seq);
      if (pending?.state === 'review' && pending.isPulled)
        await this.queue.retire([pending], this.now());
      return {ok: true, recordIds: []};
    });
  }

  takeResults(sent: readonly PendingChange[], reply: PushReply): Promise<void> {
    return this.inTurn(async () => {
      await this.confirmed.learnEpoch(reply.epoch);
      await this.proofs.add(reply, this.now());
      const changed = answered(sent, reply.results, this.pendingChanges);
      await this.queue.write(changed);
      if (changed.some(each => isRefused(each) || this.leftOut.has(each.seq))) this.refreshView();
      await this.dropAgreed();
    });
  }

  takeRefusal(sent: readonly PendingChange[], refusal: PendingChange['refusal']): Promise<void> {
    const failed = sent.map((pending): PendingChange => ({...pending, state: 'failed', refusal}));
    return this.inTurn(() => this.queue.write(failed));
  }

  takePage(page: PullReply): Promise<void> {
    return this.inTurn(async () => {
      const {confirmed, queue} = this;
      await this.proofs.add(page, this.now());
      await this.writeLocally(notesForPage(page, this));
      let isViewStale = await confirmed.append(page, this.now());
      try {
        if (page.more) return;
        const {put, retired} = afterPull(this.pendingChanges, confirmed.book);
        isViewStale ||= put.length + retired.length > 0;
        for (const run of inRuns(put)) await queue.write(run);
        await queue.retire(retired, this.now());
      } finally {
        if (isViewStale) this.refreshView();
      }
      await this.dropAgreed();
    });
  }

  /** Puts records that are too old for the phone in `book`, until `excludeOlder`. None is stored. */
  includeOlder = (read: OlderRead) =>
    this.inTurn(async () => {
      this.olderReads.add(read);
      this.refreshView();
    });

  excludeOlder = (read: OlderRead) =>
    this.inTurn(async () => {
      this.olderReads.delete(read);
      this.refreshView();
    });

  compact(): Promise<void> {
    return this.inTurn(() => this.confirmed.compact());
  }

  /** Pulls everything again. */
  startAfresh(): Promise<void> {
    return this.inTurn(() => this.confirmed.startAfresh());
  }

  /** With those that the server has taken in the last days. */
  pendingAndKept = () => this.inTurn(() => this.queue.withKept());

  allProofs = () => this.inTurn(() => this.proofs.all());

  beginRecovery = () => this.inTurn(() => this.proofs.update({isRecovering: true}));

  /** On entering a new epoch, it queues what the server lacks and pulls everything again. */
  endRecovery(lackingFiles: string[], entered?: {epoch: string; lackingIds: Set<string>}) {
    return this.inTurn(async () => {
      const {queue, confirmed, proofs} = this;
      try {
        if (entered) {
          await queue.revive(requeueAfterRestore(await queue.withKept(), entered.lackingIds));
          await confirmed.startAfresh(entered.epoch);
        }
        await proofs.update({isRecovering: undefined, lackingFiles});
      } finally {
        this.refreshView();
      }
    });
  }

  /** For a phone whose access was revoked. Unsent work stays, and for 30 days what a restore needs. */
  dropConfirmed(): Promise<void> {
    return this.inTurn(async () => {
      await this.confirmed.dropAll();
      this.refreshView();
      await this.queue.dropExpired(this.now());
      await this.writeLocally(
        this.localTables.all(reviewNotes).map(({id}) => reviewNotes.remove(id)),
      );
    });
  }

  /** Finishes the writes under way, and refuses any more. */
  close(): Promise<void> {
    return this.inTurn(async () => void (this.isClosed = true)).catch(() => {});
  }

  private prepare(edits: readonly Edit[], newId: NewId) {
    const {owner, view} = this;
    const hasWholeLedger = [...this.olderReads].some(
      ({ledgerOf}) => ledgerOf && edits.every(({fields}) => fields?.clientId === ledgerOf),
    );
    const historyFrom = hasWholeLedger ? '' : ledgerFromOf(this.pullState);
    const hasOldVersions = this.pullState.hasOldVersions ?? false;
    const openSheets = this.localTables.all(sheetDrafts);
    const at = this.now();
    return prepare(edits, {view, owner, at, newId, hasOldVersions, openSheets, historyFrom});
  }

  private settingForDecision() {
    const {pendingChanges, confirmedBook, pullState, owner, view, queue} = this;
    const known = {pendingChanges, confirmedBook, pullState, ...view};
    return {...known, owner, newId: this.newIds(), nextSeq: queue.nextSeq};
  }

  private async rewriteQueue({put = [], drop}: Rewrite, alongside: LocalWrite[] = []) {
    await this.queue.write(put, drop, this.localTables.encode(alongside));
    this.localTables.take(alongside);
    this.refreshView();
    this.queuedCount++;
  }

  private async dropAgreed(): Promise<void> {
    const pending = this.pendingChanges.find(each => isAgreed(each, this));
    if (!pending) return;
    await this.rewriteQueue(withoutAgreed(pending, this.settingForDecision()));
    return this.dropAgreed();
  }

  private async writeLocally(writes: LocalWrite[]) {
    if (writes.length === 0) return;
    await this.disk.write(this.localTables.encode(writes));
    this.localTables.take(writes);
  }

  private refreshView() {
    this.serverBook = withOlderRecords(
      this.confirmed.book,
      this.olderReads,
      this.pullState,
      this.owner,
    );
    this.view = replay(this.serverBook, this.pendingChanges, this.owner);
    this.revision++;
  }

  private readonly inTurn = limitAsync(async <T>(write: () => Promise<T>) => {
    try {
      if (this.isClosed) throw new WriteFailed('The store is closed.');
      return await write();
    } finally {
      this.listeners.notify();
    }
  }, 1);

  private attempt(write: () => Promise<Outcome>): Promise<Outcome> {
    return this.inTurn(write).catch((error: unknown) => {
      if (error instanceof WriteFailed) return refused({code: 'saveFailed'});
      throw error;
    });
  }
}
