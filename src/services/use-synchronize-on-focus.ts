import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from './ServicesProvider';

/** For a screen that shows local rows which another phone can have changed on the server. */
export function useSynchronizeOnFocus(isEnabled = true): void {
  const { sync } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) void sync.synchronize();
    }, [isEnabled, sync]),
  );
}
