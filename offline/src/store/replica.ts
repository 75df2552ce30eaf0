import type {PullReply, PushReply} from '@field/core/protocol/sync';
import type {Book} from '@field/core/records/book';
import {idSeriesOfLaunch, type NewId, type RandomBytes} from '@field/core/records/ids';
import {limitAsync} from 'es-toolkit/promise/limitAsync';
import {createListeners} from '../listeners';
import {notesForPage, reviewNotes} from '../review/notes';
import type {Confirmed, PullState} from './confirmed';
import type {ConfirmedBook} from './confirmedBook';
import {type Rewrite, withoutAgreed} from './decisions';
import {type Disk, inRuns, type KeyValueStorage, WriteFailed} from './disk';
import {isAgreed} from './dispute';
import type {KeptProofs} from './keptProofs';
import type {LocalTables, LocalWrite} from './localTables';
import {type OlderRead, withOlderRecords} from './olderRecords';
import {isRefused, type PendingChange} from './pendingChange';
import type {Queue} from './queue';
import {type Owner, replay, type View} from './replay';
import {requeueAfterRestore} from './requeue';
import {afterPull, answered} from './results';

export type StoreOptions = {
  /** One for each server and officer. */
  storage: KeyValueStorage;
  owner: Owner;
  now(): number;
  randomBytes: RandomBytes;
};

/**
 * A phone's records and queue, and what a sync does to them. Reads are synchronous, from memory.
 * Writes run one at a time, and memory changes only after one has succeeded.
 */
export abstract class Replica {
  /** Counts changes to `book`. */
  revision = 0;
  /** Counts the times that new work was queued. */
  queuedCount = 0;
  readonly newIds: () => NewId;
  /** The confirmed records, with the older ones that open screens have read online. */
  serverBook: Book;
  protected view: View;
  protected readonly olderReads = new Set<OlderRead>();
  private isClosed = false;
  private readonly listeners = createListeners();

  protected constructor(
    private readonly options: StoreOptions,
    private readonly disk: Disk,
    private readonly confirmed: Confirmed,
    protected readonly queue: Queue,
    readonly localTables: LocalTables,
    private readonly proofs: KeptProofs,
  ) {
    this.newIds = idSeriesOfLaunch(options.randomBytes);
    this.serverBook = confirmed.book;
    this.view = replay(confirmed.book, queue.pendingChanges, options.owner);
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

  protected settingForDecision() {
    const {pendingChanges, confirmedBook, pullState, owner, view, queue} = this;
    const known = {pendingChanges, confirmedBook, pullState, ...view};
    return {...known, owner, newId: this.newIds(), nextSeq: queue.nextSeq};
  }

  protected async rewriteQueue({put = [], drop}: Rewrite, alongside: LocalWrite[] = []) {
    await this.queue.write(put, drop, this.localTables.encode(alongside));
    this.localTables.take(alongside);
    this.refreshView();
    this.queuedCount++;
  }

  protected refreshView() {
    this.serverBook = withOlderRecords(
      this.confirmed.book,
      this.olderReads,
      this.pullState,
      this.owner,
    );
    this.view = replay(this.serverBook, this.pendingChanges, this.owner);
    this.revision++;
  }

  protected readonly inTurn = limitAsync(async <T>(write: () => Promise<T>) => {
    try {
      if (this.isClosed) throw new WriteFailed('The store is closed.');
      return await write();
    } finally {
      this.listeners.notify();
    }
  }, 1);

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
}
