import {chunk} from 'es-toolkit/array/chunk';

/** SQLite binds at most 32,766 values in a statement. */
export const MAX_PARAMETERS = 20_000;

/** Splits items into runs that fit one statement, given the values that each item binds. */
export const chunksOf = <T>(items: readonly T[], valuesPerItem = 1) =>
  chunk(items, Math.floor(MAX_PARAMETERS / Math.max(valuesPerItem, 1)));

/** Runs a query once for each chunk of keys, and joins the rows. */
export async function selectInChunks<Key, Row>(
  keys: Iterable<Key>,
  select: (some: Key[]) => Promise<Row[]>,
): Promise<Row[]> {
  let rows: Row[] = [];
  for (const some of chunksOf([...keys])) rows = rows.concat(await select(some));
  return rows;
}
