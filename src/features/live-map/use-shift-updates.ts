import type { LiveMessage } from '@/api/generated';

import { useLiveMessages } from './use-live-messages';

function affectsShift(message: LiveMessage, shiftId: string | null): boolean {
  switch (message.type) {
    // A snapshot follows a period in which updates can have been missed.
    case 'snapshot':
      return true;
    case 'position':
      return message.position.shiftId === shiftId;
    case 'driver':
      return message.shiftId === shiftId;
    case 'heartbeat':
      return false;
  }
}

/** Calls `onChange` when the shift's report may have changed. Only managers receive updates. */
export function useShiftUpdates(shiftId: string | null, onChange: () => void): void {
  useLiveMessages((message) => {
    if (affectsShift(message, shiftId)) onChange();
  }, shiftId !== null);
}
