import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ArtworkPalette} from '@stublight/domain/artwork/palettes';
import {Starburst} from '../../../../components/artwork/Starburst';

/** A tilted print in front of a starburst. Its children fill the print. */
export function FramedPicture({
  palette,
  children,
}: PropsWithChildren<{palette: ArtworkPalette}>): ReactElement {
  return (
    <View style={styles.container}>
      <Starburst
        size={470}
        palette={palette}
        fill="secondary"
        style={styles.starburst}
      />
      <View style={[styles.frame, {backgroundColor: palette.light}]}>
        <View style={styles.picture}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 190,
    maxHeight: 340,
    width: '88%',
    maxWidth: 320,
    alignItems: 'center',
  },
  starburst: {position: 'absolute', top: -10},
  frame: {
    flexGrow: 1,
    width: '100%',
    padding: 10,
    borderRadius: 8,
    transform: [{rotate: '-4deg'}],
  },
  picture: {flexGrow: 1, overflow: 'hidden'},
});
