import {countBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SHELF_NAMES} from '@stublight/domain/recommendations/shelves';
import {PremiumPrompt} from '../../../components/feedback/PremiumPrompt';
import {CardList} from '../../../components/lists/CardList';
import {RowCard} from '../../../components/lists/RowCard';
import {IconTile} from '../../../components/primitives/IconTile';
import {formatReason} from '../formatReason';
import type {Recommendation} from '../queries/selectRecommendations';

/** Shows a free user their own shelves, each with its first reason and without the artists. */
export function LockedRecommendations({
  recommendations,
}: {
  recommendations: Recommendation[];
}): ReactElement {
  const {t} = useTranslation('discover');
  const counts = countBy(recommendations, ({shelfName}) => shelfName);
  const topRecommendations = SHELF_NAMES.flatMap(
    name => recommendations.find(({shelfName}) => shelfName === name) ?? [],
  );
  return (
    <CardList
      data={topRecommendations}
      keyExtractor={({shelfName}) => shelfName}
      ListHeaderComponent={
        <PremiumPrompt
          feature="recommendations"
          title={t('locked.title', {count: recommendations.length})}
          message={t('locked.message')}
        />
      }
      renderItem={({item: {shelfName, reason}}) => (
        <RowCard
          title={t(`shelves.${shelfName}.title`)}
          subtitle={t('locked.shelf', {
            count: counts[shelfName],
            reason: formatReason(reason),
          })}
          leading={<IconTile icon="lock-outline" size={56} />}
        />
      )}
    />
  );
}
