import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ARTWORK_PALETTES} from '@stublight/domain/artwork/palettes';
import {RADII} from '../../../../theme/metrics';
import {PlaceStamps} from '../PlaceStamps';
import {CountList} from './CountList';
import {Sticker} from './Sticker';
import {StoryLayout} from './StoryLayout';
import type {StoryPageProps} from './StoryPageProps';

const LISTED_VENUE_COUNT = 3;

export function PlacesPage({review, palette}: StoryPageProps): ReactElement {
  const {venues, cities, furthestVenue} = review;
  const {t} = useTranslation('stats');
  const caption = compact([
    t('rankings.venues.count', {count: venues.length}),
    cities.length > 0 && t('review.places.inCities', {count: cities.length}),
  ]).join(' ');
  return (
    <StoryLayout
      palette={palette}
      title={t('review.places.title')}
      caption={caption}
      footnote={
        furthestVenue &&
        t('review.places.footnote', {
          name: furthestVenue.city || furthestVenue.name,
        })
      }>
      <Sticker
        palette={ARTWORK_PALETTES.cobalt}
        fill="dark"
        tiltDegrees={2}
        style={styles.passport}>
        <View style={styles.stamps}>
          <PlaceStamps overview={review} />
        </View>
      </Sticker>
      <CountList
        palette={palette}
        items={venues.slice(0, LISTED_VENUE_COUNT)}
      />
    </StoryLayout>
  );
}

const styles = StyleSheet.create({
  passport: {
    width: 276,
    height: 236,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.ticket,
  },
  stamps: {transform: [{scale: 1.38}]},
});
