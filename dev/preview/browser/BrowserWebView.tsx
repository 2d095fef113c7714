import type { WebViewProps } from '@/platform/web-view';
import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, '*') };</script>`;

export function BrowserWebView<AppMessage, PageMessage>({
  ref,
  html,
  accessibilityLabel,
  onMessage,
}: WebViewProps<AppMessage, PageMessage>): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => frameRef.current?.contentWindow?.postMessage(JSON.stringify(message), '*'),
    }),
    [],
  );

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(JSON.parse(event.data));
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  // The sandbox gives the page the origin `null`, as on a phone.
  return (
    <iframe
      ref={frameRef}
      className="preview-fill"
      title={accessibilityLabel}
      sandbox="allow-scripts"
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
    />
  );
}
