import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {getInitials} from '@stublight/domain/artwork';
import {RADII} from '../../theme/metrics';
import {AppText} from '../primitives/AppText';
import {StageArtwork} from './StageArtwork';

interface ArtistImageProps {
  artist: {name: string; imageUrl?: string | null};
  /** The side of a thumbnail. Without it, the image fills its parent. */
  size?: number;
  isRound?: boolean;
}

/** The catalogue image over generated artwork, which shows while it loads or if there is none. */
export function ArtistImage({
  artist: {name, imageUrl},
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
      <StageArtwork name={name} isLarge={size === undefined} />
      {size !== undefined && (
        <AppText
          variant="heading"
          color="artworkLight"
          allowFontScaling={false}
          style={{
            fontSize: size * 0.34,
            lineHeight: size * 0.44,
            letterSpacing: 0,
          }}>
          {getInitials(name)}
        </AppText>
      )}
      {imageUrl ? (
        <Image
          key={imageUrl}
          source={{uri: imageUrl}}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
