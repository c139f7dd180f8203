/**
 * Caches results by one primitive argument, for as long as the returned function lives. Unlike
 * `memoizeByArguments`, it serializes nothing, so it can be called for every row of a file.
 */
export function memoizeByKey<
  Key extends string | number,
  Result extends object | string | number | boolean | null,
>(calculate: (key: Key) => Result): (key: Key) => Result {
  const resultsByKey = new Map<Key, Result>();
  return (key) => {
    const cachedResult = resultsByKey.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = calculate(key);
    resultsByKey.set(key, result);
    return result;
  };
}
