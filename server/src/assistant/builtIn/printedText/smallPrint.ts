import {distance} from 'fastest-levenshtein';
import {createWordSet, wordPattern} from '../text/words';
import {parseWeekdayName} from './findPrintedDates';
import {isLegible, type PrintedLine} from './printedLines';
import {removeAccents, TRANSACTION_PATTERN} from './ticketVocabulary';

/** No name of an artist or a venue holds one of these. */
const SMALL_PRINT_PATTERN = wordPattern`e?-?tickets?|tix|admit|order (?:no|number|total|summary|details|confirm\w+)|your (?:order|account|event|seats?)|booking|reference|ref|barcode|code|gen\W*adm|wallet|hold near|one night only|terms|conditions|policy|resale|re-? ?entry|entry|entrance|fees?|vat|tax(?:es)?|incl\w*|charges?|box office|on sale|sold out|all ages|(?:over|under) \d+s?|must be|accompanied|valid|retain\w*|scan|id required|infos?|out now|new album|available|adult|rain ?o. ?shine|or shine|day of|opening act|no (?:ins?|cameras?|smoking|bottles|cans)|seating|standing room|(?:un)?reserved|(?:sub)?total|payment|visa|mastercard|paypal|qty|quantity|receipt|invoice|confirm\w+|(?:forwarded|original) message|unsubscribe|privacy|thanks?|directions|view (?:map|in|on|order|details)|add to|help cent\w+|contact us|customer \w+|regards|rights|ltd|llc|inc|gmbh|donated|entradas?|precio|iva|gastos|anticipada|taquilla|venta|prohibid[oa]|invitacion|gracias|\w*karten?|preis|\w*gebuhr\w*|mwst|inkl|vvk|vorverkauf|abendkasse|stehplatz|innenraum|platzwahl|\w*bestellung|vielen dank|billets?|billetterie|prix|tarif|ttc|placement|entree|licence|reservations?|commande|merci`;

/** Also matches inside a word, since recognition can lose the spaces around it. */
const SMALL_PRINT_STEM_PATTERN =
  /efund|xchanges|noexcha|admissi|surcha?rge|transferable|ticket|(?<![a-z])i?ckets|thoroughly|www|https?:|\.(?:com|net|org|co\.uk|de|es|fr|fm)\b|\w@\w+\.|\d{6}/i;

/** A phrase of only these words, codes and numbers is no name. */
const FILLER_WORDS = createWordSet(`
  a an and at by for from in of on or plus the to with no not all your you our is are be more many very
  date time when where doors door open opens show start starts curfew tonight today live concert event details
  price adv advance free cash cas comp buy chg sale sales type adult child student standard general gen adm ga vip
  section sec block row seat seats gate level aisle box stalls circle circ balcony floor lawn orchestra orch mezzanine
  standing stand upper lower middle front rear left right center centre cntr ctr main pit
  age ages must only special guest guests support band tba tbc present presents welcome welcomes done see pm am
  rock punk pop metal hardcore stoner indie jazz blues folk electro alternative music album release party benefit cover
  de del la el en y con concierto directo pista grada hora horas puertas invitados invitado artista
  und im uhr beginn einlass konzert gast gaste et le avec fosse debout assis invites premiere partie
`);

function isFillerWord(word: string, line: PrintedLine): boolean {
  if (FILLER_WORDS.has(word) || parseWeekdayName(word) !== undefined)
    return true;
  if (/^\d+$/.test(word)) return true;
  if (isLegible(line)) return /\d.*\d.*\d/.test(word);
  return (
    word.length < 3 ||
    /\d/.test(word) ||
    [...FILLER_WORDS].some(
      filler => filler.length > 3 && distance(word, filler) === 1,
    )
  );
}

export function isProse(text: string): boolean {
  const words = text.split(' ');
  const lowerCaseCount = words.filter(word => /^\p{Ll}/u.test(word)).length;
  return lowerCaseCount > 3 && lowerCaseCount > words.length / 2;
}

/** True for terms and codes, which name no artist or venue. */
export function isSmallPrint(text: string, line: PrintedLine): boolean {
  const plainText = removeAccents(text);
  const words = plainText.match(/[\p{L}\d']+/gu) ?? [];
  return (
    SMALL_PRINT_PATTERN.test(plainText) ||
    TRANSACTION_PATTERN.exec(plainText)?.[0] === plainText ||
    SMALL_PRINT_STEM_PATTERN.test(plainText.replace(/(?<!\d) /g, '')) ||
    (!/^(\p{L}\. ?){2,}\p{L}?$/u.test(text) &&
      words.every(word => isFillerWord(word.toLowerCase(), line)))
  );
}
