import {range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_RATING} from '@stublight/domain/limits';
import {usePlatform} from '../../platform/PlatformContext';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {Icon} from '../primitives/Icon';
import {Touchable} from '../primitives/Touchable';

const STAR_VALUES = range(1, MAX_RATING + 1);

export function RatingStars({
  rating,
  size = 14,
}: {
  rating: number;
  size?: number;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('stars', {count: rating})}
      style={styles.stars}>
      {STAR_VALUES.map(value => (
        <Icon
          key={value}
          name={value <= rating ? 'star' : 'star-outline'}
          size={size}
          color="emphasis"
        />
      ))}
    </View>
  );
}

/** Pressing the current rating again clears it. */
export function RatingInput({
  rating,
  onChange,
}: {
  rating: number;
  onChange: (rating: number) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {haptics} = usePlatform();

  function selectRating(value: number): void {
    haptics.playSelection();
    onChange(value === rating ? 0 : value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('rating')}
      style={[styles.stars, styles.input]}>
      {STAR_VALUES.map(value => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === rating}
          aria-label={t('stars', {count: value})}
          onPress={() => selectRating(value)}
          style={styles.touchTarget}>
          <Icon
            name={value <= rating ? 'star' : 'star-outline'}
            size={32}
            color={value <= rating ? 'emphasis' : 'textSubtle'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {flexDirection: 'row'},
  // Aligns the first glyph, not its touch target, with the text above.
  input: {marginHorizontal: -8},
  touchTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
