import {ageOn, type IsoDate} from '../values/dates';
import type {FamilyMember} from './familyMember';

const YEARS = {leastGeneration: 12, mostBetweenSiblings: 35, youngestSpouse: 15, oldest: 110};

type Member = Pick<FamilyMember, 'relation'> & {dateOfBirth: IsoDate};

/** Whether a date or a relation was probably mistyped. A stepchild can be any age, so it refuses nothing. */
export function isUnlikelyAge(
  {relation, dateOfBirth}: Member,
  clientBorn: IsoDate,
  today: IsoDate,
) {
  const age = ageOn(dateOfBirth, today);
  const olderBy = age - ageOn(clientBorn, today);
  const byRelation = {
    child: -olderBy < YEARS.leastGeneration,
    parent: olderBy < YEARS.leastGeneration,
    sibling: Math.abs(olderBy) > YEARS.mostBetweenSiblings,
    spouse: age < YEARS.youngestSpouse,
    other: false,
  };
  return age > YEARS.oldest || byRelation[relation];
}
