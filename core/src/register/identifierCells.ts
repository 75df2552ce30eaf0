import {accept} from '../problems/problem';
import {type IdentifierType, judgeIdentifier, parseIdentifier} from '../values/identifiers';
import {digitsReader, fail, orNil, type Read, type Reader} from './cells';
import {HEADERS, ID_COLUMNS} from './columns';
import {textOf} from './sheet';

export type Card = {type: IdentifierType; label?: string; value: string};

const MASK = /[•*#]{2}|X{4}/i;
const MASKED_AADHAAR = /^(?:[•*X][ -]?){8}\d{4}$/i;
/** What 2.34568E+11 turns into when its column is widened. */
const ROUNDED = /^\d{6}0{6,}$/;

function parseCard(type: IdentifierType, text: string, country: string): Read<string> {
  const mayBeMasked = type === 'nationalId' && country === 'IN' && MASKED_AADHAAR.test(text);
  if (MASK.test(text) && !mayBeMasked) return fail('maskedId');
  return ROUNDED.test(text) ? fail('lostDigits', {value: text}) : parseIdentifier(text);
}

export const cardReader = (type: IdentifierType, country: string) =>
  digitsReader(text => {
    const card = parseCard(type, text, country);
    const isCut = card.ok && judgeIdentifier(type, card.value, country) === 'badLength';
    return isCut ? fail('idLength') : card;
  });

const CARD_SEPARATOR = '; ';

/** Cards that have no column of their own, as "Ration card: 123456; Voter ID: ABC1234567". */
export const otherCardsText = (cards: Card[]) =>
  cards
    .map(({type, label, value}) => `${type === 'other' ? label : HEADERS[type]}: ${value}`)
    .join(CARD_SEPARATOR);

export const otherCardsReader = (country: string): Reader<Card[]> =>
  orNil(cell => {
    const cards: Card[] = [];
    for (const [, label = '', text = ''] of textOf(cell).matchAll(/(.+?):([^:;]+)(?:; ?|$)/gy)) {
      const type = ID_COLUMNS.find(column => HEADERS[column] === label) ?? 'other';
      const parsed = parseCard(type, text.trim(), country);
      if (!parsed.ok) return parsed;
      cards.push({type, value: parsed.value, ...(type === 'other' && {label})});
    }
    return cards.length > 0 ? accept(cards) : fail('unlabelledId');
  });

export const columnOfCard = ({type}: Card) => (type === 'other' ? 'otherIds' : type);
