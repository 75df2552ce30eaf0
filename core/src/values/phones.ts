// Only the full metadata tells a mobile number with digits missing from a landline.
import {
  getExampleNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';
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

/** A number in E.164 form. On the wire, any length that the country uses is enough. */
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

/**
 * Stricter, for while the client is there to be asked. New ranges keep appearing, so a number outside
 * the known ones passes if it is as long as a mobile number. The `stored` one always passes.
 */
export function parseTypedPhone(text: string, country: string, stored?: string): Parsed<string> {
  const parsed = parsePhone(text, country);
  const phone = parsed.ok && parsed.value !== stored && readPhone(parsed.value, country);
  if (!phone || phone.isValid()) return parsed;
  const home = phone.country ?? phone.getPossibleCountries()[0];
  const usual = home && getExampleNumber(home, mobileExamples);
  if (!usual) return refuse('notAPhone');
  const excess = phone.nationalNumber.length - usual.nationalNumber.length;
  const example = formatPhone(usual.number, country);
  return excess === 0 ? parsed : refuse(excess < 0 ? 'phoneTooShort' : 'phoneTooLong', {example});
}

/** Whether an accepted number is outside its country's known ranges. */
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

/**
 * The digits that a stored number must hold to match a query, or nothing if it is not part of a phone
 * number. Leading zeros are a dialing prefix, unless too little would be left without them.
 */
export function phoneQueryKey(query: string): string | undefined {
  const plain = plainPhone(query);
  if (!PHONE_CHARACTERS.test(plain)) return undefined;
  const digits = plain.replace(/\(0\)|\D/g, '');
  return [digits.replace(/^0+/, ''), digits].find(key => key.length >= SHORTEST_QUERY);
}
