import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import Zoom from 'react-native-zoom-reanimated';
import {useTheme} from '../../../theme/ThemeContext';

const MAX_SCALE = 5;
const DOUBLE_TAP_CONFIG = {defaultScale: 2.5};

/** By default Android decodes a local image at the view's size, which blurs under zoom. */
const ANDROID_DECODE_PROPS = {
  resizeMethod: 'resize',
  resizeMultiplier: DOUBLE_TAP_CONFIG.defaultScale,
} as const;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** For a ticket, which can be black on transparent. */
  isOnWhite: boolean;
  onError?: () => void;
}

export function ZoomableImage({
  uri,
  label,
  isOnWhite,
  onError,
}: ZoomableImageProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Zoom
      maxScale={MAX_SCALE}
      doubleTapConfig={DOUBLE_TAP_CONFIG}
      style={[
        styles.frame,
        isOnWhite && {backgroundColor: colors.artworkLight},
      ]}
      contentContainerStyle={StyleSheet.absoluteFill}>
      <Image
        accessible
        aria-label={label}
        accessibilityIgnoresInvertColors
        source={{uri}}
        resizeMode="contain"
        {...ANDROID_DECODE_PROPS}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </Zoom>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'stretch'},
});
