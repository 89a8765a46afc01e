import {View} from 'react-native';

export function FakeWebView({label}) {
  return <View aria-label={label} />;
}
