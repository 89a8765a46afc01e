import {formatArtworkSvg} from '@stublight/domain/artwork/formatArtworkSvg';
import {generateArtwork} from '@stublight/domain/artwork/generateArtwork';

/** Returns SVG elements for a 100 by 100 view box. */
export function drawAlbumCover(title: string): string {
  return formatArtworkSvg(generateArtwork({name: title}), {
    width: 100,
    height: 100,
  });
}
