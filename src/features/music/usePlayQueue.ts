import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../components/feedback/ToastProvider';
import {useAppDispatch, useIsOnline} from '../../store/hooks';
import type {PlayerQueue} from '../../store/playerSlice';
import {playQueue, playQueueFromStart} from './playerThunks';

/** Returns a function that starts a queue or, offline, shows the notice. */
export function usePlayQueue(): (
  queue: PlayerQueue,
  startIndex?: number,
) => void {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  return (queue, startIndex) => {
    if (!isOnline) showToast({message: t('failures.offline')});
    else if (startIndex === undefined) dispatch(playQueueFromStart(queue));
    else dispatch(playQueue(queue, startIndex));
  };
}
