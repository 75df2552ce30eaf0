import {idSeries} from '../records/ids';
import {
  groupedReceiptNumber,
  idPrefixOf,
  readReceiptNumber,
  receiptNumberOf,
} from './receiptNumber';

test.each([0, 17, 63])(
  'the rows of one sheet get different numbers, which name their ids',
  byte => {
    const ids = Array.from(
      {length: 1000},
      idSeries(count => new Uint8Array(count).fill(byte)),
    );
    const numbers = ids.map(receiptNumberOf);
    expect(new Set(numbers).size).toBe(ids.length);
    expect(numbers.filter(number => !/^[1-9]\d{8}$/.test(number))).toEqual([]);
    expect(new Set(numbers.map(idPrefixOf))).toEqual(new Set([ids[0].slice(0, 3)]));
  },
);

test('a number that a client holds never changes', () => {
  expect(groupedReceiptNumber(receiptNumberOf('ABCAAAAAAAAAAAAAz'))).toBe('100-066-513');
});

test.each([
  ['123-456-789', '123456789'],
  [' 123 456 789 ', '123456789'],
  ['१२३४५६७८९', '123456789'],
  ['Receipt 123–456–789\nDate: 9 Jan 2027', '123456789'],
  ['123-456-78', undefined],
  ['1234567890', undefined],
])('reads %j', (text, number) => expect(readReceiptNumber(text)).toBe(number));
