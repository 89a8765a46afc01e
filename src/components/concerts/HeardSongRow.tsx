import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {HeardSong} from '../../database/queries/songQueries';
import {ArtistImage} from '../artwork/ArtistImage';
import {AppText} from '../primitives/AppText';
import {ListRow} from '../primitives/ListRow';
import {useAppNavigation} from '../useAppNavigation';

interface HeardSongRowProps {
  song: HeardSong;
  artistId: string;
}

export function HeardSongRow({
  song: {title, concertCount},
  artistId,
}: HeardSongRowProps): ReactElement {
  const {t} = useTranslation('songs');
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={title}
      aria-label={t('heardLabel', {title, count: concertCount})}
      leading={
        <ArtistImage artist={{name: title, family: 'record'}} size={36} />
      }
      trailing={
        <AppText variant="label" color="emphasis">
          {t('multiplier', {concertCount})}
        </AppText>
      }
      onPress={() => navigation.push('Song', {title, artistId})}
    />
  );
}
