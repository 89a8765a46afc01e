import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {Page} from '../../database/queries/pageQueries';
import {Section} from '../layout/Section';
import {Button} from '../primitives/Button';
import {useAppNavigation} from '../useAppNavigation';
import {PerformanceRow} from './PerformanceRow';

interface PerformancesSectionProps {
  title: string;
  artistId: string;
  concerts: Page<ResolvedConcert>;
  /** Matches all the concerts, for Search. */
  filter: ConcertFilter;
}

export function PerformancesSection({
  title,
  artistId,
  concerts: {items, totalCount},
  filter,
}: PerformancesSectionProps): ReactElement | null {
  const {t} = useTranslation('diary');
  const navigation = useAppNavigation();
  if (totalCount === 0) return null;
  return (
    <Section icon="ticket-confirmation-outline" title={title}>
      <View>
        {items.map(concert => (
          <PerformanceRow
            key={concert.id}
            concert={concert}
            artistId={artistId}
            showsTour={filter.tourName === undefined}
          />
        ))}
      </View>
      {totalCount > items.length && (
        <Button
          variant="secondary"
          label={t('seeAllConcerts', {count: totalCount})}
          onPress={() => navigation.push('Search', {filter})}
        />
      )}
    </Section>
  );
}
