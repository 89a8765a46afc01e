import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import DateTimePicker, {
  type CalendarComponents,
} from 'react-native-ui-datepicker';
import {usePlatform} from '../../platform/PlatformContext';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {TYPOGRAPHY} from '../../theme/typography';
import {Icon} from '../primitives/Icon';
import {
  getMaxConcertDate,
  MIN_CONCERT_DATE,
} from '@stublight/domain/concerts/concertSchedule';
import {getFirstWeekday} from '@stublight/domain/time/getFirstWeekday';

const COMPONENTS: CalendarComponents = {
  IconPrev: <Icon name="chevron-left" size={24} />,
  IconNext: <Icon name="chevron-right" size={24} />,
};

interface CalendarProps {
  /** `YYYY-MM-DD`, or empty. */
  date: string;
  today: string;
  onSelect: (date: string) => void;
}

export function Calendar({date, today, onSelect}: CalendarProps): ReactElement {
  const styles = useStyles();
  const {countryCode} = usePlatform().deviceInfo;
  return (
    <DateTimePicker
      mode="single"
      date={date === '' ? undefined : parseISO(date)}
      minDate={parseISO(MIN_CONCERT_DATE)}
      maxDate={parseISO(getMaxConcertDate(today))}
      firstDayOfWeek={getFirstWeekday(countryCode)}
      monthsFormat="short"
      monthCaptionFormat="short"
      components={COMPONENTS}
      styles={styles}
      onChange={change =>
        onSelect(lightFormat(change.date as Date, 'yyyy-MM-dd'))
      }
    />
  );
}

// The keys are the date picker's own.
const useStyles = createThemedStyles(colors => {
  const label = {...TYPOGRAPHY.bodyStrong, color: colors.text};
  const selectedLabel = {color: colors.onAccentFill};
  const selected = {backgroundColor: colors.accentFill};
  const cell = {
    borderRadius: RADII.thumbnail,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  };
  const headerButton = {
    ...cell,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    alignItems: 'center',
    borderRadius: RADII.round,
  } as const;
  const selector = {...headerButton, paddingHorizontal: 16};
  const selectorLabel = {...TYPOGRAPHY.cardTitle, color: colors.accentText};
  return {
    header: {marginBottom: 8},
    button_prev: headerButton,
    button_next: headerButton,
    month_selector: selector,
    month_selector_label: selectorLabel,
    year_selector: selector,
    year_selector_label: selectorLabel,
    weekday_label: {...TYPOGRAPHY.overline, color: colors.textSubtle},
    day: {borderRadius: RADII.thumbnail},
    day_label: label,
    today: {borderWidth: 1, borderColor: colors.accent},
    selected,
    selected_label: selectedLabel,
    disabled: {opacity: 0.35},
    month: cell,
    month_label: label,
    selected_month: selected,
    selected_month_label: selectedLabel,
    year: cell,
    year_label: label,
    selected_year: selected,
    selected_year_label: selectedLabel,
  };
});
