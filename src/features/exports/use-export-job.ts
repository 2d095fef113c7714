import { useEffect, useState } from 'react';

import { showErrorToast } from '@/components/overlay/toast';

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
  /** Resolves to whether `task` finished. A failure shows a toast, and a cancellation shows nothing. */
  runTask: (task: (controls: ExportControls) => Promise<void>) => Promise<boolean>;
  cancelTask: () => void;
}

export function useExportJob(): ExportJob {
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
      await task({ signal, onProgress });
      return !signal.aborted;
    } catch (error) {
      if (!signal.aborted) showErrorToast(error);
      return false;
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
