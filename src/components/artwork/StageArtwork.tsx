import {memo, useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {
  CROWD_VIEW_BOX,
  generateArtwork,
  generateCrowdPath,
} from '@stublight/domain/artwork';
import {useTheme} from '../../theme/ThemeContext';

interface StageArtworkProps {
  /** Seeds the colours and the beams. */
  name: string;
  /** The large variant adds beams and a crowd. */
  isLarge?: boolean;
}

/** Generated artwork that fills its parent. */
export const StageArtwork = memo(function StageArtwork({
  name,
  isLarge = false,
}: StageArtworkProps): ReactElement {
  const {colors} = useTheme();
  const id = useId();
  const artwork = generateArtwork(name, isLarge ? 6 : 4);
  const beams = [
    {
      gradientId: `${id}white`,
      path: artwork.whiteBeamPath,
      color: colors.artworkLight,
      opacity: 0.5,
    },
    {
      gradientId: `${id}colored`,
      path: artwork.coloredBeamPath,
      color: artwork.beamColor,
      opacity: 0.8,
    },
  ];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0.8" y2="1">
            <Stop offset="0" stopColor={artwork.startColor} />
            <Stop offset="1" stopColor={artwork.endColor} />
          </LinearGradient>
          {beams.map(({gradientId, color, opacity}) => (
            <LinearGradient
              key={gradientId}
              id={gradientId}
              x1="0"
              y1="0"
              x2="0"
              y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={opacity} />
              <Stop
                offset={isLarge ? 0.95 : 0.7}
                stopColor={color}
                stopOpacity={0}
              />
            </LinearGradient>
          ))}
        </Defs>
        <Rect width="100" height="100" fill={`url(#${id})`} />
        {beams.map(({gradientId, path}) => (
          <Path key={gradientId} d={path} fill={`url(#${gradientId})`} />
        ))}
      </Svg>
      {isLarge && (
        <Svg
          width="100%"
          height="24%"
          viewBox={CROWD_VIEW_BOX}
          preserveAspectRatio="xMidYMin slice"
          style={styles.crowd}>
          <Path
            d={generateCrowdPath(name)}
            fill={colors.artworkShadow}
            fillOpacity={0.72}
          />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  crowd: {position: 'absolute', bottom: 0},
});
