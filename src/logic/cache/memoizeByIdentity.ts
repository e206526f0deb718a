/** Calls `compute` once for each `key` object. A result is garbage-collected with its key. */
export function memoizeByIdentity<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const resultsByKey = new WeakMap<Key, Result>();
  return (key) => {
    if (!resultsByKey.has(key)) resultsByKey.set(key, compute(key));
    return resultsByKey.get(key) as Result;
  };
}
