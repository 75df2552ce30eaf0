import {memoizeByObject} from '@field/core/values/memoize';
import {type Action, blockersOf} from './action';

/** How a record's own changes stand, from least to most in need of attention. */
const MARKS = ['unsynced', 'review', 'failed', 'conflict'] as const;

export type Mark = (typeof MARKS)[number];

function markOf({state, results}: Action): Mark | undefined {
  if (state === 'queued') return 'unsynced';
  if (state !== 'accepted') return state;
  return results?.some(result => result.status === 'ok' && result.review) ? 'review' : undefined;
}

const markedIds = ({subject, changes}: Action) => [
  subject.clientId,
  ...changes.map(change => change.recordId),
];

/**
 * Marks by record id. A client also carries the marks of identifiers, addresses and so on, and a
 * save that waits behind a stuck one carries that one's mark.
 */
export const marksOf = memoizeByObject((actions: readonly Action[]): ReadonlyMap<string, Mark> => {
  const marks = new Map<string, Mark>();
  for (const action of actions) {
    const mark = markOf(blockersOf(actions).get(action) ?? action);
    for (const id of markedIds(action)) {
      if (!id || !mark) continue;
      const present = marks.get(id);
      if (!present || MARKS.indexOf(mark) > MARKS.indexOf(present)) marks.set(id, mark);
    }
  }
  return marks;
});

/** The stuck save behind a record's mark, if there is one. */
export const blockerOfRecord = (actions: readonly Action[], id: string) =>
  [...blockersOf(actions)].find(([action]) => markedIds(action).includes(id))?.[1];
