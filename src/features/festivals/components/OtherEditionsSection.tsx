import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {PaletteSurface} from '../../../components/artwork/PaletteSurface';
import {formatFestivalDates} from '../../../components/concerts/formatFestival';
import {StubText} from '../../../components/concerts/StubText';
import {Section} from '../../../components/layout/Section';
import {ChipRow} from '../../../components/primitives/ChipRow';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useFormatters} from '../../../i18n/useFormatters';
import {RADII} from '../../../theme/metrics';
import type {CountedEdition} from '../queries/selectFestivalDetails';

function EditionTag({edition}: {edition: CountedEdition}): ReactElement {
  const {t} = useTranslation('festivals');
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const palette = getArtworkPalette(edition);
  const {year, seenArtistCount, firstDate, lastDate, concertIds} = edition;
  return (
    <Touchable
      onPress={() => navigation.push('Festival', {concertId: concertIds[0]})}>
      <PaletteSurface palette={palette} fill="primary" style={styles.tag}>
        <View style={[styles.slot, {backgroundColor: palette.dark}]} />
        <StubText variant="stubTitle">{year}</StubText>
        <StubText variant="stubValue">
          {seenArtistCount > 0
            ? t('artistCount', {count: seenArtistCount})
            : formatFestivalDates(firstDate, lastDate, formatters)}
        </StubText>
      </PaletteSurface>
    </Touchable>
  );
}

export function OtherEditionsSection({
  editions,
}: {
  editions: CountedEdition[];
}): ReactElement | null {
  const {t} = useTranslation('festivals');
  if (editions.length === 0) return null;
  return (
    <Section icon="history" title={t('otherYears')}>
      <ChipRow>
        {editions.map(edition => (
          <EditionTag key={edition.concertIds[0]} edition={edition} />
        ))}
      </ChipRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  tag: {
    minWidth: 104,
    alignItems: 'center',
    padding: 7,
    borderRadius: RADII.thumbnail,
  },
  slot: {width: 24, height: 5, marginBottom: 4, borderRadius: 3},
});
