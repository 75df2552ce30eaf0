import type {Role} from '@field/core/branch/branch';

/** Who is asking, as sign-in established it. */
export type Caller = {id: string; role: Role; branchId: string; active: boolean};
