import {
  createContext,
  useContext,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  getArtworkSeed,
  type ResolvedConcert,
} from '@stublight/domain/concerts/resolvedConcert';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {RADII} from '../../theme/metrics';
import {GeneratedArtwork} from '../artwork/GeneratedArtwork';
import {ImageWithFallback} from '../artwork/ImageWithFallback';

/** Supplies the component that draws an attachment's thumbnail. It downloads files, which shared components cannot. */
export const ThumbnailContext = createContext<{
  Thumbnail?: ComponentType<PropsWithChildren<{attachment: Attachment}>>;
}>({});

interface ConcertImageProps {
  concert: ResolvedConcert;
  /** The side of a thumbnail. Without it, the image fills its parent. */
  size?: number;
}

/** The headliner's image or generated artwork, and never an attachment. It fills its parent. */
export function ConcertArtwork({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement {
  const imageUrl =
    concert.festivalName === null ? concert.headliner.imageUrl : null;
  return (
    <ImageWithFallback uri={imageUrl}>
      <GeneratedArtwork {...getArtworkSeed(concert)} />
    </ImageWithFallback>
  );
}

/** The thumbnail of the cover photo, or else the `ConcertArtwork`. */
export function ConcertImage({concert, size}: ConcertImageProps): ReactElement {
  const {Thumbnail} = useContext(ThumbnailContext);
  const artwork = <ConcertArtwork concert={concert} />;
  return (
    <View
      aria-hidden
      style={
        size === undefined
          ? StyleSheet.absoluteFill
          : [styles.thumbnail, {width: size, height: size}]
      }>
      {concert.cover && Thumbnail ? (
        <Thumbnail attachment={concert.cover}>{artwork}</Thumbnail>
      ) : (
        artwork
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {overflow: 'hidden', borderRadius: RADII.thumbnail},
});
