import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '../../theme/colors';
import {RADII} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from './AppText';

const OVERLAY_TONE = {
  content: 'artworkLight',
  fill: 'overlay',
  border: 'outline',
} as const;

interface BadgeProps {
  label: string;
  /** `overlay` is for a badge on artwork. */
  tone?: Tone | 'overlay';
}

export function Badge({label, tone = 'accent'}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  const {content, fill, border} =
    tone === 'overlay' ? OVERLAY_TONE : TONES[tone];
  // `fill` is translucent, so the opaque base keeps the label readable on artwork.
  return (
    <View style={[styles.base, {backgroundColor: colors.card}]}>
      <View
        style={[
          styles.badge,
          {backgroundColor: colors[fill], borderColor: colors[border]},
        ]}>
        <AppText variant="overline" color={content} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  base: {alignSelf: 'flex-start', borderRadius: RADII.card},
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  label: {letterSpacing: 0.8},
});
