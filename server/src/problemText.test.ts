import {textOfCode} from './problemText';

test('a refused date names its month in the language of the reader', () => {
  const params = {day: 31, month: 2, year: 1990, days: 28};
  expect(textOfCode('noSuchDay', params)).toContain('31 February 1990');
  expect(textOfCode('noSuchDay', params, 'sw')).toContain('31 Februari 1990');
});
