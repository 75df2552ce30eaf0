/** Remembers results by key, and starts afresh at `limit` so that memory stays bounded. */
export function memoize<Key, Value>(
  compute: (key: Key) => Value,
  limit = 500,
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return key => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= limit) known.clear();
      value = compute(key);
      known.set(key, value);
    }
    return value;
  };
}
