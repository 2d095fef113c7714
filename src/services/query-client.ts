import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import type { Role } from '@/domain/company';
import { reportUnexpectedError } from '@/errors';
import type { CrashReporter } from '@/platform/crash-reporter';
import type { SessionState } from '@/session/session-state';
import type { SessionStore } from '@/session/session-store';

import { REPORTS_KEY_PREFIX } from './report-queries';

function findRole(state: SessionState): Role | null {
  return state.status === 'member' ? state.member.role : null;
}

export function createQueryClient(session: SessionStore, crashReporter: CrashReporter): QueryClient {
  const onError = (error: unknown): void => reportUnexpectedError(crashReporter, error);
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // The connectivity hint can be wrong, so it never pauses a request.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
  // Neither the phone's next user nor a manager who became a driver may see the cached responses.
  session.state.subscribe((state, previousState) => {
    if (state.status === 'signedOut') queryClient.clear();
    if (findRole(previousState) === 'manager' && findRole(state) === 'driver')
      void queryClient.resetQueries({ queryKey: [REPORTS_KEY_PREFIX] });
  });
  return queryClient;
}
