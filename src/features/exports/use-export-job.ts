import { useEffect, useState } from 'react';

import { showErrorToast } from '@/components/overlay/toast';
import { reportUnexpectedError } from '@/errors';
import { useServices } from '@/services/ServicesProvider';

export type ExportProgress =
  | { step: 'listing' }
  | { step: 'loadingReports'; loadedCount: number; totalCount: number }
  | { step: 'downloading'; byteCount: number }
  | { step: 'rendering' };

export interface ExportControls {
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

interface ExportJob {
  /** `null` while no export runs. */
  progress: ExportProgress | null;
  /** Resolves to the result of `task`, or to `null` after a cancellation or a failure, which shows a toast. */
  runTask: <Result>(task: (controls: ExportControls) => Promise<Result>) => Promise<Result | null>;
  cancelTask: () => void;
}

export function useExportJob(): ExportJob {
  const { crashReporter } = useServices();
  const [job, setJob] = useState<{ controller: AbortController; progress: ExportProgress } | null>(null);
  const activeController = job?.controller;

  // Leaving the screen cancels the export.
  useEffect(() => () => activeController?.abort(), [activeController]);

  const runTask: ExportJob['runTask'] = async (task) => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: ExportProgress): void => {
      if (!signal.aborted) setJob({ controller, progress });
    };

    onProgress({ step: 'listing' });
    try {
      const result = await task({ signal, onProgress });
      return signal.aborted ? null : result;
    } catch (error) {
      if (signal.aborted) return null;
      reportUnexpectedError(crashReporter, error);
      showErrorToast(error);
      return null;
    } finally {
      if (!signal.aborted) setJob(null);
    }
  };

  function cancelTask(): void {
    activeController?.abort();
    setJob(null);
  }

  return { progress: job?.progress ?? null, runTask, cancelTask };
}
