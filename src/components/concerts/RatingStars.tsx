import {range} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Path, Svg} from 'react-native-svg';
import {buildStarPath} from '@stublight/domain/artwork/pathData';
import {MAX_RATING} from '@stublight/domain/limits';
import {usePlatform} from '../../platform/PlatformContext';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {Touchable} from '../primitives/Touchable';

const STAR_VALUES = range(1, MAX_RATING + 1);
const STAR_BOX_SIZE = 24;
const STAR_PATHS = STAR_VALUES.map(value =>
  buildStarPath([(value - 0.5) * STAR_BOX_SIZE, 13], 5, 10, 4.6),
);

interface StarRowProps {
  starCount?: number;
  filledCount: number;
  size: number;
  inkColor?: string;
}

/** Decorative: its parent carries the label. */
export const StarRow = memo(function StarRow({
  starCount = MAX_RATING,
  filledCount,
  size,
  inkColor,
}: StarRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg
      aria-hidden
      width={starCount * size}
      height={size}
      viewBox={`0 0 ${starCount * STAR_BOX_SIZE} ${STAR_BOX_SIZE}`}
      strokeWidth={1.5}
      strokeLinejoin="round">
      {filledCount > 0 && (
        <Path
          d={STAR_PATHS.slice(0, filledCount).join('')}
          fill={inkColor ?? colors.emphasisFill}
          stroke={inkColor ?? colors.emphasisOutline}
        />
      )}
      {filledCount < starCount && (
        <Path
          d={STAR_PATHS.slice(filledCount, starCount).join('')}
          fill="none"
          stroke={inkColor ?? colors.textSubtle}
        />
      )}
    </Svg>
  );
});

interface RatingStarsProps {
  rating: number;
  size?: number;
  /** Replaces gold, for stars that are printed on a stub. */
  inkColor?: string;
}

export function RatingStars({
  rating,
  size = 14,
  inkColor,
}: RatingStarsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View role="img" aria-label={t('stars', {count: rating})}>
      <StarRow filledCount={rating} size={size} inkColor={inkColor} />
    </View>
  );
}

/** Pressing the current rating again clears it. */
export function RatingInput({
  rating,
  size = 32,
  onChange,
}: {
  rating: number;
  size?: number;
  onChange: (rating: number) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {haptics} = usePlatform();

  function selectRating(value: number): void {
    haptics.playSelection();
    onChange(value === rating ? 0 : value);
  }

  return (
    <View role="radiogroup" aria-label={t('rating')} style={styles.input}>
      {STAR_VALUES.map(value => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === rating}
          aria-label={t('stars', {count: value})}
          onPress={() => selectRating(value)}
          style={styles.touchTarget}>
          <StarRow
            starCount={1}
            filledCount={value <= rating ? 1 : 0}
            size={size}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the first glyph, not its touch target, with the text above.
  input: {flexDirection: 'row', marginHorizontal: -8},
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
