import {mentionsIn, parseSegment, type Segment, serialize} from './segments';

const lines = Array.from({length: 100}, (_, index) => ({
  id: `stem-of-a-sheet-${index}`,
  version: 1,
  clientId: `client-${index % 10}`,
  kind: 'collection',
  postedOn: '2027-01-07',
  loanAmount: 100.5,
  ...(index === 7 && {referenceKey: 'UPI"7\\1'}),
}));
const segment: Segment = [['ledgerLine', lines, ['a-removed-line']]];
const [packed] = serialize(segment) as [string];

test('postings are stored in less than half of their JSON', () => {
  expect(packed.length).toBeLessThan(JSON.stringify(segment).length / 2);
});

describe.each([
  ['packed', packed],
  ['as 0.1.0 stored them', JSON.stringify(segment)],
])('postings %s', (_name, text) => {
  test('open whole', () => expect(parseSegment(text)).toEqual(segment));

  test('mention every key that they hold, and no other sheet', () => {
    const keys = lines.flatMap(Object.values).filter(value => typeof value === 'string');
    expect(keys.filter(key => !mentionsIn(text)(key))).toEqual([]);
    expect(mentionsIn(text)('stem-of-another-1')).toBe(false);
  });

  test('may hold anything once they are cut short', () => {
    expect(mentionsIn(text.slice(0, 200))('stem-of-another-1')).toBe(true);
  });
});
