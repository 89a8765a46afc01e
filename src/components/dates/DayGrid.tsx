import {daysInWeek} from 'date-fns/constants';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {startOfWeek} from 'date-fns/startOfWeek';
import {chunk, range} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getFirstWeekday} from '@stublight/domain/time/getFirstWeekday';
import {addLocalDays} from '@stublight/domain/time/localDates';
import {useFormatters} from '../../i18n/useFormatters';
import {usePlatform} from '../../platform/PlatformContext';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';
import {AppText} from '../primitives/AppText';
import {DayButton} from './DayButton';

/** Every month gets the most weeks that one can span, so that the sheet keeps its height. */
const WEEK_COUNT = 6;

interface DayGridProps {
  /** `YYYY-MM` */
  month: string;
  /** `YYYY-MM-DD`, or empty. */
  selectedDate: string;
  today: string;
  maxDate: string;
  onSelect: (date: string) => void;
}

function listGridDates(month: string, weekStartsOn: 0 | 1): string[] {
  const firstDate = lightFormat(
    startOfWeek(parseISO(month), {weekStartsOn}),
    'yyyy-MM-dd',
  );
  return range(WEEK_COUNT * daysInWeek).map(offset =>
    addLocalDays(firstDate, offset),
  );
}

export function DayGrid({
  month,
  selectedDate,
  today,
  maxDate,
  onSelect,
}: DayGridProps): ReactElement {
  const {formatDate} = useFormatters();
  const {countryCode} = usePlatform().deviceInfo;
  const weekdayStyle = useIsNarrowLayout() ? 'narrowWeekday' : 'shortWeekday';
  const dates = listGridDates(month, getFirstWeekday(countryCode));

  return (
    <View>
      <View aria-hidden style={styles.weekdays}>
        {dates.slice(0, daysInWeek).map(date => (
          <AppText
            key={date}
            variant="overline"
            color="textSubtle"
            align="center"
            style={styles.cell}>
            {formatDate(date, weekdayStyle)}
          </AppText>
        ))}
      </View>
      {chunk(dates, daysInWeek).map(weekDates => (
        <View key={weekDates[0]} style={styles.week}>
          {weekDates.map(date => (
            <View key={date} style={styles.cell}>
              {date.startsWith(month) && (
                <DayButton
                  date={date}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  disabled={date > maxDate}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: {flexDirection: 'row', paddingVertical: 6},
  week: {flexDirection: 'row', minHeight: 46},
  cell: {flex: 1},
});
