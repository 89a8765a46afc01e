import {range} from 'es-toolkit';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import {
  buildPolygonPath,
  getPolarPoint,
  type Point,
} from '@stublight/domain/artwork/pathData';
import {PaletteSurface} from '../../../../components/artwork/PaletteSurface';

const RAY_COUNT = 14;
const CENTER: Point = [50, 50];
const RAYS_PATH = range(RAY_COUNT)
  .map(index =>
    buildPolygonPath([
      CENTER,
      getPolarPoint(CENTER, 100, index / RAY_COUNT),
      getPolarPoint(CENTER, 100, (index + 0.5) / RAY_COUNT),
    ]),
  )
  .join('');

interface StoryBackgroundProps {
  palette: ArtworkPalette;
  style: StyleProp<ViewStyle>;
}

export function StoryBackground({
  palette,
  style,
  children,
}: PropsWithChildren<StoryBackgroundProps>): ReactElement {
  return (
    <PaletteSurface
      palette={palette}
      fill="primary"
      style={[styles.background, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="xMidYMid slice">
          <Path d={RAYS_PATH} fill={palette.light} opacity={0.22} />
        </Svg>
      </View>
      {children}
    </PaletteSurface>
  );
}

const styles = StyleSheet.create({
  background: {overflow: 'hidden'},
});
