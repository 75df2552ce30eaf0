import {pack, PACKING, PACKING_HEADER, unpack} from '@field/core/protocol/packing';
import {RECOVERY_PATHS} from '@field/core/protocol/recovery';
import type {PullReply, PushReply, PushRequest, Result} from '@field/core/protocol/sync';
import type {Transport} from '../sync/syncer';
import type {Api} from './api';
import {LinkError} from './linkError';

/** Time for a full page on a poor 2G link. */
const OPTIONS = {timeoutMs: 90_000};
const PACKED = {...OPTIONS, headers: {[PACKING_HEADER]: PACKING}};

type PackedPage = Omit<PullReply, 'records'> & {records: unknown};

function unpackReply<Item>(packed: unknown): Item[] {
  try {
    return unpack(packed);
  } catch {
    throw new LinkError('unreachable', 'The reply cannot be read.');
  }
}

const unpackPage = (page: PackedPage): PullReply => ({...page, records: unpackReply(page.records)});

/** Packed results come in the order of the changes, without their ids. */
async function push(api: Api, {changes, ...request}: PushRequest): Promise<PushReply> {
  const body = {...request, changes: pack(changes)};
  const reply = await api.post<PushReply>('/sync/push', body, PACKED);
  const results = unpackReply<Result>(reply.results);
  return {
    ...reply,
    results: results.map((each, index) => ({...each, id: changes[index]?.id ?? ''})),
  };
}

export const syncTransport = (api: Api): Transport => ({
  push: request => push(api, request),
  pull: (since, keptIds = [], unsent = {}) =>
    api
      .get<PackedPage>(
        '/sync/pull',
        {since, history: 'recent', kept: keptIds.join('.'), ...unsent},
        PACKED,
      )
      .then(unpackPage),
  handIn: (checkpoint, request) =>
    api.postWith(checkpoint, RECOVERY_PATHS.handIn, request, OPTIONS),
  cutSilent: api.cutSilent,
  revokedAs: api.revokedAs,
});
