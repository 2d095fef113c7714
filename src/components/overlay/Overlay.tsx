import { type ReactNode, use, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { OverlayContext, type OverlayProps } from './overlay-context';

/**
 * Shows its children in the OverlayHost for as long as it is mounted.
 *
 * Props reach the host one commit late, which would interrupt Japanese text composition. The state
 * of a text input must therefore live in a component inside the overlay, as a form field's does.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const id = useId();
  const registry = use(OverlayContext);
  if (!registry) throw new Error(`Overlay label=${props.label} has no OverlayHost ancestor`);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => registry.closeOverlay(id);
  }, [registry, id]);

  useLayoutEffect(() => registry.showOverlay(id, props), [registry, id, props]);

  return null;
}
