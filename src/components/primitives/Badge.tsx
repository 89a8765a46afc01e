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
  return (
    <View
      style={[
        styles.badge,
        {backgroundColor: colors[fill], borderColor: colors[border]},
      ]}>
      <AppText variant="overline" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  label: {letterSpacing: 0.8},
});
