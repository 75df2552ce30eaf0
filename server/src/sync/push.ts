import type {PushReply} from '@field/core/changes/change';
import {referencesIn} from '@field/core/entities/registry';
import {branchOf, withBranchLock} from '../store/branches';
import type {Database} from '../store/database';
import {type Answer, loadAnswers, saveAnswers} from './answers';
import type {Caller} from './caller';
import {judgePush} from './judgePush';
import type {Court} from './judgeUnit';
import {LoadedBook} from './loadedBook';
import {loadReach, type RecordName} from './reach';
import {hasUsableId, type Item, readItem} from './readChanges';
import {rejected} from './results';
import {writeRecords} from './writeRecords';

export type Push = {
  changes: readonly unknown[];
  epoch?: string;
  /** For changes that the server makes on the caller's behalf. Their refusals are not stored. */
  isTrusted?: boolean;
};

function recordsNamed(items: Item[], stored: Map<string, Answer>): RecordName[] {
  return items.flatMap(({id, change}) => {
    const result = stored.get(id)?.result;
    if (result) return result.status === 'conflict' && result.record ? [result.record] : [];
    if (!change) return [];
    const {entity, recordId, payload} = change;
    return [{entity, id: recordId}, ...referencesIn(entity, payload)];
  });
}

/** Answers each change, in one transaction: load what the rules ask for, judge, write set-based. */
export const pushChanges = (
  database: Database,
  caller: Caller,
  {changes, epoch, isTrusted = false}: Push,
  now: number,
): Promise<PushReply> =>
  withBranchLock(database.db, caller.branchId, async (db, locked) => {
    const branch = branchOf(locked);
    const items = changes.map(raw => readItem(raw, branch, now));
    if (epoch !== undefined && epoch !== locked.epoch) {
      return {
        results: items.map(({id}) => rejected(id, {code: 'staleEpoch'})),
        epoch: locked.epoch,
      };
    }

    const ids = items.filter(hasUsableId).flatMap(({id, after = []}) => [id, ...after]);
    const stored = await loadAnswers(db, caller, new Set(ids));
    const loaded = new LoadedBook(db, branch.id);
    const court: Court = {
      caller,
      branch,
      receivedAt: now,
      isTrusted,
      reachOf: await loadReach(db, caller, loaded, recordsNamed(items, stored)),
      authorOf: (entity, id) => loaded.authorOf(entity, id),
    };
    const {results, written, minutes, authorOf} = await loaded.settle(() =>
      judgePush(items, stored, loaded, court),
    );

    if (isTrusted) {
      for (const {id, status} of results) if (status !== 'ok') minutes.answers.delete(id);
    }
    const byCaller = {changedBy: caller.id, changedAt: now};
    await writeRecords({
      db,
      branch: locked,
      loaded,
      written,
      authorOf: (entity, id) => authorOf(entity, id) ?? byCaller,
    });
    await saveAnswers(db, locked, caller, minutes, now);
    return {results, epoch: locked.epoch};
  });
