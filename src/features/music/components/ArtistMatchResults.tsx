import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CatalogArtist} from '@stublight/domain/music/catalogSchemas';
import {ArtistImage} from '../../../components/artwork/ArtistImage';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {ErrorState} from '../../../components/feedback/ErrorState';
import {OfflineNotice} from '../../../components/feedback/Notice';
import {ListSkeleton} from '../../../components/feedback/Skeleton';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {RadioIcon} from '../../../components/primitives/RadioIcon';
import {useStableCallback} from '../../../components/useStableCallback';
import {useCatalogArtistSearch} from '../useCatalogArtistSearch';

interface ArtistMatchResultsProps {
  text: string;
  currentCatalogId: string | null;
  onSelect: (artist: CatalogArtist) => void;
}

const ArtistMatchRow = memo(function ArtistMatchRow({
  artist,
  isCurrent,
  onSelect,
}: {
  artist: CatalogArtist;
  isCurrent: boolean;
  onSelect: (artist: CatalogArtist) => void;
}): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isCurrent}
      title={artist.name}
      subtitle={artist.genre ?? undefined}
      leading={<ArtistImage artist={artist} size={52} isRound />}
      trailing={<RadioIcon isSelected={isCurrent} />}
      onPress={() => onSelect(artist)}
    />
  );
}, isEqual);

export function ArtistMatchResults({
  text,
  currentCatalogId,
  onSelect,
}: ArtistMatchResultsProps): ReactElement {
  const {t} = useTranslation('music');
  const selectArtist = useStableCallback(onSelect);
  const {artists, isSearching, notice, retrySearch} =
    useCatalogArtistSearch(text);

  function renderArtist(artist: CatalogArtist): ReactElement {
    return (
      <ArtistMatchRow
        key={artist.catalogId}
        artist={artist}
        isCurrent={artist.catalogId === currentCatalogId}
        onSelect={selectArtist}
      />
    );
  }

  if (notice && retrySearch)
    return <ErrorState message={notice} onRetry={retrySearch} />;
  if (notice) return <OfflineNotice message={notice} />;
  if (artists.length > 0)
    return <ListCard>{artists.map(renderArtist)}</ListCard>;
  if (isSearching) return <ListSkeleton rowCount={3} />;
  const emptyReason = text.trim() === '' ? 'noText' : 'noResults';
  return (
    <EmptyState
      icon="account-search-outline"
      tone="neutral"
      title={t(`match.${emptyReason}.title`)}
      message={t(`match.${emptyReason}.message`)}
    />
  );
}
