import type {z} from 'zod';
import type {Branch, Role} from '../branch/branch';
import type {Book} from './book';
import type {Change, ConflictCode} from './change';
import type {Problem} from '../problems/problem';
import type {IsoDate} from '../values/dates';
import {memoizeByObject} from '../values/memoize';
import type {AnyRecord, EntityName, Fields} from './record';

/** Who makes a change, when, and the records that it reads and writes. */
export interface Context {
  book: Book;
  branch: Branch;
  actor: {id: string; role: Role};
  at: number;
  today: IsoDate;
  /** When the change reached the server, which no caller chooses. On a phone it is `at`. */
  receivedAt: number;
  onServer: boolean;
  /** Where a phone knows it: the day from which its book holds every ledger line. */
  historyFrom?: IsoDate;
}

/** One change as the rules see it. `before` is absent for a create or a restore. */
export type Step<Data> = {
  change: Change;
  before?: Data;
  record: Data;
  /** Whether `redact` has replaced some of what was sent. */
  isRedacted?: boolean;
  /** Whether this change gives any of the fields a new value. */
  sets: (...fields: (keyof Data & string)[]) => boolean;
};

/** A problem that names the `rival` record holding the same unique key is a conflict. */
export type Refusal = Problem & {rival?: AnyRecord};

export type Rights<Data> = {
  create?: true;
  /** The values that a new record must have, with `undefined` for fields that it must lack. */
  createsOnly?: Fields;
  update?: readonly (keyof Data & string)[];
  delete?: true;
};

/** The record that another one belongs to. Access and the feed's scope follow from it. */
export type Parent = {entity: 'branch'} | {entity: EntityName; id: string};

export type Entity<Data> = {
  /** The fields that a change may carry. */
  schema: z.ZodObject;
  /** The fields that `effects` writes. Values sent for them are ignored. */
  derived?: z.ZodObject;
  parent(record: Data): Parent;
  rights: Partial<Record<Role, Rights<Data>>>;
  /** Fields that name another record, which must exist and be in the officer's reach. */
  references?: Partial<Record<keyof Data & string, EntityName>>;
  /** References that may have gone stale. `effects` copes with that, so nothing waits for them. */
  looseReferences?: Partial<Record<keyof Data & string, EntityName>>;
  /** A phone queues it even after losing what it refers to, and the server holds it for review. */
  outlivesAccess?: true;
  /** Unique within the branch, among records that have one and are not deleted. */
  uniqueKey?(record: Data): string | undefined;
  /** The conflict that answers a record which has a `rival`, or was merged into one. */
  duplicateCode?: ConflictCode;
  /** May refuse a unit. `record` and the book are in the unit's end state. */
  check?(step: Step<Data>, context: Context, unit: readonly Change[]): Refusal | undefined;
  /** Writes what follows from a change. It never refuses, and a record that it needs may be absent. */
  effects?(step: Step<Data>, context: Context): void;
  /** What to keep in place of values that must not be stored, in the record and in its history. */
  redact?(step: Step<Data>, context: Context): Partial<Data> | undefined;
  /** Runs instead of `effects` when the phone replays a create that it has already pulled. */
  catchUp?(step: Step<Data>, context: Context): void;
};

export const forBothRoles = <Data>(rights: Rights<Data>) => ({officer: rights, admin: rights});

/** Every field of a schema but the named ones. */
export const fieldsExcept = <Shape extends z.ZodRawShape>(
  schema: z.ZodObject<Shape>,
  ...excluded: (keyof Shape)[]
) => Object.keys(schema.shape).filter(name => !excluded.includes(name)) as (keyof Shape & string)[];

export const ofBranch = (): Parent => ({entity: 'branch'});

export type Reference = {field: string; entity: EntityName; id: string; isLoose: boolean};

const referringFieldsOf = memoizeByObject(({references, looseReferences}: Entity<AnyRecord>) =>
  Object.entries({...references, ...looseReferences}).flatMap(([field, entity]) =>
    entity ? {field, entity, isLoose: !references?.[field]} : [],
  ),
);

/** The records that these fields name. */
export function referencesIn(rules: Entity<AnyRecord>, fields: Fields | null | undefined) {
  const found: Reference[] = [];
  for (const {field, entity, isLoose} of referringFieldsOf(rules)) {
    const id = fields?.[field];
    if (typeof id === 'string') found.push({field, entity, id, isLoose});
  }
  return found;
}

export function checkPin({lat, lng}: {lat?: number; lng?: number}): Problem | undefined {
  if ((lat === undefined) === (lng === undefined)) return undefined;
  return {code: 'halfAPin', field: lat === undefined ? 'lat' : 'lng'};
}

export const checkNotFuture = (
  date: IsoDate | undefined,
  today: IsoDate,
  field: string,
): Problem | undefined => (date && date > today ? {code: 'inTheFuture', field} : undefined);
