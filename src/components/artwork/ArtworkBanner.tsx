import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {DarkThemeScope, useTheme} from '../../theme/ThemeContext';
import {Badge} from '../primitives/Badge';
import {Scrim} from './Scrim';

interface ArtworkBannerProps {
  /** Fills the banner. */
  artwork: ReactNode;
  badge?: string;
  scrimOpacity?: number;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Lays its children on the foot of artwork, over a scrim that is solid in high contrast. */
export function ArtworkBanner({
  artwork,
  badge,
  scrimOpacity,
  style,
  contentStyle,
  children,
}: PropsWithChildren<ArtworkBannerProps>): ReactElement {
  const {colors, isHighContrast} = useTheme();
  return (
    <DarkThemeScope>
      <View style={[styles.banner, style]}>
        {artwork}
        <View style={styles.badge}>
          {badge ? <Badge tone="overlay" label={badge} /> : null}
        </View>
        <View>
          <View pointerEvents="none" style={styles.scrim}>
            <Scrim maxOpacity={scrimOpacity} />
          </View>
          <View
            style={[
              styles.content,
              isHighContrast && {backgroundColor: colors.overlay},
              contentStyle,
            ]}>
            {children}
          </View>
        </View>
      </View>
    </DarkThemeScope>
  );
}

const styles = StyleSheet.create({
  banner: {justifyContent: 'space-between', overflow: 'hidden'},
  scrim: {position: 'absolute', top: -64, bottom: 0, left: 0, right: 0},
  badge: {zIndex: 1, paddingHorizontal: 18, paddingVertical: 16},
  content: {gap: 2, paddingHorizontal: 18, paddingTop: 10, paddingBottom: 16},
});
