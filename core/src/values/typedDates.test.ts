import fc from 'fast-check';
import {outcome} from '../testing/outcome';
import {addDaysTo} from './dates';
import {maskTypedDate, parseTime, parseTypedDate, toTypedDate} from './typedDates';
import {LANGUAGES} from '../locales/languages';
import {translatorOf} from '../locales/translator';
import {formatsFor} from './formats';

fc.configureGlobal({seed: 1, numRuns: 300});

describe('parseTypedDate', () => {
  it.each([
    '05031990',
    '05/03/1990',
    '5-3-1990',
    ' 5. 3. 1990 ',
    '5 3 1990',
    '1990-03-05',
    '19900305',
    '5 Mar 1990',
    '5th of MARCH, 1990',
    'March 5, 1990',
    '05mar1990',
    'Monday, 5 March 1990',
    '०५/०३/१९९०',
    '٠٥٠٣١٩٩٠',
    '1990年3月5日',
  ])('reads %j', text => expect(outcome(parseTypedDate(text, 'IN'))).toBe('1990-03-05'));

  it.each([
    ['05/03/1990', 'PH', '1990-05-03'],
    ['19900305', 'CN', '1990-03-05'],
    ['05/03/1990', 'CN', 'unreadableDate'],
    ['29/02/1992', 'IN', '1992-02-29'],
    ['29/02/1990', 'IN', 'noSuchDay'],
    ['00/02/1990', 'IN', 'noSuchDay'],
    ['03/25/1990', 'IN', 'noSuchMonth'],
    ['5/3/84', 'IN', '1984-03-05'],
    ['5/3/30', 'IN', '2030-03-05'],
    ['29/2/00', 'IN', '2000-02-29'],
    ['5/3/9', 'IN', 'shortYear'],
    ['05/03/199', 'IN', 'shortYear'],
    ['050390', 'IN', '1990-03-05'],
    ['5 Mar 90', 'IN', '1990-03-05'],
    ['05/03/1090', 'IN', 'noSuchYear'],
    ['05/03/19900', 'IN', 'noSuchYear'],
    ['1111990', 'IN', 'unreadableDate'],
    ['05/03', 'IN', 'unreadableDate'],
    ['5 Ju 1990', 'IN', 'unreadableDate'],
    ['yesterday', 'IN', 'unreadableDate'],
    [' ', 'IN', 'required'],
  ])('reads %j in %s as %s', (text, country, expected) => {
    expect(outcome(parseTypedDate(text, country))).toBe(expected);
  });

  it('names 31 February', () => {
    expect(parseTypedDate('31021990', 'IN')).toMatchObject({
      problem: {code: 'noSuchDay', params: {day: 31, month: 2, year: 1990, days: 28}},
    });
  });
});

describe('maskTypedDate', () => {
  it.each([
    ['05', '05'],
    ['050', '05/0'],
    ['05/031', '05/03/1'],
    ['5-', '5/'],
    ['5/3 ', '5/3/'],
    ['०५०३१९९०', '05/03/1990'],
    ['05/0/1990', '05/0/1990'],
    ['05//1990', '05//1990'],
    ['0503/1990', '05/03/1990'],
    ['1990-03-05', '1990/03/05'],
    ['5 Mar ', '5 Mar '],
    ['', ''],
  ])('shows %j as %j', (text, masked) => expect(maskTypedDate(text, 'IN')).toBe(masked));

  it.each(['1990-03-05', '2001-12-3'])('lets %s be typed key by key', typed => {
    const shown = [...typed].reduce((text, key) => maskTypedDate(text + key, 'IN'), '');
    expect(shown).toBe(typed.replaceAll('-', '/'));
  });

  it('lets any date be typed digit by digit, read back and erased', () => {
    const anyDay = fc.integer({min: 0, max: 100_000}).map(days => addDaysTo('1900-01-01', days));
    fc.assert(
      fc.property(anyDay, fc.constantFrom('IN', 'PH', 'CN'), (day, country) => {
        const whole = toTypedDate(day, country);
        let shown = '';
        for (const digit of whole.replace(/\D/g, '')) shown = maskTypedDate(shown + digit, country);
        expect(shown).toBe(whole);
        expect(outcome(parseTypedDate(shown, country))).toBe(day);
        for (let kept = whole.length - 1; kept >= 0; kept--) {
          expect(maskTypedDate(whole.slice(0, kept), country)).toBe(whole.slice(0, kept));
        }
      }),
    );
  });
});

it.each([
  ['9:30', '09:30'],
  ['9.30', '09:30'],
  ['0930', '09:30'],
  ['930', '09:30'],
  ['9h30', '09:30'],
  ['09:30:00', '09:30'],
  ['९:३०', '09:30'],
  ['9', '09:00'],
  ['14', '14:00'],
  ['2:30 pm', '14:30'],
  ['2 P.M.', '14:00'],
  ['12 am', '00:00'],
  ['12:15pm', '12:15'],
  ['02:30', '02:30'],
  ['2.30', 'ambiguousTime'],
  ['25:00', 'noSuchTime'],
  ['24:00', 'noSuchTime'],
  ['9:60', 'noSuchTime'],
  ['14:00 am', 'noSuchTime'],
  ['9.5', 'notATime'],
  ['morning', 'notATime'],
  ['', 'required'],
])('parseTime(%j) is %s', (text, expected) => expect(outcome(parseTime(text))).toBe(expected));

describe('month names in every language', () => {
  it.each([
    ['5 जनवरी 1990', '1990-01-05'],
    ['५ फरवरी १९९०', '1990-02-05'],
    ['5 मई 1990', '1990-05-05'],
    ['5 सितम्बर 1990', '1990-09-05'],
    ['5 अक्तूबर 1990', '1990-10-05'],
    ['सोमवार, 5 नवम्बर 1990', '1990-11-05'],
    ['5 Machi 1990', '1990-03-05'],
    ['tarehe 5 mei 1990', '1990-05-05'],
    ['Jumapili 5 Ago 1990', '1990-08-05'],
  ])('reads %s', (text, value) => {
    expect(parseTypedDate(text, 'IN')).toEqual({ok: true, value});
  });

  it.each(LANGUAGES)('reads back each date that is shown in %s', language => {
    const branch = {country: 'KE', currency: 'KES', timeZone: 'Africa/Nairobi'};
    const {date, longDate} = formatsFor(branch, translatorOf(language));
    for (let month = 1; month <= 12; month++) {
      const value = `1990-${String(month).padStart(2, '0')}-17`;
      for (const text of [date(value), `${longDate(value)} 1990`])
        expect([text, parseTypedDate(text, 'KE')]).toEqual([text, {ok: true, value}]);
    }
  });
});
