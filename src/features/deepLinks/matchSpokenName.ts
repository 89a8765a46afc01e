import {toNameWords} from '@stublight/domain/text/nameKey';

function toSpokenForm(name: string): string {
  return toNameWords(name).join(' ');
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
