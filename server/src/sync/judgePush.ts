import {Book} from '@field/core/records/book';
import type {Result} from '@field/core/protocol/sync';
import {recordKey} from '@field/core/records/change';
import type {Author} from '../store/columns';
import {type Answer, type PushOutcome, repeated} from './answers';
import {type PushContext, judgeUnit, type Verdict} from './judgeUnit';
import {hasUsableId, type Item, type TimedChange, unitsOf} from './readChanges';
import {rejected, waiting} from './results';

type AnswerTo = (id: string) => Answer | undefined;

/** Each is given a unit, and the book as it is before that unit. */
export type UnitHooks<Note> = {
  noteBefore?(unit: Item[], book: Book): Note;
  /** For a unit taken before a restore. One that no longer fits is `void`, and gets no answer. */
  earlierVerdictOn?(unit: Item[], book: Book): 'applied' | 'held' | 'void';
};

/** Gives nothing when the unit must wait: for a failed part of itself, or for an earlier change. */
function judgeUnanswered(
  members: Item[],
  answerTo: AnswerTo,
  book: Book,
  pushContext: PushContext,
  wasHeld: boolean,
): Verdict | undefined {
  const hasFailed = members.some(({id}) => (answerTo(id)?.result.status ?? 'ok') !== 'ok');
  const open = new Map(members.filter(({id}) => !answerTo(id)).map(item => [item.id, item]));
  const earlier = [...open.values()]
    .flatMap(item => item.after ?? [])
    .filter(id => !open.has(id))
    .map(answerTo);
  if (hasFailed || earlier.some(answer => answer?.result.status !== 'ok')) return undefined;
  const changes: TimedChange[] = [];
  for (const {id, change, problem} of open.values()) {
    if (problem) return {failure: rejected(id, problem)};
    changes.push(change);
  }
  // Two records under one change id would both be answered, and only one of them applied.
  const hidden = members.find(({id, change}) => {
    return open.has(id) && open.get(id)?.change?.recordId !== change?.recordId;
  });
  if (hidden) return {failure: rejected(hidden.id, {code: 'idTaken'})};
  const [first, ...rest] = changes;
  const followsHeld = wasHeld || earlier.some(answer => answer?.isHeld);
  return first && judgeUnit([first, ...rest], followsHeld, book, pushContext);
}

/** Decides a whole push in memory, with no outside effect. */
export function judgePush<Note>(
  items: Item[],
  stored: Map<string, Answer>,
  before: Book,
  given: PushContext,
  {noteBefore, earlierVerdictOn}: UnitHooks<Note>,
) {
  const written = new Book(before);
  const outcome: PushOutcome = {answers: new Map(), refusedIds: [], authored: []};
  const taken: {unit: Item[]; isHeld: boolean; note?: Note}[] = [];
  const authors = new Map<string, Author>();
  const pushContext: PushContext = {
    ...given,
    authorOf: (entity, id) => authors.get(recordKey(entity, id)) ?? given.authorOf(entity, id),
  };
  const answerTo: AnswerTo = id => stored.get(id) ?? outcome.answers.get(id);

  const units = unitsOf(items.filter(item => hasUsableId(item) || item.unit !== undefined));
  for (const members of units) {
    const earlier = earlierVerdictOn?.(members, written);
    if (earlier === 'void') continue;
    const verdict = judgeUnanswered(members, answerTo, written, pushContext, earlier === 'held');
    if (!verdict) continue;
    if (verdict.failure) {
      outcome.answers.set(verdict.failure.id, {result: verdict.failure, isHeld: false});
      outcome.refusedIds.push(verdict.failure.id);
      continue;
    }
    const {results, isHeld, writes, authored} = verdict;
    for (const result of results) outcome.answers.set(result.id, {result, isHeld});
    for (const {step, officerId} of authored) {
      const {entity, recordId, at = 0} = step.change;
      authors.set(recordKey(entity, recordId), {changedBy: officerId, changedAt: at});
    }
    outcome.authored.push(...authored);
    taken.push({unit: members, isHeld, note: noteBefore?.(members, written)});
    written.absorb(writes);
  }

  const results = items.map((item): Result => {
    if (item.problem && !hasUsableId(item)) {
      outcome.answers.delete(item.id);
      return rejected(item.id, item.problem);
    }
    const old = stored.get(item.id);
    if (old) return repeated(old.result, written, pushContext.reachOf, pushContext.caller);
    return outcome.answers.get(item.id)?.result ?? waiting(item.id);
  });
  return {results, written, outcome, taken, authorOf: pushContext.authorOf};
}
