import {z} from 'zod';
import type {Problem} from '../problems/problem';
import type {Book} from '../records/book';
import type {Context, Entity, Step} from '../records/entity';
import {idField, instantField, noteField, type Stored} from '../records/fields';
import {type Card, identifierKey, identifierSchema, identifiersWithNumber} from './identifier';

/**
 * An officer asks for the client who holds a card that was refused as a duplicate. The request has
 * only what that officer typed, and its answer has no free text, so it reveals nothing of the client.
 */
const transferRequestSchema = identifierSchema.pick({type: true, label: true, value: true}).extend({
  /** The name that the person gave. */
  name: noteField,
  /** Where she wants to be. */
  centerId: idField,
  status: z.enum(['open', 'granted', 'declined']).default('open'),
});

const derived = z.object({officerId: idField, at: instantField});

export type TransferRequest = Stored<typeof transferRequestSchema, typeof derived>;

export const holderOf = (book: Book, card: Card) =>
  book.get('client', identifiersWithNumber(book, card)[0]?.clientId);

/** The oldest first. */
export const openTransferRequests = (book: Book) =>
  book.find('transferRequest', 'status', 'open').sort((a, b) => a.at - b.at);

/** The officer's latest request for a card, among those made since an instant. */
export const transferRequestFor = (book: Book, officerId: string, card: Card, since: number) =>
  book
    .find('transferRequest', 'officerId', officerId)
    .filter(request => request.at >= since && identifierKey(request) === identifierKey(card))
    .sort((a, b) => b.at - a.at)[0];

// A new request is taken whether or not anyone holds its number, so that it cannot be used to probe.
function check({before, record}: Step<TransferRequest>, {book}: Context): Problem | undefined {
  const field = 'status';
  if (!before) return record.status === 'open' ? undefined : {code: 'forbidden', field};
  if (before.status !== 'open') return {code: 'alreadyDecided'};
  const isUnmoved =
    record.status === 'granted' && holderOf(book, record)?.centerId !== record.centerId;
  return isUnmoved ? {code: 'transferNotMade'} : undefined;
}

export const transferRequest: Entity<TransferRequest> = {
  schema: transferRequestSchema,
  derived,
  parent: ({officerId}) => ({entity: 'officer', id: officerId}),
  rights: {officer: {create: true}, admin: {update: ['status']}},
  references: {centerId: 'center'},
  check,
  effects({before, record}, {book, actor, at}) {
    if (!before) book.patch('transferRequest', record.id, {officerId: actor.id, at});
  },
};
