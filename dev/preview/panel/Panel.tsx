import { useIsOnline } from '@/platform/use-is-online';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { PreviewHandle } from '../preview-handle';
import { AccountSection } from './AccountSection';
import { ActionButton } from './ActionButton';
import { ClockSection } from './ClockSection';
import { LocationSection } from './LocationSection';

// Equals the breakpoint in preview.css.
const MIN_DESKTOP_WIDTH_PX = 760;

export function Panel({ preview }: { preview: PreviewHandle }): ReactNode {
  const { width } = useWindowDimensions();
  const isOnline = useIsOnline();
  const { clock, connectivity } = preview.platform;

  return (
    <details className="preview-panel preview-controls" open={width >= MIN_DESKTOP_WIDTH_PX}>
      <summary>Preview tools</summary>
      <AccountSection preview={preview} />
      <LocationSection preview={preview} />
      <ClockSection clock={clock} />
      <section>
        <h2>Phone</h2>
        <label>
          Airplane mode
          <input type="checkbox" checked={!isOnline} onChange={() => connectivity.setOnline(!isOnline)} />
        </label>
        <button onClick={() => window.location.reload()}>Restart app</button>
        <ActionButton onClick={() => preview.erasePhone()}>Erase phone</ActionButton>
      </section>
    </details>
  );
}
