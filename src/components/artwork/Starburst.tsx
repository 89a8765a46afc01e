import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import {buildStarPath} from '@stublight/domain/artwork/pathData';
import {PaletteSurface} from './PaletteSurface';

const STARBURST_PATH = buildStarPath([50, 50], 18, 50, 43);

interface StarburstProps {
  size: number;
  palette: ArtworkPalette;
  fill: keyof ArtworkPalette;
  style?: StyleProp<ViewStyle>;
}

/** A spiked seal with its children at the centre. */
export function Starburst({
  size,
  palette,
  fill,
  style,
  children,
}: PropsWithChildren<StarburstProps>): ReactElement {
  return (
    <PaletteSurface
      palette={palette}
      fill={fill}
      style={[styles.seal, {width: size, height: size}, style]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}>
        <Path d={STARBURST_PATH} fill={palette[fill]} />
      </Svg>
      {children}
    </PaletteSurface>
  );
}

const styles = StyleSheet.create({
  seal: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'transparent',
  },
});
