import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {GeneratedArtwork} from '../../components/artwork/GeneratedArtwork';
import {AttendanceCard} from '../../components/concerts/AttendanceCard';
import {PerformancesSection} from '../../components/concerts/PerformancesSection';
import {ArtistLink} from '../../components/entities/ArtistLink';
import {EntityFallback} from '../../components/entities/EntityFallback';
import {Notice} from '../../components/feedback/Notice';
import {HeroScreen} from '../../components/layout/HeroScreen';
import {HeroTitle} from '../../components/layout/HeroTitle';
import {Badge} from '../../components/primitives/Badge';
import {useTimeDependentQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {selectSongDetails} from './queries/selectSongDetails';

export function SongScreen({route}: ScreenProps<'Song'>): ReactElement {
  const {title, artistId} = route.params;
  const {t} = useTranslation('songs');
  const details = useTimeDependentQuery(selectSongDetails, title, artistId);
  if (!details)
    return (
      <EntityFallback namespace="songs" isLoading={details === undefined} />
    );

  const {artist, filter, attendance, encoreCount, concerts} = details;
  const badgeLabel = compact([
    t('heardCount', {count: attendance.attendedCount}),
    encoreCount > 0 && t('encoreCount', {count: encoreCount}),
  ]).join(' · ');
  return (
    <HeroScreen
      title={title}
      artwork={<GeneratedArtwork name={title} family="record" />}
      heroContent={
        <>
          <Badge tone="overlay" label={badgeLabel} />
          <HeroTitle title={title} />
          <ArtistLink artist={artist} />
        </>
      }>
      {concerts.totalCount === 0 && (
        <Notice tone="neutral" message={t('notHeard')} />
      )}
      <AttendanceCard
        namespace="songs"
        attendance={{...attendance, averageRating: null}}
      />
      <PerformancesSection
        title={t('concerts')}
        artistId={artist.id}
        concerts={concerts}
        filter={filter}
      />
    </HeroScreen>
  );
}
