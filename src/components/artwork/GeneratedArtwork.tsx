import {memo, useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {
  ARTWORK_VIEW_BOX,
  type ArtworkShape,
} from '@stublight/domain/artwork/families';
import {
  generateArtwork,
  type ArtworkSeed,
} from '@stublight/domain/artwork/generateArtwork';

function GradientPath({path, color, bottomColor}: ArtworkShape): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} />
          <Stop offset="1" stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}

function renderShape(shape: ArtworkShape, index: number): ReactElement {
  const {path, color, bottomColor, strokeWidth} = shape;
  if (bottomColor !== undefined) return <GradientPath key={index} {...shape} />;
  if (strokeWidth === undefined)
    return <Path key={index} d={path} fill={color} />;
  return (
    <Path
      key={index}
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** A poster that fills its parent. */
export const GeneratedArtwork = memo(function GeneratedArtwork(
  seed: ArtworkSeed,
): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={ARTWORK_VIEW_BOX}
        preserveAspectRatio="xMidYMid slice">
        {generateArtwork(seed).map(renderShape)}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {position: 'absolute', inset: 0, overflow: 'hidden'},
});
