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

function Shape({
  path,
  color,
  bottomColor,
  strokeWidth,
}: ArtworkShape): ReactElement {
  const gradientId = useId();
  if (strokeWidth !== undefined) {
    return (
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }
  if (bottomColor === undefined) return <Path d={path} fill={color} />;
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
        {generateArtwork(seed).map((shape, index) => (
          <Shape key={index} {...shape} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {position: 'absolute', inset: 0, overflow: 'hidden'},
});
