import {compact} from 'es-toolkit';

const LIST_MARKER_PATTERN = /^(\d{1,3}[.)]|[-*•–])\s+/;

/** Returns the non-blank lines of `text` without their bullets or numbering. */
export function splitListItems(text: string): string[] {
  return compact(
    text
      .split(/[\r\n]+/)
      .map(line => line.trim().replace(LIST_MARKER_PATTERN, '')),
  );
}
