import type { IconName } from '@/components/Icon';
import type { ShiftEventType } from '@/domain/shift-event';
import type { Tone } from '@/theme/colors';

interface EventIcon {
  outline: IconName;
  filled: IconName;
  tone: Tone;
}

export const EVENT_ICONS: Record<ShiftEventType, EventIcon> = {
  start: { outline: 'play-outline', filled: 'play', tone: 'success' },
  arriveLoad: { outline: 'enter-outline', filled: 'enter', tone: 'primary' },
  loadStart: { outline: 'arrow-up-circle-outline', filled: 'arrow-up-circle', tone: 'primary' },
  loadDone: { outline: 'cube-outline', filled: 'cube', tone: 'primary' },
  departLoad: { outline: 'exit-outline', filled: 'exit', tone: 'primary' },
  arriveDelivery: { outline: 'location-outline', filled: 'location', tone: 'primary' },
  deliveryStart: { outline: 'arrow-down-circle-outline', filled: 'arrow-down-circle', tone: 'primary' },
  deliveryDone: { outline: 'checkmark-done-outline', filled: 'checkmark-done', tone: 'primary' },
  departDelivery: { outline: 'navigate-outline', filled: 'navigate', tone: 'primary' },
  breakStart: { outline: 'cafe-outline', filled: 'cafe', tone: 'warning' },
  breakEnd: { outline: 'play-outline', filled: 'play', tone: 'warning' },
  refuel: { outline: 'water-outline', filled: 'water', tone: 'neutral' },
  incident: { outline: 'warning-outline', filled: 'warning', tone: 'danger' },
  end: { outline: 'flag-outline', filled: 'flag', tone: 'neutral' },
};
