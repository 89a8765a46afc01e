import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {RowCard} from '../../../components/lists/RowCard';
import {IconButton} from '../../../components/primitives/IconButton';
import {useWishlistActions} from '../../wishlist/useWishlistActions';
import {formatHistoryAndReason} from '../formatReason';
import type {Recommendation} from '../queries/selectRecommendations';
import {useRecommendationActions} from '../useRecommendationActions';

export function RecommendationRow(
  recommendation: Recommendation,
): ReactElement {
  const {artist} = recommendation;
  const {t} = useTranslation('discover');
  const {openArtist, dismissArtist} = useRecommendationActions();
  const {addArtist} = useWishlistActions();
  return (
    <RowCard
      title={artist.name}
      subtitle={formatHistoryAndReason(recommendation)}
      leading={<ArtistImage artist={artist} size={56} />}
      onPress={() => openArtist(artist)}>
      <IconButton
        variant="plain"
        color="textSubtle"
        icon="close"
        label={t('dismiss', {name: artist.name})}
        onPress={() => dismissArtist(artist)}
      />
      <IconButton
        icon="bookmark-plus-outline"
        label={t('addToWishlist', {name: artist.name})}
        onPress={() => addArtist(artist)}
      />
    </RowCard>
  );
}
