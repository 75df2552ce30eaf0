import type {Book} from '@field/core/records/book';
import type {Result} from '@field/core/protocol/sync';
import {formerValues} from '@field/core/protocol/payload';
import {entityOf} from '@field/core/entities';
import {selectInChunks} from '../store/chunks';
import type {BranchRow, ChangeRow, Db} from '../store/tables';
import {upsert} from '../store/upsert';
import type {Caller} from '../auth/caller';
import type {AuthoredStep} from './judgeUnit';
import type {ReachOf} from '../auth/reach';

/** What a change was answered, and whether its whole unit went to the review list. */
export type Answer = {result: Result; isHeld: boolean};

export async function loadAnswers(
  db: Db,
  caller: Pick<Caller, 'id' | 'branchId'>,
  ids: Iterable<string>,
) {
  const rows = await selectInChunks(ids, chunk =>
    db
      .selectFrom('change')
      .select(['id', 'result', 'held'])
      .where('branchId', '=', caller.branchId)
      .where('officerId', '=', caller.id)
      .where('id', 'in', chunk)
      .execute(),
  );
  return new Map<string, Answer>(
    rows.map(({id, result, held}) => [
      id,
      {result: {id, ...JSON.parse(result)}, isHeld: held === 1},
    ]),
  );
}

/** A stored answer, without a record that the caller can no longer see. */
export function repeated(result: Result, book: Book, reachOf: ReachOf, caller: Caller): Result {
  if (result.status !== 'conflict' || !result.record) return result;
  const {entity, id} = result.record;
  const record = book.peek(entity, id);
  if (caller.active && record && reachOf(book, entity, record) === 'now') return result;
  return {id: result.id, status: 'conflict', code: result.code};
}

function historyOf({change, before, record}: AuthoredStep['step']) {
  const {entity, recordId, op, payload} = change;
  const subjectOf = (state: typeof record) => {
    const parent = entityOf(entity).parent(state);
    return parent.entity === 'client' || parent.entity === 'center' ? parent.id : null;
  };
  const hasMoved = before && subjectOf(before) !== subjectOf(record);
  // The center that it left cannot wind the record back from the present, so a move keeps it whole.
  const kept = hasMoved ? record : payload;
  const former = before && (payload ? formerValues(payload, before) : before);
  return {
    entity,
    recordId,
    op,
    payload: kept ? JSON.stringify(kept) : null,
    former: former ? JSON.stringify(former) : null,
    subjectId: subjectOf(record),
    formerSubjectId: hasMoved ? subjectOf(before) : null,
  };
}

export type PushOutcome = {
  answers: Map<string, Answer>;
  refusedIds: string[];
  authored: AuthoredStep[];
};

/** Stores new answers, and enters what took effect in the history. */
export async function saveAnswers(
  db: Db,
  {id: branchId, seq}: BranchRow,
  caller: Caller,
  {answers, authored}: PushOutcome,
  now: number,
) {
  const rows = new Map<string, ChangeRow>();
  const rowFor = (officerId: string, id: string) => {
    const key = `${officerId}/${id}`;
    // prettier-ignore
    const row = rows.get(key) ?? {
      branchId, officerId, id, result: '', held: 0, at: now, seq, position: rows.size,
      entity: null, recordId: null, op: null, payload: null, former: null, subjectId: null,
      formerSubjectId: null,
    };
    rows.set(key, row);
    return row;
  };
  for (const [id, {result, isHeld}] of answers) {
    const stored = JSON.stringify({...result, id: undefined});
    Object.assign(rowFor(caller.id, id), {result: stored, held: isHeld ? 1 : 0});
  }
  for (const {step, officerId} of authored) {
    Object.assign(rowFor(officerId, step.change.id), historyOf(step), {at: step.change.at ?? now});
  }
  // Work applied from the review list already has its row, and keeps its first answer.
  const key = ['branchId', 'officerId', 'id'];
  await upsert(db, 'change', [...rows.values()], {key, keep: ['result', 'held']});
}
