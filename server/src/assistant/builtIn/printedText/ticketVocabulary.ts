import {createWordSet, wordPattern} from '../text/words';

// The words that tickets print in English, Spanish, German and French. Patterns match text without accents.

export const ARTIST_LABEL =
  '(?:artists?|artista|artiste|kunstler|headliner|performers?|line-? ?up|event(?: name| title)?|evento|evenement|veranstaltung|spectacle|concert|concierto|konzert)';
export const VENUE_LABEL =
  '(?:venue(?: name)?|location|where|lugar|recinto|(?:veranstaltungs)?ort|spielstatte|lieu|salle)';
export const ADDRESS_LABEL =
  '(?:(?:venue )?address|city|town|adresse|direccion|ciudad|stadt|ville)';
export const DATE_LABEL =
  '(?:(?:event |show )?date(?: (?:and|&) time)?|when|fecha|datum|termin)';
export const DOORS_LABEL =
  '(?:(?:doors?|drs?|gates?)(?: open| time)?|opens?|einlass|(?:apertura de )?puertas|apertura|(?:ouverture des )?portes)';
export const SEAT_LABEL =
  '(?:section|sec|block|row|seats?|sector|fila|asiento|butaca|reihe|(?:sitz)?platz|sitz|bloc|rang|place|siege)';
export const PRICE_LABEL =
  '(?:(?:ticket )?price|face value|precio|preis|prix|tarif)';
/** Introduces a buyer, a seller or a promoter. */
export const PARTY_LABEL =
  '(?:(?:customer|attendee|guest|first|last|full) name|name|(?:ticket|card) ?holder|attendee|customer|purchaser|buyer|(?:ordered|purchased|booked|sold|issued) (?:by|to)|(?:bill|billed|ship|shipped) to|(?:billing|delivery) address|seller|organi[sz]er|promoter|nombre|titular|comprador|cliente|organiza|promotor|kunde|kaufer|veranstalter|nom|acheteur|client|organisateur)';
const TRANSACTION_LABEL =
  "(?:(?:order|purchase|booking|transaction|payment|invoice|issue|delivery|original|old|previous) date|date (?:of (?:order|purchase|booking|issue)|ordered|purchased|booked|d'achat|de (?:la )?commande)|fecha del? (?:compra|pedido)|(?:bestell|kauf|rechnungs)datum)";

/** Matches a cell that holds a label and no value. */
export const FIELD_LABEL_PATTERN = new RegExp(
  `^(?:${[ARTIST_LABEL, VENUE_LABEL, ADDRESS_LABEL, DATE_LABEL, DOORS_LABEL, SEAT_LABEL, PRICE_LABEL, PARTY_LABEL, TRANSACTION_LABEL].join('|')}|(?:order |sub)?total|(?:booking|service) fees?|ticket type|(?:from|to|sent|subject|support)(?= ?:)) ?[:.]?$`,
  'i',
);

export const TRANSACTION_PATTERN = wordPattern`${TRANSACTION_LABEL}|on ?sale|presale|purchased|ordered|order(?! (?:confirm\w+|for))|placed|issued|printed|booked on|paid|charged|sent|wrote|delivered|dispatched|available (?:from|on)|(?:rescheduled|moved|postponed) from|originally|expires?|until|before|bestell\w+|gekauft|gesendet|gedruckt|compra\w*|pedido|emitid[oa]|enviado|achete|commande|edite|imprime|envoye`;

/** No name of an artist or a venue holds one of these. */
export const SMALL_PRINT_PATTERN = wordPattern`e?-?tickets?|tix|admit|order (?:no|number|total|summary|details|confirm\w+)|your (?:order|account|event|seats?)|booking|reference|ref|barcode|code|gen\W*adm|wallet|hold near|one night only|terms|conditions|policy|resale|re-? ?entry|entry|entrance|fees?|vat|tax(?:es)?|incl\w*|charges?|box office|on sale|sold out|all ages|(?:over|under) \d+s?|must be|accompanied|valid|retain\w*|scan|id required|infos?|out now|new album|available|adult|rain ?o. ?shine|or shine|day of|opening act|no (?:ins?|cameras?|smoking|bottles|cans)|seating|standing room|(?:un)?reserved|(?:sub)?total|payment|visa|mastercard|paypal|qty|quantity|receipt|invoice|confirm\w+|(?:forwarded|original) message|unsubscribe|privacy|thanks?|directions|view (?:map|in|on|order|details)|add to|help cent\w+|contact us|customer \w+|regards|rights|ltd|llc|inc|gmbh|donated|entradas?|precio|iva|gastos|anticipada|taquilla|venta|prohibid[oa]|invitacion|gracias|\w*karten?|preis|\w*gebuhr\w*|mwst|inkl|vvk|vorverkauf|abendkasse|stehplatz|innenraum|platzwahl|\w*bestellung|vielen dank|billets?|billetterie|prix|tarif|ttc|placement|entree|licence|reservations?|commande|merci`;

/** Also matches inside a word, since recognition can lose the spaces around it. */
export const SMALL_PRINT_STEM_PATTERN =
  /efund|xchanges|noexcha|admissi|surcha?rge|transferable|ticket|(?<![a-z])i?ckets|thoroughly|www|https?:|\.(?:com|net|org|co\.uk|de|es|fr|fm)\b|\w@\w+\.|\d{6}/i;

/** Names a promoter, a broadcaster or a seller. */
export const COMPANY_PATTERN = wordPattern`concerts|promotions?|produ[ck]tio\w*|producciones|entertainment|events|touring|konzerte|\w*agentur|concert serie\w*|\d{2,3}\.\d|fm|live nation|goldenvoice|aeg|sjm|axs|eventbrite|eventim|stubhub|seatgeek|viagogo|skiddle|gigantic|songkick|fnac|^dice$|\w+tix`;

/** A phrase of only these words, codes and numbers is no name. */
export const FILLER_WORDS = createWordSet(`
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

/** Keeps every offset, so that a match in the result locates the original text. */
export function removeAccents(text: string): string {
  return text.replace(/[À-ſ]/g, letter => letter.normalize('NFD').charAt(0));
}

/** True if a date or a time that follows `text` belongs to the order or the email. */
export function endsWithTransaction(text: string): boolean {
  const lastWords =
    removeAccents(text)
      .match(/[a-z']+/gi)
      ?.slice(-4) ?? [];
  return TRANSACTION_PATTERN.test(lastWords.join(' '));
}
