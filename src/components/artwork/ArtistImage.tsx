import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../theme/metrics';
import {GeneratedArtwork} from './GeneratedArtwork';
import {ImageWithFallback} from './ImageWithFallback';

interface ArtistImageProps {
  /** `year` is for a festival. */
  artist: {name: string; year?: number; imageUrl?: string | null};
  /** The side of a thumbnail. Without it, the image fills its parent. */
  size?: number;
  isRound?: boolean;
}

/** The catalogue image, or generated artwork while it loads or if there is none. */
export function ArtistImage({
  artist: {name, year, imageUrl},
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
        <GeneratedArtwork name={name} year={year} />
      </ImageWithFallback>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
