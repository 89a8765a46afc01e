import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {GeneratedArtwork} from '../../components/artwork/GeneratedArtwork';
import {AttendanceCard} from '../../components/concerts/AttendanceCard';
import {HeardSongsSection} from '../../components/concerts/HeardSongsSection';
import {PerformancesSection} from '../../components/concerts/PerformancesSection';
import {ArtistLink} from '../../components/entities/ArtistLink';
import {EntityFallback} from '../../components/entities/EntityFallback';
import {HeroScreen} from '../../components/layout/HeroScreen';
import {HeroTitle} from '../../components/layout/HeroTitle';
import {Badge} from '../../components/primitives/Badge';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {selectTourDetails} from './queries/selectTourDetails';

export function TourScreen({route}: ScreenProps<'Tour'>): ReactElement {
  const {name, artistId} = route.params;
  const {t} = useTranslation('tours');
  const details = useTimeDependentQuery(selectTourDetails, name, artistId);
  if (!details)
    return (
      <EntityFallback namespace="tours" isLoading={details === undefined} />
    );

  const {artist, filter, songQuery, attendance, concerts, songs} = details;
  return (
    <HeroScreen
      title={name}
      artwork={<GeneratedArtwork name={name} />}
      heroContent={
        <>
          <Badge
            tone="overlay"
            label={t('attendedCount', {count: attendance.attendedCount})}
          />
          <HeroTitle title={name} />
          <ArtistLink artist={artist} />
        </>
      }>
      <AttendanceCard namespace="artists" attendance={attendance} />
      <PerformancesSection
        title={t('concerts')}
        artistId={artist.id}
        concerts={concerts}
        filter={filter}
      />
      <HeardSongsSection songs={songs} query={songQuery} />
    </HeroScreen>
  );
}
