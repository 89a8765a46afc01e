import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import type {Stats} from '../queries/selectStats';
import {useOpenConcerts} from '../useOpenConcerts';
import {RankingCard} from './RankingCard';

export function Rankings({stats}: {stats: Stats}): ReactElement {
  const {t} = useTranslation('stats', {keyPrefix: 'rankings'});
  const openConcerts = useOpenConcerts(stats);
  return (
    <>
      <RankingCard
        title={t('artists')}
        onOpen={openConcerts}
        items={stats.topArtists.map(artist => ({
          ...artist,
          image: <ArtistImage artist={artist} size={36} isRound />,
          filter: {seenArtistIds: [artist.id]},
        }))}
      />
      <RankingCard
        title={t('venues')}
        onOpen={openConcerts}
        items={stats.topVenues.map(venue => ({
          ...venue,
          detail: venue.city,
          filter: {venueIds: [venue.id]},
        }))}
      />
      <RankingCard
        title={t('cities')}
        onOpen={openConcerts}
        items={stats.topCities.map(city => ({
          ...city,
          detail: city.country,
          filter: {venueIds: city.venueIds},
        }))}
      />
      <RankingCard
        title={t('songs')}
        onOpen={openConcerts}
        items={stats.topSongs.map(song => ({
          ...song,
          name: song.title,
          detail: song.artistName,
          filter: {songTitle: song.title, artistIds: [song.artistId]},
        }))}
      />
      <RankingCard
        title={t('companions')}
        onOpen={openConcerts}
        items={stats.topCompanions.map(companion => ({
          ...companion,
          filter: {companion: companion.name},
        }))}
      />
    </>
  );
}
