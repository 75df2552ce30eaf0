import {RECOVERY_PATHS} from '@field/core/protocol/recovery';
import type {Transport} from '../sync/syncer';
import type {Api} from './api';

/** Time for a full page on a poor 2G link. */
const OPTIONS = {timeoutMs: 90_000};

export const syncTransport = (api: Api): Transport => ({
  push: request => api.post('/sync/push', request, OPTIONS),
  pull: (since, keptIds = [], unsent = {}) =>
    api.get('/sync/pull', {since, kept: keptIds.join('.'), ...unsent}, OPTIONS),
  handIn: (checkpoint, request) =>
    api.postWith(checkpoint, RECOVERY_PATHS.handIn, request, OPTIONS),
  cutSilent: api.cutSilent,
  revokedAs: api.revokedAs,
});
