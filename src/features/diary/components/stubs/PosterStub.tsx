import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {formatVenueAndCity} from '@stublight/domain/concerts/venueLabels';
import {GeneratedArtwork} from '../../../../components/artwork/GeneratedArtwork';
import {PaletteSurface} from '../../../../components/artwork/PaletteSurface';
import {Perforation} from '../../../../components/artwork/Perforation';
import {StubOutcome} from '../../../../components/concerts/StubOutcome';
import {StubText} from '../../../../components/concerts/StubText';
import {useFormatters} from '../../../../i18n/useFormatters';
import {MAX_TICKET_TITLE_LENGTH} from '../../layOutStubs';
import type {DiaryEntry} from '../../queries/selectDiaryEntries';

export function PosterStub({concerts}: DiaryEntry): ReactElement {
  const {formatConcertDate} = useFormatters();
  const [concert] = concerts;
  const {name} = concert.headliner;
  const palette = getArtworkPalette({name});
  return (
    <>
      <View style={styles.artwork}>
        <GeneratedArtwork name={name} />
      </View>
      <PaletteSurface palette={palette} fill="light" style={styles.heading}>
        <StubText
          variant="stubTitle"
          numberOfLines={3}
          style={name.length > MAX_TICKET_TITLE_LENGTH && styles.longName}>
          {name}
        </StubText>
        <StubText variant="stubCaption" numberOfLines={2}>
          {formatVenueAndCity(concert)}
        </StubText>
      </PaletteSurface>
      <Perforation lineColor={palette.dark} notchSize={10} />
      <PaletteSurface palette={palette} fill="light" style={styles.footer}>
        <StubText variant="stubValue">{formatConcertDate(concert)}</StubText>
        <StubOutcome concerts={concerts} />
      </PaletteSurface>
    </>
  );
}

const styles = StyleSheet.create({
  // The overlaps hide the seams that a tilt would show.
  artwork: {flex: 1, marginBottom: -1},
  heading: {
    marginBottom: -1,
    paddingHorizontal: 10,
    paddingTop: 8,
    paddingBottom: 7,
  },
  longName: {fontSize: 14, lineHeight: 16},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingVertical: 7,
  },
});
