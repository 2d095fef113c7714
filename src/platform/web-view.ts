import type { ReactNode, Ref } from 'react';

export interface WebViewHandle<AppMessage> {
  /** A message is lost unless the page already listens, so wait for the page's first message. */
  postMessage: (message: AppMessage) => void;
}

export interface WebViewProps<AppMessage, PageMessage> {
  ref: Ref<WebViewHandle<AppMessage>>;
  /** A self-contained page that uses `web-view-page.ts`. It is loaded again if its process is killed. */
  html: string;
  accessibilityLabel: string;
  onMessage: (message: PageMessage) => void;
}

/** Fills its parent. Messages are serialized as JSON in both directions. */
export type WebViewComponent = <AppMessage, PageMessage>(
  props: WebViewProps<AppMessage, PageMessage>,
) => ReactNode;
