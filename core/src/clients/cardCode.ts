import {ageOn, isIsoDate, type IsoDate} from '../values/dates';
import {
  foldIdentifier,
  groupIdentifier,
  type IdentifierType,
  isAadhaar,
  judgeIdentifier,
  nationalIdName,
  parseIdentifier,
} from '../values/identifiers';
import {parseTypedDate, toTypedDate} from '../values/typedDates';
import {type AadhaarFields, readAadhaarCode} from './aadhaarCode';
import type {TypedAddress} from './addressForm';
import {BLANK_IDENTIFIER, type TypedIdentifier} from './identifierForm';
import type {TypedPersonal} from './personalForm';

/** What a card's code says, as if the officer had typed it. Only an Aadhaar card has a `holder`. */
export type ScannedCard = {
  identifier: TypedIdentifier;
  holder?: {
    personal: Omit<TypedPersonal, 'phone' | 'memberNumber'>;
    address: Omit<TypedAddress, 'type' | 'pin'>;
  };
};

const INDIA = 'IN';
const GENDERS: Record<string, TypedPersonal['gender']> = {F: 'female', M: 'male', T: 'other'};
/** Son, daughter, wife or care of. Some cards have a zero for the O. */
const RELATION = /^[SDWHC] ?[/\\] ?[O0]\b[\s:.,-]*/i;

function namesOf({name = ''}: AadhaarFields) {
  const words = name.split(' ');
  const lastName = (words.length > 1 && words.pop()) || '';
  return {firstName: words.join(' '), lastName};
}

function birthOf({dob = '', yob = dob}: AadhaarFields, country: string, today: IsoDate) {
  const date = parseTypedDate(dob, INDIA);
  const midYear = `${yob}-07-01`;
  const birthDateEstimated = !date.ok && isIsoDate(midYear);
  return {
    birthDateEstimated,
    dateOfBirth: date.ok ? toTypedDate(date.value, country) : '',
    age: birthDateEstimated ? String(ageOn(midYear, today)) : '',
  };
}

function addressOf({house, street, loc, lm = '', vtc, po, dist = '', pc = ''}: AadhaarFields) {
  const village = vtc ?? loc ?? po ?? '';
  const parts = new Set([house, street, loc].filter(part => part && part !== village));
  return {village, district: dist, line: [...parts].join(', '), landmark: lm, postalCode: pc};
}

function identifierOf({uid = '', referenceId}: AadhaarFields, country: string): TypedIdentifier {
  const number = foldIdentifier(uid);
  const isWhole = /^\d{12}$/.test(number);
  const value = isWhole ? groupIdentifier('nationalId', number, INDIA) : '';
  if (!isAadhaar('nationalId', country)) {
    return {...BLANK_IDENTIFIER, type: 'other', label: nationalIdName(INDIA) ?? '', value};
  }
  const lastDigits = referenceId?.slice(0, 4) ?? /\d{4}$/.exec(number)?.[0] ?? '';
  return {...BLANK_IDENTIFIER, value, lastDigits: isWhole ? '' : lastDigits};
}

function readAadhaar(card: AadhaarFields, country: string, today: IsoDate): ScannedCard {
  const personal = {
    ...namesOf(card),
    ...birthOf(card, country, today),
    gender: GENDERS[card.gender?.charAt(0).toUpperCase() ?? ''] ?? '',
    relativeName: (card.co ?? card.gname ?? '').replace(RELATION, ''),
  };
  return {identifier: identifierOf(card, country), holder: {personal, address: addressOf(card)}};
}

function readNumber(code: string, country: string): ScannedCard | undefined {
  const number = parseIdentifier(code);
  if (!number.ok) return undefined;
  const fits = (type: IdentifierType) => judgeIdentifier(type, number.value, country) === 'valid';
  const type = (['nationalId', 'voterId'] as const).find(fits) ?? 'other';
  return {
    identifier: {...BLANK_IDENTIFIER, type, value: groupIdentifier(type, number.value, country)},
  };
}

/** Gives nothing for a code that is neither an Aadhaar card's nor fit to be a card's number. */
export function readCardCode(code: string, country: string, today: IsoDate) {
  const card = readAadhaarCode(code);
  return card?.name ? readAadhaar(card, country, today) : readNumber(code, country);
}
