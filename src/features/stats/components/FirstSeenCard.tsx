import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {AppText} from '../../../components/primitives/AppText';
import {Touchable} from '../../../components/primitives/Touchable';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {TitledCard} from './TitledCard';

const ITEM_WIDTH = 112;

export function FirstSeenCard({
  year,
  artists,
}: {
  year: number | null;
  artists: ArtistSummary[];
}): ReactElement | null {
  const {t} = useTranslation('stats', {keyPrefix: 'firstSeen'});
  const navigation = useAppNavigation();
  const width = ITEM_WIDTH * useWindowDimensions().fontScale;
  if (artists.length === 0) return null;
  return (
    <TitledCard
      title={t('title', {count: artists.length})}
      onSeeAll={() =>
        navigation.navigate('Ranking', {kind: 'newArtists', year})
      }>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={artists}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({item: artist}) => (
          <Touchable
            onPress={() => navigation.navigate('Artist', {artistId: artist.id})}
            style={[styles.item, {width}]}>
            <ArtistImage artist={artist} size={60} isRound />
            <AppText variant="caption" align="center" numberOfLines={2}>
              {artist.name}
            </AppText>
          </Touchable>
        )}
      />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  list: {marginHorizontal: -16},
  content: {paddingTop: 6},
  item: {alignItems: 'center', gap: 6, paddingHorizontal: 2},
});
