import {isVersionMismatch} from '@field/core/protocol/version';
import {CoalescedTask} from '../coalescedTask';
import {LinkError} from '../http/linkError';
import {SILENT_MS, SilenceWatch} from '../http/silenceWatch';
import {createListeners} from '../listeners';
import {isUnaccepted, isStuck} from '../store/pendingChange';
import type {StoreWrite, Store} from '../store/store';
import type {Syncer, SyncStatus} from '../sync/syncer';
import {type Folder, sendUpload, type TransferApi} from './transfer';
import {onboardingsIn, upkeepOf} from './upkeep';
import {canRetry, isUnsent, queueUpload, type Upload, uploadTable} from './uploads';

const RETRY_DELAYS_MS = [2000, 8000, 30_000];
/** Behind a buffering proxy a live upload is silent too, so repeated taps must not starve it. */
const SILENT_AFTER_CUT_MS = 180_000;

export type UploaderOptions = {
  store: Store;
  syncer: Pick<Syncer, 'status' | 'sync' | 'subscribe' | 'onSyncNow'>;
  api: TransferApi;
  folder: Folder;
  onUnexpected(error: unknown): void;
  retryDelaysMs?: number[];
};

class NotSaved extends Error {}

const isCutOff = ({trouble}: SyncStatus) =>
  trouble === 'unreachable' ||
  trouble === 'timeout' ||
  trouble === 'signIn' ||
  trouble === 'restoring' ||
  isVersionMismatch(trouble);

/** Sends files one at a time, between syncs, each after its client. */
export class Uploader {
  /** The upload under way. It is never stored, so a kill leaves it `local`. */
  sending?: {id: string; fraction: number};
  private readonly task = new CoalescedTask(() => this.run());
  private isStopped = true;
  private transfer?: {id: string; abort: AbortController; watch: SilenceWatch};
  private lastCutId?: string;
  private stuckClients = new Set<string>();
  private readonly failures = new Map<string, number>();
  private readonly resting = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly listeners = createListeners();

  constructor(private readonly options: UploaderOptions) {}

  subscribe = this.listeners.subscribe;

  /** Returns the function that stops it. */
  start(): () => void {
    const {store, syncer} = this.options;
    this.isStopped = false;
    const stops = [
      store.subscribe(this.wake),
      syncer.subscribe(this.wake),
      syncer.onSyncNow(() => void this.retryAll().catch(this.options.onUnexpected)),
    ];
    void this.wake();
    return () => {
      this.isStopped = true;
      stops.forEach(stop => stop());
      this.endRests();
      this.transfer?.abort.abort();
    };
  }

  /** Resolves once nothing is left that can be done now. */
  wake = (): Promise<void> => {
    if (this.transfer && this.find(this.transfer.id)?.state === 'withdrawn') {
      this.transfer.abort.abort();
    }
    return this.task.request();
  };

  /** Gives a failed upload a new set of retries. */
  async retry(id: string): Promise<void> {
    const upload = this.find(id);
    if (upload?.state !== 'failed') return;
    await this.options.store.save([queueUpload(upload.file, upload)]);
    void this.options.syncer.sync();
  }

  /** Sends at once all that has failed, waits for a retry, or hangs. */
  private async retryAll() {
    const {store} = this.options;
    this.transfer?.watch.cutIfSilent();
    this.endRests();
    this.failures.clear();
    for (const upload of store.localTables.all(uploadTable).filter(canRetry)) {
      await store.save(() =>
        this.find(upload.id) === upload ? [queueUpload(upload.file, upload)] : [],
      );
    }
  }

  private endRests() {
    this.resting.forEach(timer => clearTimeout(timer));
    this.resting.clear();
  }

  private find = (id: string) => this.options.store.localTables.get(uploadTable, id);

  private async run(): Promise<void> {
    if (this.isStopped) return;
    try {
      await this.tidy();
      await this.sendNext();
    } catch (error) {
      // Most likely the disk is full. A failed save wakes us too, so wait for the next event.
      this.task.dropRequests();
      if (!(error instanceof NotSaved)) this.options.onUnexpected(error);
    }
  }

