import type {Client} from '@field/core/clients/client';
import {owedBy} from '@field/core/lending/dues';
import {activeSavingsOf} from '@field/core/lending/savings';
import {POSTING_DAYS} from '@field/core/protocol/sync';
import {maskIdentifier} from '@field/core/values/identifiers';
import {sumAmounts} from '@field/core/values/money';
import type {Difference} from '../../../components/records/differences';
import {fieldLabel, fieldText, type Wording} from '../../../components/records/fieldText';
import {t} from '../../../locales/i18n';
import {addressesOf, identifierName, identifiersOf} from '../../officer/profile/clientParts';

// prettier-ignore
const FIELDS = [
  'relativeName', 'dateOfBirth', 'gender', 'phone', 'memberNumber', 'centerId', 'groupId', 'status',
] as const;

function partsOf({id}: Client, {book, formats}: Wording, country: string) {
  const count = (entity: 'familyMember' | 'document' | 'visit' | 'loanAccount') =>
    book.find(entity, 'clientId', id).length;
  return {
    identifiers: identifiersOf(book, id)
      .flatMap(card => [
        identifierName(card, country),
        maskIdentifier(card.type, card.value, country),
      ])
      .join('\n'),
    addresses: addressesOf(book, id)
      .map(({line, village, district}) => [line, village, district].filter(Boolean).join(', '))
      .join('\n'),
    accounts: t('merge.accounts', {
      loans: count('loanAccount'),
      owed: formats.money(owedBy(book, id)),
      saved: formats.money(sumAmounts(activeSavingsOf(book, id).map(({balance}) => balance))),
    }),
    others: t('merge.others', {
      family: count('familyMember'),
      documents: count('document'),
      visits: count('visit'),
      days: POSTING_DAYS,
    }),
  };
}

/** All that either of two clients has on record, fact by fact. */
export function comparedFacts(
  first: Client,
  second: Client,
  wording: Wording,
  country: string,
): Difference[] {
  const [left, right] = [partsOf(first, wording, country), partsOf(second, wording, country)];
  const textOf = (record: Client, field: (typeof FIELDS)[number]) =>
    fieldText('client', field, record[field], {...wording, record});
  return [
    ...FIELDS.filter(field => first[field] ?? second[field]).map(field => ({
      field,
      label: fieldLabel('client', field),
      left: textOf(first, field),
      right: textOf(second, field),
    })),
    ...(Object.keys(left) as (keyof typeof left)[]).map(field => ({
      field,
      label: t(`merge.parts.${field}`),
      left: left[field],
      right: right[field],
    })),
  ];
}
