import {accept, refuse, type Parsed} from '../problems/problem';
import {daysBetween, type IsoDate} from './dates';
import {NATIONAL_IDS, PASSPORT, VOTER_IDS, type Scheme} from './identifierSchemes';
import {foldDigits} from './text';

export const IDENTIFIER_TYPES = ['nationalId', 'voterId', 'passport', 'other'] as const;
export type IdentifierType = (typeof IDENTIFIER_TYPES)[number];

export type IdentifierVerdict =
  'valid' | 'unknown' | 'doubtful' | 'badLength' | 'badFormat' | 'badCheckDigit';
export type ExpiryState = 'valid' | 'expiring' | 'expired';

const MIN_IDENTIFIER_LENGTH = 4;
const MAX_IDENTIFIER_LENGTH = 40;
const EXPIRY_WARNING_DAYS = 30;

const SHOWN_CHARACTERS = 4;
const NOT_FOLDED = /[^A-Z0-9]/;
const SEPARATORS = /[^\p{L}\p{M}\p{Nd}]/gu;
const AADHAAR_MASK = 'XXXXXXXX';
const MASKED_AADHAAR = /^X{8}\d{4}$/;
const OTHER_MASKS = /^\s*(?:[*•×][\s-]*){8}/;
const FILLER =
  /^(?:(.)\1+|[X0]+|NA|NIL+|NO|NOID|NONE|NULL|TBD|TEST|UNKNOWN|PENDING|NOT(?:AVAIL|APPLIC)ABLE)$/;

function schemeOf(type: IdentifierType, country: string): Scheme | undefined {
  if (type === 'nationalId') return NATIONAL_IDS[country];
  if (type === 'voterId') return VOTER_IDS[country];
  return type === 'passport' ? PASSPORT : undefined;
}

/** The stored form: upper case, ASCII digits, and no spaces or punctuation. */
export function foldIdentifier(value: string): string {
  if (!NOT_FOLDED.test(value)) return value;
  return foldDigits(value.replace(OTHER_MASKS, AADHAAR_MASK).normalize('NFKD'))
    .toUpperCase()
    .replace(SEPARATORS, '')
    .normalize('NFC');
}

export function parseIdentifier(text: string): Parsed<string> {
  const value = foldIdentifier(text);
  if (!value) return refuse('required');
  if (FILLER.test(value)) return refuse('identifierFiller');
  if (value.length < MIN_IDENTIFIER_LENGTH) {
    return refuse('identifierTooShort', {min: MIN_IDENTIFIER_LENGTH});
  }
  if (value.length > MAX_IDENTIFIER_LENGTH) return refuse('tooLong', {max: MAX_IDENTIFIER_LENGTH});
  return accept(value);
}

export const isAadhaar = (type: IdentifierType, country: string) =>
  type === 'nationalId' && country === 'IN';

/** The stored form of an Aadhaar number of which only the last four digits are kept. */
export const maskedAadhaar = (digits: string) => AADHAAR_MASK + digits.slice(-SHOWN_CHARACTERS);

export const isMaskedAadhaar = ({type, value}: {type: IdentifierType; value: string}) =>
  type === 'nationalId' && MASKED_AADHAAR.test(value);

/** `unknown` means that there is nothing to hold the number to. `doubtful` only warns. */
export function judgeIdentifier(
  type: IdentifierType,
  folded: string,
  country: string,
): IdentifierVerdict {
  if (isAadhaar(type, country) && MASKED_AADHAAR.test(folded)) return 'unknown';
  const scheme = schemeOf(type, country);
  if (scheme?.shape) return scheme.shape.test(folded) ? 'valid' : 'doubtful';
  if (!scheme?.validate) return 'unknown';
  const result = scheme.validate(folded);
  if (result.isValid) return 'valid';
  if (result.error.name === 'InvalidLength') return 'badLength';
  return result.error.name === 'InvalidChecksum' ? 'badCheckDigit' : 'badFormat';
}

// A separator appears only before a character, so that backspace works while typing.
function layOut(characters: string[], layout = ''): string {
  let text = '';
  let next = 0;
  for (const slot of layout) {
    if (next === characters.length) break;
    text += slot === '#' ? characters[next++] : slot;
  }
  return text + characters.slice(next).join('');
}

/** A whole or partial number as its card prints it. */
export const groupIdentifier = (type: IdentifierType, value: string, country: string): string =>
  layOut([...foldIdentifier(value)], schemeOf(type, country)?.layout);

/** Shows the last four characters, and never more than half of a short number. */
export function maskIdentifier(type: IdentifierType, value: string, country: string): string {
  const characters = [...foldIdentifier(value)];
  const shown = Math.min(SHOWN_CHARACTERS, Math.floor(characters.length / 2));
  characters.fill('•', 0, characters.length - shown);
  return layOut(characters, schemeOf(type, country)?.layout);
}

/** The national ID's own name, where it has one. */
export const nationalIdName = (country: string): string | undefined => NATIONAL_IDS[country]?.name;

export function isNumericIdentifier(type: IdentifierType, country: string): boolean {
  const scheme = schemeOf(type, country);
  return scheme !== undefined && !scheme.hasLetters;
}

/** A card is still good on its expiry date. */
export function expiryState(expiry: IsoDate | null | undefined, today: IsoDate): ExpiryState {
  if (!expiry) return 'valid';
  if (expiry < today) return 'expired';
  return daysBetween(today, expiry) <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}
