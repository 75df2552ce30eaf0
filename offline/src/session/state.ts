import type {Profile} from '@field/core/branch/branch';
import {SESSION_MS} from '@field/core/protocol/signIn';
import {DAY_MS} from '@field/core/values/dates';
import {LinkError, type Revocation} from '../http/linkError';
import {isBehind, otherTimeMsBy, sessionTimeBy} from './clock';
import type {SessionRecord} from './record';

const WARN_AFTER_MS = 5 * DAY_MS;

export type SignInProblem =
  /** No network, or no server of ours at that address. */
  | 'unreachable'
  | 'busy'
  /** "Account not enabled, contact your branch". */
  | 'notEnabled'
  /** The phone could not store the session. */
  | 'storage'
  | 'failed';

export type SignInProgress = {isSigningIn: boolean; problem?: SignInProblem};

export type SessionState = SignInProgress & {
  /**
   * - `signedOut`: show the sign-in screen.
   * - `active`: show the app.
   * - `needsSignIn`: show the app and ask for an online sign-in. Nothing syncs until then.
   * - `locked`: over seven days old. Show the sign-in screen; the queue is kept.
   * - `revoked`: see `revokedAs`. Show the sign-in screen; the queue is kept.
   */
  status: 'signedOut' | 'active' | 'needsSignIn' | 'locked' | 'revoked';
  serverUrl: string;
  /** Missing only when signed out. */
  profile?: Profile;
  revokedAs?: Revocation;
  /** When a password was last given. A session begun under 0.1.0 has none. */
  passwordAt?: number;
  /** Set after five days, as a warning: 2, then 1. */
  daysLeft?: number;
  /** The phone's clock has gone back since it was last read, so "today" cannot be trusted. */
  isClockWrong: boolean;
  /** Set when a wrong clock may or may not have been put right: the other possible time, less now. */
  otherTimeMs?: number;
};

export function stateOf(record: SessionRecord, progress: SignInProgress): SessionState {
  const {serverUrl, clock, signedIn, passwordAt} = record;
  const common = {
    ...progress,
    serverUrl,
    passwordAt,
    isClockWrong: isBehind(clock),
    otherTimeMs: otherTimeMsBy(clock),
  };
  if (!signedIn) return {...common, status: 'signedOut'};
  const {profile, issuedAt, ended} = signedIn;
  if (ended && ended !== 'refused')
    return {...common, profile, status: 'revoked', revokedAs: ended};
  const age = sessionTimeBy(clock) - issuedAt;
  if (age > SESSION_MS) return {...common, profile, status: 'locked'};
  const daysLeft = age > WARN_AFTER_MS ? Math.ceil((SESSION_MS - age) / DAY_MS) || 1 : undefined;
  return {...common, profile, status: ended ? 'needsSignIn' : 'active', daysLeft};
}

export class SessionNotSaved extends Error {}

export function signInProblemOf(error: unknown): SignInProblem {
  if (error instanceof SessionNotSaved) return 'storage';
  if (!(error instanceof LinkError)) return 'failed';
  if (error.status === 403 && error.code) return 'notEnabled';
  if (error.kind === 'busy') return 'busy';
  return error.kind === 'refused' ? 'failed' : 'unreachable';
}

/** Names one officer on one server. */
export const ownerOf = (serverUrl: string, profile: Profile) => `${profile.id}@${serverUrl}`;
