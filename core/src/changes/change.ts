import {z} from 'zod';
import {idField, instantField} from '../entities/fields';
import type {AnyRecord, EntityName, Fields} from '../entities/records';
import {ENTITY_NAMES} from '../entities/registry';
import type {ProblemParams} from '../problems/problem';

export const SYNC_LIMITS = {changesPerPush: 2000, afterPerChange: 50, cursorLength: 12_000};

/** Collection entries and ledger lines stay on a phone for this many days after they are posted. */
export const HISTORY_DAYS = 60;
export const HISTORY_ENTITIES = ['collectionEntry', 'ledgerLine'] as const;

const entityField = z.enum(ENTITY_NAMES);

export const changeSchema = z.object({
  id: idField,
  entity: entityField,
  recordId: idField,
  op: z.enum(['create', 'update', 'delete']),
  payload: z.record(z.string(), z.unknown()).nullish(),
  baseVersion: z.int().min(0),
  // A clock that has gone wrong must not cost the change: the server then uses its own.
  at: instantField.optional().catch(undefined),
  unit: z.string().min(1).max(64).optional(),
  after: z.array(idField).max(SYNC_LIMITS.afterPerChange).optional(),
  former: z.record(z.string(), z.unknown()).optional(),
});

export type Change = {
  id: string;
  entity: EntityName;
  recordId: string;
  op: 'create' | 'update' | 'delete';
  payload?: Fields | null;
  baseVersion: number;
  at?: number;
  unit?: string;
  after?: string[];
  /** The values that it was seen to replace. Sent where a restore may have reused `baseVersion`. */
  former?: Fields;
};

export type Row = {entity: EntityName; id: string; version: number; data: Fields};

export const CONFLICT_CODES = [
  'version',
  'deleted',
  'duplicateIdentifier',
  'duplicateSheet',
] as const;
export type ConflictCode = (typeof CONFLICT_CODES)[number];

export type Accepted = {
  id: string;
  status: 'ok';
  version: number;
  review?: true;
  /** Under protocol 1: the payload's fields that the server does not know. */
  ignored?: string[];
};

export type Conflict = {
  id: string;
  status: 'conflict';
  code: ConflictCode;
  record?: Row;
  /** The officer who last changed `record`, and when. */
  by?: string;
  at?: number;
};

export type Rejected = {
  id: string;
  status: 'rejected';
  code: string;
  error: string;
  field?: string;
  params?: ProblemParams;
};

export type Result = Accepted | Conflict | Rejected;

export type PushRequest = {changes: Change[]; epoch?: string; keepsProofs?: boolean};

/** What a phone keeps, unread, to hand in after a restore. */
export type Proofs = {checkpoint?: string; proofs?: string[]};

export type PushReply = Proofs & {results: Result[]; epoch: string};

export type PullReply = Proofs & {
  /** The server was restored from a backup, and still awaits work that it once had. */
  isRecovering?: true;
  records: Row[];
  removed: {entity: EntityName; id: string}[];
  cursor: string;
  more: boolean;
  epoch: string;
  /** Entries and ledger lines posted before this day are not sent, and the phone drops its own. */
  historyFrom: string;
  /** How many of the officer's centers are downloaded, and whether today's are all among them. */
  progress: {done: number; total: number; todayReady: boolean};
};

export const toRow = (entity: EntityName, {id, version, deleted, ...data}: AnyRecord): Row => ({
  entity,
  id,
  version,
  data,
});

export const fromRow = ({id, version, data}: Row): AnyRecord => ({id, version, ...data});

export const recordKey = (entity: EntityName, id: string) => `${entity}/${id}`;
