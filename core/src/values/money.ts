import type {Branch} from '../branch/branch';
import {accept, refuse, type Parsed} from '../problems/problem';
import {decimalMarkOf} from './conventions';
import {CURRENCY_SIGNS} from './currencySigns';
import {readNumeral, valueOf} from './numbers';
import {plainText} from './text';

type MoneyConvention = Pick<Branch, 'country' | 'currency'>;

/** Far enough below 2^53 cents that sums stay exact. */
export const MAX_AMOUNT = 1e11;

/** What people write for a currency besides its code and symbol. */
const INFORMAL_SIGNS: Record<string, string[]> = {
  BDT: ['tk'],
  INR: ['rs'],
  KES: ['ksh', 'kshs', 'sh'],
  NGN: ['n'],
  TZS: ['tsh', 'sh'],
  UGX: ['ush', 'sh'],
};

export const toCents = (amount: number): number => Math.round(amount * 100) || 0;

export const fromCents = (cents: number): number => cents / 100;

export const hasWholeCents = (amount: number): boolean =>
  Number.isFinite(amount) && fromCents(toCents(amount)) === amount;

export function sumAmounts(amounts: readonly number[]): number {
  let cents = 0;
  for (const amount of amounts) cents += toCents(amount);
  return fromCents(cents);
}

export const currencySymbol = ({currency}: MoneyConvention): string =>
  CURRENCY_SIGNS[currency] ?? currency;

export const hasCents = ({currency}: MoneyConvention): boolean =>
  new Intl.NumberFormat('en', {style: 'currency', currency}).resolvedOptions()
    .maximumFractionDigits !== 0;

// The dot of "Rs.50" ends an abbreviation, but that of "₹.50" is a decimal mark.
const signPattern = (sign: string) =>
  sign.replace(/[$.]/g, '\\$&').replace(/\s/g, ' ') + (/[a-z]$/i.test(sign) ? '\\.?' : '');

// Only the branch's own currency is dropped: "5k" or "$5" must not be read as 5 rupees.
function withoutCurrency(text: string, branch: MoneyConvention): string {
  const plain = plainText(text);
  if (/^[\d .,]*$/.test(plain)) return plain;
  const signs = [
    branch.currency,
    currencySymbol(branch),
    ...(INFORMAL_SIGNS[branch.currency] ?? []),
  ]
    .sort((a, b) => b.length - a.length)
    .map(signPattern)
    .join('|');
  return plain.replace(new RegExp(`^(-?)(?:${signs})|(?:${signs}|/[-=])$`, 'gi'), '$1') || plain;
}

export function parseAmount(text: string, branch: MoneyConvention): Parsed<number> {
  const numeral = readNumeral(withoutCurrency(text, branch), branch.country);
  if (!numeral.ok) return numeral;
  const {whole, fraction} = numeral.value;
  const amount = valueOf(numeral.value);
  if (amount < 0) return refuse('negativeAmount');
  if (/^\d\d0$/.test(fraction) && /^[1-9]\d{0,2}$/.test(whole)) {
    const small = toTypedAmount(amount, branch);
    return refuse('ambiguousAmount', {large: whole + fraction, small});
  }
  if (fraction.length > 2) return refuse('tooManyDecimals');
  return amount > MAX_AMOUNT ? refuse('tooBig', {max: MAX_AMOUNT}) : accept(amount);
}

/** An amount as a text input holds it: no grouping, and decimals only where there are cents. */
export const toTypedAmount = (amount: number, branch: MoneyConvention): string =>
  amount.toFixed(2).replace('.00', '').replace('.', decimalMarkOf(branch.country));
