/** `pattern` needs the `g` flag. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return text.match(pattern) ?? [];
}
