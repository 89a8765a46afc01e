import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {RADII} from '../../theme/metrics';
import {PaletteSurface} from '../artwork/PaletteSurface';
import {AppText} from './AppText';

/** A person's initial on the colour that their name seeds. */
export function Avatar({
  name,
  size,
}: {
  name: string;
  size: number;
}): ReactElement {
  const [initial] = name.toUpperCase();
  return (
    <PaletteSurface
      aria-hidden
      palette={getArtworkPalette({name})}
      fill="primary"
      style={[styles.avatar, {width: size, height: size}]}>
      <AppText
        variant="cardTitle"
        allowFontScaling={false}
        style={{fontSize: size * 0.42, lineHeight: size * 0.56}}>
        {initial}
      </AppText>
    </PaletteSurface>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
