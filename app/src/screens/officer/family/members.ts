import type {Book} from '@field/core/records/book';
import {type FamilyMember, RELATIONS} from '@field/core/clients/familyMember';
import {ageOn, type IsoDate} from '@field/core/values/dates';
import {byName} from '@field/core/values/order';
import {t} from '../../../locales/i18n';

const byRelation = (a: FamilyMember, b: FamilyMember) =>
  RELATIONS.indexOf(a.relation) - RELATIONS.indexOf(b.relation) || byName(a, b);

export const familyOf = (book: Book, clientId: string) =>
  book.find('familyMember', 'clientId', clientId).sort(byRelation);

export const memberFacts = (
  {relation, dateOfBirth, occupation, isDependent}: FamilyMember,
  today: IsoDate,
) =>
  [
    t(`words.relation.${relation}`),
    dateOfBirth && t('family.age', {count: ageOn(dateOfBirth, today)}),
    occupation,
    isDependent && t('family.dependent'),
  ]
    .filter(Boolean)
    .join(' · ');
