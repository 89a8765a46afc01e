import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ArtworkFamily} from '@stublight/domain/artwork/families';
import {
  ARTWORK_PALETTES,
  type ArtworkPaletteName,
} from '@stublight/domain/artwork/palettes';
import {GeneratedArtwork} from './GeneratedArtwork';

interface BlankStubProps {
  family: ArtworkFamily;
  paletteName: ArtworkPaletteName;
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** A poster stub for illustrations, with bars in place of text. */
export function BlankStub({
  family,
  paletteName,
  width,
  style,
}: BlankStubProps): ReactElement {
  const {dark, light} = ARTWORK_PALETTES[paletteName];
  return (
    <View
      style={[
        styles.stub,
        {
          width,
          height: width * 1.24,
          borderRadius: width / 8,
          backgroundColor: light,
        },
        style,
      ]}>
      <View style={styles.artwork}>
        <GeneratedArtwork
          name={paletteName}
          family={family}
          paletteName={paletteName}
        />
      </View>
      <View style={[styles.bar, styles.titleBar, {backgroundColor: dark}]} />
      <View style={[styles.bar, styles.captionBar, {backgroundColor: dark}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stub: {overflow: 'hidden'},
  artwork: {height: '70%'},
  bar: {position: 'absolute', left: '10%', height: '5%', borderRadius: 4},
  titleBar: {top: '77%', width: '58%'},
  captionBar: {top: '86%', width: '36%', opacity: 0.3},
});
