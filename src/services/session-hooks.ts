import { useState } from 'react';
import { useStore } from 'zustand';

import type { Preferences } from '@/database/device-state';
import type { Membership, SessionState } from '@/session/session-state';

import { useServices } from './ServicesProvider';

export function useSession(): SessionState {
  return useStore(useServices().session.state);
}

/** For members' screens. One that is still animating out after a sign-out keeps its initial membership. */
export function useMembership(): Membership {
  const [initialMembership] = useState(useServices().session.getMembership);
  const session = useSession();
  return session.status === 'member' ? session : initialMembership;
}

export function usePreferences(): Preferences {
  return useStore(useServices().preferences.state);
}
