import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ConfirmationHost } from './ConfirmationHost';
import { OverlayContext, type OverlayProps, type OverlayRegistry } from './overlay-context';
import { OverlayLayer } from './OverlayLayer';

interface OverlayEntry {
  id: string;
  props: OverlayProps;
  /** False during the exit animation. */
  isOpen: boolean;
}

function upsertEntry(entries: OverlayEntry[], newEntry: OverlayEntry): OverlayEntry[] {
  return entries.some(({ id }) => id === newEntry.id)
    ? entries.map((entry) => (entry.id === newEntry.id ? newEntry : entry))
    : [...entries, newEntry];
}

/**
 * Draws sheets and dialogs above `children`. They are plain views, not native Modals: iOS
 * cannot present a Modal, the camera or the share sheet while another Modal is open or closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const topEntry = entries.findLast((entry) => entry.isOpen);

  const registry = useMemo<OverlayRegistry>(
    () => ({
      showOverlay: (id, props) => setEntries((current) => upsertEntry(current, { id, props, isOpen: true })),
      closeOverlay: (id) =>
        setEntries((current) =>
          current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)),
        ),
    }),
    [],
  );
  const removeEntry = useCallback(
    (id: string) => setEntries((current) => current.filter((entry) => entry.isOpen || entry.id !== id)),
    [],
  );

  return (
    <OverlayContext value={registry}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {entries.map(({ id, props, isOpen }) => (
        <OverlayLayer
          key={id}
          id={id}
          isOpen={isOpen}
          isTopmost={id === topEntry?.id}
          onExited={removeEntry}
          {...props}
        />
      ))}
      <ConfirmationHost />
    </OverlayContext>
  );
}
