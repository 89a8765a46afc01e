import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectNextIndex} from '../../../store/playerSlice';
import {playNextSong, playPreviousSong, togglePlayback} from '../playerThunks';
import {
  TransportButton,
  type TransportButtonAppearance,
} from './TransportButton';

export function PlayPauseButton(
  appearance: TransportButtonAppearance,
): ReactElement {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.player.status);
  const action = status === 'playing' ? 'pause' : 'play';
  return (
    <TransportButton
      {...appearance}
      icon={action}
      label={t(action)}
      isLoading={status === 'loading'}
      onPress={() => dispatch(togglePlayback())}
    />
  );
}

export function PreviousButton(
  appearance: TransportButtonAppearance,
): ReactElement {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  return (
    <TransportButton
      {...appearance}
      icon="skip-previous"
      label={t('previous')}
      onPress={() => dispatch(playPreviousSong())}
    />
  );
}

export function NextButton(
  appearance: TransportButtonAppearance,
): ReactElement {
  const {t} = useTranslation('player');
  const dispatch = useAppDispatch();
  const nextIndex = useAppSelector(selectNextIndex);
  return (
    <TransportButton
      {...appearance}
      icon="skip-next"
      label={t('next')}
      isDisabled={nextIndex === null}
      onPress={() => dispatch(playNextSong())}
    />
  );
}
