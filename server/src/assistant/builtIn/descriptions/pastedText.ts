import {createWordSet, splitWords} from '../text/words';

const EMAIL_HEADER_PATTERN = /\b(?:from|sent):[^]*\bsubject:/i;
const LOST_LINE_BREAK_PATTERN =
  /(?<=\p{Ll}{3}[.!?]|!) (?=\p{Lu})| (?=\p{Lu}\p{Ll}+: )/gu;
const LINK_PATTERN = /\[([^[\]]*)\]\(\S*\)|https?:\/\/\S+/g;

/** A link with only these words says where it leads, and names nothing. */
const LINK_WORDS = createWordSet(
  'no setlist link photos pics video videos review here tickets',
);

export function isEmail(text: string): boolean {
  return EMAIL_HEADER_PATTERN.test(text);
}

/** Gives each label and sentence of an email its line, if pasting joined them. */
export function restoreLineBreaks(text: string): string {
  return text.includes('\n')
    ? text
    : text.replace(LOST_LINE_BREAK_PATTERN, '\n');
}

/** Removes web addresses, and keeps the label of a Markdown link if it can be a name. */
export function removeLinks(text: string): string {
  return text.replace(LINK_PATTERN, (_link, label: string = '') =>
    splitWords(label.toLowerCase()).every(word => LINK_WORDS.has(word))
      ? ''
      : label,
  );
}
