import type {z} from 'zod';
import {Book} from '../changes/book';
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
import type {AnyRecord, EntityName} from './records';
import {reviewItem} from './reviewItem';
import {savingsAccount} from './savingsAccount';
import {visit} from './visit';

/** Parents come before their children. */
const entities = {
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

type RecordsOf<Listed> = {
  [Name in keyof Listed]: Listed[Name] extends Entity<infer Data> ? Data : never;
};

declare module './records' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface Records extends RecordsOf<typeof entities> {}
}

export const ENTITY_NAMES = Object.keys(entities) as EntityName[];

export const entityOf = (name: EntityName) => entities[name] as unknown as Entity<AnyRecord>;

export const emptyBook = () => new Book({entityOf});

/** The schema of each stored field, written or derived. */
export function storedFieldsOf(name: EntityName): Record<string, z.ZodType> {
  const {schema, derived} = entityOf(name);
  return {...schema.shape, ...derived?.shape};
}
