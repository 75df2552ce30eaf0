import type {Book} from '@field/core/changes/book';
import {BLANK_ADDRESS, type TypedAddress} from '@field/core/clients/addressForm';
import {BLANK_IDENTIFIER, type TypedIdentifier} from '@field/core/clients/identifierForm';
import {BLANK_PERSONAL, type TypedPersonal} from '@field/core/clients/personalForm';
import {possiblePlacement, type TypedPlacement} from '@field/core/clients/placementForm';
import {addressSchema} from '@field/core/entities/address';
import {GENDERS} from '@field/core/entities/client';
import {identifierSchema} from '@field/core/entities/identifier';
import {z} from 'zod';
import {defineShelf} from '../store/shelves';
import {type KeptFile, keptFileSchema} from '../uploads/uploads';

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

/** An answer that is missing or damaged is read as blank, so that it does not cost the others. */
const typed = z.string().catch('');
const picture = keptFileSchema.nullable().catch(null);
const pin = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().optional().catch(undefined),
});

const answersSchema = z.object({
  personal: z.object({
    firstName: typed,
    lastName: typed,
    birthDateEstimated: z.boolean().catch(false),
    dateOfBirth: typed,
    age: typed,
    gender: z.enum([...GENDERS, '']).catch(''),
    phone: typed,
  }),
  identifiers: z.array(
    z.object({
      type: identifierSchema.shape.type.catch(BLANK_IDENTIFIER.type),
      label: typed,
      value: typed,
      retyped: typed,
      expiry: typed,
      scan: picture,
    }),
  ),
  address: z.object({
    type: addressSchema.shape.type.catch('home'),
    village: typed,
    district: typed,
    line: typed,
    landmark: typed,
    pin: pin.nullable().catch(null),
  }),
  placement: z.object({centerId: typed, groupId: typed}),
  photo: picture,
});

export const draftShelf = defineShelf<Draft>(
  'clientDrafts',
  z.object({
    id: z.string(),
    step: z.enum(STEPS).catch('personal'),
    savedAt: z.number(),
    answers: answersSchema,
  }),
);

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
