import {normalizeText} from '../../text/normalizeText';
import {parseFlag} from './parseFlag';

/** `attended` covers upcoming concerts too, since the date decides between the two. */
export const IMPORT_STATUSES = ['attended', 'missed', 'cancelled'] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

const STATUS_PATTERNS: [ImportStatus, RegExp][] = [
  [
    'cancelled',
    /cancel|postponed|rescheduled|called off|abgesagt|ausgefallen|verschoben|annule|reporte|aplazado|suspendido|annullat|rinviat|adiado|afgelast|geannuleerd/,
  ],
  [
    'missed',
    /miss|skip|transferred|gave|sold(?! out)|\b(not|no|nicht|pas|nao|non|niet)\b|n'?t (go|attend|make)|verpasst|manque|\brate\b|perdido|perso|gemist/,
  ],
  [
    'attended',
    /attend|past|went|seen|saw|done|complete|going|upcoming|future|booked|planned|confirm|besucht|gesehen|geplant|\bvu\b|assiste|a venir|asisti|visto|proximo|\bfui\b|bezocht|gezien|geweest/,
  ],
];

function matchStatus(text: string): ImportStatus | null {
  const words = normalizeText(text);
  return (
    STATUS_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null
  );
}

/** Reads a status word, or a yes or no that answers a `header` such as "Attended" or "Cancelled". */
export function parseStatus(text: string, header: string): ImportStatus | null {
  if (text === '') return 'attended';
  const flag = parseFlag(text);
  if (flag === null) return matchStatus(text);
  const flaggedStatus = matchStatus(header) ?? 'attended';
  if (flag) return flaggedStatus;
  return flaggedStatus === 'attended' ? 'missed' : 'attended';
}
