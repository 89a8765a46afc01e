import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ConcertSchedule} from '@stublight/domain/concerts/concertSchedule';
import {
  getCountdownParts,
  type CountdownParts,
} from '@stublight/domain/concerts/countdown';
import {countDaysUntil} from '../../../components/concerts/formatTimeUntil';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {useCurrentMinute} from '../../../components/useCurrentMinute';

function CountdownPart({
  unit,
  count,
}: {
  unit: keyof CountdownParts;
  count: number;
}): ReactElement {
  const {t} = useTranslation('home');
  return (
    <View>
      <AppText variant="monoLarge">{String(count).padStart(2, '0')}</AppText>
      <AppText variant="overline" color="textSubtle">
        {t(`countdown.${unit}`, {count})}
      </AppText>
    </View>
  );
}

/** Counts only days when the start time is unknown. */
export function Countdown({concert}: {concert: ConcertSchedule}): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const nowMs = useCurrentMinute();
  const hasStartTime = concert.datePrecision === 'time';
  const {days, hours, minutes} = getCountdownParts(concert.startAt, nowMs);
  const dayCount = hasStartTime ? days : countDaysUntil(concert, nowMs);

  return (
    <View
      accessible
      role="timer"
      style={[styles.countdown, isNarrow && styles.narrow]}>
      <CountdownPart unit="days" count={dayCount} />
      {hasStartTime && <CountdownPart unit="hours" count={hours} />}
      {hasStartTime && <CountdownPart unit="minutes" count={minutes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {flexDirection: 'row', gap: 22},
  narrow: {gap: 10},
});
