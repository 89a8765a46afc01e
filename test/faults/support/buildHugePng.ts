import {crc32, deflateSync} from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Bit depth 1, palette colour, default compression and filters, interlaced. */
const HEADER_OPTIONS = Buffer.from([1, 3, 0, 0, 1]);
/** The seven interlace passes have 15 rows for every 8 of the image, each with one filter byte. */
const FILTER_BYTES_PER_ROW = 15 / 8;

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type, data) {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    content,
    encodeUint32(crc32(content)),
  ]);
}

/**
 * Returns a black PNG, by default of 31 kB that decode to 768 MB. It is interlaced, so a
 * decoder cannot stream it, and an image library would need as much to encode it.
 */
export function buildHugePng({
  sidePixels = 16_000,
  isTransparent = false,
} = {}) {
  const side = encodeUint32(sidePixels);
  const rows = Buffer.alloc(
    sidePixels * (sidePixels / 8 + FILTER_BYTES_PER_ROW),
  );
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([side, side, HEADER_OPTIONS])),
    encodeChunk('PLTE', Buffer.alloc(3)),
    ...(isTransparent ? [encodeChunk('tRNS', Buffer.alloc(1))] : []),
    encodeChunk('IDAT', deflateSync(rows)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
