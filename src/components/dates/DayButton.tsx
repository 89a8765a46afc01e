import type {ReactElement} from 'react';
import {toUtcDate} from '@stublight/domain/time/localDates';
import {useFormatters} from '../../i18n/useFormatters';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII} from '../../theme/metrics';
import {AppText} from '../primitives/AppText';
import {Touchable} from '../primitives/Touchable';

/** Two digits must fit a seventh of a small screen. */
const MAX_FONT_SCALE = 1.6;

interface DayButtonProps {
  /** `YYYY-MM-DD` */
  date: string;
  isToday: boolean;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function DayButton({
  date,
  isToday,
  isSelected,
  ...touchableProps
}: DayButtonProps): ReactElement {
  const styles = useStyles();
  const {formatDate} = useFormatters();
  return (
    <Touchable
      aria-label={formatDate(date, 'spoken')}
      accessibilityState={{selected: isSelected}}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
      {...touchableProps}>
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'onAccentFill' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {toUtcDate(date).getUTCDate()}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
  },
  today: {borderWidth: 1, borderColor: colors.accent},
  selected: {backgroundColor: colors.accentFill},
}));
