import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/primitives/Icon';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';

/** Marks the centre of a map. A wide halo shows that only the city is known. */
export function CenterMarker({isExact}: {isExact: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.center]}>
      <View
        style={[styles.halo, isExact ? styles.exactHalo : styles.cityHalo]}
      />
      <View style={[styles.center, styles.pin]}>
        <Icon name="map-marker" color="onAccentFill" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  center: {alignItems: 'center', justifyContent: 'center'},
  halo: {
    position: 'absolute',
    borderRadius: RADII.round,
    backgroundColor: colors.accentFill,
    opacity: 0.22,
  },
  exactHalo: {width: 50, height: 50},
  cityHalo: {width: 76, height: 76},
  pin: {
    width: 36,
    height: 36,
    borderRadius: RADII.round,
    backgroundColor: colors.accentFill,
  },
}));
