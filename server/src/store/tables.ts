import type {EntityName} from '@field/core/records/record';
import type {TrackPoint} from '@field/core/paths/tracks';
import type {Kysely} from 'kysely';
import type {AuthTables} from '../auth/tables';
import type {RecoveryTables} from '../recovery/tables';

/** Both databases store booleans as 0 and 1, so that one set of queries serves them. */
export type Flag = 0 | 1;

/** What every entity's table has; its other columns are its fields, with money in cents. */
export type RecordRow = {
  branchId: string;
  id: string;
  version: number;
  deleted: Flag;
  changedBy: string;
  changedAt: number;
  [column: string]: string | number | null;
};

export type BranchRow = {
  id: string;
  name: string;
  country: string;
  currency: string;
  timeZone: string;
  /** Counts the branch's writing transactions. Updating it is the branch lock. */
  seq: number;
  /** Replaced by every restore from backup. */
  epoch: string;
  /** The key of the proofs that phones keep. */
  secret: string;
  /** `Heads` as JSON. */
  heads: string;
  isRecovering: Flag;
};

/** A part of the feed: the branch's own records, one center's, or one officer's. */
export type ScopeRow = {branchId: string; id: string; number: number; seq: number};

/** One for each record and each scope that it is, or once was, in. */
export type FeedRow = {
  branchId: string;
  scope: string;
  /** Records that must reach a phone together, such as all of one client's. */
  bundle: string;
  entity: EntityName;
  id: string;
  firstSeq: number;
  seq: number;
  gone: Flag;
  postedOn: string | null;
};

/** An officer had the center from `fromSeq` until `toSeq`, or still has it. */
export type AssignmentRow = {
  branchId: string;
  officerId: string;
  centerId: string;
  fromSeq: number;
  toSeq: number | null;
};

/** Every answered change: the idempotency store, and the history of who changed what. */
export type ChangeRow = {
  branchId: string;
  officerId: string;
  id: string;
  entity: EntityName | null;
  recordId: string | null;
  op: 'create' | 'update' | 'delete' | null;
  /** JSON, as are `former` and `result`. Only an applied change keeps its payload. */
  payload: string | null;
  /** The values that an update replaced, or the record that a delete removed. */
  former: string | null;
  result: string;
  /** Whether its whole unit went to the review list. */
  held: Flag;
  /** The client or center in whose history an applied change shows. */
  subjectId: string | null;
  /** The center that a group left, whose history shows the move too. */
  formerSubjectId: string | null;
  at: number;
  /** `seq` and `position` give the order in which changes were applied. */
  seq: number;
  position: number;
};

export type Tables = Record<EntityName, RecordRow> &
  AuthTables &
  RecoveryTables & {
    branch: BranchRow;
    scope: ScopeRow;
    feed: FeedRow;
    assignment: AssignmentRow;
    change: ChangeRow;
    trackPoint: Required<Omit<TrackPoint, 'startedAt'>> & {
      branchId: string;
      startedAt: number | null;
    };
  };

export type Db = Kysely<Tables>;
