import {isVersionMismatch} from '@field/core/protocol/version';
import type {Call, Link} from './link';
import {LinkError, type Revocation} from './linkError';

type Options = Pick<Call, 'timeoutMs' | 'headers'>;

/** The one way to the server, as one officer. Every failure is a `LinkError`. */
export type Api = {
  serverUrl: string;
  get<Reply>(path: string, query?: Call['query'], options?: Options): Promise<Reply>;
  post<Reply>(path: string, body?: unknown, options?: Options): Promise<Reply>;
  /** With a bearer token that is not the session's. */
  postWith<Reply>(token: string, path: string, body: unknown, options?: Options): Promise<Reply>;
  delete(path: string): Promise<void>;
  /**
   * For native uploads and downloads. `send` gets a fresh bearer token, and throws
   * `linkErrorOf(status, body)` on a refusal. After a 401 it runs once more with a new token.
   */
  withToken<Reply>(send: (token: string) => Promise<Reply>): Promise<Reply>;
  /** Ends the calls under way that have gone silent, as timeouts. */
  cutSilent(): void;
  /** Set once the phone has learned that it has no access. It can then only put work into review. */
  revokedAs(): Revocation | undefined;
};

export type TokenSource = {
  /** A usable token: never the `refused` one. */
  token(refused?: string): Promise<string>;
  onRevoked(error: LinkError): Promise<void>;
  revokedAs?(): Revocation | undefined;
};

export function createApi(link: Link, serverUrl: string, source: TokenSource): Api {
  let isUnderstood = false;

  async function ask<Reply>(request: Call, token?: string) {
    const reply = await link<Reply>(serverUrl, {...request, needsProtocol: true}, token);
    isUnderstood = true;
    return reply;
  }

  /** A 0.1.0 server takes any request and drops what it does not know, so it must be sent no work. */
  const onceUnderstood = <Reply>(send: (token: string) => Promise<Reply>) =>
    withToken(async token => {
      if (!isUnderstood) await ask({method: 'GET', path: '/health'});
      return send(token);
    });

  async function withToken<Reply>(
    send: (token: string) => Promise<Reply>,
    refused?: string,
  ): Promise<Reply> {
    const token = await source.token(refused);
    try {
      return await send(token);
    } catch (error) {
      if (!(error instanceof LinkError)) throw error;
      if (isVersionMismatch(error.kind)) isUnderstood = false;
      if (error.kind === 'revoked') await source.onRevoked(error);
      if (error.kind !== 'refused' || error.status !== 401) throw error;
      // A token just issued and refused all the same is no fault of the queued changes.
      if (refused) throw new LinkError('busy', error.message, error.status, error.code);
      return withToken(send, token);
    }
  }

  const write = <Reply>(request: Call) => onceUnderstood(token => ask<Reply>(request, token));

  return {
    serverUrl,
    get: (path, query, options) =>
      withToken(token => ask({method: 'GET', path, query, ...options}, token)),
    post: (path, body, options) => write({method: 'POST', path, body, ...options}),
    postWith: (token, path, body, options) => ask({method: 'POST', path, body, ...options}, token),
    delete: path => write({method: 'DELETE', path}),
    withToken: onceUnderstood,
    cutSilent: link.cutSilent,
    revokedAs: () => source.revokedAs?.(),
  };
}
