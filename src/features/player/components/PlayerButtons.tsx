import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectNextIndex} from '../../../store/playerSlice';
import {playNextSong, playPreviousSong, togglePlayback} from '../playerThunks';
import {TransportButton, type TransportButtonLook} from './TransportButton';

export function PlayPauseButton(look: TransportButtonLook): ReactElement {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.player.status);
  const action = status === 'playing' ? 'pause' : 'play';
  return (
    <TransportButton
      {...look}
      icon={action}
      label={t(action)}
      isLoading={status === 'loading'}
      onPress={() => dispatch(togglePlayback())}
    />
  );
}

export function PreviousButton(look: TransportButtonLook): ReactElement {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  return (
    <TransportButton
      {...look}
      icon="skip-previous"
      label={t('previous')}
      onPress={() => dispatch(playPreviousSong())}
    />
  );
}

export function NextButton(look: TransportButtonLook): ReactElement {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  const nextIndex = useAppSelector(selectNextIndex);
  return (
    <TransportButton
      {...look}
      icon="skip-next"
      label={t('next')}
      isDisabled={nextIndex === null}
      onPress={() => dispatch(playNextSong())}
    />
  );
}
