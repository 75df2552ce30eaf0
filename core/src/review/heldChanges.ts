import type {Book} from '../records/book';
import type {Change} from '../records/change';
import type {Document} from '../clients/document';
import type {Fields} from '../records/record';
import type {ReviewItem} from './reviewItem';
import {sumAmounts} from '../values/money';

export type HeldChange = Change & {
  /** Whose record it alters, since that record may be deleted before the decision. */
  clientId?: string;
  /** Some of what was sent has been replaced, since the branch must not store it. */
  isRedacted?: boolean;
};

/** What an item's officer is told of its work. It names no client and no center. */
export type Outline = Pick<Change, 'entity' | 'op'> & {
  /** An update lists all its fields, but only `OUTLINED_FIELDS` keep their values. */
  payload: Fields;
  cash?: number;
  documentId?: string;
};

const OUTLINED_FIELDS = ['kind', 'meetingDate', 'status'];

export const isOpen = ({status}: ReviewItem) => status === 'open';

/** Why a whole unit is held. */
export const UNIT_KINDS = [
  /** It is for a center or client that its officer no longer has. */
  'leftBehind',
  /** It is from a deactivated officer's phone. */
  'deactivated',
  /** It is from a phone that was signed out as lost, and so may be anybody's work. */
  'lostPhone',
  /** It is a sheet that was open when its phone lost access, and is held for no other reason. */
  'notSubmitted',
] as const;

export type UnitKind = (typeof UNIT_KINDS)[number];

export const isUnsubmittedSheet = ({entity, payload}: Pick<Change, 'entity' | 'payload'>) =>
  entity === 'collectionSheet' && payload?.status === 'open';

/** Otherwise it holds the cash of a sheet's row. */
export const holdsUnit = ({kind}: ReviewItem) => UNIT_KINDS.some(each => each === kind);

export const holdsCash = ({work = []}: ReviewItem) =>
  work.some(({entity}) => entity === 'collectionEntry' || entity === 'ledgerLine');

/** The record that a held upload would get. */
export function heldFileOf({work = []}: Pick<ReviewItem, 'work'>): Document | undefined {
  const upload = work.find(({entity, op}) => entity === 'document' && op === 'create');
  return upload && ({...upload.payload, id: upload.recordId, version: 0} as Document);
}

export const filesInReview = (book: Book) =>
  book.find('reviewItem', 'status', 'open').flatMap(item => heldFileOf(item) ?? []);

export const documentOrHeldFile = (book: Book, id: string) =>
  book.get('document', id) ?? filesInReview(book).find(file => file.id === id);

export function clientIdOf({entity, recordId, payload, clientId}: HeldChange, book: Book) {
  if (entity === 'client') return recordId;
  const record: Fields | undefined = payload?.clientId ? payload : book.peek(entity, recordId);
  return typeof record?.clientId === 'string' ? record.clientId : clientId;
}

export function outlineOf(work: Change[] = []): Outline | undefined {
  const [first] = work;
  if (!first) return undefined;
  const fields = Object.entries(first.payload ?? {}).flatMap(([field, value]) => {
    if (OUTLINED_FIELDS.includes(field)) return [[field, value]];
    return first.op === 'update' ? [[field, null]] : [];
  });
  const amounts = work.flatMap(({entity, payload}) =>
    entity === 'collectionEntry' || entity === 'ledgerLine'
      ? [payload?.collectedAmount, payload?.loanAmount, payload?.savingsAmount]
      : [],
  );
  const file = heldFileOf({work});
  return {
    entity: first.entity,
    op: first.op,
    payload: Object.fromEntries(fields),
    ...(amounts.length > 0 && {cash: sumAmounts(amounts.map(amount => Number(amount ?? 0)))}),
    ...(file && {documentId: file.id}),
  };
}
