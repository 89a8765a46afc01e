import {
  getCountry,
  getCurrencies,
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type {DeviceInfo} from '../DeviceInfo';
import {getDeviceModel} from './getDeviceModel';

export function getNativeDeviceInfo(): DeviceInfo {
  return {
    deviceName: getDeviceModel(),
    locale: getLocales()[0]?.languageTag ?? 'en',
    countryCode: getCountry(),
    currency: getCurrencies()[0] ?? 'USD',
    usesMetricSystem: usesMetricSystem(),
    uses24HourClock: uses24HourClock(),
  };
}
