import {ID_ALPHABET, stemOf} from '../records/ids';
import {foldDigits} from '../values/text';

export const RECEIPT_PREFIX_LENGTH = 3;
/** Keeps a number from starting with a zero, which people leave out. */
const FIRST_HEAD = 100_000;
const TAILS = 1000;
const BASE = ID_ALPHABET.length;

const valueOf = (text: string, modulus = Infinity) =>
  [...text].reduce((value, char) => (value * BASE + ID_ALPHABET.indexOf(char)) % modulus, 0);

/**
 * Nine digits that follow from the id of a payment or row, so that a phone needs no server to give
 * them and nothing stores them. Six spell the start of the id, by which the server looks it up.
 * The last three differ between the rows of one sheet.
 */
export function receiptNumberOf(id: string): string {
  const stem = stemOf(id);
  const counter = parseInt(id.slice(stem.length).slice(-4), 36);
  const tail = (valueOf(stem, 997) + Math.abs(counter || 0)) % TAILS;
  return String((FIRST_HEAD + valueOf(id.slice(0, RECEIPT_PREFIX_LENGTH))) * TAILS + tail);
}

/** How the id behind a number starts. */
export function idPrefixOf(number: string): string {
  const value = Math.floor(Number(number) / TAILS) - FIRST_HEAD;
  return [BASE * BASE, BASE, 1].map(unit => ID_ALPHABET[Math.floor(value / unit) % BASE]).join('');
}

export const groupedReceiptNumber = (number: string) => number.replace(/\d{3}(?=\d)/g, '$&-');

/** Finds the number in what was typed, or in a pasted receipt. */
export const readReceiptNumber = (text: string) =>
  /(?:^|\D)(\d(?:[^\d\n]{0,3}\d){8})(?!\d)/.exec(foldDigits(text))?.[1]?.replace(/\D/g, '');
