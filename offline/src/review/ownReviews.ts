import type {ReviewItem} from '@field/core/entities/reviewItem';
import {isOpen} from '@field/core/review/heldWork';
import {KEEP_DAYS} from '@field/core/changes/recovery';
import {DAY_MS} from '@field/core/values/dates';
import type {Action} from '../store/action';
import {wasDismissed} from '../store/settle';
import type {Outcome, Store} from '../store/store';
import {actionHolding, noteOn, reviewNotes} from './notes';

export const latestDecisionFirst = (a: ReviewItem, b: ReviewItem) =>
  (b.decidedAt ?? b.at) - (a.decidedAt ?? a.at) || a.at - b.at;

/** The save is in the queue only until its officer has seen that it was dismissed. */
const dismissedSaves = ({actions, book}: Store) =>
  actions.filter(action => action.state === 'review' && wasDismissed(action, book));

type OwnReviews = {
  /** Saves in review, then the open items that no such save stands for. */
  open: (Action | ReviewItem)[];
  /** Items whose decision the officer has yet to see. */
  unseen: ReviewItem[];
};

export function ownReviews(store: Store): OwnReviews {
  const {actions, confirmedBook, shelves, owner} = store;
  const items = confirmedBook.find('reviewItem', 'officerId', owner.id);
  const dismissed = dismissedSaves(store);
  const held = actions.filter(action => action.state === 'review' && !dismissed.includes(action));
  const loose = items.filter(item => isOpen(item) && !actionHolding(item, actions));
  function isUnseen(item: ReviewItem) {
    const note = shelves.get(reviewNotes, item.id);
    if (actionHolding(item, dismissed)) return true;
    if (isOpen(item) || note?.seenAs === item.status) return false;
    // A new phone is not told again of what was decided long ago.
    const isRecent = (item.decidedAt ?? 0) > store.now() - KEEP_DAYS * DAY_MS;
    return item.decidedBy !== owner.id && (note !== undefined || isRecent);
  }
  return {
    open: [...held, ...loose.sort((a, b) => a.at - b.at)],
    unseen: items.filter(isUnseen).sort(latestDecisionFirst),
  };
}

/** Saves leave the queue first, so that a kill in between only shows their decisions again. */
export async function markDecisionsSeen(store: Store): Promise<Outcome> {
  const notes = ownReviews(store).unseen.map(item => ({
    ...noteOn(item, store),
    seenAs: item.status,
  }));
  for (const action of dismissedSaves(store)) {
    const outcome = await store.acknowledge(action);
    if (!outcome.ok) return outcome;
  }
  return store.save(notes.map(note => reviewNotes.put(note)));
}
