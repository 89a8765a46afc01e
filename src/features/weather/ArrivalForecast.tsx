import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {getDoorsAt} from '@stublight/domain/concerts/concertDay';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {findForecastHour} from '@stublight/domain/weather/forecastWindow';
import {convertTemperature} from '@stublight/domain/weather/weatherUnits';
import {AppText} from '../../components/primitives/AppText';
import {Touchable} from '../../components/primitives/Touchable';
import {useUnits} from '../../store/hooks';
import {ATTRIBUTION_URL} from './components/ForecastCard';
import {WeatherIcon} from './components/WeatherIcon';
import {useConcertForecast} from './useConcertForecast';

/** The weather when the doors open, or else at the start. It shows nothing without a forecast. */
export function ArrivalForecast({
  concert,
}: {
  concert: ResolvedConcert;
}): ReactElement | null {
  const {t} = useTranslation('weather');
  const units = useUnits();
  const {hours = []} = useConcertForecast(concert);
  const doorsAt = getDoorsAt(concert);
  const doorsHour =
    doorsAt === null ? undefined : findForecastHour(hours, doorsAt);
  const hour = doorsHour ?? findForecastHour(hours, concert.startAt);
  if (hour === undefined) return null;

  const temperature = t(`temperature.${units}`, {
    degrees: convertTemperature(hour.temperatureCelsius, units),
  });
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(ATTRIBUTION_URL)}
      style={styles.forecast}>
      <WeatherIcon hour={hour} size={30} />
      <View style={styles.text}>
        <AppText variant="label">
          {doorsHour ? t('atDoors', {temperature}) : temperature}
        </AppText>
        <AppText variant="caption" color="textSubtle">
          {t(`conditions.${hour.condition}`)}
        </AppText>
        <AppText variant="caption" color="accentText" style={styles.provider}>
          {t('provider')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  forecast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
  },
  text: {flexShrink: 1},
  provider: {fontSize: 11, lineHeight: 14},
});
