import type {Catalog} from '@field/core/locales/languages';
import type {Book} from '@field/core/records/book';
import {dateField, instantField, kindOfField, unwrapField} from '@field/core/records/fields';
import type {EntityName, FieldName, Fields} from '@field/core/records/record';
import {storedFieldsOf} from '@field/core/entities';
import {CLOSED_BY_IMPORT} from '@field/core/register/wire';
import {partsOf} from '@field/core/values/dates';
import type {Formats} from '@field/core/values/formats';
import {toTypedCoordinates} from '@field/core/values/geo';
import {maskIdentifier, nationalIdName} from '@field/core/values/identifiers';
import {t as ownT} from '../../locales/i18n';
import {distinctName} from './clientName';

export type Wording = {
  book: Book;
  formats: Formats;
  /** With the whole record, a pin reads as one fact and an estimated birth date as an estimate. */
  record?: Fields;
  /** The user has tapped to see an identifier whole. */
  isUnmasked?: boolean;
};

export const PIN_FIELDS = ['lat', 'lng', 'accuracyM'];

const FILE_FIELDS = ['photoDocId', 'scanDocId', 'fileKey'];

const NAMED_BY: Record<string, EntityName> = {
  approvedBy: 'officer',
  centerId: 'center',
  clientId: 'client',
  correctsId: 'ledgerLine',
  createdBy: 'officer',
  decidedBy: 'officer',
  disbursedBy: 'officer',
  disbursementId: 'ledgerLine',
  groupId: 'group',
  entryId: 'collectionEntry',
  heldFromId: 'collectionEntry',
  leaderClientId: 'client',
  loanAccountId: 'loanAccount',
  mergedInto: 'collectionSheet',
  mergedIntoId: 'client',
  officerId: 'officer',
  productId: 'loanProduct',
  receivedBy: 'officer',
  reversesId: 'ledgerLine',
  savingsAccountId: 'savingsAccount',
  sheetId: 'collectionSheet',
  sourceId: 'ledgerLine',
};

const WORD_LISTS: Record<string, keyof Catalog['words']> = {
  'address.type': 'addressType',
  'document.kind': 'documentKind',
  'identifier.type': 'identifierType',
  'visit.purpose': 'visitPurpose',
  frequency: 'frequency',
  gender: 'gender',
  method: 'method',
  quotedFrequency: 'frequency',
  relation: 'relation',
  role: 'role',
  status: 'status',
  uploadState: 'status',
};

export const entityLabel = (entity: EntityName, t = ownT): string => t(`records.entity.${entity}`);

export const fieldLabel = (entity: EntityName, field: string, t = ownT): string =>
  t([`records.field.${field as FieldName}`, `records.entity.${entity}`]);

/** The name of a country's ID card, such as Aadhaar. */
export function nationalIdLabel(country: string): string | undefined {
  const name = nationalIdName(country);
  return name && ownT(`words.card.${name}`, {defaultValue: name});
}

/** A deleted group keeps its name, and so does an officer who has left. */
export function recordName(entity: EntityName, id: string, book: Book, t = ownT): string {
  const record: Fields | undefined = book.peek(entity, id);
  if (!record) return t('records.elsewhere');
  const name = entity === 'client' ? distinctName(id, book, t) : record.name;
  return typeof name === 'string' ? name : entityLabel(entity, t);
}

function pinText({lat, lng, accuracyM}: Fields, {t}: Formats): string {
  if (typeof lat !== 'number' || typeof lng !== 'number') return t('common.notSet');
  const place = toTypedCoordinates({lat, lng});
  if (typeof accuracyM !== 'number') return place;
  return `${place} (${t('records.accuracy', {meters: Math.round(accuracyM)})})`;
}

export const weekOfMonthText = (week: number, t = ownT): string =>
  t(`records.weekOfMonth.${week}`, {defaultValue: String(week)});

function numberText(field: string, value: number, formats: Formats): string {
  const {t} = formats;
  if (field === 'meetingEveryWeeks') return t('records.everyWeeks', {count: value});
  if (field === 'meetingWeekOfMonth') return weekOfMonthText(value, t);
  if (field === 'meetingWeekday') return formats.weekday(value);
  if (field === 'accuracyM') return t('records.accuracy', {meters: Math.round(value)});
  if (field === 'lat' || field === 'lng') return value.toFixed(6);
  if (field === 'sizeBytes')
    return t('files.size.kb', {size: formats.number(Math.ceil(value / 1024))});
  const figure = formats.number(value);
  return field.endsWith('Pct') ? t('records.percent', {value: figure}) : figure;
}

function wordFor(entity: EntityName, field: string, value: string, {t}: Formats) {
  const list = WORD_LISTS[`${entity}.${field}`] ?? WORD_LISTS[field];
  const isKind = ['kind', 'reversesKind', 'status', 'approvedTerms'].includes(field);
  if (!list && !isKind) return undefined;
  return t([`words.${list}.${value}`, `records.kind.${value}`], {defaultValue: value});
}

/** Any field's value as an officer reads it: never an id, and an identifier masked. */
export function fieldText(
  entity: EntityName,
  field: string,
  value: unknown,
  {book, formats, record, isUnmasked}: Wording,
): string {
  const {t} = formats;
  const schema = storedFieldsOf(entity)[field];
  const plain = schema && unwrapField(schema);
  if (plain?.type === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (record && PIN_FIELDS.includes(field)) return pinText({...record, [field]: value}, formats);
  if (field === 'meetingEveryWeeks') return numberText(field, Number(value ?? 1), formats);
  if (value === undefined || value === null || value === '') return t('common.notSet');
  if (Array.isArray(value)) return t('records.changes', {count: value.length});

  const text = String(value);
  const named = NAMED_BY[field];
  if (named) return recordName(named, text, book, t);
  if (FILE_FIELDS.includes(field)) return t('records.attached');
  if (field === 'branchId') return fieldLabel(entity, field, t);
  if (field === 'closeReason' && text === CLOSED_BY_IMPORT)
    return t('profile.status.closedByImport');
  if (field === 'value') {
    return isUnmasked ? text : maskIdentifier('other', text, '');
  }
  if (field === 'dateOfBirth' && record?.birthDateEstimated) {
    return t('records.estimated', {year: partsOf(text).year});
  }
  if (plain === dateField) return formats.date(text);
  const kind = schema && kindOfField(schema);
  if (kind === 'phone') return formats.phone(text);
  const word = wordFor(entity, field, text, formats);
  if (word !== undefined || typeof value !== 'number') return word ?? text;
  if (plain === instantField) {
    return t('records.when.other', {
      date: formats.date(formats.day(value)),
      time: formats.time(value),
    });
  }
  return kind === 'money' ? formats.money(value) : numberText(field, value, formats);
}

/** Those of the fields that a record has set, each with its label. */
export const factsIn = (entity: EntityName, record: Fields, fields: string[], wording: Wording) =>
  fields
    .filter(field => record[field])
    .map(field => ({
      label: fieldLabel(entity, field, wording.formats.t),
      value: fieldText(entity, field, record[field], {...wording, record}),
    }));