  /** Saves only if the upload has not changed since it was read. */
  private async saveFor(upload: Upload, writes: StoreWrite[]) {
    const outcome = await this.options.store.save(() =>
      this.find(upload.id) === upload ? writes : [],
    );
    if (!outcome.ok) throw new NotSaved();
  }

  private async forget(upload: Upload) {
    await this.options.folder.remove(upload.file.name);
    await this.saveFor(upload, [uploadTable.remove(upload.id)]);
  }

  private async tidy() {
    const {store, syncer} = this.options;
    const isRevoked = syncer.status.trouble === 'revoked';
    const onboardings = onboardingsIn(store.pendingChanges);
    const isGone = (id: string) => !onboardings.has(id) && !store.book.get('client', id);
    const discarded = new Set([...this.stuckClients].filter(isGone));
    const stuck = [...onboardings].filter(([, {pending}]) => isStuck(pending));
    this.stuckClients = new Set(stuck.map(([clientId]) => clientId));

    for (const upload of store.localTables.all(uploadTable)) {
      const isDiscarded = isUnsent(upload) && discarded.has(upload.clientId);
      const upkeep = isDiscarded ? 'forget' : upkeepOf(upload, store, isRevoked);
      if (upkeep) await (upkeep === 'forget' ? this.forget(upload) : this.saveFor(upload, upkeep));
    }
  }

  private async sendNext() {
    const {store, syncer, api, folder} = this.options;
    // On a slow link, each of a sync's requests would wait behind a whole photo.
    if (this.isStopped || syncer.status.phase !== 'idle' || isCutOff(syncer.status)) return;
    const onboardings = onboardingsIn(store.pendingChanges);
    const upload = store.localTables.all(uploadTable).find(({id, clientId, state}) => {
      const pending = onboardings.get(clientId)?.pending;
      return state === 'local' && !this.resting.has(id) && !(pending && isUnaccepted(pending));
    });
    if (!upload) return;

    const {id, clientId} = upload;
    const abort = new AbortController();
    const cut = () => {
      this.lastCutId = id;
      abort.abort();
    };
    const watch = new SilenceWatch(cut, this.lastCutId === id ? SILENT_AFTER_CUT_MS : SILENT_MS);
    this.transfer = {id, abort, watch};
    void this.task.request();
    try {
      await sendUpload(api, folder, upload, {
        after: onboardings.get(clientId)?.changeId,
        signal: abort.signal,
        onProgress: fraction => {
          watch.noteProgress();
          // Without a link no byte leaves, so it never shows as uploading.
          if (fraction > 0) this.report({id, fraction});
        },
      });
      await this.finish(upload, {state: 'uploaded'});
      this.report(undefined);
      await syncer.sync();
    } catch (error) {
      if (!(error instanceof LinkError)) throw error;
      this.report(undefined);
      if (!abort.signal.aborted) await this.takeFailure(upload, error);
    } finally {
      watch.stop();
      this.transfer = undefined;
      this.report(undefined);
    }
  }

  private async takeFailure(upload: Upload, {kind, code, params, message}: LinkError) {
    const {syncer, retryDelaysMs = RETRY_DELAYS_MS} = this.options;
    const {id} = upload;
    // Even an unknown client's file is kept: after a restore, another phone may yet bring her back.
    if (kind === 'refused')
      return this.finish(upload, {state: 'failed', refusal: {code, params, message}});
    // If a sync cannot get through either, the phone is offline, which uses up no retry.
    await syncer.sync();
    if (this.isStopped || isCutOff(syncer.status)) return;
    const failures = this.failures.get(id) ?? 0;
    const delay = retryDelaysMs[failures];
    if (delay === undefined) return this.finish(upload, {state: 'failed'});
    this.failures.set(id, failures + 1);
    this.resting.set(
      id,
      setTimeout(() => this.resting.delete(id) && this.wake(), delay),
    );
  }

  private finish(upload: Upload, outcome: Pick<Upload, 'state' | 'refusal'>) {
    const {now, pullState} = this.options.store;
    this.failures.delete(upload.id);
    const settled = {...upload, ...outcome, settledAt: now(), epoch: pullState.epoch};
    return this.saveFor(upload, [uploadTable.replace(settled)]);
  }

  private report(sending: Uploader['sending']) {
    this.sending = sending;
    this.listeners.notify();
  }
}
