import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {Section} from '../../components/layout/Section';
import {musicApi} from '../music/musicApi';
import {useMusicAvailability} from '../music/useMusicAvailability';
import {ArtistTile} from './components/ArtistTile';
import {CardStrip} from './components/CardStrip';

/** Free for every account, since Apple Music's terms forbid charging for its data. */
export function SimilarArtistsSection({
  artist: {catalogId},
}: {
  artist: ArtistSummary;
}): ReactElement | null {
  const {t} = useTranslation('discover');
  const isAvailable = useMusicAvailability() === 'available';
  const {currentData: artists = []} = musicApi.useGetSimilarArtistsQuery(
    isAvailable && catalogId ? catalogId : skipToken,
  );
  if (artists.length === 0) return null;
  return (
    <Section icon="account-music-outline" title={t('similarArtists')}>
      <CardStrip
        data={artists}
        renderItem={({item}) => <ArtistTile artist={item} />}
      />
    </Section>
  );
}
