import { createContext, type ReactNode } from 'react';

export interface OverlayProps {
  /** The dialog's name for screen readers. */
  label: string;
  placement: 'bottom' | 'center' | 'fill';
  /** Called for a tap on the backdrop, Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

export interface OverlayRegistry {
  /** Adds the overlay on top, or updates it if `id` is already shown. */
  showOverlay: (id: string, props: OverlayProps) => void;
  closeOverlay: (id: string) => void;
}

export const OverlayContext = createContext<OverlayRegistry | null>(null);
