import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PremiumPrompt} from '../../../components/feedback/PremiumPrompt';
import {CardList} from '../../../components/lists/CardList';
import {RowCard} from '../../../components/lists/RowCard';
import {IconTile} from '../../../components/primitives/IconTile';
import {formatReason} from '../formatReason';
import type {Recommendation} from '../queries/selectRecommendations';

const PREVIEW_COUNT = 4;

/** Shows a free user the reasons of their own recommendations, without the artists. */
export function LockedRecommendations({
  recommendations,
}: {
  recommendations: Recommendation[];
}): ReactElement {
  const {t} = useTranslation('discover', {keyPrefix: 'locked'});
  return (
    <CardList
      data={recommendations.slice(0, PREVIEW_COUNT)}
      keyExtractor={({artistId}) => artistId}
      ListHeaderComponent={
        <PremiumPrompt
          feature="recommendations"
          title={t('title', {count: recommendations.length})}
          message={t('message')}
        />
      }
      renderItem={({item, index}) => (
        <RowCard
          title={t('pick', {rank: index + 1})}
          subtitle={formatReason(item.reason)}
          leading={<IconTile icon="lock-outline" size={56} />}
        />
      )}
    />
  );
}
