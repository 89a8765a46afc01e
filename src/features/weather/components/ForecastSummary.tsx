import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ForecastHour} from '@stublight/domain/weather/forecastSchemas';
import {
  convertTemperature,
  convertDistance,
} from '@stublight/domain/weather/weatherUnits';
import {AppText} from '../../../components/primitives/AppText';
import {useUnits} from '../../../store/hooks';
import {WeatherIcon} from './WeatherIcon';

interface ForecastSummaryProps {
  hour: ForecastHour;
  label: string;
}

export function ForecastSummary({
  hour,
  label,
}: ForecastSummaryProps): ReactElement {
  const {t} = useTranslation('weather');
  const units = useUnits();
  const {temperatureCelsius, apparentTemperatureCelsius, windSpeedKph} = hour;
  const details = compact([
    apparentTemperatureCelsius !== null &&
      t('feelsLike', {
        degrees: convertTemperature(apparentTemperatureCelsius, units),
      }),
    windSpeedKph !== null &&
      t(`wind.${units}`, {speed: convertDistance(windSpeedKph, units)}),
  ]);

  return (
    <View accessible style={styles.summary}>
      <View style={styles.text}>
        <AppText variant="overline" color="textSubtle">
          {label}
        </AppText>
        <AppText variant="subheading">
          {t(`summary.${units}`, {
            degrees: convertTemperature(temperatureCelsius, units),
            condition: t(`conditions.${hour.condition}`),
          })}
        </AppText>
        <AppText variant="caption" color="textSubtle">
          {details.join(' · ')}
        </AppText>
      </View>
      <WeatherIcon hour={hour} size={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16},
  text: {flex: 1, gap: 3},
});
