// The page's side of the channel in `web-view.ts`. This file runs inside the WebView.

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (json: string) => void };
  }
}

export function postPageMessage<PageMessage>(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToAppMessages<AppMessage>(listener: (message: AppMessage) => void): void {
  // iOS dispatches on `window` and Android on `document`; the capture phase on `window` receives both.
  window.addEventListener('message', (event: MessageEvent<string>) => listener(JSON.parse(event.data)), {
    capture: true,
  });
}
