// These render host elements by name, so that tests in plain Node need not load react-native.
import { createElement, useEffect, useImperativeHandle } from 'react';

import type { ViewfinderProps } from '@/platform/camera';
import type { DateTimePickerProps } from '@/platform/date-time-picker';
import type { WebViewProps } from '@/platform/web-view';

/** A valid grey JPEG of 8 x 8 pixels. */
export const SAMPLE_PHOTO_URI =
  'data:image/jpeg;base64,/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAABP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AE//Z';

export function FakeViewfinder({ ref, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_PHOTO_URI }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return createElement('Viewfinder');
}

/** Pick a value with `fireEvent(screen.getByTestId('date-time-picker'), 'change', timestamp)`. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return createElement('DateTimePicker', { ...props, testID: 'date-time-picker' });
}

/** Send a page's message with `fireEvent(screen.getByTestId('web-view'), 'message', message)`. */
export function createFakeWebView(postMessage: (message: unknown) => void) {
  return function FakeWebView<AppMessage, PageMessage>({
    ref,
    ...props
  }: WebViewProps<AppMessage, PageMessage>) {
    useImperativeHandle(ref, () => ({ postMessage }));
    return createElement('WebView', { ...props, testID: 'web-view' });
  };
}
