import type {Token} from '../text/sentence';

export interface KnownCity {
  population: number;
  /** True if the places dataset has a venue there. */
  hasVenues: boolean;
}

/** Looks up runs of one sentence's tokens in the user's diary, the places dataset and the bundled lists. */
export interface KnownNames {
  findArtist(tokens: Token[]): string | undefined;
  findFestival(tokens: Token[]): string | undefined;
  findPerson(tokens: Token[]): string | undefined;
  findCity(tokens: Token[]): KnownCity | undefined;
  isVenue(tokens: Token[]): boolean;
  /** True for a country, a state or a province. */
  isArea(tokens: Token[]): boolean;
  /** The country of the best-known place in the sentence. */
  likelyCountry: string | undefined;
}
