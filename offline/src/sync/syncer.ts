import type {Unsent} from '@field/core/protocol/phones';
import type {Proofs, PullReply, PushReply, PushRequest} from '@field/core/protocol/sync';
import {proofIdOf, type RecoveryReply, type RecoveryRequest} from '@field/core/protocol/recovery';
import {noop} from 'es-toolkit/function/noop';
import {CoalescedTask} from '../coalescedTask';
import {LinkError, type Revocation} from '../http/linkError';
import {createListeners} from '../listeners';
import type {PendingChange} from '../store/pendingChange';
import {WriteFailed} from '../store/disk';
import type {Store} from '../store/store';
import {BATCH_CHANGES, nextBatch} from './batch';
import {unsentOf} from './overview';
import {Recovery, StillRecovering} from './recovery';
import {queueLeftWork} from './revocation';

/** Every failure is a `LinkError`. */
export type Transport = {
  push(request: PushRequest): Promise<PushReply>;
  pull(since?: string, keptProofIds?: string[], unsent?: Unsent): Promise<PullReply>;
  handIn(checkpoint: string, request: RecoveryRequest): Promise<RecoveryReply>;
  /** Ends a request that hangs, as a timeout. */
  cutSilent?(): void;
  /** Once it is set, all that is pushed goes to review. */
  revokedAs?(): Revocation | undefined;
};

export type SyncStatus = {
  phase: 'idle' | 'pushing' | 'pulling';
  /** The pending changes in the request that is under way, by `seq`. It is never stored. */
  sending: ReadonlySet<number>;
  /** How many pending changes this sync has had answered so far. */
  sent: number;
  /** Why the last sync stopped short. `restoring`: a restored server awaits other phones. */
  trouble?: LinkError['kind'] | 'restoring' | 'storage' | 'unexpected';
};

const MIN_BATCH_CHANGES = 25;
const MAX_PROOF_IDS = 40;
const NOTHING: ReadonlySet<number> = new Set();

/** Runs one sync at a time: push, then pull. `startSchedule` decides when. */
export class Syncer {
  status: SyncStatus = {phase: 'idle', sending: NOTHING, sent: 0};
  private readonly task = new CoalescedTask<SyncStatus['trouble']>(
    () => this.run().catch(error => this.troubleOf(error)),
    trouble => this.report({phase: 'idle', sending: NOTHING, sent: 0, trouble}),
  );
  private batchChanges = BATCH_CHANGES;
  /** Stored since the last pull, which tells the server so. */
  private keptProofIds: string[] = [];
  /** The revocation that has been acted on. */
  private clearedAs?: Revocation;
  private readonly recovery: Recovery;
  private readonly listeners = createListeners();
  private readonly syncNowListeners = createListeners();

  constructor(
    private readonly store: Store,
    private readonly transport: Transport,
    /** Hears of errors that are neither the link's nor the storage's. */
    private readonly onUnexpected: (error: unknown) => void,
  ) {
    this.recovery = new Recovery(store, transport);
  }

  subscribe = this.listeners.subscribe;

  onSyncNow = this.syncNowListeners.subscribe;

  /** Resolves once a sync that started after this call has ended. See `status` for how it went. */
  sync = (): Promise<void> => this.task.request();

  /** "Sync now": it also sends again, under the same ids, what a refused request left failed. */
  syncNow = async (): Promise<void> => {
    this.transport.cutSilent?.();
    this.syncNowListeners.notify();
    for (const pending of this.store.pendingChanges) {
      if (pending.refusal) await this.store.decide(pending, {kind: 'retry'});
    }
    return this.sync();
  };

  /** Work saved during a long download goes up between its pages. */
  private async run(): Promise<undefined> {
    this.report({phase: 'pushing'});
    await this.clearIfRevoked();
    const sentIds = new Set<string>();
    for (let isDone = false; !isDone;) {
      if (this.store.recovery.isRecovering) {
        await this.recovery.finish();
        sentIds.clear();
      }
      const batch = nextBatch(this.store.pendingChanges, sentIds, this.batchChanges);
      if (batch.length > 0) await this.push(batch, sentIds);
      else isDone = await this.pull();
    }
    await this.store.compact();
  }

