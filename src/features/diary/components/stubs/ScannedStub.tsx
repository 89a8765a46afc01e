import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import {getArtworkSeed} from '@stublight/domain/concerts/resolvedConcert';
import {GeneratedArtwork} from '../../../../components/artwork/GeneratedArtwork';
import {PaletteSurface} from '../../../../components/artwork/PaletteSurface';
import {StubText} from '../../../../components/concerts/StubText';
import {useFormatters} from '../../../../i18n/useFormatters';
import {AttachmentImage} from '../../../attachments/AttachmentImage';
import type {DiaryEntry} from '../../queries/selectDiaryEntries';

/** The user's own ticket above a label. */
export function ScannedStub({
  concerts: [concert],
  ticketImage,
}: DiaryEntry): ReactElement {
  const {formatConcertDate} = useFormatters();
  const seed = getArtworkSeed(concert);
  return (
    <>
      <View style={styles.image}>
        {ticketImage && (
          <AttachmentImage attachment={ticketImage}>
            <GeneratedArtwork {...seed} />
          </AttachmentImage>
        )}
      </View>
      <PaletteSurface
        palette={getArtworkPalette(seed)}
        fill="primary"
        style={styles.label}>
        <StubText variant="label">{seed.name}</StubText>
        <StubText variant="stubValue">{formatConcertDate(concert)}</StubText>
      </PaletteSurface>
    </>
  );
}

const styles = StyleSheet.create({
  image: {flex: 1},
  label: {paddingHorizontal: 10, paddingTop: 4, paddingBottom: 6},
});
