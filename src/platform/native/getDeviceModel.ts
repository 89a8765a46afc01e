import {Platform, type PlatformAndroidStatic} from 'react-native';

/** React Native reports the model only on Android. iOS uses `getDeviceModel.ios.ts`. */
export function getDeviceModel(): string {
  return (Platform as PlatformAndroidStatic).constants.Model;
}
