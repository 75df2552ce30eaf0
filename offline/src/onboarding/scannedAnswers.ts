import type {ScannedCard} from '@field/core/clients/cardCode';
import {isBlankIdentifier, type TypedIdentifier} from '@field/core/clients/identifierForm';
import {foldIdentifier} from '@field/core/values/identifiers';
import {type Answers, type DraftIdentifier, MAX_IDENTIFIERS} from './drafts';

/** A client has one card of each type, but any number of other ones. */
const isSameCard = (row: TypedIdentifier, card: TypedIdentifier) =>
  row.type === card.type &&
  (row.type !== 'other' || foldIdentifier(row.value) === foldIdentifier(card.value));

function withIdentifier(rows: DraftIdentifier[], card: TypedIdentifier): DraftIdentifier[] {
  const same = rows.find(row => isSameCard(row, card));
  const replaced = same ?? rows.find(row => isBlankIdentifier(row) && !row.scan);
  const filled = same
    ? {...same, value: card.value || same.value, lastDigits: card.lastDigits, retyped: ''}
    : {...card, scan: null};
  return replaced ? rows.map(row => (row === replaced ? filled : row)) : [...rows, filled];
}

/** The answers with a card's details filled in, or nothing if they have no room for its number. */
export function withScannedCard(answers: Answers, card: ScannedCard): Answers | undefined {
  const identifiers = withIdentifier(answers.identifiers, card.identifier);
  if (identifiers.length > MAX_IDENTIFIERS) return undefined;
  const personal = {...answers.personal, ...card.holder?.personal};
  return {
    ...answers,
    identifiers,
    personal,
    address: {...answers.address, ...card.holder?.address},
  };
}
