import type {Flag} from '../store/tables';

/** An account shares its id with its officer. One without a branch has no officer profile. */
export type AccountRow = {
  id: string;
  branchId: string | null;
  username: string;
  passwordHash: string;
  mustChangePassword: Flag;
  lastSyncAt: number | null;
  /** When all of the officer's phones were last signed out as lost. */
  phonesLostAt: number | null;
  /** The branch's `seq` when the officer's role last changed. */
  roleChangedSeq: number | null;
};

/** What never changes about a session. */
export type SessionOrigin = {
  id: string;
  officerId: string;
  phoneId: string;
  kind: 'phone' | 'browser' | 'script';
  signedInAt: number;
};

/** One sign-in. The row outlasts it, so that its phone can be told of a later revocation. */
export type SessionRow = SessionOrigin & {
  branchId: string;
  appVersion: string;
  deviceName: string | null;
  rotationKey: string;
  refreshHash: string;
  formerRefreshHash: string | null;
  issuedAt: number;
  lost: Flag;
  /** The officer's sign-out, a later sign-in on the same phone, or anything else. */
  endedBy: 'officer' | 'signIn' | 'server' | null;
  /** When the phone learned that it had no access, and began to hand in its work. */
  lockedAt: number | null;
  lastSyncAt: number | null;
  /** An `Unsent`, as JSON. */
  unsent: string | null;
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
  upgradeSecret: {accountId: string; secret: string};
  signInTicket: TicketRow;
  signInAttempt: {id: string; usernameHash: string; addressHash: string; at: number};
};
