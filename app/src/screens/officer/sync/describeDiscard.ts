import type {Formats} from '@field/core/values/formats';
import type {PendingChange} from '@field/offline/store/pendingChange';
import type {Store} from '@field/offline/store/store';
import {onboardingsIn} from '@field/offline/uploads/upkeep';
import {isUnsent, uploadTable} from '@field/offline/uploads/uploads';
import {t} from '../../../locales/i18n';
import {cashIn, describe} from './describe';

const MOST_NAMED = 8;

/** What the officer loses with these pending changes, and what becomes of a discarded client's files and cash. */
export function describeDiscard(dropped: PendingChange[], store: Store, formats: Formats): string {
  const lines = dropped
    .slice(0, MOST_NAMED)
    .map(({changes, subject}) => describe(changes, subject.name, formats))
    .map(({title, detail}) => `• ${title}${detail ? ` (${detail})` : ''}`);
  if (dropped.length > MOST_NAMED)
    lines.push(t('sync.discard.more', {count: dropped.length - MOST_NAMED}));

  const newClients = onboardingsIn(dropped);
  const files = store.localTables
    .all(uploadTable)
    .filter(upload => isUnsent(upload) && newClients.has(upload.clientId));
  if (files.length > 0) lines.push(`• ${t('sync.discard.files', {count: files.length})}`);

  const paid = cashIn(
    store.pendingChanges
      .flatMap(({changes}) => changes)
      .filter(({payload}) => newClients.has(String(payload?.clientId))),
  );
  if (paid > 0) lines.push('', t('sync.discard.cash', {cash: formats.money(paid)}));
  return t('sync.discard.detail', {list: lines.join('\n')});
}
