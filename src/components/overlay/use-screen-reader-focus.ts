import { type ComponentRef, type RefObject, useEffect } from 'react';
import { AccessibilityInfo, Platform, type View } from 'react-native';

import { MOTION_DURATION_MS } from '@/theme/effects';

/** Screen readers detect a native Modal, but not a view that is drawn over the screen. */
export function useScreenReaderFocus(
  viewRef: RefObject<ComponentRef<typeof View> | null>,
  label: string,
  isEnabled: boolean,
): void {
  useEffect(() => {
    if (!isEnabled) return;
    // An element that is still outside the window cannot take focus, so this waits for the entry animation.
    const timeoutId = setTimeout(() => {
      if (Platform.OS === 'ios' && viewRef.current)
        AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
      else AccessibilityInfo.announceForAccessibility(label);
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [viewRef, label, isEnabled]);
}
