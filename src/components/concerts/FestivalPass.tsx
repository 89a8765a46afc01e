import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {GeneratedArtwork} from '../artwork/GeneratedArtwork';
import {PaletteSurface} from '../artwork/PaletteSurface';
import {StubText} from './StubText';

const MAX_LARGE_NAME_LENGTH = 9;

interface FestivalPassProps {
  name: string;
  year: number;
  footer: string;
  /** False for a pass of fixed size. */
  allowFontScaling?: boolean;
}

/** A laminate that fills its parent. */
export function FestivalPass({
  name,
  year,
  footer,
  ...textProps
}: FestivalPassProps): ReactElement {
  const {t} = useTranslation('festivals');
  const palette = getArtworkPalette({name, year});
  return (
    <PaletteSurface palette={palette} fill="light" style={styles.pass}>
      <View style={styles.header}>
        <StubText variant="stubValue" {...textProps}>
          {t('pass')}
        </StubText>
        <View style={[styles.slot, {backgroundColor: palette.dark}]} />
        <StubText variant="stubValue" {...textProps}>
          {year}
        </StubText>
      </View>
      <View style={styles.print}>
        <View style={styles.artwork}>
          <GeneratedArtwork name={name} year={year} />
        </View>
        <PaletteSurface palette={palette} fill="dark" style={styles.band}>
          <StubText
            variant="stubTitle"
            align="center"
            numberOfLines={3}
            style={[
              styles.name,
              name.length > MAX_LARGE_NAME_LENGTH && styles.longName,
            ]}
            {...textProps}>
            {name}
          </StubText>
        </PaletteSurface>
        <PaletteSurface palette={palette} fill="primary" style={styles.band}>
          <StubText variant="stubValue" align="center" {...textProps}>
            {footer}
          </StubText>
        </PaletteSurface>
      </View>
    </PaletteSurface>
  );
}

const styles = StyleSheet.create({
  pass: {flex: 1, padding: 5, paddingTop: 0, borderRadius: 16},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 7,
    paddingVertical: 5,
  },
  slot: {width: '30%', height: 7, borderRadius: 4},
  print: {flex: 1, overflow: 'hidden', borderRadius: 11},
  artwork: {flex: 1},
  band: {paddingHorizontal: 4, paddingVertical: 5},
  name: {textTransform: 'uppercase'},
  longName: {fontSize: 14, lineHeight: 16},
});
