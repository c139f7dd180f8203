/** Caches results without eviction, so `create` must have few distinct, JSON-serializable inputs. */
export function memoizeByArguments<Arguments extends unknown[], Result extends object>(
  create: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const resultsByKey = new Map<string, Result>();
  return (...args) => {
    const key = JSON.stringify(args);
    const result = resultsByKey.get(key) ?? create(...args);
    resultsByKey.set(key, result);
    return result;
  };
}
