import type {ProblemParams} from '@field/core/problems/problem';
import type {VersionMismatch} from '@field/core/protocol/version';

export type LinkErrorKind =
  /** No network, or a reply that is not ours, as from a captive portal. */
  | 'unreachable'
  | 'timeout'
  /** 5xx, 408 or 429: the same request may work later. */
  | 'busy'
  /** Nothing is sent or taken until the app or the server has been updated. */
  | VersionMismatch
  /** Any other 4xx. */
  | 'refused'
  /** The session could not be refreshed. */
  | 'signIn'
  /** The officer was deactivated, or this phone was signed out as lost. */
  | 'revoked';

/** The `code` of a `revoked` failure. */
export type Revocation = 'deactivated' | 'signedOut';

/** What is kept of a `refused` failure. `message` is the server's English. */
export type ServerRefusal = Pick<LinkError, 'status' | 'code' | 'params' | 'message'>;

/** Every way in which a call to the server can fail. */
export class LinkError extends Error {
  constructor(
    readonly kind: LinkErrorKind,
    message: string = kind,
    readonly status?: number,
    readonly code?: string,
    readonly params?: ProblemParams,
  ) {
    super(message);
  }
}
