import { fireEvent, render, screen } from '@testing-library/react-native';
import { createElement, createRef, useImperativeHandle } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewHandle } from '../web-view';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn() }));

async function renderWebView() {
  const postNativeMessage = jest.fn();
  (WebView as unknown as jest.Mock).mockImplementation(function MockWebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: postNativeMessage }));
    return createElement('WebView', props);
  });
  const props = { ref: createRef<WebViewHandle<object>>(), onMessage: jest.fn() };
  await render(<NativeWebView html="<p>Map</p>" accessibilityLabel="Map" {...props} />);
  return { ...props, postNativeMessage, webView: screen.getByLabelText('Map') };
}

it('posts a message to the page as JSON', async () => {
  const { ref, postNativeMessage } = await renderWebView();

  ref.current?.postMessage({ type: 'fitContent' });

  expect(postNativeMessage).toHaveBeenCalledWith('{"type":"fitContent"}');
});

it('parses a message from the page', async () => {
  const { webView, onMessage } = await renderWebView();

  await fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"ready"}' } });

  expect(onMessage).toHaveBeenCalledWith({ type: 'ready' });
});

it.each([
  ['about:blank', true],
  ['https://example.com', false],
])('answers a navigation to %s with %s', async (url, expectedIsAllowed) => {
  const { webView } = await renderWebView();

  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(expectedIsAllowed);
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'replaces the WebView on %s',
  async (eventName) => {
    const { webView } = await renderWebView();

    await fireEvent(webView, eventName);

    expect(screen.getByLabelText('Map')).not.toBe(webView);
  },
);
