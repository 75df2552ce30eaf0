import type {Book} from '@field/core/records/book';
import {type Address, ADDRESS_TYPES} from '@field/core/clients/address';
import type {Identifier} from '@field/core/clients/identifier';
import {IDENTIFIER_TYPES} from '@field/core/values/identifiers';
import {nationalIdLabel} from '../../../components/records/fieldText';
import {t} from '../../../locales/i18n';

/** An order that no edit but one of type changes, so that a card stays under the thumb. */
const byType =
  <Type>(types: readonly Type[]) =>
  (a: {id: string; type: Type}, b: {id: string; type: Type}) =>
    types.indexOf(a.type) - types.indexOf(b.type) || (a.id < b.id ? -1 : 1);

export const identifiersOf = (book: Book, clientId: string) =>
  book.find('identifier', 'clientId', clientId).sort(byType(IDENTIFIER_TYPES));

export const addressesOf = (book: Book, clientId: string) =>
  book.find('address', 'clientId', clientId).sort(byType(ADDRESS_TYPES));

/** "National ID (Aadhaar)", "Passport" or "Ration card". */
export function identifierName({type, label}: Identifier, country: string): string {
  const typeName = t(`words.identifierType.${type}`);
  const name = type === 'nationalId' && nationalIdLabel(country);
  return name ? t('profile.identifiers.named', {type: typeName, name}) : (label ?? typeName);
}

export const addressName = ({type, village}: Address) =>
  t('profile.addresses.named', {type: t(`words.addressType.${type}`), village});
