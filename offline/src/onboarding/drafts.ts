import type {Book} from '@field/core/records/book';
import {BLANK_ADDRESS} from '@field/core/clients/addressForm';
import {BLANK_IDENTIFIER, type TypedIdentifier} from '@field/core/clients/identifierForm';
import {BLANK_PERSONAL} from '@field/core/clients/personalForm';
import {possiblePlacement} from '@field/core/clients/placementForm';
import {addressSchema} from '@field/core/clients/address';
import {GENDERS} from '@field/core/clients/client';
import {identifierSchema} from '@field/core/clients/identifier';
import {mapValues} from 'es-toolkit/object/mapValues';
import {z} from 'zod';
import {defineLocalTable} from '../store/localTables';
import {type KeptFile, keptFileSchema} from '../uploads/uploads';

export const STEPS = ['personal', 'identifiers', 'address', 'placement'] as const;
export type StepName = (typeof STEPS)[number];

export const MAX_IDENTIFIERS = 10;

export type DraftIdentifier = TypedIdentifier & {scan: KeptFile | null};

/** Exactly what was typed, right or wrong. */
export type Answers = z.output<typeof answersSchema>;
export type Draft = z.output<typeof draftSchema>;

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
    ...mapValues(BLANK_PERSONAL, () => typed),
    birthDateEstimated: z.boolean().catch(false),
    gender: z.enum([...GENDERS, '']).catch(''),
  }),
  identifiers: z.array(
    z.object({
      ...mapValues(BLANK_IDENTIFIER, () => typed),
      type: identifierSchema.shape.type.catch(BLANK_IDENTIFIER.type),
      scan: picture,
    }),
  ),
  address: z.object({
    ...mapValues(BLANK_ADDRESS, () => typed),
    type: addressSchema.shape.type.catch('home'),
    pin: pin.nullable().catch(null),
  }),
  placement: z.object({centerId: typed, groupId: typed}),
  photo: picture,
});

const draftSchema = z.object({
  id: z.string(),
  step: z.enum(STEPS).catch('personal'),
  savedAt: z.number(),
  answers: answersSchema,
});

export const draftTable = defineLocalTable('clientDrafts', draftSchema);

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

const CHOSEN_OR_PREFILLED = ['gender', 'type', 'village', 'district'];

/** Whether it holds nothing that the officer typed, photographed or pinned. */
export function isBlank({answers}: Draft): boolean {
  const {personal, identifiers, address} = answers;
  const hasText = [personal, ...identifiers, address]
    .flatMap(part => Object.entries<unknown>(part))
    .some(
      ([field, value]) =>
        !CHOSEN_OR_PREFILLED.includes(field) && typeof value === 'string' && value.trim(),
    );
  return !hasText && !address.pin && filesOf(answers).length === 0;
}
