import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMembers } from '@/api/generated';
import type { Member } from '@/domain/company';
import { useServices } from '@/services/ServicesProvider';

export const MEMBERS_QUERY_KEY = ['members'];

/** Refetches each time the screen gains focus, because drivers join from their own phones. */
export function useMembers(): UseQueryResult<Member[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: MEMBERS_QUERY_KEY,
    queryFn: async () => (await listMembers({ client: api })).data,
    enabled: useIsFocused(),
  });
}
