/** Above the number of distinct names in the largest import. */
export const MAX_CACHED_TEXT_COUNT = 20_000;

/** Caches the results of `convertText`, and starts again when the cache is full. */
export function memoizeText(
  convertText: (text: string) => string,
): (text: string) => string {
  const cache = new Map<string, string>();
  return text => {
    let result = cache.get(text);
    if (result === undefined) {
      if (cache.size === MAX_CACHED_TEXT_COUNT) cache.clear();
      result = convertText(text);
      cache.set(text, result);
    }
    return result;
  };
}
