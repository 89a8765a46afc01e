export function formatShortYear(year: number): string {
  return `’${String(year).slice(2)}`;
}
