import {changeSchema} from '@field/core/changes/change';
import {KEEP_DAYS} from '@field/core/changes/recovery';
import {DAY_MS} from '@field/core/values/dates';
import {z} from 'zod';
import type {Action} from './action';
import {type Disk, inRuns, KEYS_PER_CALL, type Writes} from './disk';

const ACTION = 'action:';
/** `kept:<time>:<last seq>` holds actions that the server has, in case it is restored. */
const KEPT = 'kept:';
const CHANGES_PER_RUN = 500;

const actionSchema = z.object({
  seq: z.int(),
  state: z.string(),
  changes: z.array(changeSchema).min(1),
  former: z.array(z.unknown()),
  subject: z.object({}),
});

function toAction(value: unknown): Action {
  actionSchema.parse(value);
  return value as Action;
}

const bySeq = (a: Action, b: Action) => a.seq - b.seq;

const lastNumberIn = (key: string) => Number(key.slice(key.lastIndexOf(':') + 1));

/** Runs that fit one stored value, one write and one request. */
export function inSmallRuns(actions: Action[]): Action[][] {
  const runs: Action[][] = [];
  let size = Infinity;
  for (const action of actions) {
    const isFull = size >= CHANGES_PER_RUN || runs.at(-1)?.length === KEYS_PER_CALL;
    if (isFull) runs.push([]);
    size = (isFull ? 0 : size) + action.changes.length;
    runs.at(-1)?.push(action);
  }
  return runs;
}

/** The officer's actions, one stored value each. Memory changes only after a write has succeeded. */
export class Queue {
  nextSeq = 0;
  private readonly bySeq = new Map<number, Action>();
  private sorted?: readonly Action[];
  private keptKeys: string[] = [];

  private constructor(private readonly disk: Disk) {}

  static async open(disk: Disk): Promise<Queue> {
    const queue = new Queue(disk);
    const keys = disk.keysWith(ACTION);
    queue.keptKeys = disk.keysWith(KEPT);
    for (const key of [...keys, ...queue.keptKeys]) {
      queue.nextSeq = Math.max(queue.nextSeq, lastNumberIn(key) + 1);
    }
    await disk.read(keys, value => {
      const action = toAction(value);
      queue.bySeq.set(action.seq, action);
    });
    return queue;
  }

  get actions(): readonly Action[] {
    return (this.sorted ??= [...this.bySeq.values()].sort(bySeq));
  }

  get(seq: number): Action | undefined {
    return this.bySeq.get(seq);
  }

  /** One atomic write. */
  async write(put: readonly Action[], drop: readonly Action[] = [], alongside: Writes = {}) {
    const writes = {...alongside};
    for (const action of put) writes[ACTION + action.seq] = JSON.stringify(action);
    for (const {seq} of drop) writes[ACTION + seq] = undefined;
    await this.disk.write(writes);
    if (put.length + drop.length > 0) this.sorted = undefined;
    for (const action of put) {
      this.bySeq.set(action.seq, action);
      this.nextSeq = Math.max(this.nextSeq, action.seq + 1);
    }
    for (const {seq} of drop) this.bySeq.delete(seq);
  }

  /** Takes actions that the server has out of the queue, and keeps them out of memory. */
  async retire(actions: Action[], now: number): Promise<void> {
    for (const run of inSmallRuns(actions)) {
      const key = `${KEPT}${now}:${run.at(-1)?.seq}`;
      const kept = run.map(({results, ...action}) => action);
      await this.write([], run, {[key]: JSON.stringify(kept)});
      this.keptKeys.push(key);
    }
    const isExpired = (key: string) => Number(key.split(':')[1]) < now - KEEP_DAYS * DAY_MS;
    await this.disk.purge(this.keptKeys.filter(isExpired));
    this.keptKeys = this.keptKeys.filter(key => !isExpired(key));
  }

  private async readKept(): Promise<Map<string, Action[]>> {
    const kept = new Map<string, Action[]>();
    await this.disk.read(this.keptKeys, (value, key) =>
      kept.set(key, z.array(z.unknown()).parse(value).map(toAction)),
    );
    return kept;
  }

  /** The kept actions and those in the queue, in order. */
  async withKept(): Promise<Action[]> {
    const kept = [...(await this.readKept()).values()].flat();
    const all = [...kept.map((action): Action => ({...action, isPulled: true})), ...this.actions];
    return [...new Map(all.map(action => [action.seq, action])).values()].sort(bySeq);
  }

  /** Puts actions into the queue, and in the same write takes them from among the kept. */
  async revive(actions: Action[]): Promise<void> {
    const unwritten = new Map(actions.map(action => [action.seq, action]));
    for (const [key, kept] of await this.readKept()) {
      const revived = kept.flatMap(({seq}) => unwritten.get(seq) ?? []);
      if (revived.length === 0) continue;
      const rest = kept.filter(({seq}) => !unwritten.has(seq));
      await this.write(revived, [], {[key]: JSON.stringify(rest)});
      for (const {seq} of revived) unwritten.delete(seq);
    }
    for (const run of inRuns([...unwritten.values()])) await this.write(run);
  }

  async dropKept(): Promise<void> {
    for (const run of inRuns(this.keptKeys)) {
      await this.disk.write(Object.fromEntries(run.map(key => [key, undefined])));
    }
    this.keptKeys = [];
  }
}
