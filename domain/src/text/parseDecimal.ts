/** Parses a number with a decimal point or comma, and no digit grouping. */
export function parseDecimal(text: string): number | null {
  return /^[-+−]?\d+([.,]\d+)?$/.test(text)
    ? Number(text.replace(',', '.').replace('−', '-'))
    : null;
}
