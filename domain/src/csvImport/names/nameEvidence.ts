import {once} from 'es-toolkit';
import {toNameKey} from '../../text/nameKey';
import {WELL_KNOWN_NAMES} from './wellKnownNames';

/** What the other names in a file or a diary say about a piece of text. */
export interface NameEvidence {
  /** True if `text` is an artist's whole name somewhere. */
  isArtist(text: string): boolean;
  /** True if `text` is one name, whatever separators it has. */
  isWholeName(text: string): boolean;
}

/** A caller that has the keys already passes a memoized `getKey`. */
export function createNameEvidence(
  artistNames: string[],
  wholeNames: string[],
  getKey: (name: string) => string = toNameKey,
): NameEvidence {
  function createNameTest(names: string[]): (text: string) => boolean {
    const getKeys = once(() => new Set(names.map(name => getKey(name))));
    return text => getKeys().has(getKey(text));
  }
  const hasWholeNameKey = createNameTest([...WELL_KNOWN_NAMES, ...wholeNames]);
  const exactWholeNames = new Set(wholeNames);
  return {
    isArtist: createNameTest(artistNames),
    // A key drops ";", so "Wolf; Alice" would match "Wolf Alice".
    isWholeName: text =>
      text.includes(';') ? exactWholeNames.has(text) : hasWholeNameKey(text),
  };
}
