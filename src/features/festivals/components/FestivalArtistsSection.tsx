import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {Section} from '../../../components/layout/Section';
import {Chip} from '../../../components/primitives/Chip';
import {ChipGroup} from '../../../components/primitives/ChipRow';
import {useAppNavigation} from '../../../components/useAppNavigation';

const COLLAPSED_ARTIST_COUNT = 12;

export function FestivalArtistsSection({
  artists,
}: {
  artists: ArtistSummary[];
}): ReactElement | null {
  const {t} = useTranslation('festivals');
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleArtists = isExpanded
    ? artists
    : artists.slice(0, COLLAPSED_ARTIST_COUNT);
  if (artists.length === 0) return null;
  return (
    <Section
      icon="account-music-outline"
      title={t('artists')}
      action={
        visibleArtists.length < artists.length
          ? {
              label: t('allArtists', {count: artists.length}),
              onPress: () => setIsExpanded(true),
            }
          : undefined
      }>
      <ChipGroup>
        {visibleArtists.map(({id, name}) => (
          <Chip
            key={id}
            label={name}
            onPress={() => navigation.push('Artist', {artistId: id})}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
