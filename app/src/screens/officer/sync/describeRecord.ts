import type {Change} from '@field/core/records/change';
import type {EntityName, Fields} from '@field/core/records/record';
import type {PendingChange} from '@field/offline/store/pendingChange';
import {fieldText, type Wording} from '../../../components/records/fieldText';

/** What tells a record from the others of its kind that a client or center has. */
const TELLING_FIELDS: Partial<Record<EntityName, string[]>> = {
  address: ['type', 'line', 'village'],
  collectionEntry: ['clientId'],
  document: ['kind', 'name', 'at'],
  familyMember: ['name', 'relation'],
  identifier: ['type', 'label', 'value'],
  ledgerLine: ['kind', 'loanAmount', 'savingsAmount', 'date'],
  loanAccount: ['productId', 'principal'],
  meetingChange: ['date', 'reason'],
  visit: ['purpose', 'at'],
};

/** Such as "Home · House 4 · Rampur". It is empty for a record that a save's title names. */
export const describeRecord = (entity: EntityName, record: Fields, wording: Wording) =>
  (TELLING_FIELDS[entity] ?? [])
    .filter(field => record[field])
    .map(field => fieldText(entity, field, record[field], wording))
    .join(' · ');

/** The record that a change is about, as the officer knew it before the change. */
export function recordOf(
  change: Change,
  {changes, former}: PendingChange,
  {book}: Wording,
): Fields {
  const shown = book.peek(change.entity, change.recordId);
  return {...change.payload, ...shown, ...former[changes.indexOf(change)]};
}
