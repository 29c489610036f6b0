/** Caches every result for the life of the process, so `Key` must have few values. */
export function memoizeByKey<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? compute(key);
    valuesByKey.set(key, value);
    return value;
  };
}
