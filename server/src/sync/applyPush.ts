import {referencesIn} from '@field/core/records/entity';
import {entityOf} from '@field/core/entities';
import {branchOf} from '../store/branches';
import type {BranchRow, Db} from '../store/tables';
import {type Answer, loadAnswers, saveAnswers} from './answers';
import type {Caller} from '../auth/caller';
import {judgePush, type UnitHooks} from './judgePush';
import type {PushContext} from './judgeUnit';
import {LoadedBook} from '../store/loadedBook';
import {loadReach, type RecordName} from '../auth/reach';
import {hasUsableId, type Item} from './readChanges';
import {writeRecords} from '../store/writeRecords';

type Options<Note> = UnitHooks<Note> & {
  /** The server made these changes, or has taken them before. Their refusals are not stored. */
  isTrusted: boolean;
  loaded?: LoadedBook;
};

function recordsNamed(items: Item[], stored: Map<string, Answer>): RecordName[] {
  return items.flatMap(({id, change}) => {
    const result = stored.get(id)?.result;
    if (result) return result.status === 'conflict' && result.record ? [result.record] : [];
    if (!change) return [];
    const {entity, recordId, payload} = change;
    return [{entity, id: recordId}, ...referencesIn(entityOf(entity), payload)];
  });
}

/** Inside `withBranchLock`: loads what the rules ask for, judges, and writes set-based. */
export async function applyPush<Note>(
  db: Db,
  locked: BranchRow,
  caller: Caller,
  items: Item[],
  now: number,
  {isTrusted, loaded = new LoadedBook(db, locked.id), ...hooks}: Options<Note>,
) {
  const ids = items.filter(hasUsableId).flatMap(({id, after = []}) => [id, ...after]);
  const stored = await loadAnswers(db, caller, new Set(ids));
  const reachOf = await loadReach(db, caller, loaded, recordsNamed(items, stored));
  const pushContext: PushContext = {
    caller,
    branch: branchOf(locked),
    receivedAt: now,
    isTrusted,
    reachOf: hooks.earlierVerdictOn ? () => 'now' : reachOf,
    authorOf: (entity, id) => loaded.authorOf(entity, id),
  };
  const {results, written, outcome, authorOf, taken} = await loaded.readFully(() =>
    judgePush(items, stored, loaded, pushContext, hooks),
  );

  if (isTrusted) for (const id of outcome.refusedIds) outcome.answers.delete(id);
  const byCaller = {changedBy: caller.id, changedAt: now};
  await writeRecords({
    db,
    branch: locked,
    loaded,
    written,
    authorOf: (entity, id) => authorOf(entity, id) ?? byCaller,
  });
  await saveAnswers(db, locked, caller, outcome, now);
  return {results, taken};
}
