import {type Change, SYNC_LIMITS} from '@field/core/records/change';
import {idSeries, type NewId} from '@field/core/records/ids';
import type {EntityName, Records} from '@field/core/records/record';
import type {Random} from '@field/core/testing/random';
import type {Database} from '../store/database';
import type {Caller} from '../auth/caller';
import {pushChanges} from '../sync/push';

export const seededIds = (random: Random): NewId =>
  idSeries(count => Uint8Array.from({length: count}, () => random.int(0, 255)));

/** Collects one person's changes as a phone would, and pushes them through the real rules. */
export class SampleAuthor {
  private units: Change[][] = [];
  private newId: NewId;

  constructor(
    private readonly database: Database,
    readonly caller: Caller,
    private readonly random: Random,
  ) {
    this.newId = seededIds(random);
  }

  /** The changes that follow belong together, until the next call. */
  startUnit(): this {
    this.newId = seededIds(this.random);
    this.units.push([]);
    return this;
  }

  create<Name extends EntityName>(
    entity: Name,
    payload: Partial<Records[Name]>,
    recordId = this.newId(),
  ): string {
    this.add({entity, recordId, op: 'create', payload, baseVersion: 0});
    return recordId;
  }

  update<Name extends EntityName>(
    entity: Name,
    recordId: string,
    baseVersion: number,
    payload: Partial<Records[Name]>,
  ) {
    this.add({entity, recordId, op: 'update', payload, baseVersion});
  }

  /** Sends what was collected, as if the time were `at`. Only the `expected` conflict is no error. */
  async push(at: number, expected?: string): Promise<void> {
    let changes: Change[] = [];
    for (const [index, unit] of this.units.entries()) {
      changes.push(...unit);
      const next = this.units[index + 1];
      if (next && changes.length + next.length <= SYNC_LIMITS.changesPerPush) continue;
      const {results} = await pushChanges(this.database, this.caller, {changes}, at);
      const refused = results.filter(result => result.status !== 'ok' && result.code !== expected);
      if (refused.length > 0)
        throw new Error(`Sample data was refused: ${JSON.stringify(refused)}`);
      changes = [];
    }
    this.units = [];
  }

  private add(change: Omit<Change, 'id'>) {
    const unit = this.units.at(-1);
    const id = this.newId();
    unit?.push({...change, id, unit: unit[0]?.id ?? id});
  }
}
