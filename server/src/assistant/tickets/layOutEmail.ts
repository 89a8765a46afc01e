import {layOutText, type TextBox} from './TextBox';

const HEADER_PATTERN =
  /^\*?(?:from|to|subject|von|an|betreff|de|para|asunto|objet|à) ?:/i;
const ADVERTS_PATTERN =
  /you (?:might|may) also (?:like|enjoy|be interested)|recommended for you|(?:more|other|similar) (?:events|shows|gigs) (?:you|near|like)/i;
const DATE_HEADER_PATTERN = /^\*?(?:date|datum|fecha) ?:/i;

/** Lays out an email's text without its quoting, links and adverts. A date among headers becomes "Sent:", since it is not the concert's. */
export function layOutEmail(text: string): TextBox[] {
  const [booking = ''] = text.split(ADVERTS_PATTERN);
  const lines = booking
    .split(/\r\n?|\n/)
    .map(line =>
      line.replace(/^[> ]+|[<[(]?https?:\/\/\S+|<\S{1,64}@\S{1,64}>/g, ''),
    );
  const isAmongHeaders = (index: number): boolean =>
    [lines[index - 1], lines[index + 1]].some(
      line =>
        HEADER_PATTERN.test(line ?? '') && !/: *\d\d?[:.]\d\d/.test(line ?? ''),
    );
  return layOutText(
    lines
      .map((line, index) =>
        isAmongHeaders(index)
          ? line.replace(DATE_HEADER_PATTERN, 'Sent:')
          : line,
      )
      .join('\n')
      .replace(/ {3,}/g, '\t'),
  );
}
