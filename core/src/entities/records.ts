import type {Address} from './address';
import type {Center} from './center';
import type {Client} from './client';
import type {CollectionEntry} from './collectionEntry';
import type {CollectionSheet} from './collectionSheet';
import type {Document} from './document';
import type {FamilyMember} from './familyMember';
import type {Stamp} from './fields';
import type {Group} from './group';
import type {Identifier} from './identifier';
import type {LedgerLine} from './ledgerLine';
import type {LoanAccount} from './loanAccount';
import type {LoanProduct} from './loanProduct';
import type {Officer} from './officer';
import type {ReviewItem} from './reviewItem';
import type {SavingsAccount} from './savingsAccount';
import type {Visit} from './visit';

export type Records = {
  officer: Officer;
  loanProduct: LoanProduct;
  center: Center;
  group: Group;
  client: Client;
  identifier: Identifier;
  address: Address;
  familyMember: FamilyMember;
  document: Document;
  loanAccount: LoanAccount;
  savingsAccount: SavingsAccount;
  collectionSheet: CollectionSheet;
  collectionEntry: CollectionEntry;
  ledgerLine: LedgerLine;
  visit: Visit;
  reviewItem: ReviewItem;
};

export type EntityName = keyof Records;

export type Fields = Record<string, unknown>;

/** A record of an entity that is known only at run time. */
export type AnyRecord = Stamp & Fields;
