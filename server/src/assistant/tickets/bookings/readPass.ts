import {format} from 'date-fns';
import {compact, lowerCase, partition, uniqBy} from 'es-toolkit';
import {toWallClock} from '@stublight/domain/time/timezones';
import {
  FIELD_LABEL_PATTERN,
  removeAccents,
} from '../../builtIn/printedText/ticketVocabulary';
import {layOutText} from '../TextBox';
import type {Booking, BookingFile} from './Booking';
import {openPass, type Pass, type PassField} from './openPass';
import {renderPassImage} from './renderPassImage';

const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\dT\d\d:\d\d)[\d:.]*(Z|[+-][\d:]+)?$/;

function isTimestamp(value: string): boolean {
  return TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value));
}

/** A timestamp with an offset states the venue's wall-clock time. One in UTC does not. */
function parseUtcTimestamp(value = ''): number | undefined {
  return isTimestamp(value) && /(Z|\+00:?00)$/.test(value)
    ? Date.parse(value)
    : undefined;
}

/** Formats a value as Wallet shows it, where a UTC time is in the device's `timezone`. */
function formatValue(
  {value, currencyCode, dateStyle, timeStyle}: PassField,
  timezone: string,
): string {
  if (currencyCode) return `${value} ${currencyCode}`;
  if (!isTimestamp(value)) return value;
  const epochMs = parseUtcTimestamp(value);
  const wallClock =
    epochMs === undefined ? undefined : toWallClock(epochMs, timezone);
  const date = new Date(
    wallClock
      ? `${wallClock.localDate}T${wallClock.localTime}`
      : value.replace(TIMESTAMP_PATTERN, '$1'),
  );
  const isShown = (style?: string): boolean =>
    style === undefined
      ? !dateStyle && !timeStyle
      : style !== 'PKDateStyleNone';
  return compact([
    isShown(dateStyle) && format(date, 'EEE d MMM yyyy'),
    isShown(timeStyle) && format(date, 'HH:mm'),
  ]).join(', ');
}

/** An issuer's label can be any text, such as the venue above the artist. The key then tells the meaning. */
function formatFieldLine(
  {key, label, value}: PassField,
  defaultLabel = '',
): string {
  const isLabel = (text: string): boolean =>
    FIELD_LABEL_PATTERN.test(removeAccents(text));
  const text = value.replace(/\s*\n\s*/g, ', ');
  if (isLabel(label)) return `${label.replace(/\W+$/, '')}: ${text}`;
  const impliedLabel = isLabel(lowerCase(key)) ? lowerCase(key) : defaultLabel;
  return impliedLabel
    ? `${label}\n${impliedLabel}: ${text}`
    : `${label} ${text}`;
}

/** A newer pass states its event in semantic tags, and can leave it out of its fields. */
function listSemanticFields({semantics}: Pass): PassField[] {
  const [seat] = semantics.seats ?? [];
  const price = semantics.totalPrice;
  return Object.entries({
    Event: semantics.performerNames?.join(' + ') || semantics.eventName,
    Venue: semantics.venueName,
    Date: semantics.eventStartDate,
    Doors: semantics.venueDoorsOpenDate,
    Section: seat?.seatSection,
    Row: seat?.seatRow,
    Seat: seat?.seatNumber,
    Total: price && `${price.amount} ${price.currencyCode}`,
  }).flatMap(([label, value]) => (value ? {key: label, label, value} : []));
}

function isDoorsField({key, label}: PassField): boolean {
  return /door|gate|einlass|puertas|portes/i.test(key + label);
}

/** Returns the fields on the front of the pass, its title first. */
function listFrontFields(
  pass: Pass,
  layout: NonNullable<Pass['generic']>,
): PassField[] {
  const fields = [
    ...listSemanticFields(pass),
    ...layout.primaryFields,
    ...layout.headerFields,
    ...layout.secondaryFields,
    ...layout.auxiliaryFields,
    {key: 'relevantDate', label: 'Date', value: pass.relevantDate},
  ].filter(({value}) => value !== '');
  return uniqBy<PassField, string>(
    fields,
    ({key, label}) => lowerCase(label) || key,
  ).map(field =>
    field.ignoresTimeZone
      ? {...field, value: field.value.replace(TIMESTAMP_PATTERN, '$1')}
      : field,
  );
}

/** Reads a Wallet pass. A boarding pass, a coupon or a store card gives no text. */
export async function readPass({
  bytes,
  timezone,
}: BookingFile): Promise<Booking> {
  const pass = openPass(bytes);
  const layout = pass.eventTicket ?? pass.generic;
  if (layout === undefined) return {pages: [], attachments: []};

  const frontFields = listFrontFields(pass, layout);
  const [utcFields, otherFields] = partition(
    frontFields,
    ({value}) => parseUtcTimestamp(value) !== undefined,
  );
  const [[doorsField], [startField]] = partition(utcFields, isDoorsField);
  const formatField = (field: PassField): PassField => ({
    ...field,
    value: formatValue(field, timezone),
  });
  const lines = [...otherFields, ...layout.backFields].map(field => {
    const isTitle = pass.eventTicket && field === layout.primaryFields[0];
    // A timestamp that is shown as a time also holds the date.
    const fullField = {...field, dateStyle: undefined, timeStyle: undefined};
    return formatFieldLine(formatField(fullField), isTitle ? 'Event' : '');
  });
  const image = await renderPassImage({
    issuer: pass.logoText || pass.organizationName,
    fields: frontFields.map(formatField),
    barcodes: compact([...pass.barcodes, pass.barcode]),
  });
  return {
    pages: [
      layOutText(
        [...lines, pass.logoText, `Seller: ${pass.organizationName}`].join(
          '\n',
        ),
      ),
    ],
    attachments: [{fileName: 'Wallet pass.png', bytes: image}],
    startAtMs: parseUtcTimestamp((startField ?? doorsField)?.value),
    doorsAtMs: parseUtcTimestamp(doorsField?.value),
  };
}
