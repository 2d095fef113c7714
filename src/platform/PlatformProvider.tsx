import { createContext, type ReactNode, use } from 'react';

import type { PlatformServices } from './platform-services';

const PlatformContext = createContext<PlatformServices | null>(null);

interface PlatformProviderProps {
  platform: PlatformServices;
  children: ReactNode;
}

export function PlatformProvider({ platform, children }: PlatformProviderProps): ReactNode {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

export function usePlatform(): PlatformServices {
  const platform = use(PlatformContext);
  if (platform === null) throw new Error('usePlatform was called outside a PlatformProvider');
  return platform;
}
