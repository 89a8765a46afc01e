import type {ReactElement} from 'react';
import {toUtcDate} from '@stublight/domain/time/localDates';
import {useFormatters} from '../../i18n/useFormatters';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII} from '../../theme/metrics';
import {AppText} from '../primitives/AppText';
import {Touchable} from '../primitives/Touchable';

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
        adjustsFontSizeToFit
        numberOfLines={1}>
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
