import {range} from 'es-toolkit';
import {createRandomGenerator} from '@stublight/domain/createRandomGenerator';

const SHADOW_COLOR = '#07070d';
const STAGE_Y = 82;
const HUES = [218, 322, 172, 14, 274, 36, 196, 250, 354];

function drawLine(path: string, width: number): string {
  return `<path d="${path}" fill="none" stroke-width="${width}"/>`;
}

// A figure stands on the origin, and is 50 units tall.
const BODY = `
  <ellipse cx="0.4" cy="-46" rx="2.7" ry="3.3"/>
  <path d="M-1 -43h2.4l0.4 1.8l3.7 1.4l-1.5 9l0.6 7h-9l0.6 -7l-1.5 -9l3.9 -1.4z"/>
  <path d="M-4.4 -25l-1.8 12l-1.9 11.5l-1.6 1.5h4.2l2.8 -12.5l3 -9l2.4 9l1.8 12.5h4.3l-1.8 -1.5l-0.9 -11.5l-1.5 -12z"/>`;
const MICROPHONE_STAND =
  drawLine('M11 0V-39l-4 -4.5M7.5 0l3.5 -3l3.5 3', 0.55) +
  drawLine('M7.6 -43l-2.4 -1.4', 1.3);
const GUITARIST = `${BODY}
  <circle cx="-4.5" cy="-25.5" r="4.3"/><circle cx="0.5" cy="-27.5" r="3.3"/>
  ${drawLine('M0 -27.5l16 -7', 1.2)}${drawLine('M16 -34.5l2.6 -1.1', 2)}
  ${drawLine('M-4.6 -39l-4.4 7l4 5M4.6 -39l3.6 9.5l4.8 -3.3', 2.2)}`;
const LEAD_FIGURES = [
  GUITARIST + MICROPHONE_STAND,
  BODY +
    MICROPHONE_STAND +
    drawLine('M-4.4 -39.4l-5 -7l-1.4 -8.5M4.6 -39l4.6 4.5l-0.6 -7.5', 2.3),
  BODY +
    drawLine('M-4.4 -39.4l-7.5 -3.5l-5.5 -6.5M4.6 -39.4l7.5 -4l4 -7.5', 2.3) +
    drawLine('M15 -50.5l3.5 -2', 1.3),
];

function drawFigure(
  figure: string,
  x: number,
  scale: number,
  direction: number,
): string {
  return `<g transform="translate(${x} ${STAGE_Y}) scale(${scale * direction} ${scale})">${figure}</g>`;
}

function drawBand(getRandom: () => number): string {
  const leadFigure =
    LEAD_FIGURES[Math.floor(getRandom() * LEAD_FIGURES.length)] ?? GUITARIST;
  const figures = [
    drawFigure(
      leadFigure,
      47 + getRandom() * 6,
      0.92,
      Math.sign(getRandom() - 0.5),
    ),
    drawFigure(GUITARIST, 80, 0.68, 1),
    drawFigure(GUITARIST, 20, 0.66, -1),
  ];
  return figures
    .slice(0, 1 + Math.floor(getRandom() * figures.length))
    .join('');
}

function drawConfetti(getRandom: () => number): string {
  return range(70)
    .map(
      () =>
        `<circle cx="${getRandom() * 100}" cy="${getRandom() * 75}" r="${0.08 + getRandom() ** 3 * 0.4}"
          fill="white" opacity="${0.15 + getRandom() * 0.5}"/>`,
    )
    .join('');
}

function drawFadingStops(color: string, opacity: number): string {
  return `<stop stop-color="${color}" stop-opacity="${opacity}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>`;
}

function drawLamps(getRandom: () => number): string {
  const lampCount = 4 + Math.floor(getRandom() * 5);
  const spread = getRandom() * 2.4 - 0.6;
  const y = 8 + getRandom() * 18;
  return range(lampCount)
    .map(index => {
      const x = ((index + 0.5) / lampCount) * 100;
      const targetX = 50 + (x - 50) * spread + (getRandom() - 0.5) * 30;
      const gradientId = index % 2 === 0 ? 'whiteBeam' : 'coloredBeam';
      return `
        <path d="M${x} ${y}L${targetX + 11} 100H${targetX - 11}Z" fill="url(#${gradientId})" filter="url(#haze)"/>
        <circle cx="${x}" cy="${y}" r="9" fill="url(#glow)"/>
        <circle cx="${x}" cy="${y}" r="1.3" fill="white" filter="url(#haze)"/>`;
    })
    .join('');
}

function drawCrowd(getRandom: () => number): string {
  return range(13)
    .map(index => {
      const x = index * 8 + getRandom() * 4;
      const y = 87 + getRandom() * 6;
      const arm = drawLine(
        `M${x + 4} ${y + 6}l2 -8l${getRandom() * 6 - 3} -8`,
        1.8,
      );
      return `<circle cx="${x}" cy="${y}" r="2.7"/><ellipse cx="${x}" cy="${y + 11}" rx="6" ry="8.5"/>${getRandom() < 0.4 ? arm : ''}`;
    })
    .join('');
}

/** Returns SVG elements for a 100 by 100 view box: a backlit band, which stands in for a photograph. */
export function drawStageScene(seedText: string): string {
  const getRandom = createRandomGenerator(seedText);
  const hue = HUES[Math.floor(getRandom() * HUES.length)] ?? 0;
  const lightColor = `hsl(${hue + 22}, 100%, 72%)`;
  return `
    <filter id="haze"><feGaussianBlur stdDeviation="0.35"/></filter>
    <radialGradient id="background" r="0.8">
      <stop stop-color="hsl(${hue}, 85%, 42%)"/><stop offset="1" stop-color="hsl(${hue}, 80%, 6%)"/>
    </radialGradient>
    <linearGradient id="whiteBeam" x2="0" y2="1">${drawFadingStops('white', 0.7)}</linearGradient>
    <linearGradient id="coloredBeam" x2="0" y2="1">${drawFadingStops(lightColor, 0.9)}</linearGradient>
    <radialGradient id="glow">${drawFadingStops(lightColor, 0.85)}</radialGradient>
    <rect width="100" height="100" fill="url(#background)"/>
    <ellipse cx="50" cy="54" rx="42" ry="34" fill="url(#glow)"/>
    ${drawLamps(getRandom)}
    ${drawConfetti(getRandom)}
    <g fill="${SHADOW_COLOR}" stroke="${SHADOW_COLOR}" stroke-width="0.6" stroke-linecap="round" stroke-linejoin="round">
      <rect y="${STAGE_Y}" width="100" height="${100 - STAGE_Y}" opacity="0.5"/>
      ${drawBand(getRandom)}
      <g filter="url(#haze)">${drawCrowd(getRandom)}</g>
    </g>`;
}
