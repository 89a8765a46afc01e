import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ArtworkSeed} from '@stublight/domain/artwork/generateArtwork';
import {RADII} from '../../theme/metrics';
import {GeneratedArtwork} from './GeneratedArtwork';
import {ImageWithFallback} from './ImageWithFallback';

interface ArtistImageProps {
  artist: ArtworkSeed & {imageUrl?: string | null};
  /** The side of a thumbnail. Without it, the image fills its parent. */
  size?: number;
  isRound?: boolean;
}

/** The catalogue image, or generated artwork while it loads or if there is none. */
export function ArtistImage({
  artist: {name, year, family, paletteName, imageUrl},
  size,
  isRound,
}: ArtistImageProps): ReactElement {
  const frameStyle =
    size === undefined
      ? StyleSheet.absoluteFill
      : {
          width: size,
          height: size,
          borderRadius: isRound ? size / 2 : RADII.thumbnail,
        };
  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <ImageWithFallback uri={imageUrl}>
        <GeneratedArtwork
          name={name}
          year={year}
          family={family}
          paletteName={paletteName}
        />
      </ImageWithFallback>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
