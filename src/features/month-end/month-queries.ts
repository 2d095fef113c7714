import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type AuditCheck, getAuditCheck, getMonthSummary, type MonthSummary } from '@/api/generated';
import type { CalendarMonth } from '@/domain/calendar';
import { REPORTS_KEY_PREFIX } from '@/services/report-queries';
import { useServices } from '@/services/ServicesProvider';

/** A driver receives only their own figures. */
export function useMonthSummary(month: CalendarMonth, driverId?: string): UseQueryResult<MonthSummary> {
  const { api } = useServices();
  return useQuery({
    queryKey: [REPORTS_KEY_PREFIX, 'monthSummary', month, driverId],
    queryFn: async () => (await getMonthSummary({ client: api, query: { month, driverId } })).data,
    enabled: useIsFocused(),
  });
}

/** Runs again each time the screen gains focus, so a finding is gone on return from its fix. */
export function useAuditCheck(month: CalendarMonth): UseQueryResult<AuditCheck> {
  const { api } = useServices();
  return useQuery({
    queryKey: [REPORTS_KEY_PREFIX, 'auditCheck', month],
    queryFn: async () => (await getAuditCheck({ client: api, query: { month } })).data,
    enabled: useIsFocused(),
  });
}
