import {normalizeName} from '@stublight/domain/text/normalizeText';

/** Drops what speech does not carry, so that "Fontaines DC" equals "Fontaines D.C.". */
function toSpokenForm(name: string): string {
  const normalizedName = normalizeName(name);
  const words = normalizedName
    .replace(/[&+]/g, ' and ')
    .replace(/[.']/g, '')
    .match(/[^\s,!?:/-]+/g);
  return words?.join(' ') ?? normalizedName;
}

/** Returns the candidates named `spokenName` or, without any, those that contain it as whole words. */
export function matchSpokenName<Candidate extends {name: string}>(
  candidates: Candidate[],
  spokenName: string,
): Candidate[] {
  const phrase = toSpokenForm(spokenName);
  const partialMatches = candidates.filter(({name}) =>
    ` ${toSpokenForm(name)} `.includes(` ${phrase} `),
  );
  const exactMatches = partialMatches.filter(
    ({name}) => toSpokenForm(name) === phrase,
  );
  return exactMatches.length > 0 ? exactMatches : partialMatches;
}
