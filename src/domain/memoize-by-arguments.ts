import { memoizeByKey } from './memoize-by-key';

/** Caches results without eviction, so `create` must have few distinct inputs, all JSON values. */
export function memoizeByArguments<Arguments extends unknown[], Result extends object>(
  create: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const getResult = memoizeByKey((json: string) => create(...(JSON.parse(json) as Arguments)));
  return (...args) => getResult(JSON.stringify(args));
}
