import type { Coordinates } from '@/domain/geo';
import type { LocationAccess } from '@/platform/location';
import axios from 'axios';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PreviewHandle } from '../preview-handle';
import { ActionButton } from './ActionButton';

const ACCESS_LABELS: Record<LocationAccess, string> = {
  granted: 'Always',
  foregroundOnly: 'While using the app',
  approximate: 'Approximate only',
  denied: 'Denied',
  undetermined: 'Not asked yet',
  servicesOff: 'Switched off',
};

export function LocationSection({ preview }: { preview: PreviewHandle }): ReactNode {
  const { platform } = preview;
  const { access, position, isTracking } = useStore(platform.location.store);

  async function driveToNextStop(): Promise<void> {
    const { data: vertices } = await axios.get<Coordinates[]>(`${platform.apiUrl}/dev/route`, {
      params: position,
    });
    await preview.driveRoute(vertices);
  }

  return (
    <section>
      <h2>
        GPS <span>{isTracking ? 'Tracking' : 'Not tracking'}</span>
      </h2>
      <label>
        Permission
        <select
          value={access}
          onChange={({ target }) => preview.setLocationAccess(target.value as LocationAccess)}
        >
          {Object.entries(ACCESS_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <ActionButton onClick={driveToNextStop}>Drive to the next stop</ActionButton>
    </section>
  );
}
