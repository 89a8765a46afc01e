import {removeUnstorableCharacters} from '../../text/storableText';

/** Leaves no half of a surrogate pair at the cut. */
export function truncateText(text: string, maxLength: number): string {
  return removeUnstorableCharacters(text.slice(0, maxLength));
}
