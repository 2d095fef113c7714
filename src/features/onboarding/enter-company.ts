import { getErrorCode } from '@/errors';
import type { AppServices } from '@/services/app-services';

/** Waits for a request that creates or joins a company, then loads the membership, which opens the tabs. */
export async function enterCompany(
  session: AppServices['session'],
  request: Promise<unknown>,
): Promise<void> {
  try {
    await request;
  } catch (error) {
    // `already_member` means that an earlier attempt succeeded and its response was lost.
    if (getErrorCode(error) !== 'already_member') throw error;
  }
  await session.refreshAccount();
}
