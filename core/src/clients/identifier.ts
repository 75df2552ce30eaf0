import {z} from 'zod';
import {settingsOf} from '../branch/branchSettings';
import type {Book} from '../records/book';
import {parsedBy, type Problem} from '../problems/problem';
import {
  foldIdentifier,
  IDENTIFIER_TYPES,
  isAadhaar,
  isMaskedAadhaar,
  judgeIdentifier,
  maskedAadhaar,
  parseIdentifier,
} from '../values/identifiers';
import {ofClient} from '../ownership';
import {type Entity, fieldsExcept, forBothRoles} from '../records/entity';
import {dateField, idField, labelField, type Stored, TEXT_LIMITS} from '../records/fields';
import {mergeOrigin} from './merge';

export const identifierSchema = z.object({
  clientId: idField,
  type: z.enum(IDENTIFIER_TYPES),
  label: labelField.optional(),
  value: z.string().max(TEXT_LIMITS.name).transform(parsedBy(parseIdentifier)),
  expiry: dateField.optional(),
  scanDocId: idField.optional(),
});

/**
 * The form has a failing national ID retyped. The server marks it by itself, so no sender can pass
 * one off as sound, and no onboarding is lost to a difference between two versions of the check.
 */
const derived = mergeOrigin.extend({unverified: z.boolean().optional()});

export type Identifier = Stored<typeof identifierSchema, typeof derived>;

export type Card = Pick<Identifier, 'type' | 'label' | 'value'>;

export const identifierKey = ({type, label, value}: Card) =>
  `${type}:${type === 'other' ? foldIdentifier(label ?? '') : ''}:${value}`;

/** Never any for a masked number, which many people share. */
export const identifiersWithNumber = (book: Book, card: Card) =>
  book.find('identifier', 'uniqueKey', identifierKey(card));

export const isKeptMasked = (type: Card['type'], book: Book, country: string) =>
  isAadhaar(type, country) && settingsOf(book).masksAadhaar;

/** What the branch keeps of a new number. */
export const keptValueOf = ({type, value}: Card, book: Book, country: string) =>
  isKeptMasked(type, book, country) && /\d{4}$/.test(value) ? maskedAadhaar(value) : value;

export const hasOnlyMaskedNumbers = (book: Book, clientId: string) =>
  book.find('identifier', 'clientId', clientId).every(isMaskedAadhaar);

const checkHasWholeNumber = (book: Book, clientId: string): Problem | undefined =>
  hasOnlyMaskedNumbers(book, clientId) ? {code: 'needsSecondCard', field: 'value'} : undefined;

export const checkHasIdentifier = (book: Book, clientId: string): Problem | undefined =>
  book.find('identifier', 'clientId', clientId).length > 0 ? undefined : {code: 'needsIdentifier'};

export const checkIdentifierLabel = ({
  type,
  label,
}: Pick<Identifier, 'type' | 'label'>): Problem | undefined =>
  type === 'other' && !label ? {code: 'needsLabel', field: 'label'} : undefined;

export const identifier: Entity<Identifier> = {
  schema: identifierSchema,
  derived,
  parent: ofClient,
  rights: forBothRoles<Identifier>({
    create: true,
    update: fieldsExcept(identifierSchema, 'clientId'),
    delete: true,
  }),
  references: {clientId: 'client'},
  looseReferences: {scanDocId: 'document'},
  uniqueKey: card => (isMaskedAadhaar(card) ? undefined : identifierKey(card)),
  duplicateCode: 'duplicateIdentifier',
  check({record, sets, isRedacted}, {book}) {
    const {clientId, deleted} = record;
    if (deleted) return checkHasIdentifier(book, clientId) ?? checkHasWholeNumber(book, clientId);
    const rival = sets('type', 'label', 'value') ? book.rivalOf('identifier', record) : undefined;
    if (rival) return {code: 'duplicateIdentifier', field: 'value', rival};
    // A phone that sent the whole number did not know of the setting, so it asked for no second card.
    const mayLackCard = !sets('type', 'value') || isRedacted;
    return (
      checkIdentifierLabel(record) ??
      (mayLackCard ? undefined : checkHasWholeNumber(book, clientId))
    );
  },
  effects({record, sets}, {book, branch}) {
    if (!sets('type', 'label', 'value')) return;
    const verdict = judgeIdentifier(record.type, record.value, branch.country);
    book.patch('identifier', record.id, {
      unverified: verdict.startsWith('bad') || undefined,
      label: record.type === 'other' ? record.label : undefined,
    });
  },
  redact({record, sets}, {book, branch}) {
    const value = sets('type', 'value') ? keptValueOf(record, book, branch.country) : record.value;
    return value === record.value ? undefined : {value};
  },
};
