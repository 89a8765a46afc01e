import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {IconButton} from '../../../components/primitives/IconButton';
import {useWishlistActions} from '../../wishlist/useWishlistActions';
import {useRecommendationActions} from '../useRecommendationActions';

interface RecommendationButtonsProps {
  artist: ArtistInput;
  isOnArtwork?: boolean;
}

export function RecommendationButtons({
  artist,
  isOnArtwork,
}: RecommendationButtonsProps): ReactElement {
  const {t} = useTranslation('discover');
  const {dismissArtist} = useRecommendationActions();
  const {addArtist} = useWishlistActions();
  return (
    <>
      <IconButton
        variant={isOnArtwork ? 'overlay' : 'plain'}
        color={isOnArtwork ? 'text' : 'textSubtle'}
        icon="close"
        label={t('dismiss', {name: artist.name})}
        onPress={() => dismissArtist(artist)}
      />
      <IconButton
        variant={isOnArtwork ? 'overlay' : 'outlined'}
        icon="bookmark-plus-outline"
        label={t('addToWishlist', {name: artist.name})}
        onPress={() => addArtist(artist)}
      />
    </>
  );
}
