import {format} from 'date-fns';
import {compact, lowerCase, partition} from 'es-toolkit';
import {toWallClock} from '@stublight/domain/time/timezones';
import {
  FIELD_LABEL_PATTERN,
  removeAccents,
} from '../../builtIn/printedText/ticketVocabulary';
import {layOutText} from '../TextBox';
import type {Booking, BookingFile} from './Booking';
import {openPass, type PassField} from './openPass';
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
  {
    value,
    currencyCode,
    dateStyle,
    timeStyle,
  }: Partial<PassField> & {value: string},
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

/** Reads a Wallet pass. A boarding pass, a coupon or a store card gives no text. */
export async function readPass({
  bytes,
  timezone,
}: BookingFile): Promise<Booking> {
  const pass = openPass(bytes);
  const layout = pass.eventTicket ?? pass.generic;
  if (layout === undefined) return {pages: [], attachments: []};

  const {
    performerNames,
    eventName,
    venueName,
    eventStartDate,
    venueDoorsOpenDate,
  } = pass.semantics;
  const frontFields = [
    ...layout.primaryFields,
    ...layout.headerFields,
    ...layout.secondaryFields,
    ...layout.auxiliaryFields,
  ].map(field =>
    field.ignoresTimeZone
      ? {...field, value: field.value.replace(TIMESTAMP_PATTERN, '$1')}
      : field,
  );
  const [doorsFields, startFields] = partition(
    frontFields.filter(({value}) => isTimestamp(value)),
    ({key, label}) => /door|gate|einlass|puertas|portes/i.test(key + label),
  );
  const start = eventStartDate ?? startFields[0]?.value ?? pass.relevantDate;
  const doors = venueDoorsOpenDate ?? doorsFields[0]?.value ?? '';
  const formatLocalTime = (label: string, value: string): string | false =>
    isTimestamp(value) &&
    parseUtcTimestamp(value) === undefined &&
    `${label}: ${formatValue({value, ...(label === 'Doors' && {timeStyle: 'short'})}, timezone)}`;
  const formatField = (field: PassField): PassField => ({
    ...field,
    value: formatValue(field, timezone),
  });
  const lineup = performerNames?.join(' + ') || eventName;
  const text = compact([
    lineup && `Event: ${lineup}`,
    venueName && `Venue: ${venueName}`,
    ...[...frontFields, ...layout.backFields]
      .filter(({value}) => !isTimestamp(value))
      .map(field => {
        const isTitle =
          pass.eventTicket && !lineup && field === layout.primaryFields[0];
        return formatFieldLine(formatField(field), isTitle ? 'Event' : '');
      })
      .toSpliced(
        frontFields.length,
        0,
        ...compact([
          formatLocalTime('Date', start),
          formatLocalTime('Doors', doors),
        ]),
      ),
    pass.logoText,
    `Seller: ${pass.organizationName}`,
  ]).join('\n');
  const image = await renderPassImage({
    issuer: pass.logoText || pass.organizationName,
    fields: frontFields.map(formatField).filter(({value}) => value !== ''),
    barcodes: compact([...pass.barcodes, pass.barcode]),
  });
  return {
    pages: [layOutText(text)],
    attachments: [{fileName: 'Wallet pass.png', bytes: image}],
    startAtMs: parseUtcTimestamp(start),
    doorsAtMs: parseUtcTimestamp(doors),
  };
}
