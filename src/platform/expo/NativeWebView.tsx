import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../web-view';

// The URL of a page that is loaded from a string.
const PAGE_URL = 'about:blank';

export function NativeWebView<AppMessage, PageMessage>({
  ref,
  html,
  accessibilityLabel,
  onMessage,
}: WebViewProps<AppMessage, PageMessage>): ReactNode {
  const webViewRef = useRef<WebView<unknown>>(null);
  // A WebView whose process was killed stays blank, so a new key replaces it.
  const [restartCount, setRestartCount] = useState(0);
  const restartPage = (): void => setRestartCount(restartCount + 1);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(JSON.stringify(message)) }),
    [],
  );

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor: 'transparent' }}
      scrollEnabled={false}
      overScrollMode="never"
      // A URL outside `originWhitelist` would open in the browser without reaching the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={({ nativeEvent }) => onMessage(JSON.parse(nativeEvent.data))}
      onContentProcessDidTerminate={restartPage}
      onRenderProcessGone={restartPage}
    />
  );
}
