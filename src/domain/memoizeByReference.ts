/** Caches the result of `compute` for as long as its first argument, an immutable object, is alive. */
export function memoizeByReference<
  Key extends object,
  Rest extends unknown[],
  Value,
>(
  compute: (key: Key, ...rest: Rest) => Value,
): (key: Key, ...rest: Rest) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key, ...rest) => {
    const value = cache.get(key) ?? compute(key, ...rest);
    cache.set(key, value);
    return value;
  };
}
