import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { type DriverMessage, getLiveSnapshot, type LiveMessage, type PositionMessage } from '@/api/generated';
import { SECOND_MS } from '@/domain/time';
import type { AppServices } from '@/services/app-services';
import { useServices } from '@/services/ServicesProvider';

import { applyLiveMessage, createLiveState, type LiveState } from './live-state';
import { useLiveMessages } from './use-live-messages';

const QUERY_KEY = ['live'];
const POSITION_BATCH_DELAY_MS = 500;
const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Positions are applied in batches, because a fleet of 1,000 sends 17 a second and each write renders. */
function createCacheWriter({ clock, queryClient }: AppServices): (message: LiveMessage) => void {
  const pendingMessages: (PositionMessage | DriverMessage)[] = [];

  function applyPendingMessages(): void {
    const messages = pendingMessages.splice(0);
    if (messages.length === 0) return;
    queryClient.setQueryData<LiveState>(
      QUERY_KEY,
      (state) => state && messages.reduce(applyLiveMessage, state),
    );
  }

  return (message) => {
    switch (message.type) {
      case 'snapshot':
        pendingMessages.length = 0;
        // A response still in flight would overwrite newer messages.
        void queryClient.cancelQueries({ queryKey: QUERY_KEY });
        queryClient.setQueryData(QUERY_KEY, createLiveState(message.snapshot, clock.now()));
        break;
      case 'position':
        if (pendingMessages.length === 0) setTimeout(applyPendingMessages, POSITION_BATCH_DELAY_MS);
        pendingMessages.push(message);
        break;
      case 'driver':
        pendingMessages.push(message);
        applyPendingMessages();
        break;
    }
  };
}

/** The socket keeps the query's data current. While it is disconnected, the query polls. */
export function useLiveState(): { query: UseQueryResult<LiveState>; isConnected: boolean } {
  const services = useServices();
  const { api, clock } = services;
  const [writeMessage] = useState(() => createCacheWriter(services));
  const isConnected = useLiveMessages(writeMessage);

  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => createLiveState((await getLiveSnapshot({ client: api })).data, clock.now()),
    enabled: useIsFocused() && !isConnected,
    refetchInterval: POLL_INTERVAL_MS,
    // Structural sharing matches drivers by index, so an insertion would replace every later one.
    structuralSharing: false,
  });

  return { query, isConnected };
}
