/**
 * Returns the insertions, deletions, replacements and swaps of neighbours between
 * two words, or `maxCount + 1` if there are more. Levenshtein libraries count a swap twice.
 */
export function countTypos(
  first: string,
  second: string,
  maxCount: number,
): number {
  if (first === second) return 0;
  if (maxCount === 0 || Math.abs(first.length - second.length) > maxCount)
    return maxCount + 1;

  let index = 0;
  while (first[index] === second[index]) index += 1;
  const countAfter = (firstOffset: number, secondOffset: number): number =>
    countTypos(
      first.slice(index + firstOffset),
      second.slice(index + secondOffset),
      maxCount - 1,
    );
  const isSwap =
    first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    1 +
    Math.min(
      isSwap ? countAfter(2, 2) : countAfter(1, 1),
      countAfter(1, 0),
      countAfter(0, 1),
    )
  );
}
