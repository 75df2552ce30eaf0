import {accept, refuse, type Parsed} from '../problems/problem';
import {decimalMarkOf} from './conventions';
import {plainText} from './text';

/** A number's digits, before and after its decimal mark. */
export type Numeral = {isNegative: boolean; whole: string; fraction: string};

const MAX_DIGITS = 15;
// In thousands (120,000) or in lakhs (1,20,000), with one kind of mark throughout.
const GROUPED = /^[1-9]\d{0,2}([ .,'])(?:(?:\d{3}\1)*|(?:\d\d\1)*)\d{3}$/;

/** Reads either decimal mark. The country decides only where both could be meant, as in 1,200. */
export function readNumeral(text: string, country: string): Parsed<Numeral> {
  const plain = plainText(text).replace(/٫/g, decimalMarkOf(country)).replace(/[٬’]/g, "'");
  if (!plain) return refuse('required');
  const isNegative = plain.startsWith('-');
  const unsigned = plain.replace(/^[+-] ?/, '');
  if (!/^[\d .,']+$/.test(unsigned) || !/\d/.test(unsigned)) return refuse('notANumber');

  const lastMarkAt = Math.max(unsigned.lastIndexOf('.'), unsigned.lastIndexOf(','));
  const mark = unsigned.charAt(lastMarkAt);
  const isRepeated = unsigned.indexOf(mark) < lastMarkAt;
  const isDecimal =
    lastMarkAt >= 0 && !isRepeated && (mark === decimalMarkOf(country) || !GROUPED.test(unsigned));
  const whole = isDecimal ? unsigned.slice(0, lastMarkAt) : unsigned;
  const fraction = isDecimal ? unsigned.slice(lastMarkAt + 1) : '';
  if (/\D/.test(fraction) || (/\D/.test(whole) && !GROUPED.test(whole))) {
    return refuse('misplacedSeparator');
  }
  return accept({isNegative, whole: whole.replace(/\D/g, '') || '0', fraction});
}

export function valueOf({isNegative, whole, fraction}: Numeral): number {
  const size = Number(`${whole}.${fraction}`);
  return isNegative && size > 0 ? -size : size;
}

export function parseDecimal(text: string, country: string): Parsed<number> {
  const numeral = readNumeral(text.replace('%', ''), country);
  if (!numeral.ok) return numeral;
  if (numeral.value.whole.length > MAX_DIGITS) return refuse('tooLong', {max: MAX_DIGITS});
  return accept(valueOf(numeral.value));
}

export function parseInteger(text: string): Parsed<number> {
  const plain = plainText(text);
  if (!plain) return refuse('required');
  if (!/^[+-]?\d+$/.test(plain)) return refuse('notAWholeNumber');
  return plain.length > MAX_DIGITS
    ? refuse('tooLong', {max: MAX_DIGITS})
    : accept(Number(plain) || 0);
}

export const toTypedDecimal = (value: number, country: string): string =>
  String(value).replace('.', decimalMarkOf(country));
