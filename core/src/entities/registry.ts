import type {z} from 'zod';
import {address} from './address';
import {center} from './center';
import {client} from './client';
import {collectionEntry} from './collectionEntry';
import {collectionSheet} from './collectionSheet';
import {clientDocument} from './document';
import type {Entity} from './entity';
import {familyMember} from './familyMember';
import {group} from './group';
import {identifier} from './identifier';
import {ledgerLine} from './ledgerLine';
import {loanAccount} from './loanAccount';
import {loanProduct} from './loanProduct';
import {officer} from './officer';
import type {AnyRecord, EntityName, Fields, Records} from './records';
import {reviewItem} from './reviewItem';
import {savingsAccount} from './savingsAccount';
import {visit} from './visit';

/** Parents come before their children. */
const entities: {[Name in EntityName]: Entity<Records[Name]>} = {
  officer,
  loanProduct,
  center,
  group,
  client,
  identifier,
  address,
  familyMember,
  document: clientDocument,
  loanAccount,
  savingsAccount,
  collectionSheet,
  collectionEntry,
  ledgerLine,
  visit,
  reviewItem,
};

export const ENTITY_NAMES = Object.keys(entities) as EntityName[];

export const entityOf = (name: EntityName) => entities[name] as unknown as Entity<AnyRecord>;

/** The schema of each stored field, written or derived. */
export function storedFieldsOf(name: EntityName): Record<string, z.ZodType> {
  const {schema, derived} = entityOf(name);
  return {...schema.shape, ...derived?.shape};
}

export type Reference = {field: string; entity: EntityName; id: string; isLoose: boolean};

/** The records that these fields name. */
export function referencesIn(name: EntityName, fields: Fields | null | undefined): Reference[] {
  const {references, looseReferences} = entityOf(name);
  const found: Reference[] = [];
  for (const declared of [references, looseReferences]) {
    for (const field in declared) {
      const [entity, id] = [declared[field], fields?.[field]];
      if (entity && typeof id === 'string') {
        found.push({field, entity, id, isLoose: declared === looseReferences});
      }
    }
  }
  return found;
}
