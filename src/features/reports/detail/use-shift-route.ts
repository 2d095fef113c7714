import { useMemo } from 'react';

import type { Report } from '@/domain/report';
import { buildShiftRoute, type Route } from '@/domain/route';

export function useShiftRoute({ shift, events, trackPoints }: Report): Route {
  return useMemo(() => buildShiftRoute(shift, events, trackPoints), [shift, events, trackPoints]);
}
