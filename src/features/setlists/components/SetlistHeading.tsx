import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ArtistSummary} from '@stublight/domain/concerts/resolvedConcert';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {ListRow} from '../../../components/primitives/ListRow';

export function SetlistHeading({
  artist,
  songCount,
  children,
}: PropsWithChildren<{
  artist: ArtistSummary;
  songCount: number;
}>): ReactElement {
  const {t} = useTranslation('setlists');
  return (
    <ListRow
      title={artist.name}
      subtitle={t('songCount', {count: songCount})}
      leading={<ArtistImage isRound artist={artist} size={40} />}
      trailing={children}
    />
  );
}
