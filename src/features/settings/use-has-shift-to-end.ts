import { findUnclosedShift } from '@/database/shifts';
import { useSession } from '@/services/session-hooks';
import { useLocalQuery } from '@/services/use-local-query';

/** False for a deactivated member, who has no Today screen and whose shift the server has closed. */
export function useHasShiftToEnd(): boolean {
  const { status } = useSession();
  const unclosedShift = useLocalQuery(findUnclosedShift);
  return status === 'member' && unclosedShift !== null;
}
