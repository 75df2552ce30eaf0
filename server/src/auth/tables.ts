import type {Flag} from '../store/tables';

/** An account shares its id with its officer. One without a branch has no officer profile. */
export type AccountRow = {
  id: string;
  branchId: string | null;
  username: string;
  passwordHash: string;
  mustChangePassword: Flag;
  lastSyncAt: number | null;
};

/** One sign-in on one phone or browser. */
export type SessionRow = {
  id: string;
  branchId: string;
  officerId: string;
  rotationKey: string;
  refreshHash: string;
  formerRefreshHash: string | null;
  issuedAt: number;
  /** The row stays, so that the phone is told whenever it next calls. */
  lost: Flag;
};

/** Single-use proof that a password was given: an authorization code, or leave to change it. */
export type TicketRow = {
  hash: string;
  purpose: 'code' | 'newPassword';
  accountId: string;
  challenge: string;
  redirectUri: string;
  expiresAt: number;
};

export type AuthTables = {
  account: AccountRow;
  session: SessionRow;
  sessionToken: {hash: string; sessionId: string; expiresAt: number};
  signInTicket: TicketRow;
  signInAttempt: {id: string; usernameHash: string; addressHash: string; at: number};
};
