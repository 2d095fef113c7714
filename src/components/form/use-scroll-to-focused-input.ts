import { type ComponentRef, type RefObject, useEffect } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

/** Keeps the input's label in view too. */
const SCROLL_MARGIN = 48;

/** The keyboard shrinks a tall sheet, which can leave the focused input below its scroll view's edge. */
export function useScrollToFocusedInput(
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const content = scrollView?.getInnerViewRef();
      if (!scrollView || !content) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, y) =>
        scrollView.scrollTo({ y: y - SCROLL_MARGIN }),
      );
    });
    return () => subscription.remove();
  }, [scrollViewRef]);
}
