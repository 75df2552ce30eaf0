import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js/min';
import {accept, refuse, type Parsed} from '../problems/problem';
import {plainText} from './text';

const PHONE_CHARACTERS = /^[\d +()./-]+$/;
const SHORTEST_QUERY = 3;

const plainPhone = (text: string) => plainText(text).replace('＋', '+');

function readPhone(text: string, country: string) {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phone = parsePhoneNumberFromString(text, {defaultCountry, extract: false});
  return phone?.isPossible() ? phone : undefined;
}

/** A number in E.164 form. A possible length is enough, since new prefixes keep appearing. */
export function parsePhone(text: string, country: string): Parsed<string> {
  const plain = plainPhone(text);
  if (!plain) return refuse('required');
  if (!PHONE_CHARACTERS.test(plain)) return refuse('phoneCharacters');
  const dialed = plain.replace(/[^\d+]/g, '').replace(/^\+?000?/, '+');
  const number = readPhone(dialed, country)?.number;
  // Each reading drops one trunk prefix, and the server must read the stored form unchanged.
  const isStable = number === dialed || (number && readPhone(number, country)?.number === number);
  return number && isStable ? accept(number) : refuse('notAPhone');
}

/** Whether an accepted number is outside its country's known ranges, as with a digit missing. */
export const isUnusualPhone = (e164: string, country: string) =>
  !readPhone(e164, country)?.isValid();

/** As it is dialed from the branch's country. */
export function formatPhone(e164: string, country: string): string {
  const phone = readPhone(e164, country);
  if (!phone) return e164;
  // An edit form starts from this text, so the short form must read back as the same number.
  const national = phone.formatNational();
  return readPhone(national, country)?.number === e164 ? national : phone.formatInternational();
}

/** A stored number matches a query when `phoneSearchKey(number).includes(phoneQueryKey(query))`. */
export const phoneSearchKey = (e164: string): string => e164.slice(1);

/** The query's digits without a 0 or 00 prefix, or nothing if it is not part of a phone number. */
export function phoneQueryKey(query: string): string | undefined {
  const plain = plainPhone(query);
  if (!PHONE_CHARACTERS.test(plain)) return undefined;
  const digits = plain.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
  return digits.length < SHORTEST_QUERY ? undefined : digits;
}
