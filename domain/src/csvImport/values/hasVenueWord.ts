const VENUE_WORD_PATTERN =
  /\b(academy|amphitheat(er|re)|arena|auditorium|ballroom|bar|cent(er|re)|chapel|club|forum|garden|hall|halle|lounge|palace|park|pavilion|sala|salle|stadium|teatro|th[eé][aâ]t(er|re)|zaal)\b/i;

export function hasVenueWord(text: string): boolean {
  return VENUE_WORD_PATTERN.test(text);
}
