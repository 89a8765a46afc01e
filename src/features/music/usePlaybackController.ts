import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../components/feedback/useAnnouncement';
import {usePlatform} from '../../platform/PlatformContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {closePlayer, handlePlaybackEvent} from './playerThunks';

/** Feeds the audio player's events to the store, and closes the player when the account changes. */
export function usePlaybackController(): void {
  const {t} = useTranslation('player');
  const {audioPlayer} = usePlatform();
  const dispatch = useAppDispatch();
  const accountId = useAppSelector(state => state.session.account?.id);
  const failure = useAppSelector(state => state.player.failure);
  useAnnouncement(failure ? t(`failures.${failure}`) : undefined);

  useEffect(() => {
    if (accountId === undefined) return;
    audioPlayer.setListener(event => dispatch(handlePlaybackEvent(event)));
    return () => {
      audioPlayer.setListener(null);
      dispatch(closePlayer());
    };
  }, [audioPlayer, dispatch, accountId]);
}
