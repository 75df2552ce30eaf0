import {ID_PATTERN} from '../records/fields';
import {stemOf} from '../records/ids';

import {sumBy} from 'es-toolkit/math/sumBy';

/** Says that a push's changes may be packed, and asks that a pull's records be. */
export const PACKING_HEADER = 'x-packing';
export const PACKING = 'columns';

/** A shorter list is smaller as it is. */
export const PACK_FROM_ROWS = 20;

/** A number that its column explains, or any other value, as it is, in brackets. */
type Cell = number | [unknown];

/** Each number is a step through the shared texts, from the column's previous text. */
type TextColumn = {steps: Cell[]};

/** Each number names a shape: the fields that an object has, which take their columns' next values. */
type ObjectColumn = {objects: Cell[]; shapes: number[][]; fields: string[]; columns: Column[]};

type Column = readonly unknown[] | TextColumn | ObjectColumn;

/** A text, or in brackets the rest of an id that has the stem of the text before it. */
type Text = string | [string];

/** A list of JSON values: as it is, or as columns with each text written once. See docs/sync.md. */
export type Packed = readonly unknown[] | {texts: Text[]; rows: Column};

export class MalformedPacking extends Error {}

export class PackingTooLarge extends Error {}

type Fields = Record<string, unknown>;

/** Some fields in order. It has the last one's column, and a shape once an object has ended there. */
type FieldPath = {column: unknown[]; next: Map<string, FieldPath>; shape?: number};

const isObject = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isText = (value: unknown) => typeof value === 'string';

/** An object with such a field stays whole, for a JSON parser and its guards to deal with. */
const reachesPrototype = (fields: string[]) =>
  fields.includes('__proto__') || fields.includes('constructor');

/** Numbers the keys in the order in which they are first met. */
function numberIn(numbers: Map<string, number>, key: string): number {
  let number = numbers.get(key);
  if (number === undefined) numbers.set(key, (number = numbers.size));
  return number;
}

function shortened(text: string, index: number, texts: string[]): Text {
  const stem = stemOf(text);
  const sharesStem = stem === stemOf(texts[index - 1] ?? '') && ID_PATTERN.test(text);
  return sharesStem ? [text.slice(stem.length)] : text;
}

export function pack(rows: readonly unknown[]): Packed {
  if (rows.length < PACK_FROM_ROWS) return rows;
  const texts = new Map<string, number>();

  function textColumn(values: readonly unknown[]): TextColumn {
    let position = 0;
    const steps = values.map((value, index): Cell => {
      if (typeof value !== 'string') return [value];
      if (index > 0 && value === values[index - 1]) return 0;
      const step = numberIn(texts, value) - position;
      position += step;
      return step;
    });
    return {steps};
  }

  function objectColumn(values: readonly unknown[]): ObjectColumn {
    const fields = new Map<string, number>();
    const shapes: number[][] = [];
    const columns: unknown[][] = [];
    const start: FieldPath = {column: [], next: new Map()};
    function extend(path: FieldPath, name: string): FieldPath {
      const longer = {column: (columns[numberIn(fields, name)] ??= []), next: new Map()};
      path.next.set(name, longer);
      return longer;
    }
    function addShapeOf(value: Fields): number {
      const names = Object.keys(value).filter(name => value[name] !== undefined);
      return shapes.push(names.map(name => numberIn(fields, name))) - 1;
    }
    const objects = values.map((value): Cell => {
      if (!isObject(value)) return [value];
      const names = Object.keys(value);
      if (reachesPrototype(names)) return [value];
      let path = start;
      for (const name of names) {
        const cell = value[name];
        if (cell === undefined) continue;
        path = path.next.get(name) ?? extend(path, name);
        path.column.push(cell);
      }
      return (path.shape ??= addShapeOf(value));
    });
    return {objects, shapes, fields: [...fields.keys()], columns: columns.map(columnOf)};
  }

  function columnOf(values: readonly unknown[]): Column {
    const first = values.find(
      value => typeof value !== 'number' && (isText(value) || isObject(value)),
    );
    if (first === undefined) return values;
    return isText(first) ? textColumn(values) : objectColumn(values);
  }

  const column = columnOf(rows);
  return {texts: [...texts.keys()].map(shortened), rows: column};
}

function malformed(): never {
  throw new MalformedPacking();
}

const listIn = (value: unknown): unknown[] => (Array.isArray(value) ? value : malformed());

const textIn = (value: unknown) => (isText(value) ? value : malformed());

const valueIn = (cell: unknown) => (listIn(cell).length === 1 ? listIn(cell)[0] : malformed());

function textsIn(list: unknown): string[] {
  let text = '';
  return listIn(list).map(
    each => (text = isText(each) ? each : stemOf(text) + textIn(valueIn(each))),
  );
}

/**
 * Checks all but the nesting, in time proportional to its input. Texts and field names count at each
 * use against `maxLength`, since a short input can repeat a long one without end.
 */
export function unpack<Row = unknown>(packed: unknown, maxLength = Infinity): Row[] {
  if (!isObject(packed)) return listIn(packed) as Row[];
  const texts = textsIn(packed.texts);
  let length = 0;

  function readTexts(steps: unknown[]) {
    let position = 0;
    return steps.map(cell => {
      if (typeof cell !== 'number') return valueIn(cell);
      const text = texts[(position += cell)] ?? malformed();
      length += text.length;
      return text;
    });
  }

  function readObjects(column: Fields) {
    const columns = listIn(column.columns);
    const names = listIn(column.fields).map(textIn);
    if (reachesPrototype(names)) malformed();
    const fields = names.map((name, index) => ({name, values: read(columns[index]), next: 0}));
    let valuesLeft = sumBy(fields, ({values}) => values.length);
    const shapes = listIn(column.shapes).map(shape =>
      listIn(shape).map(index => (typeof index === 'number' && fields[index]) || malformed()),
    );
    const objects = listIn(column.objects).map(cell => {
      if (typeof cell !== 'number') return valueIn(cell);
      const shape = shapes[cell] ?? malformed();
      if ((valuesLeft -= shape.length) < 0) malformed();
      const object: Fields = {};
      for (let index = 0, count = shape.length; index < count; index++) {
        const field = shape[index] as (typeof shape)[number];
        object[field.name] = field.values[field.next++];
      }
      return object;
    });
    for (const {name, values, next} of fields) {
      if (next !== values.length) malformed();
      length += name.length * next;
    }
    return objects;
  }

  function read(column: unknown): unknown[] {
    if (!isObject(column)) return listIn(column);
    const values = 'steps' in column ? readTexts(listIn(column.steps)) : readObjects(column);
    if (length > maxLength) throw new PackingTooLarge();
    return values;
  }

  return read(packed.rows) as Row[];
}
