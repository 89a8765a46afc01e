import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {ArtistImage} from '../../components/artwork/ArtistImage';
import {SuggestionNotice} from '../../components/forms/SuggestionNotice';
import {IconTile} from '../../components/primitives/IconTile';
import {ListRow} from '../../components/primitives/ListRow';
import {useStableCallback} from '../../components/useStableCallback';
import {selectArtistSuggestions} from '../../database/queries/suggestionQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {useCatalogArtistSearch} from './useCatalogArtistSearch';

const MAX_SUGGESTION_COUNT = 5;

interface ArtistSuggestionsProps {
  /** Trimmed and not empty. */
  text: string;
  onSelect: (artist: ArtistInput) => void;
}

/** Each query returns new objects, so the row compares its props by value. */
const ArtistSuggestionRow = memo(function ArtistSuggestionRow({
  artist,
  onSelect,
}: {
  artist: ArtistInput;
  onSelect: (artist: ArtistInput) => void;
}): ReactElement {
  const {t} = useTranslation('concertForm');
  return (
    <ListRow
      title={artist.name}
      subtitle={artist.id ? t('inDiary') : t('inCatalog')}
      leading={<ArtistImage artist={artist} size={36} isRound />}
      trailing={null}
      onPress={() => onSelect(artist)}
    />
  );
}, isEqual);

/** The user's own artists, the typed text itself, then the catalogue's matches. */
export function ArtistSuggestions({
  text,
  onSelect,
}: ArtistSuggestionsProps): ReactElement {
  const {t} = useTranslation('concertForm');
  const selectArtist = useStableCallback(onSelect);
  const ownArtists = useDatabaseQuery(selectArtistSuggestions, text) ?? [];
  const {artists, notice} = useCatalogArtistSearch(text);
  const catalogArtists = artists
    .filter(
      artist => !ownArtists.some(own => own.catalogId === artist.catalogId),
    )
    .slice(0, MAX_SUGGESTION_COUNT - ownArtists.length);
  const isOwnName = ownArtists.some(
    artist => toNameKey(artist.name) === toNameKey(text),
  );

  function renderArtist(artist: ArtistInput): ReactElement {
    return (
      <ArtistSuggestionRow
        key={artist.id ?? artist.catalogId}
        artist={artist}
        onSelect={selectArtist}
      />
    );
  }

  return (
    <View>
      {ownArtists.map(renderArtist)}
      {!isOwnName && (
        <ListRow
          title={t('addTypedName', {name: text})}
          leading={<IconTile icon="account-plus-outline" size={36} />}
          trailing={null}
          onPress={() => onSelect({name: text})}
        />
      )}
      {catalogArtists.map(renderArtist)}
      <SuggestionNotice message={notice} />
    </View>
  );
}
