import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ListSkeleton,
  SkeletonBlock,
} from '../../../components/feedback/Skeleton';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {useTimeDependentQuery} from '../../../database/useDatabaseQuery';
import {FirstSyncGuard} from '../../../sync/FirstSyncGuard';
import {RADII} from '../../../theme/metrics';
import {DuplicatesNotice} from '../../cleanup/DuplicatesNotice';
import {RatingPrompt} from '../../concertDay/RatingPrompt';
import {TonightCard} from '../../concertDay/TonightCard';
import {selectHomeFeed} from '../queries/selectHomeFeed';
import {DiaryLink} from './DiaryLink';
import {FeedSections} from './FeedSections';
import {HomeEmptyState} from './HomeEmptyState';
import {NextConcertTicket} from './NextConcertTicket';

function HomeSkeleton(): ReactElement {
  return (
    <ListSkeleton rowCount={3}>
      <SkeletonBlock height={244} borderRadius={RADII.ticket} />
    </ListSkeleton>
  );
}

export function HomeContent(): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useAppNavigation();
  const feed = useTimeDependentQuery(selectHomeFeed);

  if (feed === undefined) return <HomeSkeleton />;
  if (!feed.featured && feed.recent.length === 0)
    return (
      <FirstSyncGuard skeleton={<HomeSkeleton />}>
        <HomeEmptyState />
      </FirstSyncGuard>
    );

  return (
    <>
      {feed.featured && feed.isFeaturedToday && (
        <TonightCard concert={feed.featured} />
      )}
      {feed.awaitingRating && <RatingPrompt concert={feed.awaitingRating} />}
      {feed.featured && !feed.isFeaturedToday && (
        <NextConcertTicket concert={feed.featured} today={feed.today} />
      )}
      {!feed.featured && (
        <ListCard>
          <ListRow
            icon="calendar-plus"
            title={t('nothingPlanned')}
            subtitle={t('addNextShow')}
            onPress={() => navigation.navigate('AddConcert')}
          />
        </ListCard>
      )}
      <DiaryLink />
      <DuplicatesNotice />
      <FeedSections feed={feed} />
    </>
  );
}
