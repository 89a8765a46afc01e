import {normalizeText} from '../../text/normalizeText';
import type {ImportField} from './importFields';

// English, German, French, Spanish, Portuguese, Italian and Dutch, as `normalizeHeader` spells them.
const HEADER_NAMES: [ImportField, string][] = [
  [
    'date',
    'dates?|when|(start|event|show|concert|gig) date|date (seen|attended)|date ?(and )?time|datum|wann|quand|fecha|data|quando|wanneer|starts? at',
  ],
  ['year', 'year|yr|jahr|annee|ano|anno|jaar'],
  ['month', 'month|monat|mois|mes|mese|maand'],
  ['day', 'day|tag|jour|dia|giorno|dag'],
  ['doorsTime', 'doors?( time| open)?|einlass|portes|puertas|deuren( open)?'],
  [
    'startTime',
    'time|starts?|(start|show|set|stage) ?time|uhrzeit|zeit|beginn|heure|debut|hora|inicio|horario|ora|orario|inizio|tijd|aanvang',
  ],
  [
    'endTime',
    'ends?|end ?time|finish|curfew|ende|fin|(heure|hora) de fin|fim|fine|einde?|eindtijd',
  ],
  [
    'artist',
    '(main )?(artist|band|act|performer|group|headliner)s?( ?names?| seen)?|headline|line ?up|bill|who|kunstler(in)?|interpret(en)?|gruppe|hauptact|artistes?|groupes?|tete d affiche|artistas?|grupos?|bandas?|artisti|grupp[oi]|cantante|cantora?|atracao|artiest(en)?|hoofdact|orchestras?|ensembles?|choirs?|musicians?|singers?|orchest(er|re)|orquest(r)?a|orkest',
  ],
  [
    'support',
    '(support(ing)?|opening|other)( (act|band|artist))?s?|openers?|special guests?|vorbands?|vorgruppen?|premieres? parties?|teloner[oa]s?|(banda de )?abertura|apertura|(gruppo )?spalla|voorprogramma|soloists?|conductor',
  ],
  ['headliner', '(open(ed|ing|er)|support(ed|ing)?) for'],
  [
    'unseen',
    '((act|band|artist)s )?not seen|missed (act|band|artist)s|nicht gesehen|non vus|no vistos',
  ],
  ['role', 'role|billing|slot|is headliner|hl|rolle|rol|papel|ruolo'],
  [
    'venue',
    'venues?( ?name)?|club|hall|arena|theat(re|er)|veranstaltungsort|spielstatte|spielort|halle|salle|sala|recinto|local|locale|casa de shows?|zaal|(pop)?podium',
  ],
  ['city', 'city|town|stadt|ville|ciudad|localidad|cidade|citta|stad|plaats'],
  [
    'region',
    'region|state|st|province|county|state province|bundesland|departement|provincia|estado|regiao|uf|regione|provincie',
  ],
  ['country', 'country( code)?|land|pays|pais|paese|nazione'],
  [
    'location',
    'location|place|where|city (state|st|country)( country)?|ort|wo|lieu|endroit|lugar|ubicacion|onde|localizacao|luogo|dove|locatie|waar',
  ],
  [
    'coordinates',
    'coordinates|coords|gps|lat ?(lng|lon|long)|koordinaten|coordonnees|coordenadas',
  ],
  ['latitude', 'lat|latitude?|breitengrad'],
  ['longitude', 'lng|lon|long|longitude?|langengrad'],
  ['locationPrecision', 'location precision'],
  ['timezone', 'time ?zone|tz|zeitzone|fuseau horaire|zona horaria'],
  ['tour', 'tour( ?name)?|tournee|gira|turne|digressao'],
  ['festival', '(is )?fest(ival)?( ?name)?'],
  [
    'eventName',
    '(event|show|concert|gig)s?( ?name| title)?|name|title|konzert|veranstaltung|titel|nom|evenement|concierto|evento|nombre|nome|concerto|titolo|titulo|naam|display name',
  ],
  [
    'status',
    'status|attended|attendance|went|seen|cancell?ed|missed|besucht|abgesagt|statut|annule|asistido|cancelado|situacao|annullato|bezocht',
  ],
  [
    'rating',
    'rating|score|stars|grade|bewertung|wertung|sterne|evaluation|etoiles|valoracion|puntuacion|calificacion|estrellas|avaliacao|estrelas|voto|valutazione|stelle|cijfer|beoordeling|waardering|sterren',
  ],
  [
    'favourite',
    'favou?rite|fave?|starred|favorit|favori|coup de coeur|favorito|preferito|favoriet',
  ],
  [
    'notes',
    'notes?|comments?|remarks?|review|memories|highlights?|description|details|notiz(en)?|(be|an)merkung(en)?|kommentare?|commentaires?|remarques?|notas?|comentarios?|observaciones|observac(ao|oes)|comment[oi]|opmerking(en)?|notities?|program(me)?|repertoire',
  ],
  [
    'seat',
    'seats?|seating|section|row|platz|sitzplatz|reihe|siege|asiento|fila|assento|posto|stoel|rij',
  ],
  [
    'price',
    'price|cost|paid|amount|tickets?|face value|preis|ticketpreis|kosten|eintritt|prix|tarif|precio|coste|costo|preco|valor|prezzo|prijs',
  ],
  ['currency', 'currency|wahrung|devise|moneda|moeda|valuta'],
  [
    'companions',
    'with|companions?|company|friends?|people|attendees|mit|mit wem|begleitung|avec( qui)?|con( quien)?|acompanantes?|com( quem)?|companhia|acompanhantes?|con chi|compagnia|met( wie)?|gezelschap',
  ],
];
const HEADER_PATTERNS = HEADER_NAMES.map(
  ([field, names]) => [field, new RegExp(`^(${names})$`)] as const,
);

