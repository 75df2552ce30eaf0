import fc from 'fast-check';
import {MalformedPacking, pack, PACK_FROM_ROWS, PackingTooLarge, unpack} from './packing';

fc.configureGlobal({seed: 1, numRuns: 300});

const overTheWire = (value: unknown) => JSON.parse(JSON.stringify(value));

/** Few names and texts, so that rows share columns, with values of every type in each. */
const name = fc.constantFrom(
  'id',
  'data',
  'steps',
  '',
  '7',
  'toString',
  '__proto__',
  'constructor',
  'sixteen-letters-',
  'sixteen-letters-0',
  'sixteen-letters-1z',
  'sixteen-letters-😀',
);
const {row} = fc.letrec(tie => ({
  value: fc.oneof(
    {maxDepth: 3},
    name,
    fc.jsonValue({maxDepth: 1, stringUnit: 'binary'}),
    fc.constant(undefined),
    tie('row'),
  ),
  row: fc.array(fc.tuple(name, tie('value')), {maxLength: 4}).map(Object.fromEntries),
}));
const listOf = (minLength: number) =>
  fc.array(fc.oneof(row, row, fc.jsonValue({maxDepth: 2})), {
    minLength,
    maxLength: 60,
    size: 'max',
  });

test('any JSON rows come back exactly, with their fields in order', () => {
  fc.assert(
    fc.property(listOf(0), rows => {
      expect(JSON.stringify(unpack(overTheWire(pack(rows))))).toBe(JSON.stringify(rows));
    }),
  );
});

test('rows that fit a limit as JSON fit it packed', () => {
  fc.assert(
    fc.property(listOf(PACK_FROM_ROWS), rows => {
      expect(unpack(pack(rows), JSON.stringify(rows).length)).toHaveLength(rows.length);
    }),
    {numRuns: 50},
  );
});

test('a text and a field name are written once, wherever they are used', () => {
  const json = JSON.stringify(
    pack(Array(PACK_FROM_ROWS).fill({id: 'asha', data: {clientId: 'asha'}})),
  );
  expect(json.match(/asha|clientId/g)).toEqual(['asha', 'clientId']);
});

test('ids that follow one another with one stem spell it once', () => {
  const ids = Array.from({length: PACK_FROM_ROWS}, (_, count) => `sixteen-letters-${count}`);
  expect(pack(ids)).toMatchObject({texts: [ids[0], ...ids.slice(1).map(id => [id.slice(16)])]});
});

const columns = {
  objects: [0, 1, 0],
  shapes: [[0, 1], [0]],
  fields: ['id', 'amount'],
  columns: [{steps: [0, 1, -1]}, [100, 20]],
};
const example = (changed = {}) => ({texts: ['asha', 'bina'], rows: {...columns, ...changed}});

test('the documented example, in the format that phones store, is read', () => {
  expect(unpack(example())).toEqual([
    {id: 'asha', amount: 100},
    {id: 'bina'},
    {id: 'asha', amount: 20},
  ]);
});

test.each([
  ['nothing', null],
  ['no texts', {rows: []}],
  ['no rows', {texts: []}],
  ['a text that is a list', {texts: [[]], rows: {steps: [0]}}],
  ['the rest of an id that is no text', {texts: ['a', [1]], rows: {steps: [1]}}],
  ['a step past the texts', {texts: ['a'], rows: {steps: [1]}}],
  ['half a step', {texts: ['a', 'b'], rows: {steps: [0.5]}}],
  ['a bare value', {texts: [], rows: {steps: ['length']}}],
  ['two values in a cell', {texts: [], rows: {steps: [[1, 2]]}}],
  ['an unknown shape', example({objects: [0, 2, 0]})],
  ['an unknown field', example({shapes: [[0, 2], [0]]})],
  ['a field given by name', example({shapes: [[0, 'length'], [0]]})],
  ['a missing column', example({columns: [[1, 2, 3]]})],
  ['a short column', example({objects: [0, 0, 0]})],
  ['a long column', example({objects: [0, 1, 1]})],
  ['a field that sets the prototype', example({fields: ['id', '__proto__']})],
  ['a field that names the constructor', example({fields: ['id', 'constructor']})],
])('%s is refused', (_name, packed) => {
  expect(() => unpack(packed)).toThrow(MalformedPacking);
});

test('texts and field names count against the limit at each use', () => {
  const length = 'id asha amount id bina id asha amount'.replaceAll(' ', '').length;
  expect(unpack(example(), length)).toHaveLength(3);
  expect(() => unpack(example(), length - 1)).toThrow(PackingTooLarge);
});
