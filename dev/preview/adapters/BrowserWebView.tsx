import {useEffect, useEffectEvent, type ReactElement} from 'react';
import type {WebViewProps} from '../../../src/platform/WebView';

export function BrowserWebView({
  url,
  label,
  onLoad,
  onError,
}: WebViewProps): ReactElement {
  const reportError = useEffectEvent(onError);

  // An iframe reports no failure, so a second request detects it.
  useEffect(() => {
    fetch(url).then(
      response => response.status >= 500 && reportError(),
      () => reportError(),
    );
  }, [url]);

  return (
    <iframe
      title={label}
      src={url}
      onLoad={onLoad}
      style={{flex: 1, border: 0}}
    />
  );
}
