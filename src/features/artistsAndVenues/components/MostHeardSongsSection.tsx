import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '../../../components/layout/Section';
import {AppText} from '../../../components/primitives/AppText';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {useAppNavigation} from '../../../components/useAppNavigation';
import {buildAttendanceFilter} from '../../../database/queries/buildEntityFilter';
import type {HeardSong} from '../queries/selectArtistDetails';

interface MostHeardSongsSectionProps {
  artistId: string;
  songs: HeardSong[];
}

export function MostHeardSongsSection({
  artistId,
  songs,
}: MostHeardSongsSectionProps): ReactElement | null {
  const {t} = useTranslation(['artists', 'search']);
  const navigation = useAppNavigation();

  function openConcerts(songTitle: string): void {
    navigation.push('Search', {
      filter: {...buildAttendanceFilter('artists', artistId), songTitle},
      filterLabel: t('search:chip.quoted', {text: songTitle}),
    });
  }

  if (songs.length === 0) return null;
  return (
    <Section icon="format-list-numbered" title={t('songs.title')}>
      <ListCard>
        {songs.map(({title, concertCount}, index) => (
          <ListRow
            key={title}
            title={title}
            aria-label={t('songs.heard', {title, count: concertCount})}
            leading={
              <AppText variant="monoSmall" color="textSubtle">
                {String(index + 1).padStart(2, '0')}
              </AppText>
            }
            trailing={
              <AppText variant="label" color="emphasis">
                {t('songs.multiplier', {concertCount})}
              </AppText>
            }
            onPress={() => openConcerts(title)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
