import {createRandomGenerator} from './createRandomGenerator';

/** The geometry and colours of generated artwork, in a 100 by 100 view box. */
export interface Artwork {
  startColor: string;
  endColor: string;
  beamColor: string;
  coloredBeamPath: string;
  whiteBeamPath: string;
}

const HUES = [222, 338, 164, 18, 282, 44, 192, 252, 6, 140, 312, 206];

function buildBeamPath(sourceX: number, getRandom: () => number): string {
  const targetX = sourceX + (getRandom() - 0.5) * 56;
  const halfWidth = 7 + getRandom() * 8;
  const [topLeft, topRight, bottomRight, bottomLeft] = [
    sourceX - 0.6,
    sourceX + 0.6,
    targetX + halfWidth,
    targetX - halfWidth,
  ].map(x => x.toFixed(1));
  return `M${topLeft} 0H${topRight}L${bottomRight} 100H${bottomLeft}Z`;
}

export function generateArtwork(name: string, beamCount: number): Artwork {
  const getRandom = createRandomGenerator(name.toLowerCase());
  const hue = HUES[Math.floor(getRandom() * HUES.length)] ?? 0;
  const beamPaths = Array.from({length: beamCount}, (_, index) =>
    buildBeamPath(
      ((index + 0.25 + getRandom() * 0.5) / beamCount) * 100,
      getRandom,
    ),
  );
  return {
    startColor: `hsl(${hue}, 68%, 40%)`,
    endColor: `hsl(${(hue + 36) % 360}, 62%, 15%)`,
    beamColor: `hsl(${(hue + 48) % 360}, 95%, 76%)`,
    coloredBeamPath: beamPaths.filter((_, index) => index % 2 === 1).join(''),
    whiteBeamPath: beamPaths.filter((_, index) => index % 2 === 0).join(''),
  };
}

export const CROWD_VIEW_BOX = '0 0 400 48';

/** Returns one path of head and shoulder silhouettes for `CROWD_VIEW_BOX`. */
export function generateCrowdPath(name: string): string {
  const getRandom = createRandomGenerator(name.toLowerCase());
  const figurePaths = Array.from({length: 23}, (_, index) => {
    const x = Math.round(index * 18 + getRandom() * 8);
    const y = Math.round(10 + getRandom() * 12);
    const radius = Math.round(6 + getRandom() * 2);
    const headPath = `M${x - radius} ${y}a${radius} ${radius} 0 1 1 0 0.1Z`;
    const shoulderPath = `M${x - 16} 48V${y + 20}a16 15 0 0 1 32 0V48Z`;
    return headPath + shoulderPath;
  });
  return figurePaths.join('');
}

export function getInitials(name: string): string {
  const words = name
    .trim()
    .replace(/^the\s+(?=\S)/i, '')
    .split(/\s+/);
  return words
    .filter((word, index) => index === 0 || !/^(&|\+|and|of|the)$/i.test(word))
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
