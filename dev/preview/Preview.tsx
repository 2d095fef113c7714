import { App } from '@/App';
import { PlatformProvider } from '@/platform/PlatformProvider';
import type { ReactNode } from 'react';

import { Panel } from './panel/Panel';
import type { PreviewHandle } from './preview-handle';
import { NotificationBanner } from './system/NotificationBanner';
import { PrintDialog } from './system/PrintDialog';
import { ShareDialog } from './system/ShareDialog';
import './preview.css';

interface PreviewProps {
  preview: PreviewHandle;
  hasPanel: boolean;
}

export function Preview({ preview, hasPanel }: PreviewProps): ReactNode {
  const { platform, services } = preview;
  return (
    <PlatformProvider platform={platform}>
      <div className="preview-page">
        {hasPanel && <Panel preview={preview} />}
        <div className="preview-phone">
          <App services={services} />
          <NotificationBanner scheduler={platform.notifications} />
        </div>
        <ShareDialog shareSheet={platform.shareSheet} />
        <PrintDialog printer={platform.printer} />
      </div>
    </PlatformProvider>
  );
}
