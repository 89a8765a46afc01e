import type {ReactElement} from 'react';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {RowCard} from '../../../components/lists/RowCard';
import {formatReason} from '../formatReason';
import type {Recommendation} from '../queries/selectRecommendations';
import {useRecommendationActions} from '../useRecommendationActions';
import {RecommendationButtons} from './RecommendationButtons';

export function RecommendationRow({
  artist,
  reason,
}: Recommendation): ReactElement {
  const {openArtist} = useRecommendationActions();
  return (
    <RowCard
      title={artist.name}
      subtitle={formatReason(reason)}
      leading={<ArtistImage artist={artist} size={56} isRound />}
      onPress={() => openArtist(artist)}>
      <RecommendationButtons artist={artist} />
    </RowCard>
  );
}
