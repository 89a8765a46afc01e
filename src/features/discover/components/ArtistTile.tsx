import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ShelfAssignment} from '@stublight/domain/recommendations/shelves';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {AppText} from '../../../components/primitives/AppText';
import {RADII} from '../../../theme/metrics';
import {formatReason} from '../formatReason';
import type {Recommendation} from '../queries/selectRecommendations';
import {ArtistCard} from './ArtistCard';

export function ArtistTile({
  artist,
  seenCount,
  reason,
}: Pick<Recommendation, 'artist'> & Partial<ShelfAssignment>): ReactElement {
  const {t} = useTranslation('discover');
  return (
    <ArtistCard artist={artist} width={112}>
      <View style={styles.image}>
        <ArtistImage artist={artist} />
      </View>
      <AppText variant="label" numberOfLines={2}>
        {artist.name}
      </AppText>
      {seenCount ? (
        <AppText variant="caption" color="emphasis">
          {t('seenCount', {count: seenCount})}
        </AppText>
      ) : null}
      {reason && (
        <AppText variant="caption" color="textSubtle" numberOfLines={3}>
          {formatReason(reason)}
        </AppText>
      )}
    </ArtistCard>
  );
}

const styles = StyleSheet.create({
  image: {
    aspectRatio: 1.15,
    overflow: 'hidden',
    marginBottom: 6,
    borderRadius: RADII.card,
  },
});
