import {View} from 'react-native';

export function FakePdfView({label}) {
  return <View aria-label={label} />;
}
