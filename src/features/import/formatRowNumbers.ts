/** Returns "2, 5–7" for the ascending `rowNumbers` 2, 5, 6 and 7. */
export function formatRowNumbers(rowNumbers: number[]): string {
  const ranges: {first: number; last: number}[] = [];
  for (const rowNumber of rowNumbers) {
    const range = ranges.at(-1);
    if (range?.last === rowNumber - 1) range.last = rowNumber;
    else ranges.push({first: rowNumber, last: rowNumber});
  }
  return ranges
    .map(({first, last}) => (first === last ? first : `${first}–${last}`))
    .join(', ');
}
