import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { LiveMessage } from '@/api/generated';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';

import { connectLiveUpdates } from './live-connection';

/** Receives messages while a manager has the screen focused. Returns whether the socket is connected. */
export function useLiveMessages(onMessage: (message: LiveMessage) => void, isEnabled = true): boolean {
  const services = useServices();
  const { member } = useMembership();
  const shouldConnect = useIsFocused() && isEnabled && member.role === 'manager';
  const [isConnected, setIsConnected] = useState(false);

  const handleMessage = useEffectEvent((message: LiveMessage) => {
    setIsConnected(true);
    onMessage(message);
  });

  useEffect(() => {
    if (!shouldConnect) return;
    return connectLiveUpdates(services, {
      onMessage: (message) => handleMessage(message),
      onDisconnect: () => setIsConnected(false),
      // Synchronizing reloads the account, which signs out or removes the manager's tabs.
      onRefusal: () => void services.sync.synchronize(),
    });
  }, [services, shouldConnect]);

  return isConnected;
}
