import type { Shift } from '@/domain/shift';
import type { ShiftEvent } from '@/domain/shift-event';

export interface ShiftSheetProps {
  shift: Shift;
  events: ShiftEvent[];
  onClose: () => void;
}

export interface EventSheetProps extends ShiftSheetProps {
  event: ShiftEvent;
}
