import {pack, PACKING, PACKING_HEADER, unpack} from '@field/core/protocol/packing';
import {RECOVERY_PATHS} from '@field/core/protocol/recovery';
import type {PullReply} from '@field/core/protocol/sync';
import type {Transport} from '../sync/syncer';
import type {Api} from './api';
import {LinkError} from './linkError';

/** Time for a full page on a poor 2G link. */
const OPTIONS = {timeoutMs: 90_000};
const PACKED = {...OPTIONS, headers: {[PACKING_HEADER]: PACKING}};

type PackedPage = Omit<PullReply, 'records'> & {records: unknown};

function unpackPage(page: PackedPage): PullReply {
  try {
    return {...page, records: unpack(page.records)};
  } catch {
    throw new LinkError('unreachable', 'The records in the reply cannot be read.');
  }
}

export const syncTransport = (api: Api): Transport => ({
  push: request => api.post('/sync/push', {...request, changes: pack(request.changes)}, PACKED),
  pull: (since, keptIds = [], unsent = {}) =>
    api
      .get<PackedPage>('/sync/pull', {since, kept: keptIds.join('.'), ...unsent}, PACKED)
      .then(unpackPage),
  handIn: (checkpoint, request) =>
    api.postWith(checkpoint, RECOVERY_PATHS.handIn, request, OPTIONS),
  cutSilent: api.cutSilent,
  revokedAs: api.revokedAs,
});
