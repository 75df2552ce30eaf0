import type {Book} from '@field/core/records/book';
import {changeSchema, fromRow, type PullReply} from '@field/core/protocol/sync';
import {type ReviewItem, reviewItemSchema} from '@field/core/review/reviewItem';
import {holdsUnit, type Outline, outlineOf} from '@field/core/review/heldChanges';
import {z} from 'zod';
import type {PendingChange} from '../store/pendingChange';
import {defineLocalTable, type LocalTables, type LocalWrite} from '../store/localTables';
import {uploadTable} from '../uploads/uploads';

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

export const reviewNotes = defineLocalTable('reviewNotes', noteSchema);

type Phone = {pendingChanges: readonly PendingChange[]; book: Book; localTables: LocalTables};

export const pendingHolding = ({id}: ReviewItem, pendingChanges: readonly PendingChange[]) =>
  pendingChanges.find(({changes}) => changes.some(change => change.id === id));

function nameOfClient(clientId: unknown, {pendingChanges, book}: Phone) {
  if (typeof clientId !== 'string') return undefined;
  return (
    book.get('client', clientId)?.displayName ??
    pendingChanges.find(({subject}) => subject.clientId === clientId)?.subject.name
  );
}

const textOf = (value: unknown) => (typeof value === 'string' ? value : undefined);

function newNote(item: ReviewItem, phone: Phone): ReviewNote {
  const {id, outline, entryId} = item;
  const pending = pendingHolding(item, phone.pendingChanges);
  if (outline?.documentId) {
    const upload = phone.localTables.get(uploadTable, outline.documentId);
    return {id, name: nameOfClient(upload?.clientId, phone)};
  }
  if (holdsUnit(item))
    return {id, name: pending?.subject.name, outline: outlineOf(pending?.changes)};
  const row =
    pending?.changes.find(change => change.id === id)?.payload ??
    phone.book.get('collectionEntry', entryId);
  return {
    id,
    name: nameOfClient(row?.clientId, phone) ?? textOf(row?.clientName),
    meetingDate: textOf(pending?.changes[0]?.payload?.meetingDate),
  };
}

export const noteOn = (item: ReviewItem, phone: Phone) =>
  phone.localTables.get(reviewNotes, item.id) ?? newNote(item, phone);

/** Notes on a page's items that hold this phone's work. The same page may take their clients away. */
export const notesForPage = ({records}: PullReply, phone: Phone): LocalWrite[] =>
  records
    .filter(({entity, id}) => entity === 'reviewItem' && !phone.localTables.get(reviewNotes, id))
    .map(row => fromRow(row) as ReviewItem)
    .filter(
      item =>
        pendingHolding(item, phone.pendingChanges) ??
        phone.localTables.get(uploadTable, item.outline?.documentId ?? ''),
    )
    .map(item => reviewNotes.put(newNote(item, phone)));
