import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Page} from '../../database/queries/pageQueries';
import type {HeardSong, SongQuery} from '../../database/queries/songQueries';
import {Section} from '../layout/Section';
import {ListCard} from '../primitives/ListCard';
import {useAppNavigation} from '../useAppNavigation';
import {HeardSongRow} from './HeardSongRow';

interface HeardSongsSectionProps {
  songs: Page<HeardSong>;
  /** The query of `songs`, for the full list. */
  query: SongQuery;
}

export function HeardSongsSection({
  songs: {items, totalCount},
  query,
}: HeardSongsSectionProps): ReactElement | null {
  const {t} = useTranslation('songs');
  const navigation = useAppNavigation();
  if (totalCount === 0) return null;
  return (
    <Section
      icon="format-list-numbered"
      title={t('mostHeard')}
      action={
        totalCount > items.length
          ? {
              label: t('seeAll', {count: totalCount}),
              onPress: () => navigation.push('Songs', query),
            }
          : undefined
      }>
      <ListCard>
        {items.map(song => (
          <HeardSongRow
            key={song.title}
            song={song}
            artistId={query.artistId}
          />
        ))}
      </ListCard>
    </Section>
  );
}
