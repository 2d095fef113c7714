import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { AppError, type AppErrorCode } from '@/errors';
import { useServices } from '@/services/ServicesProvider';

export function DownloadErrorState({ errorCode }: { errorCode: AppErrorCode }): ReactNode {
  const { sync } = useServices();
  return <ErrorState error={new AppError(errorCode, 'The download failed')} onRetry={sync.synchronize} />;
}
