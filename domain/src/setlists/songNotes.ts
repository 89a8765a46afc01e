import {compact} from 'es-toolkit';

/** Tells a remark on the performance from a part of the title, as in "Street Spirit (Fade Out)". */
const REMARK_PATTERN =
  /\b(a cappella|aborted|acoustic|cover|debut|dedicated|extended|false start|first time|instrumental|premiere|request(ed)?|restarted|shortened|since \d{4}|snippets?|solo|tease|unreleased|version|vocals)\b|^(feat\.|featuring |ft\.|w\/|live$|tape$)|\S song$/i;
const GUEST_PATTERN = /^with [A-Z]/;
const BRACKETED_SUFFIX_PATTERN = / [([]([^()[\]]+)[)\]]$/;
const QUOTED_TITLE_PATTERN = /^["“‘'](.+)["”’']$/;

const FOOTNOTE_MARK = String.raw`\[\d{1,2}\]|[*^†‡]{1,3}`;
const MARKED_TITLE_PATTERN = new RegExp(`^(.+?) ?(${FOOTNOTE_MARK})$`);
const FOOTNOTE_PATTERN = new RegExp(`^(${FOOTNOTE_MARK})[ =:–-]*(.+)$`);

export function isRemark(text: string): boolean {
  return REMARK_PATTERN.test(text) || GUEST_PATTERN.test(text);
}

export function joinNotes(notes: (string | null | undefined)[]): string | null {
  return compact(notes).join('; ') || null;
}

/** Separates the lines such as "[1] Debut" whose mark ends an earlier title. */
export function extractFootnotes(allLines: string[]): {
  lines: string[];
  footnotes: Map<string, string>;
} {
  const lines: string[] = [];
  const footnotes = new Map<string, string>();
  const usedMarks = new Set<string | undefined>();
  for (const line of allLines) {
    const [, mark = '', text = ''] = FOOTNOTE_PATTERN.exec(line) ?? [];
    if (usedMarks.has(mark)) footnotes.set(mark, text);
    else lines.push(line);
    if (mark !== '') continue;
    for (const title of line.split(/,| -?>/))
      usedMarks.add(MARKED_TITLE_PATTERN.exec(title)?.[2]);
  }
  return {lines, footnotes};
}

/** Takes the remarks and footnote marks off the end of a song. */
export function splitTitleAndNote(
  text: string,
  footnotes: Map<string, string>,
): {title: string; note: string | null} {
  const notes = [];
  let title = text;
  for (;;) {
    const [, markedTitle, mark = ''] = MARKED_TITLE_PATTERN.exec(title) ?? [];
    const [suffix = '', remark = ''] =
      BRACKETED_SUFFIX_PATTERN.exec(title) ?? [];
    if (markedTitle !== undefined) {
      notes.unshift(footnotes.get(mark));
      title = markedTitle;
    } else if (isRemark(remark)) {
      notes.unshift(remark);
      title = title.slice(0, -suffix.length);
    } else break;
  }
  return {
    title: title.replace(QUOTED_TITLE_PATTERN, '$1'),
    note: joinNotes(notes),
  };
}
