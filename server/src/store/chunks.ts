/** SQLite binds at most 32,766 values in a statement. */
const MAX_PARAMETERS = 20_000;

/** Splits items into runs that fit one statement, given the values that each item binds. */
export function chunksOf<T>(items: readonly T[], valuesPerItem = 1): T[][] {
  const size = Math.floor(MAX_PARAMETERS / valuesPerItem);
  const chunks: T[][] = [];
  for (let start = 0; start < items.length; start += size) {
    chunks.push(items.slice(start, start + size));
  }
  return chunks;
}

/** Runs a query once for each chunk of keys, and joins the rows. */
export async function selectInChunks<Key, Row>(
  keys: Iterable<Key>,
  select: (chunk: Key[]) => Promise<Row[]>,
): Promise<Row[]> {
  let rows: Row[] = [];
  for (const chunk of chunksOf([...keys])) rows = rows.concat(await select(chunk));
  return rows;
}
