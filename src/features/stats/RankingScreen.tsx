import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {CardList, CardListSkeleton} from '../../components/lists/CardList';
import {Card} from '../../components/primitives/Card';
import {Separator} from '../../components/primitives/Separator';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {FirstSyncGuard} from '../../sync/FirstSyncGuard';
import {RankingRow} from './components/RankingRow';
import {selectRanking} from './queries/selectRanking';
import {getRank} from './rankingItems';

export function RankingScreen({route}: ScreenProps<'Ranking'>): ReactElement {
  const {kind, year} = route.params;
  const {t} = useTranslation('stats');
  const items = useTimeDependentQuery(selectRanking, {kind, year});
  const label = t(`rankings.${kind}.title`);
  const title = year === null ? label : t('labelInYear', {label, year});

  if (items === undefined) {
    return (
      <Screen title={title}>
        <CardListSkeleton />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <CardList
        data={items}
        ListHeaderComponent={
          items.length > 0 ? (
            <Separator
              label={t(`rankings.${kind}.count`, {count: items.length})}
            />
          ) : null
        }
        ListEmptyComponent={
          <FirstSyncGuard>
            <EmptyState
              icon="trophy-outline"
              tone="neutral"
              title={t('rankings.emptyTitle')}
              message={t(`rankings.${kind}.empty`)}
            />
          </FirstSyncGuard>
        }
        renderItem={({item}) => (
          <Card style={styles.card}>
            <RankingRow
              item={item}
              rank={getRank(item, items)}
              maxCount={items[0]?.concertCount ?? 1}
              year={year}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 14, paddingVertical: 6},
});
