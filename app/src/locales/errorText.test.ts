import {i18n} from '@field/core/locales/translator';
import {linkErrorOf} from '@field/offline/http/link';
import {errorText} from './errorText';
import {groupNumbersAs} from './i18n';
import {problemText} from './problemText';

beforeAll(() => i18n.changeLanguage('sw'));

test.each([
  ['ownAccount', undefined, 'Huwezi kuzima akaunti yako mwenyewe.'],
  ['tooLong', {max: 80}, 'Usizidishe herufi 80.'],
  ['noSuchDay', {day: 31, month: 2, year: 1990, days: 28}, '31 Februari 1990'],
  ['noMembers', {inRow: 2}, 'Mstari 2: Jedwali hili halina wanachama.'],
  ['fileTooLarge', undefined, 'Seva imekataa. Liambie tawi lako: In English.'],
  ['ofALaterRelease', undefined, 'Seva imekataa. Liambie tawi lako: In English.'],
])('the refusal %s is worded from its code', (code, params, text) => {
  expect(errorText(linkErrorOf(400, {code, params, error: 'In English.'}))).toContain(text);
});

test("numbers in a text are grouped as in the branch's country, whatever the language", () => {
  const problem = {code: 'aboveOutstanding', params: {max: 120000}};
  groupNumbersAs({country: 'IN', currency: 'INR', timeZone: 'Asia/Kolkata'});
  expect(problemText(problem)).toContain('1,20,000.00');
  groupNumbersAs({country: 'CO', currency: 'COP', timeZone: 'America/Bogota'});
  expect(problemText(problem)).toContain('120.000,00');
});
