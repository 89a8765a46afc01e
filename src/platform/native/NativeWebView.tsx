import type {ReactElement} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebViewProps} from '../WebView';

export function NativeWebView({
  url,
  label,
  onLoad,
  onError,
}: WebViewProps): ReactElement {
  return (
    <WebView
      aria-label={label}
      source={{uri: url}}
      javaScriptEnabled={false}
      onLoad={onLoad}
      onError={onError}
      onHttpError={({nativeEvent}) =>
        nativeEvent.statusCode >= 500 && onError()
      }
      onOpenWindow={({nativeEvent}) => Linking.openURL(nativeEvent.targetUrl)}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: {backgroundColor: 'transparent'},
});
