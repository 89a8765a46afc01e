import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {StubText} from '../../../components/concerts/StubText';

interface WristbandProps {
  palette: ArtworkPalette;
  text: string;
}

/** A stitched band that lies across the lower edge of the view above it. */
export function Wristband({palette, text}: WristbandProps): ReactElement {
  return (
    <View style={styles.frame}>
      <PaletteSurface palette={palette} fill="secondary" style={styles.band}>
        <View style={[styles.stitching, {borderColor: palette.dark}]} />
        <StubText variant="mono" numberOfLines={2} style={styles.text}>
          {text}
        </StubText>
        <View style={[styles.clasp, {backgroundColor: palette.light}]}>
          <View
            style={[
              styles.stud,
              {borderColor: palette.dark, backgroundColor: palette.primary},
            ]}
          />
        </View>
      </PaletteSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {marginTop: -36, paddingVertical: 12, overflow: 'hidden'},
  band: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: -8,
    paddingHorizontal: 28,
    transform: [{rotate: '-2deg'}],
  },
  stitching: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    opacity: 0.5,
  },
  text: {flex: 1, paddingVertical: 10, textTransform: 'uppercase'},
  clasp: {
    width: 38,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -5,
    borderRadius: 9,
  },
  stud: {width: 18, height: 18, borderRadius: 9, borderWidth: 4},
});
