import {chunk} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BlankStub} from '../../../components/artwork/BlankStub';
import {Scrim, StatusBarScrim} from '../../../components/artwork/Scrim';
import {RADII} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeContext';

const MIN_HEIGHT = 212;
const COLUMNS = chunk(
  [
    ['levels', 'ice'],
    ['record', 'candy'],
    ['waves', 'amber'],
    ['eye', 'fern'],
    ['sunset', 'cobalt'],
    ['bolt', 'acid'],
    ['record', 'yolk'],
    ['bolt', 'tomato'],
    ['levels', 'violet'],
    ['sunset', 'cherry'],
    ['waves', 'lagoon'],
    ['eye', 'bone'],
  ] as const,
  3,
);

/** A wall of stubs that fades into a dark background. A fade into a light one turns grey, so there it has an edge. */
export function WelcomeArtwork(): ReactElement {
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        !isDark && [styles.lightFrame, {backgroundColor: colors.artworkShadow}],
        {minHeight: insets.top + MIN_HEIGHT},
      ]}>
      <View style={styles.wall}>
        {COLUMNS.map((stubs, index) => (
          <View
            key={index}
            style={[styles.column, index % 2 === 1 && styles.lowerColumn]}>
            {stubs.map(([family, paletteName]) => (
              <BlankStub
                key={paletteName}
                family={family}
                paletteName={paletteName}
                width={122}
              />
            ))}
          </View>
        ))}
      </View>
      {isDark && <Scrim start={0.5} />}
      <StatusBarScrim />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  lightFrame: {
    marginBottom: 20,
    borderBottomLeftRadius: RADII.ticket,
    borderBottomRightRadius: RADII.ticket,
  },
  wall: {
    position: 'absolute',
    flexDirection: 'row',
    gap: 12,
    transform: [{rotate: '-9deg'}],
  },
  column: {gap: 12},
  lowerColumn: {marginTop: 60},
});
