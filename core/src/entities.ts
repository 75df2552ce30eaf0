import type {z} from 'zod';
import {holiday} from './centers/holiday';
import {meetingChange} from './centers/meetingChange';
import {Book} from './records/book';
import {address} from './clients/address';
import {branchSettings} from './branch/branchSettings';
import {cashEntry} from './cash/cashEntry';
import {cashHandover} from './cash/cashHandover';
import {center} from './centers/center';
import {client} from './clients/client';
import {collectionEntry} from './collections/collectionEntry';
import {collectionSheet} from './collections/collectionSheet';
import {clientDocument} from './clients/document';
import type {Entity} from './records/entity';
import {familyMember} from './clients/familyMember';
import {group} from './centers/group';
import {identifier} from './clients/identifier';
import {ledgerLine} from './lending/ledgerLine';
import {loanAccount} from './lending/loanAccount';
import {loanProduct} from './lending/loanProduct';
import {officer} from './branch/officer';
import type {AnyRecord, EntityName} from './records/record';
import {reviewItem} from './review/reviewItem';
import {savingsAccount} from './lending/savingsAccount';
import {transferRequest} from './clients/transferRequest';
import {visit} from './paths/visit';

/** Parents come before their children. */
const entities = {
  officer,
  branchSettings,
  loanProduct,
  holiday,
  center,
  meetingChange,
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
  transferRequest,
  reviewItem,
  cashEntry,
  cashHandover,
};

type RecordsOf<Listed> = {
  [Name in keyof Listed]: Listed[Name] extends Entity<infer Data> ? Data : never;
};

declare module './records/record' {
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
