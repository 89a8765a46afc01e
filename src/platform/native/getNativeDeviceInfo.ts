import {Platform} from 'react-native';
import {
  getCountry,
  getCurrencies,
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type {DeviceInfo} from '../DeviceInfo';

function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function getNativeDeviceInfo(): DeviceInfo {
  return {
    deviceName: getDeviceName(),
    locale: getLocales()[0]?.languageTag ?? 'en',
    countryCode: getCountry(),
    currency: getCurrencies()[0] ?? 'USD',
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
  };
}
