import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  ARTWORK_PALETTES,
  type ArtworkPaletteName,
} from '@stublight/domain/artwork/palettes';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {Perforation} from '../../../components/artwork/Perforation';
import {AppText} from '../../../components/primitives/AppText';
import {Touchable} from '../../../components/primitives/Touchable';
import {RADII} from '../../../theme/metrics';

export interface RecordStubProps {
  label: string;
  value: string;
  unit: string;
  footnote: string;
  paletteName: ArtworkPaletteName;
  onPress: () => void;
}

export function RecordStub({
  label,
  value,
  unit,
  footnote,
  paletteName,
  onPress,
}: RecordStubProps): ReactElement {
  const palette = ARTWORK_PALETTES[paletteName];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.stub, {backgroundColor: palette.primary}]}>
      <PaletteSurface palette={palette} fill="primary" style={styles.part}>
        <AppText variant="caption">{label}</AppText>
        <AppText variant="subheading">
          {value}
          <AppText variant="caption" style={styles.unit}>{` ${unit}`}</AppText>
        </AppText>
      </PaletteSurface>
      <Perforation lineColor={palette.dark} notchSize={10} />
      <PaletteSurface palette={palette} fill="primary" style={styles.part}>
        <AppText variant="monoSmall" numberOfLines={1} style={styles.footnote}>
          {footnote}
        </AppText>
      </PaletteSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stub: {
    flexGrow: 1,
    minWidth: 108,
    overflow: 'hidden',
    paddingTop: 4,
    borderRadius: RADII.thumbnail,
  },
  part: {alignItems: 'center', paddingHorizontal: 8, paddingVertical: 6},
  unit: {letterSpacing: 0},
  footnote: {
    maxWidth: 240,
    fontSize: 11,
    lineHeight: 16,
    textTransform: 'uppercase',
  },
});
