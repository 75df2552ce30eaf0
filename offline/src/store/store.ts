import {ledgerFromOf} from '@field/core/protocol/recentHistory';
import type {NewId} from '@field/core/records/ids';
import {sheetDrafts} from '../lending/sheets';
import {Confirmed} from './confirmed';
import {type Decision, rewriteFor} from './decisions';
import {Disk, WriteFailed} from './disk';
import type {Edit} from './edits';
import {ensureFormat} from './format';
import {KeptProofs} from './keptProofs';
import {LocalTables, type LocalWrite} from './localTables';
import {isStuck, type PendingChange} from './pendingChange';
import {prepare, type SaveProblem} from './prepare';
import {Queue} from './queue';
import {Replica, type StoreOptions} from './replica';

export type StoreWrite = Edit | LocalWrite;

/** `recordIds` are those of the edits, in order. */
export type Outcome = {ok: true; recordIds: string[]} | {ok: false; problems: SaveProblem[]};

const refused = (...problems: SaveProblem[]): Outcome => ({ok: false, problems});

/** The replica, and what the officer does to it: saves and decisions, which may be refused. */
export class Store extends Replica {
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

  private attempt(write: () => Promise<Outcome>): Promise<Outcome> {
    return this.inTurn(write).catch((error: unknown) => {
      if (error instanceof WriteFailed) return refused({code: 'saveFailed'});
      throw error;
    });
  }
}
