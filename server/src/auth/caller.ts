import type {Role} from '@field/core/branch/branch';

/** Who is asking, as sign-in established it. */
export type Caller = {
  id: string;
  role: Role;
  branchId: string;
  /** False when the caller's work may only go to review. */
  active: boolean;
  /** The call is from a phone that was signed out as lost. */
  isLost?: true;
};
