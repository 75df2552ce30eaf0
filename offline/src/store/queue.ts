import {changeSchema} from '@field/core/protocol/sync';
import {KEEP_DAYS} from '@field/core/protocol/recovery';
import {DAY_MS} from '@field/core/values/dates';
import {z} from 'zod';
import type {PendingChange} from './pendingChange';
import {type Disk, inRuns, KEYS_PER_CALL, type Writes} from './disk';

const PENDING = 'action:';
/** `kept:<time>:<last seq>` holds pending changes that the server has, in case it is restored. */
const KEPT = 'kept:';
const CHANGES_PER_RUN = 500;

const pendingChangeSchema = z.object({
  seq: z.int(),
  state: z.string(),
  changes: z.array(changeSchema).min(1),
  former: z.array(z.unknown()),
  subject: z.object({}),
});

function toPendingChange(value: unknown): PendingChange {
  pendingChangeSchema.parse(value);
  return value as PendingChange;
}

const bySeq = (a: PendingChange, b: PendingChange) => a.seq - b.seq;

const lastNumberIn = (key: string) => Number(key.slice(key.lastIndexOf(':') + 1));

/** Runs that fit one stored value, one write and one request. */
export function inSmallRuns(pendingChanges: PendingChange[]): PendingChange[][] {
  const runs: PendingChange[][] = [];
  let size = Infinity;
  for (const pending of pendingChanges) {
    const isFull = size >= CHANGES_PER_RUN || runs.at(-1)?.length === KEYS_PER_CALL;
    if (isFull) runs.push([]);
    size = (isFull ? 0 : size) + pending.changes.length;
    runs.at(-1)?.push(pending);
  }
  return runs;
}

/** The officer's pending changes, one stored value each. Memory changes only after a write has succeeded. */
export class Queue {
  nextSeq = 0;
  private readonly bySeq = new Map<number, PendingChange>();
  private sorted?: readonly PendingChange[];
  private keptKeys: string[] = [];

  private constructor(private readonly disk: Disk) {}

  static async open(disk: Disk): Promise<Queue> {
    const queue = new Queue(disk);
    const keys = disk.keysWith(PENDING);
    queue.keptKeys = disk.keysWith(KEPT);
    for (const key of [...keys, ...queue.keptKeys]) {
      queue.nextSeq = Math.max(queue.nextSeq, lastNumberIn(key) + 1);
    }
    await disk.read(keys, value => {
      const pending = toPendingChange(value);
      queue.bySeq.set(pending.seq, pending);
    });
    return queue;
  }

  get pendingChanges(): readonly PendingChange[] {
    return (this.sorted ??= [...this.bySeq.values()].sort(bySeq));
  }

  get(seq: number): PendingChange | undefined {
    return this.bySeq.get(seq);
  }

  /** One atomic write. */
  async write(
    put: readonly PendingChange[],
    drop: readonly PendingChange[] = [],
    alongside: Writes = {},
  ) {
    const writes = {...alongside};
    for (const pending of put) writes[PENDING + pending.seq] = JSON.stringify(pending);
    for (const {seq} of drop) writes[PENDING + seq] = undefined;
    await this.disk.write(writes);
    if (put.length + drop.length > 0) this.sorted = undefined;
    for (const pending of put) {
      this.bySeq.set(pending.seq, pending);
      this.nextSeq = Math.max(this.nextSeq, pending.seq + 1);
    }
    for (const {seq} of drop) this.bySeq.delete(seq);
  }

  /** Takes pending changes that the server has out of the queue, and keeps them out of memory. */
  async retire(pendingChanges: PendingChange[], now: number): Promise<void> {
    for (const run of inSmallRuns(pendingChanges)) {
      const key = `${KEPT}${now}:${run.at(-1)?.seq}`;
      const kept = run.map(({results, ...pending}) => pending);
      await this.write([], run, {[key]: JSON.stringify(kept)});
      this.keptKeys.push(key);
    }
    await this.dropExpired(now);
  }

  async dropExpired(now: number): Promise<void> {
    const isExpired = (key: string) => Number(key.split(':')[1]) < now - KEEP_DAYS * DAY_MS;
    await this.disk.purge(this.keptKeys.filter(isExpired));
    this.keptKeys = this.keptKeys.filter(key => !isExpired(key));
  }

  private async readKept(): Promise<Map<string, PendingChange[]>> {
    const kept = new Map<string, PendingChange[]>();
    await this.disk.read(this.keptKeys, (value, key) =>
      kept.set(key, z.array(z.unknown()).parse(value).map(toPendingChange)),
    );
    return kept;
  }

  /** The kept pending changes and those in the queue, in order. */
  async withKept(): Promise<PendingChange[]> {
    const kept = [...(await this.readKept()).values()].flat();
    const all = [
      ...kept.map((pending): PendingChange => ({...pending, isPulled: true})),
      ...this.pendingChanges,
    ];
    return [...new Map(all.map(pending => [pending.seq, pending])).values()].sort(bySeq);
  }

  /** Puts pending changes into the queue, and in the same write takes them from among the kept. */
  async revive(pendingChanges: PendingChange[]): Promise<void> {
    const unwritten = new Map(pendingChanges.map(pending => [pending.seq, pending]));
    for (const [key, kept] of await this.readKept()) {
      const revived = kept.flatMap(({seq}) => unwritten.get(seq) ?? []);
      if (revived.length === 0) continue;
      const rest = kept.filter(({seq}) => !unwritten.has(seq));
      await this.write(revived, [], {[key]: JSON.stringify(rest)});
      for (const {seq} of revived) unwritten.delete(seq);
    }
    for (const run of inRuns([...unwritten.values()])) await this.write(run);
  }
}
