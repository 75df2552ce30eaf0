import type {Book} from '@field/core/changes/book';
import type {Change} from '@field/core/changes/change';
import {holdsUnit} from '@field/core/changes/reviewOrder';
import type {CollectionEntry} from '@field/core/entities/collectionEntry';
import type {CollectionSheet} from '@field/core/entities/collectionSheet';
import type {Identifier} from '@field/core/entities/identifier';
import type {ReviewItem} from '@field/core/entities/reviewItem';
import {placeOfCash} from '@field/core/lending/heldCash';
import {sheetOn} from '@field/core/lending/meetingHistory';
import {recordName} from '../../../components/records/fieldText';
import {t} from '../../../locales/i18n';
import {rowsIn} from '../../officer/sync/describe';

/** `clientId` is the client to open, who stands in the way. */
type Advice = {text: string; canApply?: boolean; clientId?: string};

function onCash(row: CollectionEntry, book: Book): Advice | undefined {
  if (!book.get('client', row.clientId)) return {text: t('reviews.advice.unknownClient')};
  if (!placeOfCash(book, row).lacksAccount) return undefined;
  return {text: t('problems.noAccountForCash'), clientId: row.clientId};
}

function onChange({entity, recordId: id, payload}: Change, book: Book): Advice | undefined {
  if (entity === 'collectionSheet') {
    const {centerId, meetingDate} = payload as CollectionSheet;
    const first = sheetOn(book, centerId, meetingDate);
    if (!first) return undefined;
    const name = recordName('officer', first.officerId, book);
    return {text: t('reviews.advice.secondSheet', {name}), canApply: true};
  }
  if (entity !== 'identifier' || !payload) return undefined;
  const card = {...book.get(entity, id), ...payload, id} as Identifier;
  const {clientId} = book.rivalOf(entity, card) ?? {};
  if (!clientId) return undefined;
  const name = recordName('client', clientId, book);
  return {text: t('reviews.advice.numberTaken', {name}), clientId};
}

/** What an administrator must know before she decides an item, if anything. */
export function adviceOn(item: ReviewItem, book: Book): Advice | undefined {
  const {kind, work = []} = item;
  if (holdsUnit(item)) return work.map(change => onChange(change, book)).find(Boolean);
  const [row] = rowsIn(work);
  return row && kind !== 'differingRow' ? onCash(row, book) : undefined;
}
