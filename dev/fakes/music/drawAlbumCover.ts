import {range} from 'es-toolkit';
import {generateArtwork, type Artwork} from '@stublight/domain/artwork';
import {createRandomGenerator} from '@stublight/domain/createRandomGenerator';

function drawSunset({beamColor, endColor}: Artwork): string[] {
  return [
    `<circle cx="50" cy="52" r="30" fill="${beamColor}"/>`,
    ...range(7).map(
      index =>
        `<rect y="${52 + index * 7}" width="100" height="${1.5 + index}" fill="${endColor}"/>`,
    ),
  ];
}

function drawRings({beamColor}: Artwork): string[] {
  return range(1, 9).map(
    index =>
      `<circle cx="${72 - index * 3}" cy="${30 + index * 3}" r="${index * 9}" fill="none"
        stroke="${beamColor}" stroke-width="${5 - index / 2}" opacity="${1 - index / 10}"/>`,
  );
}

function drawWaves({beamColor}: Artwork): string[] {
  return range(6).map(
    index =>
      `<path d="M-20 ${26 + index * 13}q${20 + index * 4} -22 50 0t50 0t50 0V100H-20Z"
        fill="${beamColor}" opacity="0.24"/>`,
  );
}

function drawHalftone({beamColor}: Artwork): string[] {
  return range(7).flatMap(row =>
    range(7).map(
      column =>
        `<circle cx="${14 + column * 12}" cy="${14 + row * 12}"
          r="${5.6 - Math.hypot(row - 2, column - 4) * 0.85}" fill="${beamColor}"/>`,
    ),
  );
}

function drawPeaks({beamColor}: Artwork): string[] {
  return [
    '<circle cx="76" cy="22" r="9" fill="white" opacity="0.9"/>',
    ...range(4).map(
      index =>
        `<path d="M${index * 20 - 22} 100l46 ${index * 13 - 78}l46 ${78 - index * 13}Z"
          fill="${beamColor}" opacity="0.45"/>`,
    ),
  ];
}

const PATTERNS = [drawSunset, drawRings, drawWaves, drawHalftone, drawPeaks];

/** Returns SVG elements for a 100 by 100 view box. */
export function drawAlbumCover(title: string): string {
  const artwork = generateArtwork(title, 0);
  const patternIndex = Math.floor(
    createRandomGenerator(title)() * PATTERNS.length,
  );
  const drawPattern = PATTERNS[patternIndex] ?? drawSunset;
  return `
    <linearGradient id="background" x2="0.4" y2="1">
      <stop stop-color="${artwork.startColor}"/><stop offset="1" stop-color="${artwork.endColor}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#background)"/>
    ${drawPattern(artwork).join('')}`;
}
