import type {Flag} from '../store/tables';

/** A push that the server had taken before a restore, and has yet to take again. */
export type AwaitedPushRow = {
  branchId: string;
  epoch: string;
  number: number;
  officerId: string;
  /** A `LoggedPush` as JSON. Until its proof returns, only its place is known. */
  push: string | null;
  /** JSON: the changes of each unit that has returned, by the unit's digest. */
  returnedUnits: string;
  isWhole: Flag;
};

export type RecoveryTables = {
  /** Proofs that no phone has yet said that it keeps. */
  undeliveredProof: {branchId: string; id: string; officerId: string; seq: number; proof: string};
  awaitedPush: AwaitedPushRow;
  /** Documents whose record has come back after a restore, and whose file has not. */
  awaitedFile: {branchId: string; documentId: string; officerId: string};
};
