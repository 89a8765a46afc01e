import {getModel} from 'react-native-device-info';

export function getDeviceModel(): string {
  return getModel();
}
