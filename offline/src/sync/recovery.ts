import {RECOVERY_LIMITS, type RecoveryRequest} from '@field/core/protocol/recovery';
import {chunk} from 'es-toolkit/array/chunk';
import {LinkError} from '../http/linkError';
import {inSmallRuns} from '../store/queue';
import type {Store} from '../store/store';
import type {Transport} from './syncer';

/** The restored server still awaits other phones' work, and takes no new work until it has that. */
export class StillRecovering extends Error {}

/** A phone's part in giving a restored server back what it had. */
export class Recovery {
  /** What the server of one epoch has had from this launch, so that waiting costs few bytes. */
  private handedIn = {epoch: '', hasProofs: false, pushes: new Set<string>()};

  constructor(
    private readonly store: Store,
    private readonly transport: Transport,
  ) {}

  /** Hands in what is wanted. Once nothing is awaited, it queues what the server still lacks. */
  async finish(): Promise<void> {
    const {store} = this;
    const ownEpoch = store.pullState.epoch;
    // This also renews the session, however long the wait lasts.
    const {epoch, checkpoint = ''} = await this.transport.push({changes: [], keepsProofs: true});
    const send = this.senderTo(epoch, checkpoint);
    const {isRecovering, lackingFiles} = await this.handIn(epoch, send);
    if (isRecovering) throw new StillRecovering();
    if (epoch === (ownEpoch ?? epoch)) return store.endRecovery(lackingFiles);

    const ids = (await store.pendingAndKept()).flatMap(({changes}) => changes[0]?.id ?? []);
    const lackingIds = new Set<string>();
    for (const sentIds of chunk(ids, RECOVERY_LIMITS.idsPerRequest)) {
      for (const id of (await send({sentIds})).lackingIds) lackingIds.add(id);
    }
    await store.endRecovery(lackingFiles, {epoch, lackingIds});
  }

  /** A restore ends every session, and a deactivated officer can never start another. */
  async handInWithoutSession(): Promise<void> {
    const {checkpoint} = this.store.recovery;
    if (!checkpoint) return;
    const {epoch} = await this.transport.handIn(checkpoint, {});
    if (epoch === this.store.pullState.epoch) return;
    await this.store.beginRecovery();
    await this.handIn(epoch, this.senderTo(epoch, checkpoint));
  }

  private senderTo = (epoch: string, checkpoint: string) => async (request: RecoveryRequest) => {
    const reply = await this.transport.handIn(checkpoint, request);
    if (reply.epoch !== epoch) throw new LinkError('busy', 'The server was restored once more.');
    return reply;
  };

  private async handIn(epoch: string, send: ReturnType<Recovery['senderTo']>) {
    if (this.handedIn.epoch !== epoch) this.handedIn = {epoch, hasProofs: false, pushes: new Set()};
    const {store, handedIn} = this;
    const unsent = handedIn.hasProofs ? [] : await store.allProofs();
    for (const proofs of chunk(unsent, RECOVERY_LIMITS.proofsPerRequest)) await send({proofs});
    handedIn.hasProofs = true;

    let reply = await send({});
    const wanted = reply.wantedPushes.filter(push => !handedIn.pushes.has(push));
    // Newest first, so that what the backup holds is never sent.
    const runs = wanted.length > 0 ? inSmallRuns(await store.pendingAndKept()).reverse() : [];
    for (const run of runs) {
      reply = await send({changes: run.flatMap(pending => pending.changes)});
      if (reply.wantedPushes.length === 0) break;
    }
    for (const push of wanted) handedIn.pushes.add(push);
    return reply;
  }
}
