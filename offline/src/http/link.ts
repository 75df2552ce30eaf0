import {SERVER_TIME_HEADER} from '@field/core/signIn';
import axios, {type AxiosResponse, isAxiosError} from 'axios';
import {z} from 'zod';
import {LinkError} from './linkError';

export type GzipBody = (
  json: string,
) => Promise<{body: string | ArrayBuffer; headers: Record<string, string>}>;

export type Call = {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  timeoutMs?: number;
};

export type LinkOptions = {gzipBody: GzipBody; onServerTime(serverTime: number): void};

const TIMEOUT_MS = 30_000;
/** Below this, gzip saves less than its header costs. */
const GZIP_FROM_CHARACTERS = 300;
const PAYLOAD_TOO_LARGE = 413;

const failureSchema = z.object({code: z.string(), error: z.string()});

/** What an unsuccessful reply means. Uploads and downloads that bypass the link use it too. */
export function linkErrorOf(status: number, body: unknown): LinkError {
  const {code, error} = failureSchema.safeParse(body).data ?? {};
  const failure = (kind: LinkError['kind']) => new LinkError(kind, error, status, code);
  if (status >= 500 || status === 408 || status === 429) return failure('busy');
  if (code === 'deactivated' || code === 'signedOut') return failure('revoked');
  // A captive portal's refusal says nothing about her or her work. A proxy's size limit does.
  return failure(code || status === PAYLOAD_TOO_LARGE ? 'refused' : 'unreachable');
}

function failedToConnect(error: unknown): never {
  if (!isAxiosError(error)) throw error;
  throw new LinkError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}

/** Makes single calls, and knows nothing of sessions. Every failure is a `LinkError`. */
export function createLink({gzipBody, onServerTime}: LinkOptions) {
  const http = axios.create({
    validateStatus: null,
    transformRequest: [],
    transitional: {clarifyTimeoutError: true},
  });

  async function encode(body: unknown) {
    const json = JSON.stringify(body);
    if (json.length >= GZIP_FROM_CHARACTERS) return gzipBody(json);
    return {body: json, headers: {'Content-Type': 'application/json'}};
  }

  function read({status, headers, data}: AxiosResponse<unknown>) {
    const serverTime = Number(headers[SERVER_TIME_HEADER]);
    if (serverTime > 0) onServerTime(serverTime);
    if (status >= 300) throw linkErrorOf(status, data);
    if (serverTime > 0 && status === 204) return undefined;
    if (serverTime > 0 && typeof data === 'object' && data !== null) return data;
    throw new LinkError('unreachable', 'The reply is not from our server.', status);
  }

  return async function send<Reply>(serverUrl: string, call: Call, token?: string): Promise<Reply> {
    const content = call.method === 'POST' ? await encode(call.body ?? {}) : undefined;
    const response = await http
      .request({
        url: serverUrl + call.path,
        method: call.method,
        params: call.query,
        data: content?.body,
        headers: {...content?.headers, ...(token && {Authorization: `Bearer ${token}`})},
        timeout: call.timeoutMs ?? TIMEOUT_MS,
      })
      .catch(failedToConnect);
    return read(response) as Reply;
  };
}

export type Link = ReturnType<typeof createLink>;
