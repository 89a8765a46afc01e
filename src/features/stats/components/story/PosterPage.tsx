import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getArtworkPalette} from '@stublight/domain/artwork/generateArtwork';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {GeneratedArtwork} from '../../../../components/artwork/GeneratedArtwork';
import {PaletteSurface} from '../../../../components/artwork/PaletteSurface';
import {AppText} from '../../../../components/primitives/AppText';
import {DisplayText} from '../../../../components/primitives/DisplayText';
import {PrintedTotals} from '../PrintedTotals';
import {StoryLayout} from './StoryLayout';
import type {StoryPageProps} from './StoryPageProps';

const TEXT_WIDTH = 248;

/** Each name is its own text, so a line breaks between names before it breaks inside one. */
function BillingTier({
  artists,
  maxFontSize,
}: {
  artists: ArtistSummary[];
  maxFontSize: number;
}): ReactElement | null {
  if (artists.length === 0) return null;
  return (
    <View style={styles.tier}>
      {artists.map(({id, name}, index) => (
        <DisplayText
          key={id}
          align="center"
          color={index % 2 === 0 ? 'text' : 'emphasis'}
          maxFontSize={maxFontSize}
          maxWidth={TEXT_WIDTH}
          style={styles.name}>
          {name}
        </DisplayText>
      ))}
    </View>
  );
}

/** The year's most seen artists, billed like a festival. */
export function PosterPage({review, palette}: StoryPageProps): ReactElement {
  const {year, topArtists, concertCount} = review;
  const {t} = useTranslation('stats', {keyPrefix: 'review.poster'});
  const seed = {name: topArtists[0]?.name ?? ''};
  const posterPalette = getArtworkPalette(seed);
  return (
    <StoryLayout palette={palette}>
      <PaletteSurface
        palette={posterPalette}
        fill="light"
        style={styles.poster}>
        <View style={styles.artwork}>
          <GeneratedArtwork {...seed} />
        </View>
        <PaletteSurface
          palette={posterPalette}
          fill="dark"
          style={styles.billing}>
          <DisplayText
            role="heading"
            align="center"
            maxFontSize={72}
            style={{color: posterPalette.primary}}>
            {String(year)}
          </DisplayText>
          <AppText
            variant="overline"
            align="center"
            color="emphasis"
            style={styles.overline}>
            {t('overline', {count: concertCount})}
          </AppText>
          <BillingTier artists={topArtists.slice(0, 1)} maxFontSize={36} />
          <BillingTier artists={topArtists.slice(1, 4)} maxFontSize={22} />
          <BillingTier artists={topArtists.slice(4)} maxFontSize={15} />
        </PaletteSurface>
        <PrintedTotals overview={review} />
      </PaletteSurface>
    </StoryLayout>
  );
}

const styles = StyleSheet.create({
  poster: {
    flexGrow: 1,
    alignSelf: 'stretch',
    padding: 8,
    paddingBottom: 12,
    borderRadius: 6,
    transform: [{rotate: '-1deg'}],
  },
  artwork: {flexGrow: 1, minHeight: 130},
  billing: {
    gap: 8,
    marginBottom: 10,
    paddingHorizontal: 8,
    paddingTop: 6,
    paddingBottom: 18,
  },
  overline: {marginTop: -12},
  tier: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
    rowGap: 3,
  },
  name: {maxWidth: '100%'},
});
