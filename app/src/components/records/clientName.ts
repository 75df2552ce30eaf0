import type {Client} from '@field/core/clients/client';
import type {Book} from '@field/core/records/book';
import type {PendingChange} from '@field/offline/store/pendingChange';
import {t as ownT} from '../../locales/i18n';

/** What tells apart two clients of one name, if it is known. */
export const relativeText = (client: Pick<Client, 'relativeName'> | undefined, t = ownT) =>
  client?.relativeName ? t('clients.relative', {name: client.relativeName}) : undefined;

/** A client's name and, if her center has a namesake, her relative or else her member number. */
export function distinctName(clientId: string | undefined, book: Book, t = ownT) {
  const client = book.get('client', clientId);
  if (!client) return undefined;
  const {id, displayName, centerId, memberNumber} = client;
  const hasNamesake = book
    .find('client', 'centerId', centerId)
    .some(other => other.displayName === displayName && other.id !== id && !other.mergedIntoId);
  const detail = hasNamesake && (relativeText(client, t) ?? memberNumber);
  return detail ? `${displayName} (${detail})` : displayName;
}

/** Whom a save is about. It keeps the name from then for a client who is not on the phone. */
export const subjectName = ({subject}: PendingChange, book: Book) =>
  distinctName(subject.clientId, book) ?? subject.name;
