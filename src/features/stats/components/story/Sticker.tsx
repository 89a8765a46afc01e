import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import {PaletteSurface} from '../../../../components/artwork/PaletteSurface';

interface StickerProps {
  palette: ArtworkPalette;
  fill?: keyof ArtworkPalette;
  tiltDegrees: number;
  style?: StyleProp<ViewStyle>;
}

/** A tilted paper label that a screen reader reads as one item. */
export function Sticker({
  palette,
  fill = 'light',
  tiltDegrees,
  style,
  children,
}: PropsWithChildren<StickerProps>): ReactElement {
  return (
    <PaletteSurface
      accessible
      palette={palette}
      fill={fill}
      style={[
        styles.sticker,
        {
          boxShadow: `4px 5px 0 ${palette.dark}`,
          transform: [{rotate: `${tiltDegrees}deg`}],
        },
        style,
      ]}>
      {children}
    </PaletteSurface>
  );
}

const styles = StyleSheet.create({
  sticker: {paddingHorizontal: 14, paddingVertical: 10, borderRadius: 10},
});
