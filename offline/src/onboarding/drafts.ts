import type {Book} from '@field/core/changes/book';
import {BLANK_ADDRESS, type TypedAddress} from '@field/core/clients/addressForm';
import {BLANK_IDENTIFIER, type TypedIdentifier} from '@field/core/clients/identifierForm';
import {BLANK_PERSONAL, type TypedPersonal} from '@field/core/clients/personalForm';
import {possiblePlacement, type TypedPlacement} from '@field/core/clients/placementForm';
import {defineShelf} from '../store/shelves';
import type {KeptFile} from '../uploads/uploads';

export const STEPS = ['personal', 'identifiers', 'address', 'placement'] as const;
export type StepName = (typeof STEPS)[number];

export const MAX_IDENTIFIERS = 10;

export type DraftIdentifier = TypedIdentifier & {scan: KeptFile | null};

/** Exactly what was typed, right or wrong. */
export type Answers = {
  personal: TypedPersonal;
  identifiers: DraftIdentifier[];
  address: TypedAddress;
  placement: TypedPlacement;
  photo: KeptFile | null;
};

export type Draft = {id: string; step: StepName; savedAt: number; answers: Answers};

export const draftShelf = defineShelf<Draft>('clientDrafts');

export const BLANK_DRAFT_IDENTIFIER: DraftIdentifier = {...BLANK_IDENTIFIER, scan: null};

/** `afterClientId` is the client before her in the queue. */
export type DraftStart = {centerId?: string; groupId?: string; afterClientId?: string};

/** The next in a queue most likely shares the center, group and village of the one before. */
export function firstAnswers(book: Book, start: DraftStart): Answers {
  const before = book.get('client', start.afterClientId);
  const addresses = before ? book.find('address', 'clientId', before.id) : [];
  const {village, district} = addresses.find(address => address.isPrimary) ?? BLANK_ADDRESS;
  return {
    personal: BLANK_PERSONAL,
    identifiers: [BLANK_DRAFT_IDENTIFIER],
    address: {...BLANK_ADDRESS, village, district},
    placement: possiblePlacement(book, before ?? start),
    photo: null,
  };
}

export const filesOf = ({photo, identifiers}: Answers): KeptFile[] =>
  [photo, ...identifiers.map(({scan}) => scan)].filter(file => file !== null);
