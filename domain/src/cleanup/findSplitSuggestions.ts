import {createNameEvidence} from '../csvImport/names/nameEvidence';
import {
  createBillingParser,
  type BilledArtist,
} from '../csvImport/names/parseBilling';
import type {Separator} from '../csvImport/names/separators';
import {splitByEvidence} from '../csvImport/names/splitByEvidence';
import {toNameKey} from '../text/nameKey';
import type {DiaryName, DiarySummary, SplitSuggestion} from './cleanupTypes';

const SEPARATORS: Separator[] = [
  'semicolon',
  'withSlash',
  'slash',
  'pipe',
  'bullet',
  'withWord',
];
/** A name that was billed this often is one act, unless all its parts were also seen alone. */
const MIN_ACT_CONCERT_COUNT = 3;
const ACCOMPANIMENT_PATTERN =
  /^(band|company|friends|guests?|orchestra|philharmonic|symphony)$/i;
const PERSON_PATTERN = /^(?!the )\S+ \S+$/i;
const BAND_PATTERN = /\d|[^s]s$| .+ /;

/** Returns a suggestion for each artist whose name also holds other artists, a tour or a remark. */
export function findSplitSuggestions({
  artists,
}: DiarySummary): SplitSuggestion[] {
  const keysByName = new Map(artists.map(({name, nameKey}) => [name, nameKey]));
  const evidence = createNameEvidence(
    [...keysByName.keys()],
    [],
    name => keysByName.get(name) ?? toNameKey(name),
  );
  const parseBilling = createBillingParser(SEPARATORS, evidence);
  // One word is weak evidence: "Love and Rockets" is not Love.
  const isDistinctiveArtist = (name: string): boolean =>
    name.includes(' ') && evidence.isArtist(name);

  /** An import splits "A & B" only if both are known. A suggestion needs one. */
  function splitPair({name, role}: BilledArtist): BilledArtist[] {
    const parts = splitByEvidence(name, evidence, true);
    const [first = '', second = ''] = parts;
    const canBeBackingBand =
      PERSON_PATTERN.test(first) &&
      BAND_PATTERN.test(second) &&
      !evidence.isArtist(second);
    const names =
      parts.some(isDistinctiveArtist) && !canBeBackingBand ? parts : [name];
    return names.map(part => ({name: part, role}));
  }

  function suggestSplit(source: DiaryName): SplitSuggestion[] {
    const billing = parseBilling(source.name.replace(/,$/, ''));
    const billedArtists = source.nameKey.includes('and')
      ? billing.artists.flatMap(splitPair)
      : billing.artists;
    const names = billedArtists.map(artist => artist.name);
    if (names.length === 0 || names[0] === source.name) return [];
    // "Live" can end a band's name.
    const isOneAct =
      (source.nameKey === toNameKey(`${names[0]} live`) &&
        !names.every(evidence.isArtist)) ||
      names.some(
        name =>
          ACCOMPANIMENT_PATTERN.test(name) ||
          toNameKey(name) === source.nameKey,
      ) ||
      (names.length > 1 &&
        source.concertCount >= MIN_ACT_CONCERT_COUNT &&
        !names.every(evidence.isArtist));
    if (isOneAct) return [];
    return [
      {
        kind: 'split',
        source,
        billing: {...billing, artists: billedArtists},
        keys: [`split\n${source.id}`],
        isConfident:
          billing.tourName === '' &&
          names.length > 1 &&
          names.every(isDistinctiveArtist),
        concertCount: source.concertCount,
      },
    ];
  }

  return artists.flatMap(suggestSplit);
}
