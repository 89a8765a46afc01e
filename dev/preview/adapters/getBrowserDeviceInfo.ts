import {
  getCountry,
  getCurrencies,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type {DeviceInfo} from '../../../src/platform/DeviceInfo';

export function getBrowserDeviceInfo(): DeviceInfo {
  return {
    deviceName: 'Browser preview',
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    countryCode: getCountry(),
    currency: getCurrencies()[0] ?? 'USD',
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
  };
}
