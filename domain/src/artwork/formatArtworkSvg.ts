import {ARTWORK_VIEW_BOX, type ArtworkShape} from './families';

function formatShape({
  path,
  color,
  bottomColor,
  strokeWidth,
}: ArtworkShape): string {
  if (strokeWidth !== undefined)
    return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
  if (bottomColor === undefined) return `<path d="${path}" fill="${color}"/>`;
  // Inline posters share one page's ids, so equal ids must mean equal gradients.
  const id = `gradient${color}${bottomColor}`.replaceAll('#', '-');
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${color}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient><path d="${path}" fill="url(#${id})"/>`;
}

export function formatArtworkSvg(
  shapes: ArtworkShape[],
  {width, height}: {width: number; height: number},
): string {
  const content = shapes.map(formatShape).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${ARTWORK_VIEW_BOX}" preserveAspectRatio="xMidYMid slice" aria-hidden="true">${content}</svg>`;
}
