import {lightFormat} from 'date-fns/lightFormat';
import {omit} from 'es-toolkit';
import type {ReactElement} from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import {getFirstWeekday} from '@stublight/domain/time/getFirstWeekday';
import {usePlatform} from '../../platform/PlatformContext';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII} from '../../theme/metrics';
import {TYPOGRAPHY} from '../../theme/typography';

interface DayGridProps {
  /** `YYYY-MM` */
  month: string;
  /** `YYYY-MM-DD`, or empty. */
  selectedDate: string;
  maxDate: string;
  onSelect: (date: string) => void;
}

export function DayGrid({
  month,
  selectedDate,
  maxDate,
  onSelect,
}: DayGridProps): ReactElement {
  const styles = useStyles();
  const {countryCode} = usePlatform().deviceInfo;
  const hasSelection = selectedDate.startsWith(month);

  // The picker's `month` prop ignores January, so an unstyled `date` sets the month.
  return (
    <DateTimePicker
      hideHeader
      mode="single"
      date={hasSelection ? selectedDate : `${month}-01`}
      maxDate={maxDate}
      firstDayOfWeek={getFirstWeekday(countryCode)}
      styles={
        hasSelection ? styles : omit(styles, ['selected', 'selected_label'])
      }
      onChange={change =>
        onSelect(lightFormat(change.date as Date, 'yyyy-MM-dd'))
      }
    />
  );
}

// The keys are the date picker's own.
const useStyles = createThemedStyles(colors => ({
  weekday_label: {...TYPOGRAPHY.overline, color: colors.textSubtle},
  day: {borderRadius: RADII.thumbnail},
  day_label: {...TYPOGRAPHY.bodyStrong, color: colors.text},
  today: {borderWidth: 1, borderColor: colors.accent},
  selected: {backgroundColor: colors.accentFill},
  selected_label: {color: colors.onAccentFill},
  disabled: {opacity: 0.35},
}));
