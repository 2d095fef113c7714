import { useNavigation } from '@react-navigation/native';

import { recordEvent } from '@/commands/record-event';
import { showErrorToast } from '@/components/overlay/toast';
import type { ShiftEventType } from '@/domain/shift-event';
import { useEventToast } from '@/features/timeline/use-event-toast';
import { useServices } from '@/services/ServicesProvider';

/** Returns the handler of a one-tap button. It reports success only after the event is stored. */
export function useRecordEvent(): (type: ShiftEventType) => void {
  const navigation = useNavigation();
  const services = useServices();
  const showEventToast = useEventToast();

  return function handleTap(type) {
    try {
      const event = recordEvent(services, type);
      if (event === null) return;
      services.haptics.playFeedback('press');
      showEventToast(event);
      if (type === 'end') navigation.navigate('PostRollCall');
    } catch (error) {
      services.haptics.playFeedback('warning');
      showErrorToast(error);
    }
  };
}