  private async push(batch: PendingChange[], sentIds: Set<string>) {
    const {store} = this;
    const {epoch} = store.pullState;
    const changes = batch.flatMap(pending => pending.changes);
    this.report({phase: 'pushing', sending: new Set(batch.map(({seq}) => seq))});
    let reply: PushReply;
    try {
      reply = await this.transport.push({changes, epoch, keepsProofs: true});
    } catch (error) {
      if (!(error instanceof LinkError)) throw error;
      const isTooMuch = error.kind === 'timeout' || error.status === 413;
      if (isTooMuch) this.batchChanges = Math.max(MIN_BATCH_CHANGES, changes.length >> 1);
      if (error.kind !== 'refused') throw error;
      if (error.status === 413 && changes.length > MIN_BATCH_CHANGES && batch.length > 1) return;
      const {status, code, params, message} = error;
      return store.takeRefusal(batch, {status, code, params, message});
    }
    const isWhole = changes.every(({id}, index) => reply.results[index]?.id === id);
    if (!isWhole) throw new LinkError('unreachable', 'The reply does not answer the request.');
    const [first] = reply.results;
    if (first?.status === 'rejected' && first.code === 'staleEpoch') return store.beginRecovery();
    await store.takeResults(batch, reply);
    this.noteKept(reply);
    for (const {id} of changes) sentIds.add(id);
    this.batchChanges = Math.min(BATCH_CHANGES, Math.ceil(this.batchChanges * 1.25));
    this.report({sending: NOTHING, sent: this.status.sent + batch.length, trouble: undefined});
  }

  /** Takes one page, and returns whether it was the last. */
  private async pull(): Promise<boolean> {
    const {store} = this;
    const {epoch, cursor} = store.pullState;
    this.report({phase: 'pulling', sending: NOTHING});
    const page = await this.transport
      .pull(cursor, this.keptProofIds, unsentOf(store))
      .catch((error: unknown) => {
        if (cursor && error instanceof LinkError && error.code === 'badCursor') return undefined;
        throw error;
      });
    if (!page || (epoch !== undefined && page.epoch !== epoch)) {
      await (page ? store.beginRecovery() : store.startAfresh());
      return false;
    }
    const mustRecover = page.isRecovering && !page.more;
    if (mustRecover) await store.beginRecovery();
    await store.takePage(page);
    this.keptProofIds = [];
    this.noteKept(page);
    this.report({trouble: undefined});
    return !page.more && !mustRecover;
  }

  private noteKept({proofs = []}: Proofs) {
    this.keptProofIds = [...this.keptProofIds, ...proofs.map(proofIdOf)].slice(-MAX_PROOF_IDS);
  }

  /** It needs no link, so a connection that drops cannot leave the phone readable. */
  private async clearIfRevoked() {
    const revokedAs = this.transport.revokedAs?.();
    if (revokedAs && revokedAs !== this.clearedAs) {
      await this.store.dropConfirmed();
      await queueLeftWork(this.store);
      this.report({phase: 'idle', trouble: 'revoked'});
    }
    this.clearedAs = revokedAs;
  }

  private async troubleOf(error: unknown): Promise<SyncStatus['trouble']> {
    if (error instanceof StillRecovering) return 'restoring';
    if (error instanceof WriteFailed) return 'storage';
    if (!(error instanceof LinkError)) {
      this.onUnexpected(error);
      return 'unexpected';
    }
    const {kind} = error;
    if (kind === 'revoked' || kind === 'signIn')
      await this.recovery.handInWithoutSession().catch(noop);
    if (kind === 'revoked') await this.store.dropConfirmed().catch(noop);
    // One more sync hands in the unsent work.
    if (this.transport.revokedAs?.() !== this.clearedAs) void this.sync();
    return kind;
  }

  private report(change: Partial<SyncStatus>) {
    this.status = {...this.status, ...change};
    this.listeners.notify();
  }
}
