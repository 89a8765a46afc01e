import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {toWallClock} from '@stublight/domain/time/timezones';
import type {ForecastHour} from '@stublight/domain/weather/forecastSchemas';
import {convertTemperature} from '@stublight/domain/weather/weatherUnits';
import {AppText} from '../../../components/primitives/AppText';
import {Icon} from '../../../components/primitives/Icon';
import {useFormatters} from '../../../i18n/useFormatters';
import {useUnits} from '../../../store/hooks';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {RADII} from '../../../theme/metrics';
import {WeatherIcon} from './WeatherIcon';

const LIKELY_PRECIPITATION_PERCENT = 50;

interface HourColumnProps {
  hour: ForecastHour;
  timezone: string;
  isHighlighted: boolean;
}

export function HourColumn({
  hour,
  timezone,
  isHighlighted,
}: HourColumnProps): ReactElement {
  const {t} = useTranslation('weather');
  const styles = useStyles();
  const {formatHour, formatTime} = useFormatters();
  const units = useUnits();
  const {localTime} = toWallClock(hour.startAt, timezone);
  // Forecast hours are UTC hours, which some timezones split.
  const isWholeHour = localTime.endsWith(':00');
  const temperature = t('degrees', {
    degrees: convertTemperature(hour.temperatureCelsius, units),
  });
  const percent = hour.precipitationPercent;
  const precipitationColor =
    (percent ?? 0) >= LIKELY_PRECIPITATION_PERCENT
      ? 'accentText'
      : 'textSubtle';
  const description = compact([
    formatTime(localTime),
    t(`conditions.${hour.condition}`),
    temperature,
    percent !== null && t('precipitationChance', {percent}),
  ]);

  return (
    <View
      accessible
      role="group"
      aria-label={description.join(', ')}
      style={[styles.column, isHighlighted && styles.highlighted]}>
      <AppText
        variant="monoSmall"
        color={isHighlighted ? 'accentText' : 'textSubtle'}>
        {isWholeHour ? formatHour(localTime) : formatTime(localTime)}
      </AppText>
      <WeatherIcon hour={hour} size={24} />
      <AppText variant="cardTitle">{temperature}</AppText>
      {percent !== null && (
        <View style={styles.precipitation}>
          <Icon name="water" size={12} color={precipitationColor} />
          <AppText variant="caption" color={precipitationColor}>
            {t('percent', {percent})}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {
    flexGrow: 1,
    minWidth: 54,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 5,
    paddingVertical: 10,
    borderRadius: RADII.thumbnail,
  },
  highlighted: {backgroundColor: colors.accentTint},
  precipitation: {flexDirection: 'row', alignItems: 'center'},
}));
