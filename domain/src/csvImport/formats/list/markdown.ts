const LINK_PATTERN =
  /(!?)\[([^[\]]*)\](?:\((?:[^()]|\([^()]*\))*\)|\[[^[\]]*\])/g;
const URL_PATTERN = /https?:\/\/[^\s)>"\]]+/g;
/** The text of a link that is about the concert, where another link's text is a name. */
const LINK_LABEL_PATTERN =
  /^\W*((no )?set ?lists?(\.fm)?|photos?|pics|videos?|review|recording|link|tickets?|info|youtube|\d{0,2})\W*$/i;

export function findUrls(line: string): string[] {
  return line.match(URL_PATTERN) ?? [];
}

/** Removes links, URLs, HTML tags and emphasis from one line of Markdown. */
export function toPlainText(line: string): string {
  return line
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(LINK_PATTERN, (_match, imageMark: string, label: string) =>
      imageMark || LINK_LABEL_PATTERN.test(label) ? '' : label,
    )
    .replace(/<br ?\/?>/gi, '; ')
    .replace(/<\/?[a-z!][^<>]*>/g, '')
    .replace(URL_PATTERN, '')
    .replace(/(^|\W)(\*{1,3}|_{1,3}|`)([^\s*_`][^*_`]*)\2(?!\w)/g, '$1$3')
    .replace(/\\([^\w\s])/g, '$1')
    .replace(/\([\s,&/|]*\)/g, '')
    .trim();
}

/** Returns the index of the first line after a static site's front matter. */
export function findBodyIndex(lines: string[]): number {
  const [fence = ''] = lines;
  const hasFrontMatter =
    /^(---|\+\+\+)\s*$/.test(fence) && /^[\w-]+ ?[:=]/.test(lines[1] ?? '');
  return hasFrontMatter ? lines.indexOf(fence, 1) + 1 : 0;
}

/** Returns the year of a heading such as "2019", "## Gigs in 2019" or "2019 (12 shows)". */
export function findHeadingYear(text: string): string | undefined {
  const isHeading =
    text.startsWith('#') ||
    /^\W*((concerts|gigs|shows)( in| of)? )?\d{4}( \(.*\)| (concerts|gigs|shows))?\W*$/i.test(
      text,
    );
  return isHeading ? /\b(19|20)\d\d\b/.exec(text)?.[0] : undefined;
}
