import Slider from '@react-native-community/slider';
import {clamp} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/primitives/AppText';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  selectIsSongLoaded,
  selectProgressFraction,
} from '../../../store/playerSlice';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {useTheme} from '../../../theme/ThemeContext';
import {formatPlaybackTime} from '../formatPlaybackTime';
import {seekToPosition} from '../playerThunks';

const SCREEN_READER_STEP_MS = 5_000;

export function SeekBar(): ReactElement {
  const {t} = useTranslation('player');
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const progressFraction = useAppSelector(selectProgressFraction);
  const durationMs = useAppSelector(state => state.player.durationMs);
  const isSongLoaded = useAppSelector(selectIsSongLoaded);
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const fraction = dragFraction ?? progressFraction;
  const positionMs = Math.round(fraction * durationMs);
  const position = formatPlaybackTime(positionMs);
  const duration = formatPlaybackTime(durationMs);

  async function seekTo(targetMs: number): Promise<void> {
    if (isSongLoaded)
      await dispatch(seekToPosition(clamp(targetMs, 0, durationMs)));
    setDragFraction(null);
  }

  // The native slider reports no completion for a screen reader's adjustment, so its parent takes that role.
  return (
    <View
      accessible
      role="slider"
      aria-label={t('position')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={t('positionValue', {position, duration})}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        seekTo(
          positionMs +
            (actionName === 'increment' ? 1 : -1) * SCREEN_READER_STEP_MS,
        )
      }>
      <View aria-hidden>
        <Slider
          value={fraction}
          disabled={!isSongLoaded}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.text}
          onSlidingStart={setDragFraction}
          onValueChange={value =>
            setDragFraction(current => (current === null ? null : value))
          }
          onSlidingComplete={value => seekTo(value * durationMs)}
          style={styles.slider}
        />
        <View style={styles.times}>
          <AppText variant="monoSmall" color="textSubtle">
            {position}
          </AppText>
          <AppText variant="monoSmall" color="textSubtle">
            {duration}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_SIZE},
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -8,
    pointerEvents: 'none',
  },
});
