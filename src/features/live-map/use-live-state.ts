import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getLiveSnapshot } from '@/api/generated';
import { SECOND_MS } from '@/domain/time';
import { useServices } from '@/services/ServicesProvider';

import { applyLiveMessage, createLiveState, type LiveState } from './live-state';
import { useLiveMessages } from './use-live-messages';

const QUERY_KEY = ['live'];
const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** The socket keeps the query's data current. While it is disconnected, the query polls. */
export function useLiveState(): { query: UseQueryResult<LiveState>; isConnected: boolean } {
  const { api, clock, queryClient } = useServices();

  const isConnected = useLiveMessages((message) => {
    if (message.type === 'snapshot') {
      // A response still in flight would overwrite newer messages.
      void queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, createLiveState(message.snapshot, clock.now()));
    } else if (message.type === 'position' || message.type === 'driver') {
      queryClient.setQueryData<LiveState>(QUERY_KEY, (state) => state && applyLiveMessage(state, message));
    }
  });

  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => createLiveState((await getLiveSnapshot({ client: api })).data, clock.now()),
    enabled: useIsFocused() && !isConnected,
    refetchInterval: POLL_INTERVAL_MS,
    // It matches drivers by index, so an insertion would replace every later one.
    structuralSharing: false,
  });

  return { query, isConnected };
}
