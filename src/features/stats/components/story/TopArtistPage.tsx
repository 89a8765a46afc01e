import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ArtistImage} from '../../../../components/artwork/ArtistImage';
import {DisplayText} from '../../../../components/primitives/DisplayText';
import {FramedPicture} from './FramedPicture';
import {Sticker} from './Sticker';
import {StoryLayout} from './StoryLayout';
import type {StoryPageProps} from './StoryPageProps';

const RUNNER_UP_COUNT = 3;

export function TopArtistPage({
  review,
  palette,
}: StoryPageProps): ReactElement | null {
  const {t} = useTranslation('stats', {keyPrefix: 'review.topArtist'});
  const [artist, ...otherArtists] = review.topArtists;
  if (artist === undefined) return null;
  const names = otherArtists
    .slice(0, RUNNER_UP_COUNT)
    .map(({name}) => name)
    .join(', ');
  return (
    <StoryLayout
      palette={palette}
      title={t('title')}
      caption={t('caption', {count: artist.concertCount, year: review.year})}
      footnote={names && t('footnote', {names})}>
      <FramedPicture palette={palette}>
        <ArtistImage artist={artist} />
      </FramedPicture>
      <Sticker palette={palette} tiltDegrees={4} style={styles.name}>
        <DisplayText
          align="center"
          numberOfLines={4}
          maxFontSize={36}
          maxWidth={240}>
          {artist.name}
        </DisplayText>
      </Sticker>
    </StoryLayout>
  );
}

const styles = StyleSheet.create({
  name: {maxWidth: '100%', marginTop: -28, paddingHorizontal: 20},
});
