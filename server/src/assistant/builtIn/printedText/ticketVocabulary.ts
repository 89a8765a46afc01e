import {wordPattern} from '../text/words';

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

/** Names a promoter, a broadcaster or a seller. */
export const COMPANY_PATTERN = wordPattern`concerts|promotions?|produ[ck]tio\w*|producciones|entertainment|events|touring|konzerte|\w*agentur|concert serie\w*|\d{2,3}\.\d|fm|live nation|goldenvoice|aeg|sjm|axs|eventbrite|eventim|stubhub|seatgeek|viagogo|skiddle|gigantic|songkick|fnac|^dice$|\w+tix`;

/** Names something that is sold beside a concert, as an event of its own. */
export const ADD_ON_PATTERN = wordPattern`parking|car park|upgrade|hospitality|shuttle|camping|fast (?:track|lane)`;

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
