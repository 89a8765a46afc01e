import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../components/useAppNavigation';
import type {RankingKind} from '../../../routes';
import {getRank, type RankingItem} from '../rankingItems';
import {RankingRow} from './RankingRow';
import {TitledCard} from './TitledCard';

interface RankingCardProps {
  kind: RankingKind;
  year: number | null;
  items: RankingItem[];
}

export function RankingCard({
  kind,
  year,
  items,
}: RankingCardProps): ReactElement | null {
  const {t} = useTranslation('stats');
  const navigation = useAppNavigation();
  const maxCount = items[0]?.concertCount;
  if (maxCount === undefined || (kind === 'countries' && items.length === 1))
    return null;
  const hasRedundantDetails =
    (kind === 'festivals' && year !== null) ||
    (kind === 'cities' &&
      items.every(({detail}) => detail === items[0]?.detail));
  return (
    <TitledCard
      title={t(`rankings.${kind}.title`)}
      onSeeAll={() => navigation.navigate('Ranking', {kind, year})}>
      {items.map((item, index) => (
        <RankingRow
          key={index}
          item={hasRedundantDetails ? {...item, detail: undefined} : item}
          rank={getRank(item, items)}
          maxCount={maxCount}
          year={year}
        />
      ))}
    </TitledCard>
  );
}
