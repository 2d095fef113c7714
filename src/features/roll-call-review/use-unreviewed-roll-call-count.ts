import { useQuery } from '@tanstack/react-query';

import { getReviewCount } from '@/api/generated';
import { MINUTE_MS } from '@/domain/time';
import { REPORTS_KEY_PREFIX } from '@/services/report-queries';
import { useServices } from '@/services/ServicesProvider';
import { useMembership } from '@/services/session-hooks';

/** Polls, because a blocked driver waits for the review and there are no push notifications. Always 0 for a driver. */
export function useUnreviewedRollCallCount(): number {
  const { api } = useServices();
  const isManager = useMembership().member.role === 'manager';
  const { data: count = 0 } = useQuery({
    queryKey: [REPORTS_KEY_PREFIX, 'reviewCount'],
    queryFn: async () => (await getReviewCount({ client: api })).data.count,
    enabled: isManager,
    refetchInterval: MINUTE_MS,
  });
  return isManager ? count : 0;
}
