import type {Api} from '../http/api';
import {requestHeaders} from '../http/headers';
import {linkErrorOf} from '../http/link';
import {LinkError} from '../http/linkError';
import type {Upload} from './uploads';

type Request = {url: string; headers: Record<string, string>; signal?: AbortSignal};

type Outcome =
  | {kind: 'answered'; status: number; body: string}
  | {kind: 'unreachable' | 'stalled' | 'cancelled' | 'missing'};

/** The part of the officer's private folder that uploads and downloads use. */
export type Folder = {
  remove(name: string): Promise<void>;
  upload(
    name: string,
    request: Request & {fields: Record<string, string>; onProgress(fraction: number): void},
  ): Promise<Outcome>;
  download(name: string, request: Request): Promise<Outcome>;
};

/** Starts the name of each file that the server can send again. */
export const DOWNLOAD_PREFIX = 'download-';

export type TransferApi = Pick<Api, 'serverUrl' | 'withToken'>;

function jsonOf(body: string): {fileKey?: unknown} | undefined {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

function answerOf(outcome: Outcome) {
  if (outcome.kind === 'missing') throw new LinkError('refused', '', undefined, 'fileLost');
  if (outcome.kind !== 'answered') {
    throw new LinkError(outcome.kind === 'stalled' ? 'timeout' : 'unreachable');
  }
  return outcome;
}

type Sending = {after?: string; signal: AbortSignal; onProgress(fraction: number): void};

/** One attempt. Every failure is a `LinkError`. */
export const sendUpload = (
  api: TransferApi,
  folder: Folder,
  {id, clientId, kind, name, at, file}: Upload,
  {after, ...control}: Sending,
) =>
  api.withToken(async token => {
    const fields = {
      id,
      clientId,
      kind,
      keepsProofs: 'true',
      ...(name && {name}),
      ...(at && {at: String(at)}),
      ...(after && {after}),
    };
    const request = {
      url: `${api.serverUrl}/documents`,
      headers: requestHeaders(token),
      fields,
      ...control,
    };
    const {status, body} = answerOf(await folder.upload(file.name, request));
    const reply = jsonOf(body);
    // A captive portal answers 200 too.
    if (status >= 300 || typeof reply?.fileKey !== 'string') throw linkErrorOf(status, reply);
  });

/** Stores a document's file as `name`. Every failure is a `LinkError`. */
export const fetchDocument = (api: TransferApi, folder: Folder, fileKey: string, name: string) =>
  api.withToken(async token => {
    const url = `${api.serverUrl}/documents/${encodeURIComponent(fileKey)}`;
    const {status} = answerOf(await folder.download(name, {url, headers: requestHeaders(token)}));
    // A download's failure has no body to read.
    if (status === 401) throw new LinkError('refused', '', status);
    if (status !== 200) throw linkErrorOf(status, undefined);
  });
