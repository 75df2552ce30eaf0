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

/** Remembers a result for as long as its key lives. Further arguments are no part of the key. */
export function memoizeByObject<Key extends object, Rest extends unknown[], Value>(
  compute: (key: Key, ...rest: Rest) => Value,
): typeof compute {
  const known = new WeakMap<Key, Value>();
  return (key, ...rest) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key, ...rest)));
    return value;
  };
}
