import type {Formats} from '@field/core/values/formats';
import type {Action} from '@field/offline/store/action';
import type {Store} from '@field/offline/store/store';
import {onboardingsIn} from '@field/offline/uploads/upkeep';
import {isUnsent, uploadShelf} from '@field/offline/uploads/uploads';
import {t} from '../../../locales/i18n';
import {cashIn, describe} from './describe';

const MOST_NAMED = 8;

/** What she loses with these actions, and what becomes of a discarded client's files and cash. */
export function describeDiscard(dropped: Action[], store: Store, formats: Formats): string {
  const lines = dropped
    .slice(0, MOST_NAMED)
    .map(({changes, subject}) => describe(changes, subject.name, formats))
    .map(({title, detail}) => `• ${title}${detail ? ` (${detail})` : ''}`);
  if (dropped.length > MOST_NAMED)
    lines.push(t('sync.discard.more', {count: dropped.length - MOST_NAMED}));

  const newClients = onboardingsIn(dropped);
  const files = store.shelves
    .all(uploadShelf)
    .filter(upload => isUnsent(upload) && newClients.has(upload.clientId));
  if (files.length > 0) lines.push(`• ${t('sync.discard.files', {count: files.length})}`);

  const paid = cashIn(
    store.actions
      .flatMap(({changes}) => changes)
      .filter(({payload}) => newClients.has(String(payload?.clientId))),
  );
  if (paid > 0) lines.push('', t('sync.discard.cash', {cash: formats.money(paid)}));
  return t('sync.discard.detail', {list: lines.join('\n')});
}
