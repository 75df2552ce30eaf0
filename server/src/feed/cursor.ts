import {groupBy} from '@field/core/values/groupBy';

/**
 * How far a phone is in one scope. Once `isStarted`, it has everything up to `seq`. Until then,
 * `seq` is when the scope became the caller's: only what left it after that can be on the phone.
 */
export type Position = {isStarted: boolean; seq: number};

/** A scope too large for one page is sent bundle by bundle, and then counts as read up to `seq`. */
export type PartlySent = {scope: number; seq: number; afterBundle: string};

export type Cursor = {
  epoch: string;
  positions: Map<number, Position>;
  partial?: PartlySent;
  /** It has moved past history that was not sent. */
  skipsHistory?: boolean;
};

export class BadCursor extends Error {
  constructor() {
    super('"since" is not a cursor that this server gave to this role. Pull again without it.');
  }
}

const MAX_SCOPES = 20_000;
const RADIX = 36;
const SKIPS_HISTORY = 'r';

const written = (value: number) => value.toString(RADIX);

function read(text: string | undefined): number {
  if (!text || !/^[0-9a-z]{1,10}$/.test(text)) throw new BadCursor();
  return parseInt(text, RADIX);
}

function rangesOf(numbers: number[]): string[] {
  const ranges: {from: number; to: number}[] = [];
  for (const number of numbers.sort((a, b) => a - b)) {
    const last = ranges.at(-1);
    if (last?.to === number - 1) last.to = number;
    else ranges.push({from: number, to: number});
  }
  return ranges.map(({from, to}) =>
    from === to ? written(from) : `${written(from)}-${written(to)}`,
  );
}

/** Scopes at the same position share a part, so a cursor stays short: `epoch~s1f.0-4.9`. */
export function encodeCursor({epoch, positions, partial, skipsHistory}: Cursor): string {
  const groups = groupBy(
    positions,
    ([, {isStarted, seq}]) => (isStarted ? 's' : 'u') + written(seq),
  );
  const parts = [...groups].map(([head, group]) =>
    [head, ...rangesOf(group.map(([scope]) => scope))].join('.'),
  );
  if (partial)
    parts.push(`p${written(partial.seq)}.${written(partial.scope)}.${partial.afterBundle}`);
  if (skipsHistory) parts.push(SKIPS_HISTORY);
  return [epoch, ...parts].join('~');
}

export function decodeCursor(text: string): Cursor {
  const [epoch = '', ...parts] = text.split('~');
  const cursor: Cursor = {epoch, positions: new Map()};
  if (parts.at(-1) === SKIPS_HISTORY) cursor.skipsHistory = Boolean(parts.pop());
  if (parts.length === 0) throw new BadCursor();
  let count = 0;
  for (const part of parts) {
    const [head = '', ...rest] = part.split('.');
    const [kind, seq] = [head[0], read(head.slice(1))];
    if (kind === 'p') {
      cursor.partial = {seq, scope: read(rest[0]), afterBundle: rest[1] ?? ''};
      continue;
    }
    if (kind !== 's' && kind !== 'u') throw new BadCursor();
    for (const range of rest) {
      const [from, to = from] = range.split('-');
      for (let [scope, last] = [read(from), read(to)]; scope <= last; scope++) {
        if (++count > MAX_SCOPES) throw new BadCursor();
        cursor.positions.set(scope, {isStarted: kind === 's', seq});
      }
    }
  }
  return cursor;
}
