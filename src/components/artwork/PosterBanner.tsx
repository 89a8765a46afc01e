import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import {RADII} from '../../theme/metrics';
import {AppText} from '../primitives/AppText';
import {PaletteSurface} from './PaletteSurface';

interface PosterBannerProps {
  /** Fills its parent. */
  artwork: ReactNode;
  artworkHeight: number;
  palette: ArtworkPalette;
  badge?: string;
}

/** Artwork above a solid band that holds the children. */
export function PosterBanner({
  artwork,
  artworkHeight,
  palette,
  badge,
  children,
}: PropsWithChildren<PosterBannerProps>): ReactElement {
  return (
    <View>
      <View style={[styles.artwork, {minHeight: artworkHeight}]}>
        {artwork}
        {badge ? (
          <PaletteSurface palette={palette} fill="dark" style={styles.badge}>
            <AppText variant="overline">{badge}</AppText>
          </PaletteSurface>
        ) : null}
      </View>
      <PaletteSurface palette={palette} fill="dark" style={styles.band}>
        {children}
      </PaletteSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {alignItems: 'flex-start', padding: 18},
  badge: {paddingHorizontal: 12, paddingVertical: 6, borderRadius: RADII.round},
  band: {paddingHorizontal: 18, paddingTop: 10, paddingBottom: 14},
});
