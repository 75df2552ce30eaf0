import {z} from 'zod';
import type {Book} from '../records/book';
import type {Problem} from '../problems/problem';
import {ofClient} from '../ownership';
import {checkPin, type Entity, fieldsExcept, forBothRoles} from '../records/entity';
import {idField, labelField, lineField, pinFields, type Stored} from '../records/fields';
import {mergeOrigin} from './merge';

export const ADDRESS_TYPES = ['home', 'business'] as const;

/** Optional texts. The address form, drafts, the recap and the profile follow this list. */
export const addressTexts = z.object({
  line: lineField.optional(),
  landmark: lineField.optional(),
  postalCode: labelField.optional(),
});

export const addressSchema = z.object({
  clientId: idField,
  type: z.enum(ADDRESS_TYPES),
  ...addressTexts.shape,
  village: labelField,
  district: labelField,
  isPrimary: z.boolean().default(false),
  ...pinFields,
});

export type Address = Stored<typeof addressSchema, typeof mergeOrigin>;

/** `effects` never leaves two primaries, so one is enough to look for. */
export function checkPrimaryAddress(book: Book, clientId: string): Problem | undefined {
  const addresses = book.find('address', 'clientId', clientId);
  if (addresses.length === 0) return {code: 'needsAddress'};
  return addresses.some(each => each.isPrimary) ? undefined : {code: 'needsPrimaryAddress'};
}

export const address: Entity<Address> = {
  schema: addressSchema,
  derived: mergeOrigin,
  parent: ofClient,
  rights: forBothRoles<Address>({
    create: true,
    update: fieldsExcept(addressSchema, 'clientId'),
    delete: true,
  }),
  references: {clientId: 'client'},
  check: ({record}, {book}) => checkPin(record) ?? checkPrimaryAddress(book, record.clientId),
  effects({record}, {book}) {
    // Otherwise restoring it would silently take the mark back from its successor.
    if (record.deleted) return book.put('address', {...record, isPrimary: false});
    const others = book
      .find('address', 'clientId', record.clientId)
      .filter(a => a.id !== record.id);
    if (others.length === 0) return book.patch('address', record.id, {isPrimary: true});
    if (!record.isPrimary) return;
    for (const other of others) {
      if (other.isPrimary) book.patch('address', other.id, {isPrimary: false});
    }
  },
};
