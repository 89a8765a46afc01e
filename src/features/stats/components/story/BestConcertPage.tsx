import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getConcertTitle} from '@stublight/domain/concerts/resolvedConcert';
import {formatVenueLabel} from '@stublight/domain/concerts/venueLabels';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {ConcertArtwork} from '../../../../components/concerts/ConcertImage';
import {RatingStars} from '../../../../components/concerts/RatingStars';
import {AppText} from '../../../../components/primitives/AppText';
import {DisplayText} from '../../../../components/primitives/DisplayText';
import {useFormatters} from '../../../../i18n/useFormatters';
import {AttachmentImage} from '../../../attachments/AttachmentImage';
import {FramedPicture} from './FramedPicture';
import {Sticker} from './Sticker';
import {StoryLayout} from './StoryLayout';
import type {StoryPageProps} from './StoryPageProps';

function Photo({
  photo,
  children,
}: PropsWithChildren<{photo: Attachment}>): ReactElement {
  return (
    <View testID="story-photo" style={StyleSheet.absoluteFill}>
      <AttachmentImage attachment={photo} variant="original">
        <AttachmentImage attachment={photo}>{children}</AttachmentImage>
      </AttachmentImage>
    </View>
  );
}

export function BestConcertPage({
  review,
  palette,
  shownDetails,
}: StoryPageProps): ReactElement | null {
  const {t} = useTranslation('stats', {keyPrefix: 'review.bestConcert'});
  const {formatConcertDate} = useFormatters();
  const concert = review.bestConcert;
  if (concert === null) return null;

  const title = getConcertTitle(concert);
  const photo = shownDetails.includes('photo') ? review.bestPhoto : undefined;
  const note = shownDetails.includes('note') ? concert.notes.trim() : '';
  const names = shownDetails.includes('companions')
    ? concert.companions.join(', ')
    : '';
  const artwork = <ConcertArtwork concert={concert} />;

  return (
    <StoryLayout
      palette={palette}
      title={t('title')}
      caption={
        note
          ? t('note', {note})
          : t('caption', {title, venueName: formatVenueLabel(concert)})
      }
      footnote={names && t('companions', {names})}>
      <FramedPicture palette={palette}>
        {photo ? <Photo photo={photo}>{artwork}</Photo> : artwork}
      </FramedPicture>
      <Sticker palette={palette} tiltDegrees={6} style={styles.ticket}>
        <AppText
          variant="label"
          numberOfLines={1}
          style={[styles.venue, {backgroundColor: palette.primary}]}>
          {formatVenueLabel(concert)}
        </AppText>
        <View style={styles.details}>
          <DisplayText
            variant="mono"
            numberOfLines={2}
            maxFontSize={23}
            maxWidth={220}>
            {title.toUpperCase()}
          </DisplayText>
          <AppText variant="monoSmall" style={styles.date}>
            {formatConcertDate(concert, 'full')}
          </AppText>
          {concert.rating > 0 && (
            <RatingStars
              rating={concert.rating}
              size={18}
              inkColor={palette.dark}
            />
          )}
        </View>
      </Sticker>
    </StoryLayout>
  );
}

const styles = StyleSheet.create({
  ticket: {
    alignSelf: 'flex-end',
    width: 220,
    marginTop: -56,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  venue: {
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderTopLeftRadius: 10,
    borderTopRightRadius: 10,
  },
  details: {gap: 4, paddingHorizontal: 14, paddingVertical: 10},
  date: {textTransform: 'uppercase'},
});
