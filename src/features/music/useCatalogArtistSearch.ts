import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {
  catalogNameSchema,
  type CatalogArtist,
} from '@stublight/domain/music/catalogSchemas';
import {useDebouncedValue} from '../../components/useDebouncedValue';
import {getErrorMessage} from '../../i18n/getErrorMessage';
import {musicApi} from './musicApi';
import {useMusicAvailability} from './useMusicAvailability';

const DEBOUNCE_MS = 250;

interface CatalogArtistSearch {
  /** Holds the previous results while a search is under way. */
  artists: CatalogArtist[];
  isSearching: boolean;
  /** User text for an offline or failed search. */
  notice?: string;
  /** Set after a failed search. */
  retrySearch?: () => void;
}

const IDLE_SEARCH: CatalogArtistSearch = {artists: [], isSearching: false};

export function useCatalogArtistSearch(text: string): CatalogArtistSearch {
  const {t} = useTranslation('music');
  const availability = useMusicAvailability();
  const term = catalogNameSchema.safeParse(text).data;
  const debouncedTerm = useDebouncedValue(term, DEBOUNCE_MS);
  const {data, error, isFetching, refetch} =
    musicApi.useSearchCatalogArtistsQuery(
      availability === 'available' && debouncedTerm ? debouncedTerm : skipToken,
    );

  if (term === undefined || availability === 'notConfigured')
    return IDLE_SEARCH;
  if (availability === 'offline')
    return {...IDLE_SEARCH, notice: t('search.offline')};
  if (error && !isFetching)
    return {
      ...IDLE_SEARCH,
      notice: getErrorMessage(error, 'music'),
      retrySearch: refetch,
    };
  return {
    artists: data ?? [],
    isSearching: isFetching || term !== debouncedTerm,
  };
}
