import {z} from 'zod';
import type {Book} from '../records/book';
import {parsedBy, type Problem} from '../problems/problem';
import {
  foldIdentifier,
  IDENTIFIER_TYPES,
  judgeIdentifier,
  parseIdentifier,
} from '../values/identifiers';
import {ofClient} from '../ownership';
import {type Entity, fieldsExcept, forBothRoles} from '../records/entity';
import {dateField, idField, labelField, type Stored, TEXT_LIMITS} from '../records/fields';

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
const derived = z.object({unverified: z.boolean().optional()});

export type Identifier = Stored<typeof identifierSchema, typeof derived>;

export const identifierKey = ({type, label, value}: Pick<Identifier, 'type' | 'label' | 'value'>) =>
  `${type}:${type === 'other' ? foldIdentifier(label ?? '') : ''}:${value}`;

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
  uniqueKey: identifierKey,
  duplicateCode: 'duplicateIdentifier',
  check({record, sets}, {book}) {
    if (record.deleted) return checkHasIdentifier(book, record.clientId);
    const rival = sets('type', 'label', 'value') ? book.rivalOf('identifier', record) : undefined;
    return rival
      ? {code: 'duplicateIdentifier', field: 'value', rival}
      : checkIdentifierLabel(record);
  },
  effects({record, sets}, {book, branch}) {
    if (!sets('type', 'label', 'value')) return;
    const verdict = judgeIdentifier(record.type, record.value, branch.country);
    book.patch('identifier', record.id, {
      unverified: verdict === 'badFormat' || verdict === 'badCheckDigit' || undefined,
      label: record.type === 'other' ? record.label : undefined,
    });
  },
};
