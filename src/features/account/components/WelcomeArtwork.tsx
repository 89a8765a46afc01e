import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Scrim} from '../../../components/artwork/Scrim';
import {StageArtwork} from '../../../components/artwork/StageArtwork';
import {TicketFan} from '../../../components/artwork/TicketFan';
import {RADII} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeContext';

/** Fades into a dark background. A fade into a light one turns grey, so there it has an edge. */
export function WelcomeArtwork(): ReactElement {
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.stage,
        !isDark && styles.lightStage,
        {paddingTop: insets.top + 8},
      ]}>
      <StageArtwork name="tour" isLarge />
      {isDark && <Scrim />}
      <TicketFan />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {flexGrow: 1, justifyContent: 'center', overflow: 'hidden'},
  lightStage: {
    marginBottom: 20,
    borderBottomLeftRadius: RADII.ticket,
    borderBottomRightRadius: RADII.ticket,
  },
});
