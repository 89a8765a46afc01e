export const DEEP_LINK_PREFIX = 'stublight://';
export const ADD_CONCERT_URL = `${DEEP_LINK_PREFIX}add`;

export function getConcertUrl(concertId: string): string {
  return `${DEEP_LINK_PREFIX}concert/${concertId}`;
}
