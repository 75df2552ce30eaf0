import {z} from 'zod';
import type {Problem} from '../problems/problem';
import type {Book} from '../records/book';
import type {Change} from '../records/change';
import {referencesIn, type Step} from '../records/entity';
import {jsonField} from '../records/fields';
import type {Client} from './client';

/** What a merge moves from the duplicate to the client who stays. */
export const MERGED_PARTS = ['identifier', 'address', 'familyMember', 'document', 'visit'] as const;

/** The duplicate that a record came from, and its last version there. */
type Origin = {clientId: string; version: number};

/** Derived, on each of `MERGED_PARTS`. */
export const mergeOrigin = z.object({mergedFrom: jsonField<Origin>().optional()});

/** The client who now stands for this one, which is herself unless she was merged. */
export function survivorOf(book: Book, clientId: string): string {
  const {mergedIntoId} = book.get('client', clientId) ?? {};
  return mergedIntoId ? survivorOf(book, mergedIntoId) : clientId;
}

/** A phone keeps only recent ledger lines, but an account shows that it has had some. */
const hasLedgerLines = (book: Book, clientId: string) =>
  book.find('loanAccount', 'clientId', clientId).some(loan => loan.disbursedOn) ||
  book.find('savingsAccount', 'clientId', clientId).some(account => account.lastSequence) ||
  book.find('ledgerLine', 'clientId', clientId).length > 0;

export function checkMerge({before, record}: Step<Client>, book: Book): Problem | undefined {
  const field = 'mergedIntoId';
  if (!before) return {code: 'forbidden', field};
  if (record.mergedIntoId === record.id) return {code: 'mergeWithSelf', field};
  if (book.get('client', record.mergedIntoId)?.mergedIntoId) return {code: 'alreadyMerged', field};
  return hasLedgerLines(book, record.id) ? {code: 'duplicateHasLedger'} : undefined;
}

/** The client who stays keeps her own details, primary address and photo. */
export function mergeInto(survivorId: string, {id, photoDocId}: Client, book: Book) {
  const survivor = book.get('client', survivorId);
  if (!survivor) return;
  for (const entity of MERGED_PARTS) {
    for (const {id: partId, version} of book.find(entity, 'clientId', id)) {
      book.patch(entity, partId, {
        clientId: survivorId,
        version: version + 1,
        mergedFrom: {clientId: id, version},
        ...(entity === 'address' && {isPrimary: false}),
      });
    }
  }
  if (photoDocId && !survivor.photoDocId) book.patch('client', survivorId, {photoDocId});
  book.patch('client', id, {photoDocId: undefined});
}

/** A sheet's row names its client loosely, and its cash is held by itself. */
const clientReferencesIn = ({entity, payload}: Change, book: Book) =>
  referencesIn(book.entityOf(entity), payload).filter(to => to.entity === 'client' && !to.isLoose);

/** A merge that is out of date is refused, since nobody has compared the clients that it would join. */
const isMerge = ({payload}: Change) => payload?.mergedIntoId !== undefined;

/** The duplicate who had the record in the version that a change builds on, if it has moved since. */
export function formerOwnerOf({entity, recordId, op, baseVersion}: Change, book: Book) {
  const {mergedFrom} = (book.peek(entity, recordId) ?? {}) as z.output<typeof mergeOrigin>;
  const isEarlier = mergedFrom && op !== 'create' && baseVersion <= mergedFrom.version;
  return isEarlier ? book.get('client', mergedFrom.clientId) : undefined;
}

/** The duplicate for whom a change was made, by someone who had not seen her merge. */
export function duplicateBehind(change: Change, book: Book): Client | undefined {
  if (isMerge(change)) return undefined;
  const {entity, recordId} = change;
  const {clientId} = (book.peek(entity, recordId) ?? {}) as {clientId?: string};
  return (
    [
      entity === 'client' ? recordId : clientId,
      ...clientReferencesIn(change, book).map(({id}) => id),
    ]
      .map(id => book.get('client', id))
      .find(client => client?.mergedIntoId) ?? formerOwnerOf(change, book)
  );
}

/** Held work for a duplicate, as it applies to the client who stayed. */
export function forSurvivor<Held extends Change>(change: Held, book: Book): Held {
  if (isMerge(change)) return change;
  const {entity, recordId, payload} = change;
  const named = clientReferencesIn(change, book).map(to => [to.field, survivorOf(book, to.id)]);
  return {
    ...change,
    recordId: entity === 'client' ? survivorOf(book, recordId) : recordId,
    payload: payload && {...payload, ...Object.fromEntries(named)},
  };
}

/** The client who would get held work or cash that was meant for a duplicate. */
export function survivorFor(work: readonly Change[], book: Book): Client | undefined {
  const [first] = work;
  const duplicate =
    first && (duplicateBehind(first, book) ?? book.get('client', String(first.payload?.clientId)));
  return duplicate?.mergedIntoId ? book.get('client', survivorOf(book, duplicate.id)) : undefined;
}
