import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, ScrollView, StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {ForecastHour} from '@stublight/domain/weather/forecastSchemas';
import {findForecastHour} from '@stublight/domain/weather/forecastWindow';
import {getForeignTimezoneLabel} from '../../../components/concerts/getForeignTimezoneLabel';
import {Notice} from '../../../components/feedback/Notice';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {AppText} from '../../../components/primitives/AppText';
import {Card} from '../../../components/primitives/Card';
import {Touchable} from '../../../components/primitives/Touchable';
import {MIN_TOUCH_SIZE} from '../../../theme/metrics';
import {ForecastSummary} from './ForecastSummary';
import {HourColumn} from './HourColumn';

/** Open-Meteo's licence, CC BY 4.0, requires this link beside each forecast. */
export const ATTRIBUTION_URL = 'https://open-meteo.com/';

interface ForecastCardProps {
  concert: ResolvedConcert;
  hours: ForecastHour[];
}

export function ForecastCard({
  concert,
  hours,
}: ForecastCardProps): ReactElement {
  const {t} = useTranslation('weather');
  const isNarrow = useIsNarrowLayout();
  const startHour = findForecastHour(hours, concert.startAt);
  if (startHour === undefined)
    return <Notice tone="neutral" message={t('empty')} />;

  const hasStartTime = concert.datePrecision === 'time';
  return (
    <Card style={styles.card}>
      <ForecastSummary
        hour={startHour}
        label={hasStartTime ? t('atShowTime') : t('inTheEvening')}
      />
      <Divider />
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.hours, isNarrow && styles.spacedHours]}>
        {hours.map(hour => (
          <HourColumn
            key={hour.startAt}
            hour={hour}
            timezone={concert.timezone}
            isHighlighted={hasStartTime && hour === startHour}
          />
        ))}
      </ScrollView>
      <Divider />
      <View style={styles.footer}>
        <Touchable
          role="link"
          onPress={() => Linking.openURL(ATTRIBUTION_URL)}
          style={styles.attribution}>
          <AppText variant="caption" color="accentText">
            {t('attribution')}
          </AppText>
        </Touchable>
        <AppText variant="caption" color="textSubtle">
          {getForeignTimezoneLabel(concert)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  hours: {flexGrow: 1, padding: 8},
  spacedHours: {gap: 8},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 16,
  },
  attribution: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: 8,
  },
});
