import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../../components/feedback/ToastProvider';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {fetchLineupSongs, type LineupArtist} from '../fetchLineupSongs';
import {playQueueFromStart} from '../playerThunks';
import {useMusicAvailability} from '../useMusicAvailability';
import {PlayPauseButton} from './PlayerButtons';
import {
  TransportButton,
  type TransportButtonAppearance,
} from './TransportButton';

const APPEARANCE: TransportButtonAppearance = {variant: 'square', size: 52};

interface PlayLineupButtonProps {
  /** Names the lineup in the notice that it has no songs. */
  title: string;
  artists: LineupArtist[];
}

/** Queues the top songs of `artists`, then pauses and resumes that queue. */
export function PlayLineupButton({
  title,
  artists,
}: PlayLineupButtonProps): ReactElement | null {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const availability = useMusicAvailability();
  const [isLoading, setIsLoading] = useState(false);
  const queueId = artists.map(artist => artist.id).join();
  const isQueueActive = useAppSelector(
    ({player}) => player.queue?.id === queueId && player.status !== 'stopped',
  );

  async function playLineup(): Promise<void> {
    if (availability === 'offline')
      return showToast({message: t('failures.offline')});
    setIsLoading(true);
    try {
      const {songs} = await dispatch(fetchLineupSongs(artists));
      if (songs.length === 0) showToast({message: t('noSongs', {title})});
      else dispatch(playQueueFromStart({id: queueId, songs}));
    } catch (error) {
      showToast({message: getErrorMessage(error, 'music')});
    }
    setIsLoading(false);
  }

  if (availability === 'notConfigured') return null;
  if (isQueueActive) return <PlayPauseButton {...APPEARANCE} />;
  return (
    <TransportButton
      {...APPEARANCE}
      icon="play"
      label={t('playLineup')}
      isLoading={isLoading}
      onPress={playLineup}
    />
  );
}
