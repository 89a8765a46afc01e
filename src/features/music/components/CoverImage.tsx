import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/primitives/Icon';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';

interface CoverImageProps {
  url: string | null;
  size: number;
}

/** An album cover over a note icon, which shows while it loads or if there is none. */
export function CoverImage({url, size}: CoverImageProps): ReactElement {
  const styles = useStyles();
  const borderRadius = Math.min(size / 4, RADII.card);
  return (
    <View
      aria-hidden
      style={[styles.frame, {width: size, height: size, borderRadius}]}>
      <Icon name="music-note" size={size / 2} color="accentText" />
      {url ? (
        <Image
          key={url}
          source={{uri: url}}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
}));
