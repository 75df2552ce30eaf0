import type {Book} from '@field/core/changes/book';
import {changeSchema, fromRow, type PullReply} from '@field/core/changes/change';
import {type ReviewItem, reviewItemSchema} from '@field/core/entities/reviewItem';
import {holdsUnit, type Outline, outlineOf} from '@field/core/review/heldWork';
import {z} from 'zod';
import type {Action} from '../store/action';
import {defineShelf, type Shelves, type ShelfWrite} from '../store/shelves';
import {uploadShelf} from '../uploads/uploads';

const outlineSchema: z.ZodType<Outline> = changeSchema.pick({entity: true, op: true}).extend({
  payload: z.record(z.string(), z.unknown()),
  cash: z.number().optional(),
  documentId: z.string().optional(),
});

const noteSchema = z.object({
  id: z.string(),
  name: z.string().optional(),
  meetingDate: z.string().optional(),
  /** For an item that has none of its own. */
  outline: outlineSchema.optional(),
  /** The decision that the officer has seen. If a restore loses it, the next one may differ. */
  seenAs: reviewItemSchema.shape.status.optional(),
});

/**
 * What this phone knows of its officer's review item. The server sends no names with an item, and
 * the save that had them leaves the queue.
 */
export type ReviewNote = z.output<typeof noteSchema>;

export const reviewNotes = defineShelf('reviewNotes', noteSchema);

type Phone = {actions: readonly Action[]; book: Book; shelves: Shelves};

export const actionHolding = ({id}: ReviewItem, actions: readonly Action[]) =>
  actions.find(({changes}) => changes.some(change => change.id === id));

function nameOfClient(clientId: unknown, {actions, book}: Phone) {
  if (typeof clientId !== 'string') return undefined;
  return (
    book.get('client', clientId)?.displayName ??
    actions.find(({subject}) => subject.clientId === clientId)?.subject.name
  );
}

const textOf = (value: unknown) => (typeof value === 'string' ? value : undefined);

function newNote(item: ReviewItem, phone: Phone): ReviewNote {
  const {id, outline, entryId} = item;
  const action = actionHolding(item, phone.actions);
  if (outline?.documentId) {
    const upload = phone.shelves.get(uploadShelf, outline.documentId);
    return {id, name: nameOfClient(upload?.clientId, phone)};
  }
  if (holdsUnit(item)) return {id, name: action?.subject.name, outline: outlineOf(action?.changes)};
  const row =
    action?.changes.find(change => change.id === id)?.payload ??
    phone.book.get('collectionEntry', entryId);
  return {
    id,
    name: nameOfClient(row?.clientId, phone) ?? textOf(row?.clientName),
    meetingDate: textOf(action?.changes[0]?.payload?.meetingDate),
  };
}

export const noteOn = (item: ReviewItem, phone: Phone) =>
  phone.shelves.get(reviewNotes, item.id) ?? newNote(item, phone);

/** Notes on a page's items that hold this phone's work. The same page may take their clients away. */
export const notesForPage = ({records}: PullReply, phone: Phone): ShelfWrite[] =>
  records
    .filter(({entity, id}) => entity === 'reviewItem' && !phone.shelves.get(reviewNotes, id))
    .map(row => fromRow(row) as ReviewItem)
    .filter(
      item =>
        actionHolding(item, phone.actions) ??
        phone.shelves.get(uploadShelf, item.outline?.documentId ?? ''),
    )
    .map(item => reviewNotes.put(newNote(item, phone)));
