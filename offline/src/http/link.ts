import {
  failureSchema,
  FIRST_PROTOCOL,
  isVersionMismatch,
  PROTOCOL,
  PROTOCOL_HEADER,
} from '@field/core/protocol/version';
import {SERVER_TIME_HEADER} from '@field/core/protocol/signIn';
import axios, {type AxiosResponse, isAxiosError} from 'axios';
import {requestHeaders} from './headers';
import {LinkError} from './linkError';
import {SilenceWatch} from './silenceWatch';

export type GzipBody = (
  json: string,
) => Promise<{body: string | ArrayBuffer; headers: Record<string, string>}>;

export type Call = {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** Fails as `appTooNew` if the reply is from a server of an earlier protocol. */
  needsProtocol?: boolean;
};

export type LinkOptions = {gzipBody: GzipBody; onServerTime(serverTime: number): void};

const TIMEOUT_MS = 30_000;
/** Below this, gzip saves less than its header costs. */
const GZIP_FROM_CHARACTERS = 300;
const PAYLOAD_TOO_LARGE = 413;

/** What an unsuccessful reply means. Uploads and downloads that bypass the link use it too. */
export function linkErrorOf(status: number, body: unknown): LinkError {
  const {code, error, params} = failureSchema.safeParse(body).data ?? {};
  const failure = (kind: LinkError['kind']) => new LinkError(kind, error, status, code, params);
  if (status >= 500 || status === 408 || status === 429) return failure('busy');
  if (code === 'deactivated' || code === 'signedOut') return failure('revoked');
  if (isVersionMismatch(code)) return failure(code);
  // A captive portal's refusal says nothing about the officer or the queue. A proxy's size limit does.
  return failure(code || status === PAYLOAD_TOO_LARGE ? 'refused' : 'unreachable');
}

/** Android reports its own timeout as a plain network error, so the time that passed counts too. */
function failedToConnect(error: unknown, deadline: number): never {
  if (!isAxiosError(error)) throw error;
  const isGivenUp = error.code === 'ETIMEDOUT' || error.code === 'ERR_CANCELED';
  throw new LinkError(isGivenUp || Date.now() >= deadline ? 'timeout' : 'unreachable');
}

/** Makes single calls, and knows nothing of sessions. Every failure is a `LinkError`. */
export function createLink({gzipBody, onServerTime}: LinkOptions) {
  const http = axios.create({
    validateStatus: null,
    transformRequest: [],
    transitional: {clarifyTimeoutError: true},
  });

  const underWay = new Set<SilenceWatch>();

  async function encode(body: unknown) {
    const json = JSON.stringify(body);
    if (json.length >= GZIP_FROM_CHARACTERS) return gzipBody(json);
    return {body: json, headers: {'Content-Type': 'application/json'}};
  }

  function read({status, headers, data}: AxiosResponse<unknown>, {needsProtocol}: Call) {
    const serverTime = Number(headers[SERVER_TIME_HEADER]);
    if (serverTime > 0) onServerTime(serverTime);
    const failure = status >= 300 ? linkErrorOf(status, data) : undefined;
    if (failure?.kind === 'revoked') throw failure;
    const isOlder = serverTime > 0 && Number(headers[PROTOCOL_HEADER] ?? FIRST_PROTOCOL) < PROTOCOL;
    if (needsProtocol && isOlder) throw new LinkError('appTooNew');
    if (failure) throw failure;
    if (serverTime > 0 && status === 204) return undefined;
    if (serverTime > 0 && typeof data === 'object' && data !== null) return data;
    throw new LinkError('unreachable', 'The reply is not from our server.', status);
  }

  async function send<Reply>(serverUrl: string, call: Call, token?: string): Promise<Reply> {
    const content = call.method === 'POST' ? await encode(call.body ?? {}) : undefined;
    const abort = new AbortController();
    const watch = new SilenceWatch(() => abort.abort());
    underWay.add(watch);
    const timeout = call.timeoutMs ?? TIMEOUT_MS;
    const deadline = Date.now() + timeout;
    const response = await http
      .request({
        url: serverUrl + call.path,
        method: call.method,
        params: call.query,
        data: content?.body,
        headers: {...content?.headers, ...call.headers, ...requestHeaders(token)},
        timeout,
        signal: abort.signal,
        onDownloadProgress: () => underWay.has(watch) && watch.noteProgress(),
      })
      .catch(error => failedToConnect(error, deadline))
      .finally(() => {
        underWay.delete(watch);
        watch.stop();
      });
    return read(response, call) as Reply;
  }

  const cutSilent = () => underWay.forEach(watch => watch.cutIfSilent());
  return Object.assign(send, {cutSilent});
}

export type Link = ReturnType<typeof createLink>;