/** A longer header with one of these words is about something else, as in "Artist genre" or "Purchase date". */
const UNRELATED_WORD_PATTERN =
  /\b(id|mbid|url|link|website|image|photo|count|number|num|no|times|genre|type|capacity|address|from|origin|purchased?|bought|added|created|updated|sale|week|first|last|since|until|ago|songs?|source|end date|fees?)\b/;

/** When a header has words of several fields, as in "Venue city", the first of these wins. */
const KEYWORD_FIELDS: ImportField[] = [
  'latitude',
  'longitude',
  'rating',
  'notes',
  'currency',
  'companions',
  'support',
  'date',
  'city',
  'country',
  'region',
  'venue',
  'artist',
  'festival',
  'tour',
  'location',
  'status',
  'price',
  'seat',
];

const MAX_HEADER_LENGTH = 60;

/** Turns "Opener(s)", "Price (£)", "artistName" and "Band #2" into plain words. */
function normalizeHeader(header: string): string {
  return normalizeText(header.replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

function findField(words: string): ImportField | null {
  return (
    HEADER_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null
  );
}

export function matchExactHeader(header: string): ImportField | null {
  return header.length > MAX_HEADER_LENGTH
    ? null
    : findField(normalizeHeader(header));
}

/** Returns the field that the whole header names, or else one of its words. */
export function matchHeader(header: string): ImportField | null {
  if (header.length > MAX_HEADER_LENGTH) return null;
  const words = normalizeHeader(header);
  const exactField = findField(words);
  if (exactField || UNRELATED_WORD_PATTERN.test(words)) return exactField;
  const wordFields = words.split(' ').map(findField);
  // "Venue / City" holds both, where "Venue city" holds the city.
  if (wordFields[0] === 'venue' && /[/,&+]| and /.test(header)) return 'venue';
  const field = KEYWORD_FIELDS.find(keyword => wordFields.includes(keyword));
  // "Band country" is where the artist comes from.
  const isArtistOrigin =
    wordFields[0] === 'artist' && (field === 'country' || field === 'city');
  return isArtistOrigin ? null : (field ?? null);
}
