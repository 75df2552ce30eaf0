import type {Book} from '@field/core/records/book';
import type {Change} from '@field/core/records/change';
import type {CollectionEntry} from '@field/core/collections/collectionEntry';
import type {EntityName} from '@field/core/records/record';
import {cashOf} from '@field/core/collections/rowCash';
import type {Formats} from '@field/core/values/formats';
import {paymentsCreatedBy, totalOf} from '@field/core/lending/payment';
import {sumAmounts} from '@field/core/values/money';
import type {IconName} from '../../../components/Icon';
import {distinctName} from '../../../components/records/clientName';
import {entityLabel, fieldLabel} from '../../../components/records/fieldText';
import {t} from '../../../locales/i18n';

type Description = {title: string; detail?: string; icon: IconName};

const ICONS: Partial<Record<EntityName, IconName>> = {
  client: 'account-edit',
  identifier: 'card-account-details',
  address: 'map-marker',
  familyMember: 'account-group',
  group: 'account-group',
  center: 'home-group',
  holiday: 'calendar-star',
  meetingChange: 'calendar-edit',
  document: 'file-document',
  visit: 'walk',
  transferRequest: 'account-switch',
  reviewItem: 'clipboard-check',
};

export const rowsIn = (changes: readonly Change[]) =>
  changes.flatMap(({entity, payload}) =>
    entity === 'collectionEntry' ? (payload as CollectionEntry) : [],
  );

export const payerOf = ({clientId, clientName}: CollectionEntry, book: Book) =>
  distinctName(clientId, book) ?? clientName ?? t('collections.formerClient');

export const cashIn = (changes: readonly Change[]) => sumAmounts(rowsIn(changes).map(cashOf));

export const paidText = (total: number, {method}: {method?: string}, {money}: Formats) =>
  method === 'mobileMoney' ? t('payment.byMobileMoney', {amount: money(total)}) : money(total);

/** A unit of changes in an officer's words. `name` is whom or what it is about. */
export function describe(
  changes: readonly Change[],
  name: string | undefined,
  formats: Formats,
): Description {
  const count = (wanted: EntityName) => changes.filter(({entity}) => entity === wanted).length;
  const [{entity, op, payload}] = changes as [Change];
  const icon = ICONS[entity] ?? 'cash-multiple';
  if (entity === 'reviewItem') return {icon, title: t('sync.action.review')};
  if (!name) return {icon, title: entityLabel(entity)};
  if (entity === 'collectionSheet') {
    const [date, cash] = [
      formats.date(String(payload?.meetingDate)),
      formats.money(cashIn(changes)),
    ];
    return {
      icon,
      title: t('sync.action.sheet', {name}),
      detail: t('sync.action.sheetDetail', {date, cash}),
    };
  }
  const [payment] = entity === 'ledgerLine' ? paymentsCreatedBy(changes) : [];
  if (payment) {
    return {
      icon,
      title: t('payment.title', {name}),
      detail: paidText(totalOf(payment), payment, formats),
    };
  }
  if (entity === 'client' && op === 'create') {
    const detail = t('sync.action.onboarding', {
      identifiers: t('sync.action.identifiers', {count: count('identifier')}),
      addresses: t('sync.action.addresses', {count: count('address')}),
    });
    return {icon: 'account-plus', title: t('sync.action.newClient', {name}), detail};
  }
  if (entity === 'loanAccount' && op === 'create') {
    return {icon, title: t('sync.action.application', {name})};
  }
  if (entity === 'center' && op === 'update' && Object.keys(payload ?? {}).join() === 'officerId') {
    return {icon, title: t('sync.action.handOver', {name, count: count('center')})};
  }
  const status = entity === 'client' && payload?.status;
  if (status === 'active' || status === 'closed') {
    return {icon, title: t(`sync.action.clientStatus.${status}`, {name})};
  }
  const fields = op === 'update' ? Object.keys(payload ?? {}) : [];
  return {
    icon,
    title:
      entity === 'client'
        ? t('sync.action.clientEdit', {name})
        : t(`sync.action.${op}`, {entity: entityLabel(entity), name}),
    detail: [...new Set(fields.map(field => fieldLabel(entity, field)))].join(', '),
  };
}
