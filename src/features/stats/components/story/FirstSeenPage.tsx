import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ArtistImage} from '../../../../components/artwork/ArtistImage';
import {DisplayText} from '../../../../components/primitives/DisplayText';
import {Sticker} from './Sticker';
import {StoryLayout} from './StoryLayout';
import type {StoryPageProps} from './StoryPageProps';

const TILT_DEGREES = [-4, 2, 4, 3, -2, -4];
const MAX_LARGE_STUB_COUNT = 2;

export function FirstSeenPage({review, palette}: StoryPageProps): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'review.firstSeen'});
  const count = review.firstSeenArtists.length;
  const artists = review.firstSeenArtists.slice(0, TILT_DEGREES.length);
  const imageSize = count > MAX_LARGE_STUB_COUNT ? 92 : 144;
  return (
    <StoryLayout
      palette={palette}
      title={t('title')}
      caption={t('caption', {count})}
      footnote={
        count > artists.length
          ? t('footnote', {count: count - artists.length})
          : undefined
      }>
      <View style={styles.stubs}>
        {artists.map((artist, index) => (
          <Sticker
            key={artist.id}
            palette={palette}
            tiltDegrees={TILT_DEGREES[index] ?? 0}
            style={styles.stub}>
            <View style={[styles.image, {width: imageSize}]}>
              <ArtistImage artist={artist} />
            </View>
            <DisplayText
              numberOfLines={3}
              maxFontSize={imageSize / 6}
              maxWidth={imageSize}
              style={[styles.name, {width: imageSize}]}>
              {artist.name}
            </DisplayText>
          </Sticker>
        ))}
      </View>
    </StoryLayout>
  );
}

const styles = StyleSheet.create({
  stubs: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 12,
    rowGap: 22,
    marginHorizontal: -10,
  },
  stub: {gap: 6, paddingHorizontal: 6, paddingVertical: 6},
  image: {aspectRatio: 0.8, overflow: 'hidden', borderRadius: 6},
  name: {minHeight: 38},
});
