import {useTranslation} from 'react-i18next';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useAppNavigation} from '../../components/useAppNavigation';
import {useDatabaseMutation} from '../../components/useDatabaseMutation';
import {
  findOrCreateArtistId,
  setArtistsDismissed,
} from './recommendationMutations';

interface RecommendationActions {
  openArtist(artist: ArtistInput): void;
  dismissArtist(artist: ArtistInput): void;
  restoreArtists(artistIds: string[]): void;
}

export function useRecommendationActions(): RecommendationActions {
  const {t} = useTranslation(['discover', 'common']);
  const navigation = useAppNavigation();
  const runMutation = useDatabaseMutation();
  const showToast = useShowToast();

  function openArtist(artist: ArtistInput): void {
    runMutation(async (database, nowMs) => {
      const artistId = await findOrCreateArtistId(database, artist, nowMs);
      navigation.push('Artist', {artistId});
    });
  }

  function restoreArtists(artistIds: string[]): void {
    runMutation((database, nowMs) =>
      setArtistsDismissed(database, artistIds, false, nowMs),
    );
  }

  function dismissArtist(artist: ArtistInput): void {
    runMutation(async (database, nowMs) => {
      const artistId = await findOrCreateArtistId(database, artist, nowMs);
      await setArtistsDismissed(database, [artistId], true, nowMs);
      showToast({
        message: t('dismissed', {name: artist.name}),
        action: {
          label: t('common:undo'),
          onPress: () => restoreArtists([artistId]),
        },
      });
    });
  }

  return {openArtist, dismissArtist, restoreArtists};
}
