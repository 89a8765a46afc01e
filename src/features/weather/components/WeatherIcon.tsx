import type {ReactElement} from 'react';
import type {
  ForecastHour,
  WeatherCondition,
} from '@stublight/domain/weather/forecastSchemas';
import {Icon, type IconName} from '../../../components/primitives/Icon';
import type {ColorName} from '../../../theme/colors';

const ICONS: Record<
  WeatherCondition,
  {name: IconName; nightName?: IconName; color: ColorName}
> = {
  clear: {name: 'weather-sunny', nightName: 'weather-night', color: 'emphasis'},
  partlyCloudy: {
    name: 'weather-partly-cloudy',
    nightName: 'weather-night-partly-cloudy',
    color: 'text',
  },
  overcast: {name: 'weather-cloudy', color: 'text'},
  fog: {name: 'weather-fog', color: 'textSubtle'},
  drizzle: {name: 'weather-rainy', color: 'accentText'},
  rain: {name: 'weather-pouring', color: 'accentText'},
  freezingRain: {name: 'weather-snowy-rainy', color: 'accentText'},
  showers: {
    name: 'weather-partly-rainy',
    nightName: 'weather-rainy',
    color: 'accentText',
  },
  snow: {name: 'weather-snowy', color: 'text'},
  thunderstorm: {name: 'weather-lightning-rainy', color: 'warning'},
  hail: {name: 'weather-hail', color: 'warning'},
  unknown: {name: 'thermometer', color: 'textSubtle'},
};

export function WeatherIcon({
  hour,
  size,
}: {
  hour: ForecastHour;
  size: number;
}): ReactElement {
  const {name, nightName = name, color} = ICONS[hour.condition];
  return (
    <Icon name={hour.isDaylight ? name : nightName} size={size} color={color} />
  );
}
