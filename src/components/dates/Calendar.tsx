import {addMonths} from 'date-fns/addMonths';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  getMaxConcertDate,
  MIN_CONCERT_DATE,
} from '@stublight/domain/concerts/concertSchedule';
import {useFormatters} from '../../i18n/useFormatters';
import {useHasLargeText} from '../layout/useHasLargeText';
import {Chip} from '../primitives/Chip';
import {IconButton} from '../primitives/IconButton';
import {DayGrid} from './DayGrid';
import {PartialDatePicker} from './PartialDatePicker';

interface CalendarProps {
  /** `YYYY-MM-DD`, or empty. */
  date: string;
  today: string;
  onSelect: (date: string) => void;
}

/** One month's days. The month's name opens a picker of decades, years and months. */
export function Calendar({date, today, onSelect}: CalendarProps): ReactElement {
  const {t} = useTranslation('common', {keyPrefix: 'dates'});
  const {formatDate} = useFormatters();
  const hasLargeText = useHasLargeText();
  const [month, setMonth] = useState(
    (date || today).slice(0, 'YYYY-MM'.length),
  );
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const maxDate = getMaxConcertDate(today);
  const monthName = formatDate(`${month}-01`, 'monthYear');

  function showMonth(nextMonth: string): void {
    setMonth(nextMonth);
    setIsPickingMonth(false);
  }

  function stepMonth(offset: number): void {
    showMonth(lightFormat(addMonths(parseISO(month), offset), 'yyyy-MM'));
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('previousMonth')}
          disabled={MIN_CONCERT_DATE.startsWith(month)}
          onPress={() => stepMonth(-1)}
        />
        <Chip
          isSelected
          label={
            hasLargeText
              ? formatDate(`${month}-01`, 'shortMonthYear')
              : monthName
          }
          trailingIcon={isPickingMonth ? 'chevron-up' : 'chevron-down'}
          aria-label={t('changeMonth', {monthName})}
          aria-expanded={isPickingMonth}
          onPress={() => setIsPickingMonth(!isPickingMonth)}
          style={styles.monthButton}
        />
        <IconButton
          icon="chevron-right"
          label={t('nextMonth')}
          disabled={maxDate.startsWith(month)}
          onPress={() => stepMonth(1)}
        />
      </View>
      {isPickingMonth ? (
        <PartialDatePicker
          precision="month"
          date={month}
          maxDate={maxDate}
          onSelect={showMonth}
        />
      ) : (
        <DayGrid
          month={month}
          selectedDate={date}
          today={today}
          maxDate={maxDate}
          onSelect={onSelect}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {gap: 12},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  monthButton: {flexShrink: 1},
});
