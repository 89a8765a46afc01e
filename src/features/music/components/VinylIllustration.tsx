import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {GeneratedArtwork} from '../../../components/artwork/GeneratedArtwork';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeContext';

const SLEEVE_SIZE = 156;
const DISC_SIZE = 146;
const GROOVE_RADII = [24, 29, 34, 39, 44, 49.5];

/** A record that slides out of its sleeve. */
export function VinylIllustration(): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.sleeve}>
        <GeneratedArtwork
          name="Stublight"
          family="waves"
          paletteName="violet"
        />
      </View>
      <Svg width={DISC_SIZE} height={DISC_SIZE} viewBox="-50 -50 100 100">
        <Circle r={50} fill={colors.artworkShadow} />
        <Path
          d="M0 0L25 -43A50 50 0 0 1 43 -25Z"
          fill={colors.artworkLight}
          opacity={0.12}
        />
        <G
          fill="none"
          stroke={colors.artworkLight}
          strokeWidth={0.6}
          opacity={0.24}>
          {GROOVE_RADII.map(radius => (
            <Circle key={radius} r={radius} />
          ))}
        </G>
        <Circle r={16} fill={colors.emphasisFill} />
        <Circle r={2} fill={colors.artworkShadow} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    marginVertical: 20,
    transform: [{rotate: '-5deg'}],
  },
  sleeve: {
    zIndex: 1,
    width: SLEEVE_SIZE,
    height: SLEEVE_SIZE,
    marginRight: -56,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    boxShadow: `0 8px 24px -6px ${colors.backdrop}`,
  },
}));
